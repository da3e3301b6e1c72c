import { progressOf, type DraftAnswers } from '@ms-monitoring/core/questionnaire/draft';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';

export function ResumeNotice({ answers, onClear }: { answers: DraftAnswers; onClear: () => Promise<void> }) {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();

  async function clear() {
    const confirmed = await confirm({
      title: t('questionnaire.clearTitle'),
      message: t('questionnaire.clearMessage'),
      confirmLabel: t('questionnaire.clearConfirm'),
      destructive: true,
    });
    if (confirmed) await onClear().catch(() => notify(t('questionnaire.clearFailed'), 'error'));
  }

  return (
    <Notice icon="bookmark-outline" message={t('questionnaire.resume', progressOf(answers))}>
      <ActionButton kind="secondary" label={t('questionnaire.startAfresh')} onPress={clear} />
      {dialog}
    </Notice>
  );
}
