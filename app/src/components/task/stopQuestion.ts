import { createContext, useContext } from 'react';

interface StopQuestion {
  isOpen: boolean;
  ask: () => void;
  /** Says that a clock is running which the question may stop, once. Returns the end of that timed part. */
  enterTimedPart: () => () => void;
}

export const StopQuestionContext = createContext<StopQuestion | null>(null);

export function useStopQuestion(): StopQuestion {
  const question = useContext(StopQuestionContext);
  if (!question) throw new Error('useStopQuestion needs a RunningTest.');
  return question;
}
