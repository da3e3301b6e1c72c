import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

interface PillProps {
  label: string;
  /** Of the label, where it is not the app's. */
  language?: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'tab';
}

export function Pill({ label, language, selected, onPress, role = 'radio' }: PillProps) {
  const styles = useStyles();
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Tappable
      accessibilityLanguage={language}
      role={role}
      {...state}
      onPress={onPress}
      style={[styles.pill, selected && styles.selected]}
    >
      {selected && role !== 'tab' && <Icon name="checkmark" tone="onGold" size={18} />}
      <AppText lang={language} variant={selected ? 'strong' : 'body'} tone={selected ? 'onGold' : 'text'}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface PillGroupProps<Option> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  labelOf: (option: Option) => string;
}

export function PickOne<Option extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: PillGroupProps<Option> & { value: Option | null; onChange: (option: Option) => void }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="small" wrap>
      {options.map((option) => (
        <Pill key={option} label={labelOf(option)} selected={option === value} onPress={() => onChange(option)} />
      ))}
    </Row>
  );
}

export function PickMany<Option extends string>({
  label,
  options,
  labelOf,
  values,
  onChange,
}: PillGroupProps<Option> & { values: readonly Option[]; onChange: (options: Option[]) => void }) {
  const toggle = (toggled: Option) =>
    onChange(options.filter((option) => values.includes(option) !== (option === toggled)));
  return (
    <Row role="group" aria-label={label} gap="small" wrap>
      {options.map((option) => (
        <Pill
          key={option}
          role="checkbox"
          label={labelOf(option)}
          selected={values.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    maxWidth: '100%',
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.card + SPACE.small,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.gold, borderColor: colors.gold },
}));
