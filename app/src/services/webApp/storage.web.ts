import { useEffect } from 'react';
import { Fact, useFact } from './fact';

const lasts = new Fact(false);

// A browser without these calls has promised nothing.
const learn = async (call: 'persisted' | 'persist') => lasts.set(await navigator.storage[call]());
const ask = () => void learn('persist').catch(() => undefined);

// Firefox puts the request to the reader, who may never answer.
learn('persisted').catch(() => undefined);

export const useStorageLasts = (): boolean => useFact(lasts);

export function useAskForLastingStorage(): void {
  useEffect(() => {
    ask();
    window.addEventListener('appinstalled', ask);
    return () => window.removeEventListener('appinstalled', ask);
  }, []);
}
