import { useEffect } from 'react';
import { useAuth } from '../contexts/AuthContext';
import { planKeeper } from '../services/reminders';

/** Not tied to unmounting, which on Android also happens when the app is merely closed. */
export function useReminderCleanup(): void {
  const { status, account } = useAuth();
  const nobodyToRemind = status === 'signedOut' || account?.consentNeeded === true;
  useEffect(() => {
    if (nobodyToRemind) void planKeeper.replace([]);
  }, [nobodyToRemind]);
}
