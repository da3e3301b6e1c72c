import type { ContextTag } from '@ms-monitoring/core/session/flags';
import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { useState } from 'react';
import { z } from 'zod';
import { usePatient } from '../../contexts/PatientContext';
import { defineSetting } from '../../data/settings';
import { useSetting } from '../../hooks/useSetting';
import type { IntroStep } from './TaskIntro';

const PRACTISED = defineSetting('practised', z.array(z.enum(TASK_TYPES)), []);

/** Where a patient is before Start. It outlasts an attempt, so that a retry opens on the Ready page. */
export function useIntro(taskType: TaskType, allSteps: IntroStep[]) {
  const takenBefore = usePatient().scheduleFacts.lastCompleted[taskType] !== undefined;
  // Until the first move it follows the history, which a new phone may still be fetching.
  const [place = { index: 0, brief: takenBefore }, setPlace] = useState<{ index: number; brief: boolean }>();
  const [context, setContext] = useState<ContextTag[]>([]);
  const [practised, savePractised] = useSetting(PRACTISED);
  const [practisedNow, setPractisedNow] = useState(false);

  const skipped = allSteps.filter((step) => place.brief && step.firstTimeOnly && step.ready !== false);
  const steps = allSteps.filter((step) => !skipped.includes(step));
  return {
    steps,
    skipped,
    index: Math.min(place.index, steps.length),
    goTo: (index: number) => setPlace({ ...place, index }),
    showAll: () => setPlace({ index: 0, brief: false }),
    /** Back from the first step, for a returning patient who asked to see them all. */
    showBrief: takenBefore && !place.brief ? () => setPlace({ index: 0, brief: true }) : undefined,
    context,
    setContext,
    hasPractised: takenBefore || practisedNow || practised.includes(taskType),
    notePractice() {
      setPractisedNow(true);
      // If this is not stored, the only cost is one more practice.
      savePractised([...new Set([...practised, taskType])]).catch(() => undefined);
    },
  };
}

export type Intro = ReturnType<typeof useIntro>;
