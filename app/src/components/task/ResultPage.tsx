import type { Session } from '@ms-monitoring/core/session/schema';
import { previousComparable, scaleOf } from '@ms-monitoring/core/trends/comparable';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useSessions } from '../../hooks/useSessions';
import { feelDone } from '../../services/device/haptics';
import { flagText } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconLine } from '../common/IconLine';
import { Row } from '../common/Layout';
import { Page } from '../common/Page';
import { LoadingCards } from '../common/States';
import { ResultNote } from '../findings/ResultNote';
import { ScoreCover, useScoreCover } from '../findings/ScoreCover';
import { KeepRow } from '../install/KeepRow';
import { DeliveryLine } from './DeliveryLine';
import { ResultActions } from './ResultActions';
import { Scores } from './Scores';

interface ResultPageProps {
  session: Session;
  /** The task's own words, which show even while scores are covered. */
  advice?: ReactNode;
  /** The task's own figures. */
  details?: ReactNode;
  onDone: () => void;
}

export function ResultPage({ session: asTaken, advice, details, onDone }: ResultPageProps) {
  const { t } = useTranslation();
  const {
    scheduleFacts: { timeZone },
    history,
  } = usePatient();
  const { covered, uncover } = useScoreCover();
  const sessions = useSessions(asTaken.taskType);
  // The store corrects a wrong clock's date, which decides where the result stands in the history.
  const stored = sessions?.find(({ id }) => id === asTaken.id);
  const session = stored ?? asTaken;
  const sharing = stored?.sharing;
  const hadOtherQuestions = sessions?.some((one) => one.status === 'completed' && scaleOf(one) !== scaleOf(session));
  const first = hadOtherQuestions ? 'result.firstWithQuestions' : 'result.first';
  useEffect(feelDone, []);

  const words = (
    <>
      {sessions && <ResultNote {...{ session, sessions, timeZone, covered }} hasWholeHistory={history === 'known'} />}
      {advice}
      {sharing && <DeliveryLine sharing={sharing} />}
      {sharing && sharing !== 'synced' && <KeepRow />}
      <IconLine icon="people-outline" tone="muted" text={t('result.discuss')} />
    </>
  );
  return (
    <Page
      title={t('result.title', { task: t(`tasks.${session.taskType}`) })}
      footer={<ResultActions after={session.taskType} onDone={onDone} />}
    >
      <Row gap="small" centred>
        <Icon name="checkmark-circle" />
        <AppText variant="heading" tone="accent" level={2}>
          {t('result.completed')}
        </AppText>
      </Row>
      {covered || !sessions ? (
        <>
          {covered ? <ScoreCover onUncover={uncover} /> : <LoadingCards count={1} />}
          {words}
        </>
      ) : (
        <>
          <Scores
            {...{ session, timeZone }}
            previous={previousComparable(sessions, session)}
            withoutPrevious={t(history === 'known' ? first : 'history.notFetched')}
          >
            {words}
          </Scores>
          {details}
          {session.flags.length > 0 && (
            <Card title={t('result.notes')}>
              {session.flags.map((flag) => (
                <IconLine key={flag} icon="flag-outline" text={flagText(flag)} />
              ))}
            </Card>
          )}
        </>
      )}
    </Page>
  );
}
