import type { LineEntry } from '@ms-monitoring/core/vision/line';
import { LETTERS_PER_LINE } from '@ms-monitoring/core/vision/schema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

const NOT_SEEN = '–';

/** The answers so far and the place of the next. It keeps one size, so it gives away neither a letter's size nor its spot. */
export function AnswerSlots({ entry }: { entry: LineEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const answers = entry.answers.map(({ answer }) => answer);
  const spoken = answers
    .map((answer) => (answer === 'cannotSee' ? t('vision.cannotSee') : answer))
    .join(t('common.listSeparator'));
  return (
    <Row accessible role="img" aria-label={t('vision.answersSoFar', { answers: spoken })} gap="small" centred>
      {Array.from({ length: LETTERS_PER_LINE }, (_, index) => (
        <View key={index} style={[styles.slot, index === answers.length && styles.asked]}>
          <AppText variant="heading" centred>
            {index === answers.length ? '?' : answers[index] === 'cannotSee' ? NOT_SEEN : (answers[index] ?? ' ')}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { width: 44, minHeight: 34, borderWidth: 2, borderColor: 'transparent', borderBottomColor: colors.outline },
  asked: { borderColor: colors.text, borderBottomColor: colors.text, borderRadius: RADIUS.input },
}));
