import { CHARTS, isSameChart, type ChartId } from '@ms-monitoring/core/vision/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { ProgressTrack } from '../common/ProgressTrack';
import { StepHeading } from '../common/StepHeading';
import { SkipSideButton } from '../sides/SkipSideButton';
import { CoverPicture } from './Pictures';

const CONTRAST_NAMES = { 1: 'full', 0.025: 'low', 0.0125: 'faint' } as const;

interface RestPageProps {
  chart: ChartId;
  action: ReactNode;
  brightnessForced: boolean;
  onShow: () => void;
  onSkipEye: (always: boolean) => void;
}

/** Comes before every chart, for as long as the patient likes. */
export function RestPage({ chart, action, brightnessForced, onShow, onSkipEye }: RestPageProps) {
  const { t } = useTranslation();
  const place = { step: CHARTS.findIndex((each) => isSameChart(each, chart)) + 1, total: CHARTS.length };
  const contrast = CONTRAST_NAMES[chart.contrast];
  const skipQuestion = {
    title: t(`vision.skipTitle.${chart.eye}`),
    message: t('vision.skipMessage'),
    confirmLabel: t('vision.skipConfirm'),
  };

  return (
    <Page
      title={t('vision.chartOf', place)}
      action={action}
      footer={
        <>
          <ActionButton label={t('vision.showLetters')} onPress={onShow} />
          <SkipSideButton
            part="eye"
            side={chart.eye}
            label={t('vision.skipEye')}
            question={skipQuestion}
            onSkip={onSkipEye}
          />
        </>
      }
    >
      <ProgressTrack value={place.step} total={place.total} label={t('vision.chartOf', place)} />
      <StepHeading title={t(`vision.cover.${chart.eye}`)} subtitle={t(`vision.coming.${contrast}`)} />
      {!brightnessForced && <Notice icon="sunny-outline" message={t('vision.setBrightness')} />}
      <CoverPicture reading={chart.eye} />
      <IconLine icon="resize-outline" text={t('vision.keepDistance')} />
      <IconLine icon="cafe-outline" text={t('vision.rest')} />
    </Page>
  );
}
