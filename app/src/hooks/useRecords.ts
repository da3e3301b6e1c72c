import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Local } from '../data/localSession';
import type { RecordStore } from '../data/recordStore';
import type { Entry } from '../data/storedRecord';

/** One kind's entries, oldest first, or undefined while they load. The array changes only when one of them does. */
export function useRecords<Item extends Entry>(records: RecordStore<Item>): Local<Item>[] | undefined {
  const [failure, setFailure] = useState<Error>();
  useEffect(() => void records.loadAll().catch(setFailure), [records]);
  const found = useSyncExternalStore(records.subscribe, records.all);
  if (failure) throw failure;
  return found;
}
