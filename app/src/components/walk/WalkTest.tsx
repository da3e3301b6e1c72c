import type { SessionOf } from '@ms-monitoring/core/session/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHeightForm } from '../../hooks/useHeightForm';
import { useMotionAccess } from '../../hooks/useMotionAccess';
import { useSessions } from '../../hooks/useSessions';
import { useSetting } from '../../hooks/useSetting';
import { CAN_VIBRATE } from '../../services/device/cueOutput';
import type { MotionAccess } from '../../services/device/motion';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { TaskFrame } from '../task/TaskFrame';
import { CuePractice } from './CuePractice';
import { MotionAccessNotice, SilentSensorNotice } from './MotionNotice';
import { SetUpRecap } from './SetUpRecap';
import { useStartCheck } from './useStartCheck';
import { WalkDetails } from './WalkDetails';
import { WalkPicture } from './WalkPicture';
import { WalkRun } from './WalkRun';
import { WALK_HABITS, WalkSetUp, type WalkHabits } from './WalkSetUp';

const mayWalk = (access: MotionAccess = 'undecided') => access === 'granted' || access === 'undecided';

export function WalkTest() {
  const { t } = useTranslation();
  const { access, request } = useMotionAccess();
  const height = useHeightForm();
  const [askHeight] = useState(!height.asked);
  const [remembered, remember] = useSetting(WALK_HABITS);
  const [changes, setChanges] = useState<Partial<WalkHabits>>({});
  // A new phone starts from the last walk, so that the aid is not recorded as changed by oversight.
  const last = useSessions('walk')?.findLast(({ conditions }) => conditions);
  const lastUsed = last?.taskType === 'walk' ? last.conditions : null;
  const habits: WalkHabits = {
    aid: lastUsed?.aid ?? 'none',
    carriedIn: lastUsed?.carriedIn ?? 'frontPocket',
    moreTime: false,
    ...remembered,
    ...changes,
  };
  const conditions = { aid: habits.aid, carriedIn: habits.carriedIn, heightCm: height.heightCm };
  const possible = mayWalk(access);
  const askForMotion = async () => mayWalk(await request());
  const startCheck = useStartCheck(askForMotion);

  function adviceOn({ reason, results: [result] }: SessionOf<'walk'>) {
    if (reason === 'tooFewSteps') return t('walk.result.tooFew', { count: result?.steps ?? 0 });
    return reason === 'noMotionData' || reason === 'lowSampleRate' || reason === 'motionGap'
      ? t('walk.result.technical')
      : undefined;
  }

  const how = {
    title: t('walk.how.title'),
    subtitle: t('walk.how.subtitle'),
    nextLabel: t('walk.how.yes'),
    ready: possible,
    onNext: askForMotion,
    firstTimeOnly: true,
    recap: <Notice icon="warning-outline" title={t('walk.how.onlyIfSafe')} message={t('walk.how.route')} />,
    content: (
      <>
        <MotionAccessNotice access={access} />
        <Card>
          <WalkPicture />
          <IconLine icon="map-outline" text={t('walk.how.route')} />
          <IconLine icon="walk-outline" text={t('walk.how.pace')} />
        </Card>
        <AppText variant="heading" centred>
          {t('walk.how.safe')}
        </AppText>
      </>
    ),
  };
  const choices = <WalkSetUp habits={habits} onChange={(change) => setChanges({ ...changes, ...change })} />;
  const setUp = {
    title: t('walk.setUp.title'),
    subtitle: t('walk.setUp.subtitle'),
    onNext: () => remember(habits),
    content: choices,
    firstTimeOnly: true,
    recap: <SetUpRecap habits={habits}>{choices}</SetUpRecap>,
  };
  const heightStep = { title: t('walk.heightTitle'), onNext: height.save, content: <Card>{height.field}</Card> };

  return (
    <TaskFrame
      taskType="walk"
      steps={possible ? [how, setUp, ...(askHeight ? [heightStep] : [])] : [how]}
      conditions={[
        { icon: 'phone-portrait-outline', text: t('walk.conditions.pocket') },
        { icon: 'lock-open-outline', text: t('walk.conditions.unlocked') },
        { icon: 'volume-high-outline', text: t(CAN_VIBRATE ? 'walk.conditions.sound' : 'walk.conditions.soundOnly') },
      ]}
      readyExtra={access === 'granted' ? <SilentSensorNotice /> : <MotionAccessNotice access={access} />}
      canStart={possible}
      startCheck={startCheck}
      practice={(practice) => <CuePractice {...practice} />}
      test={(run) => <WalkRun run={run} conditions={conditions} moreTime={habits.moreTime} />}
      resultDetails={({ results: [result] }) => result && <WalkDetails result={result} />}
      attemptAdvice={adviceOn}
    />
  );
}
