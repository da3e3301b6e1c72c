import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppMark } from '../../components/account/AppMark';
import { CodeForm } from '../../components/account/CodeForm';
import { EmailForm } from '../../components/account/EmailForm';
import { LeftBehind } from '../../components/account/LeftBehind';
import { SignedOutNotices } from '../../components/account/SignedOutNotices';
import { Column } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';

export function SignInScreen() {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return (
    <Page maxWidth={460}>
      <Column gap="page" style={styles.middle}>
        <SignedOutNotices />
        <AppMark />
        {sent ? (
          <CodeForm email={email} onBack={() => setStep({ email, sent: false })} />
        ) : (
          <EmailForm email={email} onSent={(address) => setStep({ email: address, sent: true })} />
        )}
        {!sent && <LeftBehind />}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { marginVertical: 'auto' } });
