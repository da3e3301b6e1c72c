import { planCognition } from '@ms-monitoring/core/cognition/plan';
import type { Round } from '@ms-monitoring/core/cognition/round';
import { scoreCognition } from '@ms-monitoring/core/cognition/score';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForeground } from '../../hooks/useForeground';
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

  // The system may close an app that is out of view, so a final score is saved at once, without its baseline.
  const inForeground = useForeground();
  useEffect(() => {
    if (test && !inForeground) run.finish(scoreCognition(test));
  }, [run, test, inForeground]);

  if (!test) {
    return (
      <TimedRound
        key="test"
        plan={plan.test}
        symbols={plan.key}
        exit={<StopButton onStop={() => run.abort('stopped')} />}
        onTimed={run.timePart}
        onTimeUp={(round) => run.keep(scoreCognition(round))}
        onOver={setTest}
      />
    );
  }

  const skip = { label: t('cognition.skipBaseline'), onPress: () => run.finish(scoreCognition(test)) };
  if (inBaseline) {
    return (
      <TimedRound
        key="baseline"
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
