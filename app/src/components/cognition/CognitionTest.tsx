import { planCognition } from '@ms-monitoring/core/cognition/plan';
import type { Round } from '@ms-monitoring/core/cognition/round';
import { scoreCognition } from '@ms-monitoring/core/cognition/score';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Run } from '../task/taskRun';
import { ActionButton } from '../common/ActionButton';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { StepHeading } from '../common/StepHeading';
import { StopButton } from '../task/StopButton';
import { TapPicture } from './Pictures';
import { TimedRound } from './TimedRound';

export function CognitionTest({ run }: { run: Run<'cognition'> }) {
  const { t } = useTranslation();
  const plan = useMemo(() => planCognition(run.seed), [run.seed]);
  const [test, setTest] = useState<Round>();
  const [inBaseline, setInBaseline] = useState(false);
  const onDisk = useRef(Promise.resolve(false));

  // The next page calls the score final, so it shows only once that is on disk.
  async function afterTest(round: Round) {
    if (await onDisk.current) setTest(round);
    else run.finish(scoreCognition(round));
  }

  if (!test) {
    return (
      <TimedRound
        key="test"
        run={run}
        plan={plan.test}
        symbols={plan.key}
        exit={<StopButton />}
        onTimeUp={(round) => (onDisk.current = run.keep(scoreCognition(round)))}
        onOver={afterTest}
      />
    );
  }

  const skip = { label: t('cognition.skipBaseline'), onPress: () => run.finish(scoreCognition(test)) };
  if (inBaseline) {
    return (
      <TimedRound
        key="baseline"
        run={run}
        plan={plan.baseline}
        exit={<IconButton icon="play-skip-forward-outline" {...skip} />}
        onTimeUp={(baseline) => run.keep(scoreCognition(test, baseline))}
        onOver={(baseline) => run.finish(scoreCognition(test, baseline))}
      />
    );
  }
  return (
    <Page
      title={t('tasks.cognition')}
      footer={
        <>
          <ActionButton label={t('task.start')} onPress={() => setInBaseline(true)} />
          <ActionButton kind="quiet" {...skip} />
        </>
      }
    >
      <StepHeading title={t('cognition.baselineTitle')} subtitle={t('cognition.baselineSubtitle')} />
      <TapPicture withDigit />
      <Notice message={t('cognition.baselineWhy')} />
    </Page>
  );
}
