import { chartsToCarry } from '@ms-monitoring/core/vision/earlier';
import { EYES } from '@ms-monitoring/core/vision/schema';
import { drawableLines } from '@ms-monitoring/core/vision/stimulus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MeasureAgain, useCalibrationSteps } from '../../components/calibration/CalibrationStep';
import { Card } from '../../components/common/Card';
import { IconLine } from '../../components/common/IconLine';
import { Notice } from '../../components/common/Notice';
import { ToggleRow } from '../../components/common/ToggleRow';
import { CallButton } from '../../components/profile/CallButton';
import { UntestableNotice } from '../../components/sides/UntestableNotice';
import { useUntestable } from '../../components/sides/useUntestable';
import { TaskFrame } from '../../components/task/TaskFrame';
import { ChartPicture, CoverPicture, DistancePicture } from '../../components/vision/Pictures';
import { KEPT_CHARTS } from '../../components/vision/settings';
import { useAnswerStep } from '../../components/vision/useAnswerStep';
import { useScreenScale } from '../../components/vision/useScreenScale';
import { VisionPractice } from '../../components/vision/VisionPractice';
import { VisionTest } from '../../components/vision/VisionTest';
import { useSessions } from '../../hooks/useSessions';
import { useSetting } from '../../hooks/useSetting';

export function VisionScreen() {
  const { t } = useTranslation();
  const calibrationSteps = useCalibrationSteps();
  const { mode, step: answerStep } = useAnswerStep();
  const { scale, holds } = useScreenScale();
  const sessions = useSessions('vision');
  const [kept] = useSetting(KEPT_CHARTS);
  const [untestable] = useUntestable('eye');
  const [carryOn, setCarryOn] = useState(true);

  // Asked afresh at Start, since the hour may have run out while the intro was open.
  const carriable = () =>
    chartsToCarry(
      kept,
      sessions ?? [],
      { pointsPerMm: scale.pointsPerMm, linesShown: drawableLines(scale) },
      Date.now(),
    );
  const carriableCount = carriable().length;
  const urgent = (
    <Notice icon="warning-outline" title={t('vision.urgentTitle')} message={t('vision.urgentMessage')}>
      <CallButton to="team" />
    </Notice>
  );

  return (
    <TaskFrame
      taskType="vision"
      steps={[
        {
          title: t('vision.introTitle'),
          subtitle: t('vision.introSubtitle'),
          firstTimeOnly: true,
          recap: urgent,
          content: (
            <>
              {urgent}
              <ChartPicture />
            </>
          ),
        },
        ...calibrationSteps,
        {
          title: t('vision.distanceTitle'),
          subtitle: t('vision.distanceSubtitle'),
          firstTimeOnly: true,
          content: (
            <Card>
              <DistancePicture />
              <IconLine icon="resize-outline" text={t('vision.distanceTip')} />
              <IconLine icon="phone-portrait-outline" text={t('vision.propTip')} />
            </Card>
          ),
        },
        {
          title: t('vision.coverTitle'),
          subtitle: t('vision.coverSubtitle'),
          firstTimeOnly: true,
          content: (
            <Card>
              <CoverPicture reading="right" />
              <IconLine icon="eye-outline" text={t('vision.coverTip')} />
              <IconLine icon="help-circle-outline" text={t('vision.guessTip')} />
            </Card>
          ),
        },
        answerStep,
      ]}
      conditions={[
        { icon: 'sunny-outline', text: t(Platform.OS === 'web' ? 'vision.brightnessByHand' : 'vision.brightnessAuto') },
        { icon: 'moon-outline', text: t('vision.filters') },
        { icon: 'glasses-outline', text: t('vision.glasses') },
        { icon: 'home-outline', text: t('vision.indoors') },
        { icon: 'resize-outline', text: t('vision.measured') },
      ]}
      readyExtra={
        <>
          <UntestableNotice part="eye" />
          {carriableCount > 0 && (
            <Card>
              <ToggleRow
                label={t('vision.carryOn', { count: carriableCount })}
                hint={t('vision.carryOnHint')}
                value={carryOn}
                onChange={setCarryOn}
              />
            </Card>
          )}
          <MeasureAgain />
        </>
      }
      canStart={holds && sessions !== undefined && untestable.length < EYES.length}
      practice={(practice) => <VisionPractice {...practice} scale={scale} mode={mode} />}
      test={(run) => <VisionTest run={run} scale={scale} mode={mode} carried={carryOn ? carriable() : []} />}
    />
  );
}
