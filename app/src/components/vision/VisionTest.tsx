import { earlierCharts, keepCharts, type KeptChart } from '@ms-monitoring/core/vision/earlier';
import { beginRun, currentChart, stepRun, visionOutcome } from '@ms-monitoring/core/vision/run';
import type { AnswerMode } from '@ms-monitoring/core/vision/schema';
import { drawableLines, type ScreenScale } from '@ms-monitoring/core/vision/stimulus';
import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessions } from '../../hooks/useSessions';
import { useSetting } from '../../hooks/useSetting';
import { useUntestable } from '../sides/useUntestable';
import type { Run } from '../task/taskRun';
import { StopButton } from '../task/StopButton';
import { ReadingPage } from './ReadingPage';
import { RestPage } from './RestPage';
import { KEPT_CHARTS } from './settings';
import { Surface } from './Surface';
import { useFullBrightness } from './useFullBrightness';

interface VisionTestProps {
  run: Run<'vision'>;
  scale: ScreenScale;
  mode: AnswerMode;
  /** Finished in an attempt that was broken off. */
  carried: KeptChart[];
}

export function VisionTest({ run, scale, mode, carried }: VisionTestProps) {
  const { t } = useTranslation();
  const sessions = useSessions('vision') ?? [];
  const [, store] = useSetting(KEPT_CHARTS);
  const [untestable] = useUntestable('eye');
  const brightnessForced = useFullBrightness();
  const screen = { pointsPerMm: scale.pointsPerMm, linesShown: drawableLines(scale) };
  const kept = useRef(carried);
  const [state, send] = useReducer(stepRun, null, () =>
    beginRun({ ...screen, seed: run.seed, earlier: earlierCharts(sessions), untestable, carried }),
  );
  const chart = currentChart(state);

  const onChartOver = useEffectEvent(() => {
    const outcome = visionOutcome(state);
    if (outcome) return outcome.results.length > 0 ? run.finish(outcome) : run.abort('neitherEye');
    kept.current = keepCharts(state.finished, kept.current, Date.now());
    // If this is not stored, the only cost is reading the charts again after an interruption.
    store(kept.current).catch(() => undefined);
  });
  useEffect(() => onChartOver(), [chart]);

  const stop = <StopButton />;
  return (
    <Surface>
      {state.reading && (
        <ReadingPage
          {...state.reading}
          title={t(`series.${state.reading.chart.eye}`)}
          action={stop}
          contrast={state.reading.chart.contrast}
          scale={scale}
          mode={mode}
          onPress={(press) => send({ type: 'key', ...press, brightnessForced })}
        />
      )}
      {!state.reading && chart && (
        <RestPage
          key={chart.eye}
          chart={chart}
          action={stop}
          brightnessForced={brightnessForced}
          onShow={() => send({ type: 'showChart', atMs: performance.now() })}
          onSkipEye={(always) => send({ type: 'skipEye', always })}
        />
      )}
    </Surface>
  );
}
