import type { Account } from '@ms-monitoring/core/api/account';
import type { Vault } from '../../data/vault';
import type { Api } from '../api/client';
import type { ServerFacts } from '../api/serverFacts';
import type { WithdrawalOutbox } from './withdrawalOutbox';

/** Why someone's screens have gone, other than by their signing out. */
export type Ending =
  | 'signInEnded'
  | 'accountDeleted'
  | 'deletionNotMade'
  | 'deletionUnconfirmed'
  | 'deviceWiped'
  | 'removedFromFacility'
  | 'idle'
  | 'passkeyRequired'
  | 'passkeyAdded';

export interface AuthState {
  /** `unavailable`: the keychain, the store or the server could not be read, and a later try may work. */
  status: 'starting' | 'unavailable' | 'signedOut' | 'signedIn';
  account: Account | null;
  ending?: Ending;
}

/** What a patient's store and sync need of the sign-in. It goes dead at sign-out. */
export interface PatientLink {
  api: Api;
  server: ServerFacts;
  withdrawals: WithdrawalOutbox;
  vault: Vault;
  account(): Account;
  setAccount(account: Account): Promise<void>;
  subscribe(listener: () => void): () => void;
  isSignedIn(): boolean;
}
