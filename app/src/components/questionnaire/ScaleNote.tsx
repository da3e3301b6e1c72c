import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SourceNote } from './SourceNote';

interface ScaleNoteProps {
  instrument: Instrument;
  /** A result shows only once it is on disk, so from then on its draft may go. */
  onShown: () => Promise<void>;
}

/** How to read a questionnaire's result. */
export function ScaleNote({ instrument, onShown }: ScaleNoteProps) {
  const { t } = useTranslation();
  // A draft that cannot be erased now expires by itself.
  useEffect(() => void onShown().catch(() => undefined), [onShown]);
  return (
    <Card title={instrument.name}>
      <AppText>{t(`questionnaire.range.${instrument.kind}`)}</AppText>
      <SourceNote instrument={instrument} />
    </Card>
  );
}
