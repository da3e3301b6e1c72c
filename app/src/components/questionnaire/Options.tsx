import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { useWindowDimensions } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

/** Rows grow with the window, once the question and the buttons have this much of it. */
const HEIGHT_KEPT = 400;
const TALLEST_ROW = 72;

interface OptionsProps {
  item: Instrument['items'][number];
  score: number | null;
  onChange: (score: number) => void;
}

/** An item's answers as full-width rows, in the instrument's order. Their scores are not shown. */
export function Options({ item, score, onChange }: OptionsProps) {
  const styles = useStyles();
  const share = (useWindowDimensions().height - HEIGHT_KEPT) / item.options.length - SPACE.small;
  const minHeight = Math.max(TOUCH_TARGET, Math.min(TALLEST_ROW, share));
  return (
    <Column role="radiogroup" aria-label={item.text} gap="small">
      {item.options.map((option) => {
        const chosen = option.score === score;
        return (
          <Tappable
            key={option.score}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.score)}
            style={[styles.option, { minHeight }, chosen && styles.chosen]}
          >
            <Row>
              <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={chosen ? 'onGold' : 'muted'} />
              <AppText variant={chosen ? 'strong' : 'body'} tone={chosen ? 'onGold' : 'text'}>
                {option.label}
              </AppText>
            </Row>
          </Tappable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.gold, borderColor: colors.gold },
}));
