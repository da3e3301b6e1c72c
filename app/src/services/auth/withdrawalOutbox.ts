import type { Purpose } from '@ms-monitoring/core/api/account';
import type { Device } from '../../data/device';
import { Observable } from '../../data/observable';
import { Vault } from '../../data/vault';
import { withdrawalsIn } from '../../data/withdrawals';
import { isApiError } from '../api/ApiError';
import type { Api } from '../api/client';

const PREFIX = 'ms/withdrawal/';
const RETRY_MS = 60_000;

interface Withdrawal {
  secret: string;
  purposes: Purpose[];
}

/**
 * Withdrawals on their way to the server. They are kept outside the patient's store, so that they outlast a sign-out
 * and a wipe, and hold nothing but a secret that can withdraw that one consent.
 */
export class WithdrawalOutbox extends Observable {
  isWaiting = false;
  private cancelTimer?: () => void;

  constructor(
    private readonly device: Device,
    private readonly api: Api,
    /** Their own sync sends theirs. */
    private readonly signedInId: () => string | undefined,
  ) {
    super();
  }

  async put(patientId: string, withdrawal: Withdrawal): Promise<void> {
    await this.device.storage.setItem(PREFIX + patientId, JSON.stringify(withdrawal));
  }

  async purposesOf(patientId: string): Promise<Purpose[]> {
    return (await this.read(patientId).catch(() => null))?.purposes ?? [];
  }

  remove(patientId: string): Promise<void> {
    return this.device.storage.multiRemove([PREFIX + patientId]);
  }

  /** Never rejects, and tries again by itself until nothing waits. */
  readonly send = async (): Promise<void> => {
    const sendAll = async () => {
      await Promise.allSettled((await this.findWaiting()).map((patientId) => this.sendOne(patientId)));
      await this.findWaiting();
    };
    await this.device.locks.exclusive(PREFIX, sendAll).catch(() => undefined);
    this.stop();
    if (this.isWaiting) this.cancelTimer = this.device.clock.after(RETRY_MS, () => void this.send());
  };

  stop(): void {
    this.cancelTimer?.();
  }

  private async findWaiting(): Promise<string[]> {
    const keys = (await this.device.storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const patientIds = keys.map((key) => key.slice(PREFIX.length)).filter((id) => id !== this.signedInId());
    this.isWaiting = patientIds.length > 0;
    this.notify();
    return patientIds;
  }

  private async read(patientId: string): Promise<Withdrawal | null> {
    const stored = await this.device.storage.getItem(PREFIX + patientId);
    return stored ? (JSON.parse(stored) as Withdrawal) : null;
  }

  private async sendOne(patientId: string): Promise<void> {
    const body = await this.read(patientId);
    if (!body) return;
    const { withdrawn } = await this.api('withdrawBySecret', { body }).catch((error: unknown) => {
      if (isApiError(error, 'notFound')) return { withdrawn: false };
      throw error;
    });
    // Or their next sign-in here would repeat it, over any consent given elsewhere since.
    if (withdrawn && (await Vault.owners(this.device)).includes(patientId)) {
      const told: string[] = body.purposes;
      await withdrawalsIn(await Vault.open(this.device, patientId)).update((all) =>
        all.filter((one) => !told.includes(one)),
      );
    }
    await this.remove(patientId);
  }
}
