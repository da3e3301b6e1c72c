import { gapsIn, questionnaireOutcome, type DraftAnswers } from '@ms-monitoring/core/questionnaire/draft';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import type { QuestionnaireTask } from '@ms-monitoring/core/questionnaire/schema';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import type { Run } from '../task/taskRun';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { ProgressTrack } from '../common/ProgressTrack';
import { Options } from './Options';
import { SourceNote } from './SourceNote';
import type { DraftHandle } from './useDraft';

/** Longer instructions would push the answers off a small screen, so they stand in the intro only. */
const LONGEST_REPEATED_INSTRUCTIONS = 120;
/** In a shorter window the note on the source would do the same, so it follows the answers. */
const TALL_WINDOW = 760;

interface QuestionnaireFormProps {
  title: string;
  instrument: Instrument;
  draft: DraftHandle;
  run: Run<QuestionnaireTask>;
  onStart: (instrument: Instrument) => void;
}

export function QuestionnaireForm({ title, instrument, draft, run, onStart }: QuestionnaireFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTall = useWindowDimensions().height / useTextScale() >= TALL_WINDOW;
  const { items, instructions } = instrument;
  const lastIndex = items.length - 1;
  const { control, setValue, getValues } = useForm<{ answers: DraftAnswers }>({
    defaultValues: { answers: draft.answers ?? items.map(() => null) },
  });
  const answers = useWatch({ control, name: 'answers' });
  const gaps = gapsIn(answers);
  const [index, setIndex] = useState(gaps[0] ?? lastIndex);
  const [fillingGaps, setFillingGaps] = useState(false);
  const [draftFailed, setDraftFailed] = useState(false);
  useLayoutEffect(() => onStart(instrument), [onStart, instrument]);
  const item = items[index];
  if (!item) return null;

  const outcome = questionnaireOutcome(instrument, answers);
  const skipped = gaps.filter((gap) => gap < lastIndex);
  const position = { number: index + 1, total: items.length };

  function choose(score: number) {
    setValue(`answers.${index}`, score);
    draft.save(getValues('answers')).then(
      () => setDraftFailed(false),
      () => setDraftFailed(true),
    );
  }
  function goTo(target: number, toFillGaps: boolean) {
    setIndex(target);
    setFillingGaps(toFillGaps);
  }
  function finishLater() {
    run.abort('finishLater');
    // With no answer kept there is nothing to say.
    if (!draft.answers) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  const next = () => setIndex(fillingGaps ? (gaps.find((gap) => gap > index) ?? lastIndex) : index + 1);

  return (
    <Page
      key={index}
      title={t('common.labelled', { label: title, value: t('questionnaire.position', position) })}
      action={<IconButton icon="close" label={t('questionnaire.finishLater')} onPress={finishLater} />}
      footer={
        <Row wrap>
          <ActionButton
            kind="secondary"
            label={t('common.back')}
            disabled={index === 0}
            onPress={() => goTo(index - 1, false)}
            style={styles.half}
          />
          {index < lastIndex ? (
            <ActionButton label={t('common.next')} onPress={next} style={styles.half} />
          ) : (
            <ActionButton
              label={t('questionnaire.submit')}
              disabled={!outcome}
              onPress={() => outcome && run.finish(outcome)}
              style={styles.half}
            />
          )}
        </Row>
      }
    >
      <ProgressTrack value={position.number} total={position.total} label={t('questionnaire.progress', position)} />
      {isTall && <SourceNote instrument={instrument} />}
      {draftFailed && <Notice tone="bad" message={t('questionnaire.draftFailed')} />}
      {index === lastIndex && skipped.length > 0 && (
        <Notice message={t('questionnaire.gaps', { count: skipped.length })}>
          <Row gap="small" wrap>
            {skipped.map((gap) => (
              <ActionButton
                key={gap}
                kind="secondary"
                label={t('questionnaire.gap', { number: gap + 1 })}
                onPress={() => goTo(gap, true)}
              />
            ))}
          </Row>
        </Notice>
      )}
      <Column gap="tight" style={styles.question}>
        {instructions.length <= LONGEST_REPEATED_INSTRUCTIONS && (
          <AppText variant="caption" tone="muted">
            {instructions}
          </AppText>
        )}
        <AppText variant="heading" tone="accent" level={2}>
          {item.text}
        </AppText>
      </Column>
      <Options item={item} score={answers[index] ?? null} onChange={choose} />
      {!isTall && <SourceNote instrument={instrument} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  // It takes the free height, so the answers stand just above Next, in the same place for every item.
  question: { flexGrow: 1, justifyContent: 'center' },
  half: { flexGrow: 1, minWidth: '40%' },
});
