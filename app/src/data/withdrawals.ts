import type { Purpose } from '@ms-monitoring/core/api/account';
import { StoredValue } from './storedValue';
import type { Vault } from './vault';

/** Consent withdrawn on this phone that the server has not confirmed. A damaged record is `unknown`, never none. */
export const withdrawalsIn = (vault: Vault) =>
  new StoredValue<(Purpose | 'unknown')[]>(vault, 'withdrawn', [], ['unknown']);
