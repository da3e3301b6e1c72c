import { secretInPasskeyLink } from '@ms-monitoring/core/api/web';
import { useLinkingURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useAuthSession } from '../../contexts/AuthContext';
import { api, isApiError } from '../../services/api';
import { requestCode, withDeviceProofs } from '../../services/auth/deviceProofs';
import { deviceName } from '../../services/device/model';
import { CodeForm } from './CodeForm';

export function SignInCodeForm({
  email,
  onResent,
  onBack,
}: {
  email: string;
  onResent: () => void;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const auth = useAuthSession();
  const passkeyLink = secretInPasskeyLink(useLinkingURL() ?? '');

  async function signIn(code: string) {
    const body = { email, code, deviceName: deviceName(), passkeyLink };
    try {
      await auth.completeSignIn(
        await withDeviceProofs((deviceProofs) => api('verifyCode', { body: { ...body, deviceProofs } })),
      );
    } catch (error) {
      if (!isApiError(error, 'passkeyRequired')) throw error;
      // The passkey's button is on the step before.
      onBack();
      auth.explainEnding('passkeyRequired');
    }
  }

  return (
    <CodeForm
      level={1}
      email={email}
      submitLabel={t('signIn.submit')}
      sendCode={() => requestCode(email).then(onResent)}
      onCode={signIn}
      onBack={onBack}
    />
  );
}
