import { progressOf, type DraftAnswers } from '@ms-monitoring/core/questionnaire/draft';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { EmptyState } from '../common/States';

interface DraftKeptPageProps {
  title: string;
  answers: DraftAnswers;
  onRetry: () => void;
  onDone: () => void;
}

export function DraftKeptPage({ title, answers, onRetry, onDone }: DraftKeptPageProps) {
  const { t } = useTranslation();
  return (
    <Page
      title={title}
      footer={
        <>
          <ActionButton label={t('common.done')} onPress={onDone} />
          <ActionButton kind="quiet" label={t('questionnaire.carryOn')} onPress={onRetry} />
        </>
      }
    >
      <EmptyState
        icon="bookmark-outline"
        title={t('questionnaire.keptTitle')}
        message={t('questionnaire.kept', progressOf(answers))}
      />
    </Page>
  );
}
