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
  /** A returning patient skips this step, unless it is not ready. Its `onNext` then runs at Start. */
  firstTimeOnly?: boolean;
  /** What stands for a skipped step on the Ready page, such as a warning or a remembered choice. */
  recap?: ReactNode;
}

/** Runs a page's `onNext`, and then the action unless that refused. */
type Proceed = (action: () => unknown) => Promise<void>;

interface TaskIntroProps {
  title: string;
  steps: IntroStep[];
  index: number;
  onIndex: (index: number) => void;
  onLeave: () => void;
  onUnable: () => void;
  /** Replaces Next on the last step. */
  lastActions: (proceed: Proceed) => ReactNode;
}

export function TaskIntro({ title, steps, index, onIndex, onLeave, onUnable, lastActions }: TaskIntroProps) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const step = steps[index];
  if (!step) return null;
  const isLast = index === steps.length - 1;

  const proceed: Proceed = async (action) => {
    setBusy(true);
    try {
      if ((await step.onNext?.()) !== false) action();
    } catch (error) {
      setProblem(errorText(error));
    } finally {
      setBusy(false);
    }
  };

  return (
    <Page
      title={title}
      onBack={index === 0 ? onLeave : () => onIndex(index - 1)}
      footer={
        <>
          {problem && <ProblemText>{problem}</ProblemText>}
          {isLast ? (
            lastActions(proceed)
          ) : (
            <ActionButton
              label={step.nextLabel ?? t('common.next')}
              disabled={step.ready === false}
              busy={busy}
              onPress={() => proceed(() => onIndex(index + 1))}
            />
          )}
          {index === 0 && <ActionButton kind="quiet" label={t('task.unable')} onPress={onUnable} />}
        </>
      }
    >
      {steps.length > 1 && (
        <ProgressTrack
          value={index + 1}
          total={steps.length}
          label={t('common.stepOf', { step: index + 1, total: steps.length })}
        />
      )}
      <StepHeading title={step.title} subtitle={step.subtitle} />
      {step.content}
    </Page>
  );
}
