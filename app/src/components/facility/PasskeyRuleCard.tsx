import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { FACILITY_KEY, useFacilityChange } from '../../hooks/useFacilityChange';
import { usePolling } from '../../hooks/usePolling';
import { api } from '../../services/api';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';

export function PasskeyRuleCard() {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const { data: rule, error } = useQuery({
    queryKey: [FACILITY_KEY, 'passkeyRule'],
    queryFn: () => api('getPasskeyRule'),
    ...usePolling(),
  });
  const change = useFacilityChange(() => api('requirePasskeys'));
  const question = {
    title: t('passkeyRule.confirmTitle'),
    message: t('passkeyRule.confirm'),
    confirmLabel: t('passkeyRule.require'),
  };

  return (
    <Card title={t('passkeyRule.title')}>
      {rule && <AppText>{t(rule.required ? 'passkeyRule.on' : 'passkeyRule.off')}</AppText>}
      {rule?.required === false &&
        (rule.canRequire ? (
          <ActionButton
            kind="secondary"
            icon="key-outline"
            label={question.confirmLabel}
            busy={change.isPending}
            onPress={async () => (await confirm(question)) && change.mutate()}
          />
        ) : (
          <AppText tone="muted">{t('passkeyRule.signInFirst')}</AppText>
        ))}
      {!rule?.required && <FailureText error={change.error ?? error} />}
      {dialog}
    </Card>
  );
}
