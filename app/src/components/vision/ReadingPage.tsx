import { isFull, type Key, type KeyPress } from '@ms-monitoring/core/vision/line';
import type { Reading } from '@ms-monitoring/core/vision/run';
import { LETTERS_PER_LINE, type AnswerMode, type Contrast } from '@ms-monitoring/core/vision/schema';
import { chartHeight, layOutLine, type ScreenScale } from '@ms-monitoring/core/vision/stimulus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE } from '../../constants/metrics';
import { useCalibration } from '../../hooks/useCalibration';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { AnswerSlots } from './AnswerSlots';
import { LetterKeypad } from './LetterKeypad';
import { LetterLine } from './LetterLine';
import { useDistortion } from './useDistortion';
import { useSpokenKeys } from './useSpokenKeys';

interface ReadingPageProps extends Pick<Reading, 'line' | 'letters' | 'entry'> {
  title: string;
  action: ReactNode;
  contrast: Contrast;
  /** The scale at which the test began. */
  scale: ScreenScale;
  mode: AnswerMode;
  onPress: (press: KeyPress) => void;
}

function SpeechStatus({ lastPressMs, onKey }: { lastPressMs: number; onKey: (key: Key) => void }) {
  const { t } = useTranslation();
  const hearing = useSpokenKeys(lastPressMs, onKey);
  return (
    <AppText role="status" centred>
      {t(`vision.hearing.${hearing}`)}
    </AppText>
  );
}

/** One line and the ways to answer it. Letters that would have the wrong size or contrast are not shown at all. */
export function ReadingPage({ title, action, line, letters, entry, contrast, scale, mode, onPress }: ReadingPageProps) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const width = Math.floor(Math.min(COLUMN_WIDTH, useWindowDimensions().width - insets.left - insets.right));
  const area = { width, height: Math.max(height, chartHeight(scale.pointsPerMm, width)) };
  const rescaled = useCalibration().pointsPerMm !== scale.pointsPerMm;
  const distortion = useDistortion();
  const layout = layOutLine(line, scale, area);

  if (rescaled || distortion || !layout) {
    const problem = rescaled ? 'zoomed' : (distortion ?? 'tooNarrow');
    return (
      <Page title={title} action={action}>
        <Notice tone="bad" title={t('vision.hiddenTitle')} message={t(`vision.hidden.${problem}`)} />
      </Page>
    );
  }

  const press = (key: Key, by: AnswerMode) => onPress({ key, by, atMs: performance.now() });
  const position = { position: entry.answers.length + 1, total: LETTERS_PER_LINE };
  const asked = layout.rowCount === 2 ? t('vision.askTwoRows', position) : t('vision.ask', position);
  return (
    <Page key="reading" fixed title={title} action={action}>
      <View
        testID="chart-area"
        style={[styles.chart, { minHeight: chartHeight(scale.pointsPerMm, width) }]}
        onLayout={({ nativeEvent }) => setHeight(Math.floor(nativeEvent.layout.height))}
      >
        {height > 0 && <LetterLine {...{ letters, contrast, layout, area }} pixelRatio={scale.pixelRatio} />}
      </View>
      <ScrollView style={styles.controls} contentContainerStyle={styles.controlsContent}>
        <AppText role="status" variant="strong" centred>
          {isFull(entry) ? t('vision.lineFull') : asked}
        </AppText>
        <AnswerSlots entry={entry} />
        {mode === 'speech' && <SpeechStatus lastPressMs={entry.lastPress.atMs} onKey={(key) => press(key, 'speech')} />}
        <LetterKeypad
          entry={entry}
          width={width - 2 * SPACE.small}
          pointsPerMm={scale.pointsPerMm}
          onKey={(key) => press(key, mode === 'speech' ? 'keypad' : mode)}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexShrink: 0 },
  controls: { flexGrow: 0, flexShrink: 1 },
  controlsContent: { gap: SPACE.small, paddingHorizontal: SPACE.small, paddingBottom: SPACE.small },
});
