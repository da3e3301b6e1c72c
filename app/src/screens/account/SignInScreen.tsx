import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppMark } from '../../components/account/AppMark';
import { CodeForm } from '../../components/account/CodeForm';
import { EmailForm } from '../../components/account/EmailForm';
import { LanguagePicker } from '../../components/account/LanguagePicker';
import { LeftBehind } from '../../components/account/LeftBehind';
import { SignedOutNotices } from '../../components/account/SignedOutNotices';
import { Column } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { useSignInPlace } from '../../hooks/useSignInPlace';
import { useInstallation } from '../../services/webApp/installation';
import { InstallScreen } from './InstallScreen';

export function SignInScreen() {
  const { place, onSent, onBack } = useSignInPlace();
  const { phone } = useInstallation();
  const [declined, setDeclined] = useState(false);
  if (!place) return null;
  const { email, sent } = place;
  if (phone && !email && !declined) return <InstallScreen onDecline={() => setDeclined(true)} />;
  return (
    <Page maxWidth={460}>
      <Column gap="page" style={styles.middle}>
        <SignedOutNotices />
        <AppMark />
        {sent ? (
          <CodeForm email={email} onResent={() => onSent(email)} onBack={onBack} />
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
