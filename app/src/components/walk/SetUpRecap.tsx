import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import type { WalkHabits } from './WalkSetUp';

/** Last time's aid and pocket, which open into the choices. */
export function SetUpRecap({ habits, children }: { habits: WalkHabits; children: ReactNode }) {
  const { t } = useTranslation();
  const [changing, setChanging] = useState(false);
  if (changing) return children;
  return (
    <Card title={t('walk.setUp.title')}>
      <IconLine icon="walk-outline" text={t(`walk.aids.${habits.aid}`)} />
      <IconLine icon="phone-portrait-outline" text={t(`walk.places.${habits.carriedIn}`)} />
      <ActionButton kind="secondary" label={t('walk.setUp.change')} onPress={() => setChanging(true)} />
    </Card>
  );
}
