import { SIDES } from '@ms-monitoring/core/dexterity/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOMINANT_HAND } from '../../config/profileSettings';
import { useSetting } from '../../hooks/useSetting';
import { useCalibrationSteps } from '../calibration/CalibrationStep';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { PickOne } from '../common/Pills';
import type { IntroStep } from '../task/TaskIntro';
import { PinchDemo } from './PinchDemo';

export function useIntroSteps(hasMultiTouch: boolean): IntroStep[] {
  const { t } = useTranslation();
  const calibration = useCalibrationSteps();
  const [savedHand, saveHand] = useSetting(DOMINANT_HAND);
  const [askHand] = useState(savedHand === null);
  const [hand, setHand] = useState(savedHand);

  const method: IntroStep = {
    title: t('dexterity.howTitle'),
    subtitle: t('dexterity.howSubtitle'),
    ready: hasMultiTouch,
    firstTimeOnly: true,
    recap: <AppText tone="muted">{t('dexterity.howSubtitle')}</AppText>,
    content: (
      <>
        {!hasMultiTouch && (
          <Notice tone="bad" title={t('dexterity.noMultiTouchTitle')} message={t('dexterity.noMultiTouch')} />
        )}
        <Card>
          <PinchDemo />
          <IconLine icon="finger-print-outline" text={t('dexterity.land')} />
          <IconLine icon="contract-outline" text={t('dexterity.close')} />
          <IconLine icon="flag-outline" text={t('dexterity.drag')} />
        </Card>
      </>
    ),
  };
  const dominantHand: IntroStep = {
    title: t('dexterity.handTitle'),
    subtitle: t('dexterity.handSubtitle'),
    ready: hand !== null,
    onNext: () => saveHand(hand),
    content: (
      <PickOne
        label={t('profile.dominantHand')}
        options={SIDES}
        labelOf={(side) => t(`profile.sides.${side}`)}
        value={hand}
        onChange={setHand}
      />
    ),
  };
  return [method, ...(askHand ? [dominantHand] : []), ...calibration];
}
