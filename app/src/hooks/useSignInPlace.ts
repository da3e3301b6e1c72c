import { SIGN_IN_CODE_MINUTES } from '@ms-monitoring/core/api/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useAuthSession } from '../contexts/AuthContext';

// Not sessionStorage: a home-screen app loses that when the phone closes it to make room for the mail app.
const KEY = 'ms/sign-in-place';
const storedSchema = z.object({ email: z.string(), sentAtMs: z.number() });
const START = { email: '', sent: false };

const forget = () => AsyncStorage.multiRemove([KEY]).catch(() => undefined);

async function readPlace() {
  const stored = await AsyncStorage.getItem(KEY);
  if (!stored) return START;
  const { email, sentAtMs } = storedSchema.parse(JSON.parse(stored));
  if (Math.abs(Date.now() - sentAtMs) < SIGN_IN_CODE_MINUTES * 60_000) return { email, sent: true };
  await forget();
  return START;
}

/** The address that a code went to. It outlasts a reload while the code works, and is dropped on signing in. */
export function useSignInPlace() {
  const auth = useAuthSession();
  const [place, setPlace] = useState<typeof START>();
  useEffect(() => {
    readPlace().then(setPlace, () => setPlace(START));
    return () => void (auth.state.account && forget());
  }, [auth]);

  function onSent(email: string) {
    AsyncStorage.setItem(KEY, JSON.stringify({ email, sentAtMs: Date.now() })).catch(() => undefined);
    setPlace({ email, sent: true });
  }
  function onBack() {
    void forget();
    setPlace({ email: place?.email ?? '', sent: false });
  }
  return { place, onSent, onBack };
}
