import type { Session } from '@ms-monitoring/core/session/schema';
import { useTranslation } from 'react-i18next';
import { recordOf } from '../../config/tasks';
import { formatInstant } from '../../utils/format';
import { flagText, reasonText } from '../../utils/wording';
import { contextText } from '../charts/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { Scores } from '../task/Scores';
import { FactsCard } from './FactsCard';
import { recordFacts } from './sessionFacts';
import type { ShownSession } from './types';

interface SessionDetailsProps {
  session: ShownSession;
  previous?: Session;
  timeZone: string;
}

export function SessionDetails({ session, previous, timeZone }: SessionDetailsProps) {
  const { t } = useTranslation();
  const { reason, context, results, conditions } = session;
  const { Details, conditionFacts } = recordOf(session.taskType);
  const taken = conditions ? conditionFacts(conditions) : [];
  const flags = session.flags.filter((flag) => flag !== reason);
  const unusual = context.length > 0 ? [[t('history.session.context'), contextText(session)] as const] : [];
  return (
    <>
      <AppText tone="muted" centred>
        {formatInstant(session.endedAt, 'dateTime', timeZone)}
      </AppText>
      {reason && <Notice title={t('history.attempt')} message={reasonText(reason)} />}
      {results.length > 0 && <Scores session={session} previous={reason ? undefined : previous} timeZone={timeZone} />}
      {Details && <Details session={session} />}
      {flags.length > 0 && (
        <Card title={t('history.session.flags')}>
          {flags.map((flag) => (
            <IconLine key={flag} icon="flag-outline" text={flagText(flag)} />
          ))}
        </Card>
      )}
      <FactsCard title={t('history.session.conditions')} facts={[...unusual, ...taken]} />
      <FactsCard title={t('history.session.record')} facts={recordFacts(session, timeZone)} />
    </>
  );
}
