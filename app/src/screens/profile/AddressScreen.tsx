import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressForm } from '../../components/account/AddressForm';
import { CodeForm } from '../../components/account/CodeForm';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/common/Layout';
import { notify } from '../../components/common/notify';
import { Page } from '../../components/common/Page';
import { useAuth } from '../../contexts/AuthContext';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';

const sendCode = (email: string) => api('requestAddressCode', { body: { email } });

export function AddressScreen({ navigation }: ScreenProps<'Address'>) {
  const { t } = useTranslation();
  const { account, setAccount } = useAuth();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });

  async function change(code: string) {
    await setAccount(await api('changeAddress', { body: { email, code } }));
    notify(t('address.changed', { email }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page title={t('profile.rows.Address')} onBack={navigation.goBack}>
      <Column gap="page">
        {sent ? (
          <CodeForm
            level={2}
            email={email}
            submitLabel={t('address.confirm')}
            sendCode={sendCode}
            onCode={change}
            onBack={() => setStep({ email, sent: false })}
          />
        ) : (
          <>
            <AppText>{t('address.current', { email: account?.user.authSubject ?? '' })}</AppText>
            <AddressForm
              email={email}
              label={t('address.new')}
              hint={t('address.hint')}
              sendCode={sendCode}
              onSent={(address) => setStep({ email: address, sent: true })}
            />
          </>
        )}
      </Column>
    </Page>
  );
}
