import { GRID_UNITS, LETTER_PATHS, LETTERS } from '@ms-monitoring/core/vision/letters';
import { isFull, type Key, type LineEntry } from '@ms-monitoring/core/vision/line';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { useTextScale } from '../../hooks/useTextScale';
import { ActionButton } from '../common/ActionButton';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

const KEYS_A_ROW = 5;
const KEY_ROWS = [LETTERS.slice(0, KEYS_A_ROW), LETTERS.slice(KEYS_A_ROW)];
/** Larger than the chart's top line, so that whoever can read that can answer. */
const KEY_LETTER_MM = 6.5;
const KEY_MARGIN = 6;
const TALL_WINDOW = 700;

interface LetterKeypadProps {
  entry: LineEntry;
  width: number;
  pointsPerMm: number;
  onKey: (key: Key) => void;
}

export function LetterKeypad({ entry, width, pointsPerMm, onKey }: LetterKeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppearance();
  const keyWidth = (width + SPACE.tight) / KEYS_A_ROW - SPACE.tight;
  const size = Math.min(KEY_LETTER_MM * pointsPerMm * Math.max(1, useTextScale()), keyWidth - 2 * KEY_MARGIN);
  const height = Math.max(useWindowDimensions().height < TALL_WINDOW ? 56 : 72, size + 2 * KEY_MARGIN);
  const lineFull = isFull(entry);
  const firstCommand = entry.answers.length === 0 ? 'cannotSeeAny' : 'undo';
  return (
    <Column gap="tight">
      {KEY_ROWS.map((letters) => (
        <Row key={letters[0]} gap="tight">
          {letters.map((letter) => (
            <Tappable key={letter} aria-label={letter} onPress={() => onKey(letter)} style={[styles.key, { height }]}>
              <Svg width={size} height={size} viewBox={`0 0 ${GRID_UNITS} ${GRID_UNITS}`}>
                <Path d={LETTER_PATHS[letter]} fill={colors.text} />
              </Svg>
            </Tappable>
          ))}
        </Row>
      ))}
      <Row gap="tight" style={styles.commands}>
        <ActionButton
          kind="secondary"
          label={t(`vision.${firstCommand}`)}
          onPress={() => onKey(firstCommand)}
          style={styles.command}
        />
        <ActionButton
          kind={lineFull ? 'main' : 'secondary'}
          label={lineFull ? t('vision.nextLine') : t('vision.cannotSee')}
          onPress={() => onKey(lineFull ? 'next' : 'cannotSee')}
          style={styles.command}
        />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  commands: { alignItems: 'stretch' },
  command: { flex: 1, paddingHorizontal: SPACE.tight },
}));
