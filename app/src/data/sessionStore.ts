import type { Session } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';
import type { LocalSession } from './localSession';
import { RecordStore } from './recordStore';
import type { StoredRecord } from './storedRecord';

/** Sessions run to thousands, so they are stored compactly and listed by task. */
export class SessionStore extends RecordStore<Session> {
  private readonly byTask = new Map<TaskType, LocalSession[]>();

  /** Oldest first, and the same array until one of its sessions changes. */
  sessionsOf(taskType: TaskType): LocalSession[] | undefined {
    if (!this.loaded) return undefined;
    if (!this.byTask.has(taskType)) {
      this.byTask.set(taskType, this.oldestFirst(this.items().filter((session) => session.taskType === taskType)));
    }
    return this.byTask.get(taskType);
  }

  protected override remember(record: StoredRecord<Session>): void {
    if (this.get(record.item.id)?.item !== record.item) this.byTask.delete(record.item.taskType);
    super.remember(record);
  }

  /** Leaves out the ids that the record's name already gives, which are a quarter of its size. */
  protected override pack({ id, patientId, results, ...rest }: LocalSession): object {
    return { ...rest, results: results.map(({ sessionId, ...row }) => row) };
  }

  protected override unpack({ results, ...rest }: { results: object[] }, id: string): LocalSession {
    const rows = results.map((row) => ({ sessionId: id, ...row }));
    return { id, patientId: this.vault.userId, ...rest, results: rows } as LocalSession;
  }
}
