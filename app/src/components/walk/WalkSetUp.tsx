import { CARRY_PLACES, WALKING_AIDS, walkConditionsSchema } from '@ms-monitoring/core/walk/schema';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { defineSetting } from '../../data/settings';
import { EXTRA_TIME_S } from '../../hooks/useWalkRecording';
import { Card } from '../common/Card';
import { PickOne } from '../common/Pills';
import { ToggleRow } from '../common/ToggleRow';

const habitsSchema = walkConditionsSchema.omit({ heightCm: true }).extend({ moreTime: z.boolean() });
export type WalkHabits = z.infer<typeof habitsSchema>;

export const WALK_HABITS = defineSetting('walkHabits', habitsSchema.nullable(), null);

export function WalkSetUp({
  habits,
  onChange,
}: {
  habits: WalkHabits;
  onChange: (change: Partial<WalkHabits>) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('walk.setUp.aid')}>
        <PickOne
          label={t('walk.setUp.aid')}
          options={WALKING_AIDS}
          labelOf={(aid) => t(`walk.aids.${aid}`)}
          value={habits.aid}
          onChange={(aid) => onChange({ aid })}
        />
      </Card>
      <Card title={t('walk.setUp.carriedIn')}>
        <PickOne
          label={t('walk.setUp.carriedIn')}
          options={CARRY_PLACES}
          labelOf={(place) => t(`walk.places.${place}`)}
          value={habits.carriedIn}
          onChange={(carriedIn) => onChange({ carriedIn })}
        />
        <ToggleRow
          label={t('walk.moreTime')}
          hint={t('walk.moreTimeHint', { count: EXTRA_TIME_S })}
          value={habits.moreTime}
          onChange={(moreTime) => onChange({ moreTime })}
        />
      </Card>
    </>
  );
}
