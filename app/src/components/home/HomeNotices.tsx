import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { ConsentNotices } from '../consent/ConsentNotices';
import { KeepRow } from '../install/KeepRow';
import { ClockNotice } from '../sync/ClockNotice';

/** Everything that keeps results from reaching the care team. */
export function HomeNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, unsentCount, unsentTooLong, refusedCount, unreadableCount, refresh } = usePatient();
  const send = useMutation({ mutationFn: () => refresh() });
  return (
    <>
      {unsentTooLong && (
        <Notice
          tone="bad"
          icon="cloud-offline-outline"
          title={t('home.unsentTitle')}
          message={t('home.unsent', { count: unsentCount })}
        >
          <ActionButton kind="secondary" label={t('home.sendNow')} busy={send.isPending} onPress={send.mutate} />
        </Notice>
      )}
      {refusedCount > 0 && <Notice tone="bad" message={t('home.refused', { count: refusedCount })} />}
      {unreadableCount > 0 && <Notice tone="bad" message={t('home.unreadable', { count: unreadableCount })} />}
      {!account.facility && (
        <Notice icon="business-outline" message={t('home.unlinked')}>
          <ActionButton kind="secondary" label={t('enrolment.title')} onPress={() => navigation.navigate('Join')} />
        </Notice>
      )}
      <KeepRow />
      <ClockNotice />
      <ConsentNotices />
    </>
  );
}
