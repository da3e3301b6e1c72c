import type { Account, SignedIn } from '@ms-monitoring/core/api/account';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Device } from '../../data/device';
import { ACCOUNT } from '../../data/leftBehind';
import { migrate } from '../../data/migrations';
import { Observable } from '../../data/observable';
import { Vault } from '../../data/vault';
import type { ApiError } from '../api/ApiError';
import { createApi, type Api, type Transport } from '../api/client';
import { ServerFacts } from '../api/serverFacts';
import { dropToken, findToken, keepToken, type KeptToken } from './tokenKeeper';
import type { AuthState, Ending, PatientLink } from './types';
import { WithdrawalOutbox } from './withdrawalOutbox';

/** One token, from sign-in to sign-out. */
interface Visit {
  token: string;
  api: Api;
  account?: Account;
  vault?: Vault;
}

const isStaff = (account?: Account | null) => account?.user.role === 'clinician' || account?.user.role === 'admin';

/** Who is signed in on this device. */
export class AuthSession extends Observable {
  state: AuthState = { status: 'starting', account: null };
  private visit?: Visit;
  readonly server = new ServerFacts();
  readonly withdrawals: WithdrawalOutbox;
  private readonly transport: Transport;
  private readonly publicApi: Api;

  constructor(
    readonly device: Device,
    transport: Omit<Transport, 'server'>,
  ) {
    super();
    this.transport = { ...transport, server: this.server };
    this.publicApi = createApi(this.transport);
    this.withdrawals = new WithdrawalOutbox(device, this.publicApi, () => this.visit?.vault?.userId);
  }

  get api(): Api {
    return this.visit?.api ?? this.publicApi;
  }

  /** Tells this sign-in from others on the device. It is far too little of the token to be of use. */
  get signInId(): string {
    return this.visit?.token.slice(0, 6) ?? '';
  }

  readonly start = async (): Promise<void> => {
    this.visit = undefined;
    this.show('starting');
    try {
      const kept = await findToken(this.device);
      if (kept) await this.resume(kept);
      else this.show('signedOut');
    } catch {
      if (this.state.status === 'starting') this.markUnavailable();
    }
  };

  readonly markUnavailable = (): void => this.show('unavailable');

  readonly completeSignIn = async ({ token, account }: SignedIn): Promise<void> => {
    const visit = this.begin(token);
    // The code is spent by now, so a keychain that fails costs the next launch and not this one.
    await keepToken(this.device, token, account).catch(() => undefined);
    await this.adopt(visit, account).catch(this.markUnavailable);
  };

  readonly setAccount = async (account: Account): Promise<void> => {
    const { visit } = this;
    if (!visit?.account || account.user.id !== visit.account.user.id) return;
    if (account.user.role !== visit.account.user.role) await keepToken(this.device, visit.token, account);
    await this.adopt(visit, account);
  };

  /** Works offline too. A patient's data stays on the device for their next sign-in. */
  readonly signOut = (): Promise<void> => this.leave();

  /** Erases this patient's data from the device and signs out. The token goes last, so a crash cannot hide a deletion. */
  readonly wipeDevice = async (ending: Ending): Promise<void> => {
    await this.visit?.vault?.wipe();
    await this.leave(ending);
  };

  async leave(ending?: Ending): Promise<void> {
    if (this.visit) await this.revoke(this.visit, ending);
  }

  explainEnding(ending: Ending): void {
    if (this.state.status === 'signedOut') this.show('signedOut', null, ending);
  }

  patientLink(): PatientLink {
    const { visit } = this;
    if (!visit?.vault || !visit.account) throw new Error('No patient is signed in.');
    const first = visit.account;
    return {
      api: visit.api,
      server: this.server,
      withdrawals: this.withdrawals,
      vault: visit.vault,
      account: () => visit.account ?? first,
      setAccount: (next) => this.adopt(visit, next),
      subscribe: this.subscribe,
      isSignedIn: () => this.visit === visit,
    };
  }

  private begin(token: string): Visit {
    const visit: Visit = { token, api: createApi(this.transport, token, (error) => this.refused(visit, error)) };
    return (this.visit = visit);
  }

  private async resume({ token, patientId }: KeptToken): Promise<void> {
    const visit = this.begin(token);
    if (patientId) visit.vault = await this.openVault(patientId);
    const cached = await visit.vault?.read<Account>(ACCOUNT);
    // Before consent no sync runs to bring the account up to date, so the server is asked.
    if (cached?.firstConsentAt && !cached.consentNeeded) return this.enter(visit, cached);
    const account = await visit.api('getAccount');
    await keepToken(this.device, token, account);
    await this.adopt(visit, account);
  }

  private async adopt(visit: Visit, account: Account): Promise<void> {
    if (this.visit !== visit || replaceEqualDeep(visit.account, account) === visit.account) return;
    if (account.user.role === 'patient') {
      const vault = (visit.vault ??= await this.openVault(account.user.id));
      // On a full disk the account in memory still has to change, since it may say that sharing is off.
      await vault.exclusive(ACCOUNT, () => vault.write(ACCOUNT, account)).catch(() => undefined);
    }
    this.enter(visit, account);
  }

  private enter(visit: Visit, account: Account): void {
    visit.account = account;
    const ending = isStaff(account) && !account.facility ? 'removedFromFacility' : undefined;
    if (this.visit === visit) this.show('signedIn', account, ending);
  }

  private async openVault(patientId: string): Promise<Vault> {
    const vault = await Vault.open(this.device, patientId);
    await migrate(vault);
    return vault;
  }

  private async refused(visit: Visit, { code }: ApiError): Promise<void> {
    if (code === 'forbidden' || code === 'passkeyNeeded') return this.rereadStaffAccount(visit);
    if (code === 'passkeyRequired') return this.revoke(visit, code);
    if (code !== 'accountDeleted') return this.end(visit, 'signInEnded');
    await visit.vault?.wipe();
    if (visit.vault) await this.withdrawals.remove(visit.vault.userId);
    await this.end(visit, 'accountDeleted');
  }

  private async rereadStaffAccount(visit: Visit): Promise<void> {
    const mayBeStaff = visit.account && visit.account.user.role !== 'patient';
    const account = mayBeStaff && (await visit.api('getAccount').catch(() => undefined));
    if (account) await this.adopt(visit, account);
  }

  private revoke(visit: Visit, ending?: Ending): Promise<void> {
    visit.api('signOut').catch(() => undefined);
    return this.end(visit, ending);
  }

  private async end(visit: Visit, ending?: Ending): Promise<void> {
    if (this.visit !== visit) return;
    this.visit = undefined;
    try {
      await dropToken(this.device, visit.token);
    } finally {
      if (!this.visit) this.show('signedOut', null, ending);
    }
  }

  private show(status: AuthState['status'], account: Account | null = null, ending?: Ending): void {
    this.state = replaceEqualDeep(this.state, { status, account, ending });
    this.notify();
  }
}
