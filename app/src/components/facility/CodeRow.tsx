import type { EnrolmentCode } from '@ms-monitoring/core/api/facility';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { api, isApiError } from '../../services/api';
import { formatInstant } from '../../utils/format';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { Row } from '../common/Layout';
import { useJoinSheet } from '../joinSheet/useJoinSheet';
import { EntryRow } from './EntryRow';

export function CodeRow({ code: entry }: { code: EnrolmentCode }) {
  const { t } = useTranslation();
  const { code, link, role, invitedEmail, expiresAt } = entry;
  const { open, sheet } = useJoinSheet(async () => entry);
  const copy = async (text: string) =>
    (await setStringAsync(text).catch(() => false))
      ? notify(t('facility.copied'))
      : notify(t('errors.unexpected'), 'error');
  const revoke = () =>
    api('revokeCode', { params: { code } }).catch((error: unknown) => {
      if (!invitedEmail || !isApiError(error, 'codeUsed')) throw error;
      // This row is about to leave the list, so it cannot show the message.
      notify(t('facility.alreadyJoined', { email: invitedEmail }), 'error');
    });
  const invitee = invitedEmail ? [t('facility.invited', { email: invitedEmail, role: t(`roles.${role}`) })] : [];
  return (
    <EntryRow
      name={code}
      notes={[...invitee, t('facility.expires', { date: formatInstant(expiresAt, 'medium') })]}
      question={{
        title: t('facility.revokeTitle', { code }),
        message: t('facility.revokeMessage'),
        confirmLabel: t('facility.revoke'),
      }}
      onRemove={revoke}
    >
      <Row gap="hair" wrap>
        <ActionButton kind="quiet" icon="copy-outline" label={t('facility.copyCode')} onPress={() => copy(code)} />
        <ActionButton kind="quiet" icon="link-outline" label={t('facility.copyLink')} onPress={() => copy(link)} />
        {role === 'patient' && (
          <ActionButton kind="quiet" icon="qr-code-outline" label={t('joinSheet.open')} onPress={open} />
        )}
      </Row>
      {sheet}
    </EntryRow>
  );
}
