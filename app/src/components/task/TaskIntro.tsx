import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/wording';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { ProblemText } from '../common/ProblemText';
import { ProgressTrack } from '../common/ProgressTrack';
import { StepHeading } from '../common/StepHeading';

export interface IntroStep {
  title: string;
  subtitle?: string;
  content: ReactNode;
  /** False disables Next. */
  ready?: boolean;
  nextLabel?: string;
  /** Runs on Next. Returning false stays on the step; a rejection is shown. */
  onNext?: () => boolean | void | Promise<boolean | void>;
}

interface TaskIntroProps {
  title: string;
  steps: IntroStep[];
  index: number;
  onIndex: (index: number) => void;
  onLeave: () => void;
  onUnable: () => void;
  /** Replaces Next on the last step. */
  lastActions: ReactNode;
}

export function TaskIntro({ title, steps, index, onIndex, onLeave, onUnable, lastActions }: TaskIntroProps) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const step = steps[index];
  if (!step) return null;
  const isLast = index === steps.length - 1;

  async function next() {
    setBusy(true);
    try {
      if ((await step?.onNext?.()) !== false) onIndex(index + 1);
    } catch (error) {
      setProblem(errorText(error));
    } finally {
      setBusy(false);
    }
  }

  return (
    <Page
      title={title}
      onBack={index === 0 ? onLeave : () => onIndex(index - 1)}
      footer={
        <>
          {problem && <ProblemText>{problem}</ProblemText>}
          {isLast ? (
            lastActions
          ) : (
            <ActionButton
              label={step.nextLabel ?? t('common.next')}
              disabled={step.ready === false}
              busy={busy}
              onPress={next}
            />
          )}
          {index === 0 && <ActionButton kind="quiet" label={t('task.unable')} onPress={onUnable} />}
        </>
      }
    >
      <ProgressTrack
        value={index + 1}
        total={steps.length}
        label={t('common.stepOf', { step: index + 1, total: steps.length })}
      />
      <StepHeading title={step.title} subtitle={step.subtitle} />
      {step.content}
    </Page>
  );
}
