import type { Session, SyncState } from '@ms-monitoring/core/session/schema';

/** `notShared`: kept on this phone for want of sharing consent. `refused`: the server will never take it. */
export type Sharing = 'synced' | 'pending' | 'notShared' | 'refused';

export interface Delivery {
  syncState: SyncState;
  receivedAt?: string;
  sharing: Sharing;
}

export type LocalSession = Session & Delivery;

export function withoutDelivery({ syncState, receivedAt, sharing, ...session }: LocalSession): Session {
  return session;
}
