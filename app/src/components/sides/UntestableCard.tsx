import { SIDES } from '@ms-monitoring/core/task/sides';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { notify } from '../common/notify';
import { PickMany } from '../common/Pills';
import { useUntestable, type BodyPart } from './useUntestable';

function Sides({ part }: { part: BodyPart }) {
  const { t } = useTranslation();
  const [untestable, save] = useUntestable(part);
  const change = useMutation({ mutationFn: save, onSuccess: () => notify(t('common.saved')) });
  return (
    <>
      <PickMany
        label={t(`sides.${part}.group`)}
        options={SIDES}
        labelOf={(side) => t(`sides.${part}.${side}`)}
        values={untestable}
        onChange={change.mutate}
      />
      <FailureText error={change.error} />
    </>
  );
}

export function UntestableCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="strong">{t('sides.title')}</AppText>
      <AppText tone="muted">{t('sides.hint')}</AppText>
      <Sides part="hand" />
      <Sides part="eye" />
    </Card>
  );
}
