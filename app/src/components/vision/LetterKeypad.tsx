import { GRID_UNITS, LETTER_PATHS, LETTERS } from '@ms-monitoring/core/vision/letters';
import type { Key } from '@ms-monitoring/core/vision/line';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { ActionButton } from '../common/ActionButton';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

const KEY_ROWS = [LETTERS.slice(0, 5), LETTERS.slice(5)];
const KEY_LETTER_SIZE = 26;
const TALL_WINDOW = 700;

export function LetterKeypad({ lineFull, onKey }: { lineFull: boolean; onKey: (key: Key) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppearance();
  const height = useWindowDimensions().height < TALL_WINDOW ? 56 : 72;
  return (
    <Column gap="tight">
      {KEY_ROWS.map((letters) => (
        <Row key={letters[0]} gap="tight">
          {letters.map((letter) => (
            <Tappable key={letter} aria-label={letter} onPress={() => onKey(letter)} style={[styles.key, { height }]}>
              <Svg width={KEY_LETTER_SIZE} height={KEY_LETTER_SIZE} viewBox={`0 0 ${GRID_UNITS} ${GRID_UNITS}`}>
                <Path d={LETTER_PATHS[letter]} fill={colors.text} />
              </Svg>
            </Tappable>
          ))}
        </Row>
      ))}
      <Row gap="tight" style={styles.commands}>
        <ActionButton kind="secondary" label={t('vision.undo')} onPress={() => onKey('undo')} style={styles.undo} />
        <ActionButton
          kind={lineFull ? 'main' : 'secondary'}
          label={lineFull ? t('vision.nextLine') : t('vision.cannotSee')}
          onPress={() => onKey(lineFull ? 'next' : 'cannotSee')}
          style={styles.onward}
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
  undo: { flex: 2, paddingHorizontal: SPACE.tight },
  onward: { flex: 3, paddingHorizontal: SPACE.tight },
}));
