import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { CalmNote } from './HeadlineNote';
import type { Audience } from './types';

interface UnableNoteProps {
  /** When the test could not be done, since its newest result. */
  times: number[];
  audience: Audience;
  timeZone: string;
}

export function UnableNote({ times, audience, timeZone }: UnableNoteProps) {
  const { t } = useTranslation();
  const date = formatInstant(Math.max(...times), 'medium', timeZone);
  const sentences = [t('note.unable', { count: times.length, date }), audience === 'patient' && t('note.unableAdvice')];
  return (
    <CalmNote icon="chatbubbles-outline" title={t('note.unableTitle')} message={sentences.filter(Boolean).join(' ')} />
  );
}
