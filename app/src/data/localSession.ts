import type { Session, SyncState } from '@ms-monitoring/core/session/schema';

/** `notShared`: kept on this phone for want of consent. `refused`: this version of the server will not take it. */
export type Sharing = 'synced' | 'pending' | 'notShared' | 'refused';

export interface Delivery {
  syncState: SyncState;
  receivedAt?: string;
  sharing: Sharing;
}

/** A session or other record as this phone holds it. */
export type Local<Item> = Item & Delivery;
export type LocalSession = Local<Session>;

export const withoutDelivery = <Item>({ syncState, receivedAt, sharing, ...item }: Local<Item>): Item => item as Item;
