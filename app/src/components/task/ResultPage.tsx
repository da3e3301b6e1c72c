import { previousCompleted } from '@ms-monitoring/core/session/previous';
import type { Session } from '@ms-monitoring/core/session/schema';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useSessions } from '../../hooks/useSessions';
import { formatInstant } from '../../utils/format';
import { feelDone } from '../../services/device/haptics';
import { flagText } from '../../utils/wording';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { LoadingCards } from '../common/States';
import { StepHeading } from '../common/StepHeading';
import { ChangeNote } from '../history/ChangeNote';
import { DeliveryLine } from './DeliveryLine';
import { Scores } from './Scores';

interface ResultPageProps {
  session: Session;
  /** The task's own cards, above and below the scores. */
  lead?: ReactNode;
  details?: ReactNode;
  onDone: () => void;
}

export function ResultPage({ session, lead, details, onDone }: ResultPageProps) {
  const { t } = useTranslation();
  const { timeZone } = usePatient().scheduleFacts;
  const sessions = useSessions(session.taskType);
  const previous = sessions && previousCompleted(sessions, session);
  const sharing = sessions?.find(({ id }) => id === session.id)?.sharing;
  useEffect(feelDone, []);

  return (
    <Page
      title={t('result.title', { task: t(`tasks.${session.taskType}`) })}
      footer={<ActionButton label={t('common.done')} onPress={onDone} />}
    >
      {sessions ? (
        <>
          <StepHeading
            centred
            title={t('result.completed')}
            subtitle={
              previous
                ? t('result.comparedWith', { date: formatInstant(previous.startedAt, 'medium', timeZone) })
                : t('result.first')
            }
          />
          {lead}
          <Scores session={session} previous={previous} />
          <ChangeNote session={session} sessions={sessions} timeZone={timeZone} />
        </>
      ) : (
        <LoadingCards />
      )}
      <Notice icon="people-outline" message={t('result.discuss')} />
      {details}
      {session.flags.length > 0 && (
        <Card title={t('result.notes')}>
          {session.flags.map((flag) => (
            <IconLine key={flag} icon="flag-outline" text={flagText(flag)} />
          ))}
        </Card>
      )}
      {sharing && <DeliveryLine sharing={sharing} />}
    </Page>
  );
}
