import { patientQuerySchema } from '@ms-monitoring/core/api/clinic';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldErrorText } from '../utils/wording';

const PAUSE_MS = 250;

/** A search field's props, and its text once the typing has paused. */
export function useSearch() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const { data, error } = patientQuerySchema.shape.query.safeParse(typed);

  useEffect(() => {
    if (data === undefined) return;
    const timer = setTimeout(() => setQuery(data), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [data]);

  const field = {
    label: t('clinic.search'),
    placeholder: t('clinic.searchHint'),
    value: typed,
    onChangeText: setTyped,
    error: error && fieldErrorText(error.issues[0]?.message),
    inputMode: 'search',
    autoCapitalize: 'none',
    autoComplete: 'off',
  } as const;
  return { field, query: query || undefined };
}
