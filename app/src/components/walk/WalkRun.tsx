import type { WalkConditions } from '@ms-monitoring/core/walk/schema';
import { useTranslation } from 'react-i18next';
import { useCramped } from '../../hooks/useCramped';
import { useWalkRecording } from '../../hooks/useWalkRecording';
import type { Run } from '../task/taskRun';
import { Column } from '../common/Layout';
import { Page } from '../common/Page';
import { StepHeading } from '../common/StepHeading';
import { CountdownRing } from '../task/CountdownRing';
import { PocketLock } from './PocketLock';

export function WalkRun({
  run,
  conditions,
  moreTime,
}: {
  run: Run<'walk'>;
  conditions: WalkConditions;
  moreTime: boolean;
}) {
  const { t } = useTranslation();
  const { phase, ring } = useWalkRecording(run, conditions, moreTime);
  const cramped = useCramped();
  return (
    <Page fixed>
      <PocketLock onStop={() => run.abort('stopped')}>
        <Column grow centred gap={cramped ? 'small' : 'large'} aria-live="polite">
          <StepHeading
            level={1}
            centred
            title={t(`walk.phases.${phase}`)}
            subtitle={cramped ? undefined : t(`walk.phases.${phase}Hint`)}
          />
          <Column aria-live="off">
            <CountdownRing {...ring} size={cramped ? 120 : 240} />
          </Column>
        </Column>
      </PocketLock>
    </Page>
  );
}
