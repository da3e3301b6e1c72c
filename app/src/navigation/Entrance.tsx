import { useState } from 'react';
import { IdleLock } from '../components/account/IdleLock';
import { useAuth } from '../contexts/AuthContext';
import { clearInvitation, useInvitation } from '../hooks/useInvitation';
import { useMailLanguage } from '../hooks/useMailLanguage';
import { useReminderCleanup } from '../hooks/useReminderCleanup';
import { AddPasskeyScreen } from '../screens/account/AddPasskeyScreen';
import { CannotContinueScreen } from '../screens/account/CannotContinueScreen';
import { ConsentScreen } from '../screens/account/ConsentScreen';
import { EnrolmentScreen } from '../screens/account/EnrolmentScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { UnavailableScreen } from '../screens/account/UnavailableScreen';
import { LoadingPage } from './navigators';
import { SignedInNavigation } from './SignedInNavigation';

/** Routes by role. Until someone has signed in, joined and answered consent, no other screen exists. */
export function Entrance() {
  const { status, account } = useAuth();
  const invitation = useInvitation();
  useReminderCleanup();
  useMailLanguage();
  // Enrolment asks for the name, but it stays on the device until it goes with the consent.
  const [name, setName] = useState('');
  const [declined, setDeclined] = useState(false);

  if (status === 'starting') return <LoadingPage />;
  if (status === 'unavailable') return <UnavailableScreen />;
  if (!account) return <SignInScreen />;
  if (declined) return <CannotContinueScreen onBack={() => setDeclined(false)} />;

  const { role, facilityId } = account.user;
  if (role === null || (role !== 'patient' && facilityId === null)) {
    const onJoined = (typedName: string) => {
      setName(typedName);
      clearInvitation();
    };
    return <EnrolmentScreen key={invitation} code={invitation} onJoined={onJoined} />;
  }
  if (role === 'patient' && account.consentNeeded) {
    return <ConsentScreen account={account} name={name} onDecline={() => setDeclined(true)} />;
  }
  if (role === 'patient') return <SignedInNavigation role={role} />;
  return (
    <IdleLock staffId={account.user.id}>
      {account.passkeyNeeded ? <AddPasskeyScreen /> : <SignedInNavigation role={role} />}
    </IdleLock>
  );
}
