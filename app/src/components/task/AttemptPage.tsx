import { isUnableReason } from '@ms-monitoring/core/session/flags';
import type { Session } from '@ms-monitoring/core/session/schema';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSessions } from '../../hooks/useSessions';
import { reasonText } from '../../utils/wording';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Page } from '../common/Page';
import { EmptyState } from '../common/States';
import { DeliveryLine } from './DeliveryLine';

interface AttemptPageProps {
  session: Session;
  /** The task's own advice for this attempt. */
  advice?: string;
  onRetry: () => void;
  onDone: () => void;
}

/** The end of a session that gave no score. */
export function AttemptPage({ session, advice, onRetry, onDone }: AttemptPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useSessions(session.taskType)?.find(({ id }) => id === session.id)?.sharing;
  const unable = isUnableReason(session.reason);
  const title = session.status === 'invalid' ? t('result.invalidTitle') : t('result.abortedTitle');

  return (
    <Page
      title={t(`tasks.${session.taskType}`)}
      footer={
        <>
          {!unable && <ActionButton icon="refresh" label={t('result.retry')} onPress={onRetry} />}
          <ActionButton kind={unable ? 'main' : 'secondary'} label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <EmptyState icon={unable ? 'heart-outline' : 'refresh-outline'} title={unable ? t('result.unableTitle') : title}>
        {session.reason && session.reason !== 'stopped' && (
          <AppText variant={unable ? 'strong' : 'body'} centred>
            {reasonText(session.reason)}
          </AppText>
        )}
        {unable && <AppText centred>{t('result.unableLater')}</AppText>}
        {advice && <AppText centred>{advice}</AppText>}
        <AppText tone="muted" centred>
          {t('result.attemptKept')}
        </AppText>
      </EmptyState>
      {unable && (
        <MenuRow icon="medkit-outline" label={t('result.openHelp')} onPress={() => navigation.navigate('Help')} />
      )}
      {sharing && <DeliveryLine sharing={sharing} />}
    </Page>
  );
}
