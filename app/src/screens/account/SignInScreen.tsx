import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppMark } from '../../components/account/AppMark';
import { EmailForm } from '../../components/account/EmailForm';
import { LanguagePicker } from '../../components/account/LanguagePicker';
import { LeftBehind } from '../../components/account/LeftBehind';
import { SignedOutNotices } from '../../components/account/SignedOutNotices';
import { SignInCodeForm } from '../../components/account/SignInCodeForm';
import { Column } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { useAuth } from '../../contexts/AuthContext';
import { useSignInPlace } from '../../hooks/useSignInPlace';
import { useInstallation } from '../../services/webApp/installation';
import { InstallScreen } from './InstallScreen';

export function SignInScreen() {
  const { place, onSent, onBack } = useSignInPlace();
  const { ending } = useAuth();
  const { phone } = useInstallation();
  const [declined, setDeclined] = useState(false);
  if (!place) return null;
  const { email, sent } = place;
  if (phone && !email && !ending && !declined) return <InstallScreen onDecline={() => setDeclined(true)} />;
  return (
    <Page maxWidth={460}>
      <Column gap="page" style={styles.middle}>
        <SignedOutNotices />
        <AppMark />
        {sent ? (
          <SignInCodeForm email={email} onResent={() => onSent(email)} onBack={onBack} />
        ) : (
          <EmailForm email={email} onSent={onSent} />
        )}
        {!sent && <LanguagePicker centred />}
        {!sent && <LeftBehind />}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { marginVertical: 'auto' } });
