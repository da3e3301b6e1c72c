import { useCallback, useSyncExternalStore } from 'react';
import { usePatientData } from '../contexts/PatientContext';
import type { Setting } from '../data/settings';

/** The value changes once it is on disk. `save` rejects if it could not be stored. */
export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => Promise<void>] {
  const { settings } = usePatientData().store;
  const value = useSyncExternalStore(settings.subscribe, () => settings.get(setting));
  const save = useCallback((next: Value) => settings.save(setting, next), [settings, setting]);
  return [value, save];
}
