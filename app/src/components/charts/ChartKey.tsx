import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { DrawingView } from './DrawingView';
import { drawKeySwatch, drawSeriesSwatch, type KeyEntry } from './drawKey';
import type { Drawing } from './shapes';

function Explained({ swatch, text }: { swatch: Drawing; text: string }) {
  return (
    <Row gap="tight">
      <DrawingView drawing={swatch} />
      <AppText variant="caption" tone="muted">
        {text}
      </AppText>
    </Row>
  );
}

export function SeriesLabel({ index, text }: { index: number; text: string }) {
  return <Explained swatch={drawSeriesSwatch(useAppearance().colors, index)} text={text} />;
}

export function ChartKey({ entries, seriesIndex }: { entries: readonly KeyEntry[]; seriesIndex?: number }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  if (entries.length === 0) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {entries.map((entry) => (
        <Explained key={entry} swatch={drawKeySwatch(entry, colors, seriesIndex)} text={t(`chart.key.${entry}`)} />
      ))}
    </Row>
  );
}
