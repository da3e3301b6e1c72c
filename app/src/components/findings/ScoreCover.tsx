import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SCORES_COVERED } from '../../config/profileSettings';
import { useSetting } from '../../hooks/useSetting';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { EmptyState } from '../common/States';

/** What is covered is not drawn at all, so that screen readers cannot read it either. Leaving covers it again. */
export function useScoreCover() {
  const [wanted] = useSetting(SCORES_COVERED);
  const [asked, setAsked] = useState(false);
  useFocusEffect(useCallback(() => () => setAsked(false), []));
  return { covered: wanted && !asked, uncover: () => setAsked(true) };
}

export function ScoreCover({ onUncover }: { onUncover: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState icon="eye-off-outline" title={t('cover.title')} message={t('cover.message')}>
        <ActionButton kind="secondary" icon="eye-outline" label={t('cover.show')} onPress={onUncover} />
      </EmptyState>
    </Card>
  );
}
