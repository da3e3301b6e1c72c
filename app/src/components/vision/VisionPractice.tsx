import { countCorrect, drawLetters, emptyEntry, pressKey } from '@ms-monitoring/core/vision/line';
import { LETTERS_PER_LINE, type AnswerMode } from '@ms-monitoring/core/vision/schema';
import type { ScreenScale } from '@ms-monitoring/core/vision/stimulus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';
import { StepHeading } from '../common/StepHeading';
import type { Practice } from '../task/TaskFrame';
import { ReadingPage } from './ReadingPage';
import { Surface } from './Surface';
import { useFullBrightness } from './useFullBrightness';

const ROUNDS = [
  { contrast: 1, advice: 'afterBlack', onward: 'tryFaint' },
  { contrast: 0.025, advice: 'afterFaint', onward: 'done' },
] as const;

/** The largest line in black, then faint. Nobody has to get it right. */
export function VisionPractice({ scale, mode, onDone, onLeave }: Practice & { scale: ScreenScale; mode: AnswerMode }) {
  const { t } = useTranslation();
  const [seed] = useState(Date.now);
  const [index, setIndex] = useState<0 | 1>(0);
  const [entry, setEntry] = useState(() => emptyEntry(performance.now()));
  useFullBrightness();

  const { contrast, advice, onward } = ROUNDS[index];
  const letters = drawLetters(seed + index);
  const title = t('vision.practice.title');
  const leave = <IconButton icon="close" label={t('vision.practice.leave')} onPress={onLeave} />;

  function goOn() {
    if (index === 1) return onDone();
    setIndex(1);
    setEntry(emptyEntry(performance.now()));
  }

  return (
    <Surface>
      {entry.handedIn ? (
        <Page
          title={title}
          action={leave}
          footer={<ActionButton label={t(`vision.practice.${onward}`)} onPress={goOn} />}
        >
          <StepHeading
            title={t('vision.practice.score', { correct: countCorrect(entry, letters), total: LETTERS_PER_LINE })}
            subtitle={t('vision.practice.lettersWere', { letters: letters.join(' ') })}
          />
          <AppText centred>{t(`vision.practice.${advice}`)}</AppText>
        </Page>
      ) : (
        <ReadingPage
          title={title}
          action={leave}
          line={0}
          letters={letters}
          entry={entry}
          contrast={contrast}
          scale={scale}
          mode={mode}
          onPress={(press) => setEntry((before) => pressKey(before, press))}
        />
      )}
    </Surface>
  );
}
