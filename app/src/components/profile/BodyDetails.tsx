import { SIDES } from '@ms-monitoring/core/dexterity/schema';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { DOMINANT_HAND } from '../../config/profileSettings';
import { useHeightForm } from '../../hooks/useHeightForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSetting } from '../../hooks/useSetting';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { PickOne } from '../common/Pills';
import { UntestableCard } from '../sides/UntestableCard';

export function BodyDetails() {
  const { t } = useTranslation();
  const [hand, saveHand] = useSetting(DOMINANT_HAND);
  const height = useHeightForm();
  const pickHand = useMutation({ mutationFn: saveHand, onSuccess: () => notify(t('common.saved')) });
  const saveHeight = useMutation({ mutationFn: height.save, onSuccess: (valid) => valid && notify(t('common.saved')) });
  const dialog = useLeaveGuard(height.unsaved);
  return (
    <>
      <Card>
        <AppText variant="strong">{t('profile.dominantHand')}</AppText>
        <PickOne
          label={t('profile.dominantHand')}
          options={SIDES}
          labelOf={(side) => t(`profile.sides.${side}`)}
          value={hand}
          onChange={pickHand.mutate}
        />
        <FailureText error={pickHand.error} />
      </Card>
      <Card>
        {height.field}
        <FailureText error={saveHeight.error} />
        <ActionButton kind="secondary" label={t('profile.saveHeight')} onPress={saveHeight.mutate} />
      </Card>
      <AppText tone="muted">{t('profile.detailsNote')}</AppText>
      <UntestableCard />
      {dialog}
    </>
  );
}
