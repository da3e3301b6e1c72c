import { UNABLE_REASONS, type UnableReason } from '@ms-monitoring/core/session/flags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { PickOne } from '../common/Pills';
import { ProblemText } from '../common/ProblemText';
import { StepHeading } from '../common/StepHeading';

interface UnablePageProps {
  title: string;
  problem?: string;
  onBack: () => void;
  onSave: (reason: UnableReason) => void;
}

export function UnablePage({ title, problem, onBack, onSave }: UnablePageProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<UnableReason | null>(null);
  return (
    <Page
      title={title}
      onBack={onBack}
      footer={
        <>
          {problem && <ProblemText>{problem}</ProblemText>}
          <ActionButton label={t('common.save')} disabled={!reason} onPress={() => reason && onSave(reason)} />
        </>
      }
    >
      <StepHeading title={t('task.unableTitle')} subtitle={t('task.unableSubtitle')} />
      <PickOne
        label={t('task.unableReason')}
        options={UNABLE_REASONS}
        labelOf={(option) => t(`reasons.${option}`)}
        value={reason}
        onChange={setReason}
      />
    </Page>
  );
}
