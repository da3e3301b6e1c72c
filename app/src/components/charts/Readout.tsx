import type { Measure } from '@ms-monitoring/core/measures';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useTextScale } from '../../hooks/useTextScale';
import { unitText } from '../../utils/wording';
import { Row } from '../common/Layout';
import { Stat } from '../common/Stat';
import { Tappable } from '../common/Tappable';
import { seriesName } from '../findings/names';
import { SeriesLabel } from './ChartKey';
import type { Stop } from './stops';
import { numberText } from './wording';

interface ReadoutProps {
  measure: Measure;
  stop: Stop;
  focus: number;
  onFocus: (seriesIndex: number) => void;
}

/** The selected values, above the plot, where no finger hides them. With two series it is also their key and switch. */
export function Readout({ measure, stop, focus, onFocus }: ReadoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = 110 * useTextScale();
  const figure = (index: number, withUnit: boolean) => {
    const point = stop.points[index];
    if (!point) return <Stat value={t('chart.noValue')} />;
    return (
      <Stat value={numberText(measure, point.value)} unit={withUnit ? unitText(measure, point.value) : undefined} />
    );
  };

  if (measure.series.length === 1) return figure(0, true);
  return (
    <Row role="radiogroup" aria-label={t('chart.pickSeries')} gap="small" wrap style={styles.choices}>
      {measure.series.map(({ id }, index) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={index === focus}
          onPress={() => onFocus(index)}
          style={[styles.choice, { flexBasis }, index === focus && styles.chosen]}
        >
          <SeriesLabel index={index} text={seriesName(measure.taskType, id)} />
          {figure(index, false)}
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { alignItems: 'stretch' },
  choice: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: SPACE.small,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.outline, backgroundColor: colors.raised },
}));
