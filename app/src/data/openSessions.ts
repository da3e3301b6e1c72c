import { abortSession, type OpenSession } from '@ms-monitoring/core/session/lifecycle';
import type { Session } from '@ms-monitoring/core/session/schema';
import { idsOn, OPEN, recordName } from './storedRecord';
import type { Vault } from './vault';

/** Sessions in progress. Each holds a lock while it runs, which tells another tab that it is not abandoned. */
export class OpenSessions {
  private readonly releases = new Map<string, () => void>();

  constructor(private readonly vault: Vault) {}

  get anyRunning(): boolean {
    return this.releases.size > 0;
  }

  async begin(open: OpenSession): Promise<void> {
    const name = recordName(OPEN, open.id);
    await new Promise<void>((held, failed) => {
      const hold = () =>
        new Promise<void>((release) => {
          this.releases.set(open.id, release);
          held();
        });
      this.vault.exclusive(name, hold).catch(failed);
    });
    await this.vault.write(name, open).catch((error: unknown) => {
      this.end(open.id);
      throw error;
    });
  }

  /** Stores the ending that a running session gets if the app is closed from now on. */
  keepEnding(session: Session): Promise<void> {
    return this.vault.exclusive(OPEN, () => this.vault.write(recordName(OPEN, session.id), session));
  }

  end(id: string): void {
    this.releases.get(id)?.();
    this.releases.delete(id);
  }

  /** The endings of sessions that were running when the app was closed. */
  async abandoned(names: readonly string[]): Promise<Session[]> {
    const found: Session[] = [];
    for (const id of idsOn(OPEN, names)) {
      const name = recordName(OPEN, id);
      const open = (await this.vault.isHeld(name)) ? undefined : await this.vault.read<OpenSession | Session>(name);
      if (open) found.push(open.status === 'inProgress' ? abortSession(open, 'appClosed', open.startedAt) : open);
    }
    return found;
  }

  forget(id: string): Promise<void> {
    return this.vault.remove([recordName(OPEN, id)]);
  }
}
