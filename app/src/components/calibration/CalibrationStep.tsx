import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalibration } from '../../hooks/useCalibration';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import type { IntroStep } from '../task/TaskIntro';
import { CardGauge } from './CardGauge';
import { CardPicture } from './CardPicture';

/** For a test's last intro step: a way to measure again, which is required if the display's scale has changed. */
export function MeasureAgain() {
  const { t } = useTranslation();
  const { scaleChanged } = useCalibration();
  const [measuring, setMeasuring] = useState(false);
  return (
    <>
      {scaleChanged && <Notice message={t('calibration.scaleChanged')} />}
      <ActionButton
        kind={scaleChanged ? 'secondary' : 'quiet'}
        icon="card-outline"
        label={t('calibration.measureAgain')}
        onPress={() => setMeasuring(true)}
      />
      {measuring && <CardGauge onClose={() => setMeasuring(false)} />}
    </>
  );
}

/** The intro step that measures the screen. There is none if it was already measured when the intro opened. */
export function useCalibrationSteps(): IntroStep[] {
  const { t } = useTranslation();
  const { pointsPerMm, scaleChanged } = useCalibration();
  const measured = pointsPerMm !== null;
  const [needed] = useState(!measured);
  const [measuring, setMeasuring] = useState(false);
  if (!needed) return [];

  return [
    {
      title: t('calibration.title'),
      subtitle: t(scaleChanged ? 'calibration.scaleChanged' : 'calibration.subtitle'),
      content: (
        <>
          {measured && <Notice tone="good" message={t('calibration.measured')} />}
          <Card>
            <CardPicture />
            <IconLine icon="card-outline" text={t('calibration.layCard')} />
            <IconLine icon="swap-vertical-outline" text={t('calibration.match')} />
            <IconLine icon="lock-closed-outline" text={t('calibration.privacy')} />
          </Card>
          {measuring && <CardGauge onClose={() => setMeasuring(false)} />}
        </>
      ),
      nextLabel: measured ? undefined : t('calibration.measure'),
      onNext() {
        setMeasuring(!measured);
        return measured;
      },
    },
  ];
}
