import type { ContextTag, UnableReason } from '@ms-monitoring/core/session/flags';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { MenuRow } from '../common/MenuRow';
import { ProblemText } from '../common/ProblemText';
import { ReadyStep, type Condition } from './ReadyStep';
import { TaskIntro, type IntroStep } from './TaskIntro';
import { UnablePage } from './UnablePage';
import type { Intro } from './useIntro';

export interface Practice {
  onDone: () => void;
  onLeave: () => void;
}

export interface StartCheck {
  /** Runs first, inside the tap on Start. False stays on the page. */
  run: () => Promise<boolean>;
  busy: boolean;
  warnings: string[];
}

export interface Preparation {
  startCheck?: StartCheck;
  conditions: Condition[];
  /** The task's own content on the Ready page. */
  readyExtra?: ReactNode;
  /** False disables Start. */
  canStart?: boolean;
  /** Draws a whole page. Practice comes before Start and is never stored. */
  practice?: (practice: Practice) => ReactNode;
}

interface BeforeStartProps extends Preparation {
  title: string;
  intro: Intro;
  starting: boolean;
  problem?: string;
  onStart: (context: ContextTag[], unable?: UnableReason) => void;
  onLeave: () => void;
}

/** The intro's steps, the Ready page, practice, and "I can't do this today". */
export function BeforeStart(props: BeforeStartProps) {
  const { title, intro, practice, problem, startCheck, onStart } = props;
  const warnings = startCheck?.warnings ?? [];
  const { skipped, context } = intro;
  const { t } = useTranslation();
  const [view, setView] = useState<'intro' | 'practice' | 'unable'>('intro');
  const showIntro = () => setView('intro');
  const practise = () => setView('practice');

  if (view === 'unable') {
    return (
      <UnablePage title={title} problem={problem} onBack={showIntro} onSave={(reason) => onStart(context, reason)} />
    );
  }
  if (view === 'practice' && practice) {
    const onDone = () => {
      intro.notePractice();
      showIntro();
    };
    return <Fragment key="practice">{practice({ onDone, onLeave: showIntro })}</Fragment>;
  }

  const blocked = props.canStart === false;
  const mustPractise = practice && !intro.hasPractised;
  const readyStep: IntroStep = {
    title: t('task.readyTitle'),
    async onNext() {
      if (startCheck && !(await startCheck.run())) return false;
      for (const step of skipped) if ((await step.onNext?.()) === false) return false;
      return true;
    },
    content: (
      <>
        {skipped.map((step) => (
          <Fragment key={step.title}>{step.recap}</Fragment>
        ))}
        {props.readyExtra}
        <ReadyStep conditions={props.conditions} context={context} onContext={intro.setContext}>
          {skipped.length > 0 && (
            <MenuRow icon="help-circle-outline" label={t('task.howItWorks')} onPress={intro.showAll} />
          )}
          {practice && !mustPractise && !blocked && (
            <MenuRow icon="repeat-outline" label={t('task.practise')} onPress={practise} />
          )}
        </ReadyStep>
      </>
    ),
  };

  return (
    <TaskIntro
      key={`${skipped.length} ${intro.index}`}
      title={title}
      steps={[...intro.steps, readyStep]}
      index={intro.index}
      onIndex={intro.goTo}
      onLeave={intro.showBrief ?? props.onLeave}
      onUnable={() => setView('unable')}
      lastActions={(proceed) => (
        <>
          {problem && <ProblemText>{problem}</ProblemText>}
          {warnings.map((warning) => (
            <ProblemText key={warning}>{warning}</ProblemText>
          ))}
          <ActionButton
            label={t(mustPractise ? 'task.practiseFirst' : warnings.length > 0 ? 'task.startAnyway' : 'task.start')}
            disabled={blocked}
            busy={props.starting || startCheck?.busy}
            onPress={mustPractise ? practise : () => proceed(() => onStart(context))}
          />
        </>
      )}
    />
  );
}
