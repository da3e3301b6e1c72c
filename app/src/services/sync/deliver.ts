import { ERROR_STATUS } from '@ms-monitoring/core/api/errors';
import { withoutDelivery, type Local } from '../../data/localSession';
import { failedRecord, syncedRecord, type Entry, type RecordKind, type StoredRecord } from '../../data/storedRecord';
import { ApiError } from '../api/ApiError';
import type { Api } from '../api/client';

/** Sends one entry. Resolves to its new record, or rejects if it should be tried again. */
export async function deliver(api: Api, kind: RecordKind<Entry>, item: Local<Entry>): Promise<StoredRecord<Entry>> {
  try {
    const receipt = await kind.send?.(api, withoutDelivery(item));
    if (receipt?.id !== item.id) throw new ApiError('unreachable');
    return syncedRecord(item, receipt.receivedAt);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code === 'unreachable') throw error;
    const status = ERROR_STATUS[error.code];
    if (status === 409 && error.storedId === item.id) return syncedRecord(item);
    if (status === 403) return failedRecord(item, 'notShared');
    if (status === 400 || status === 413 || status === 422) return failedRecord(item, 'refused');
    throw error;
  }
}
