import type { Round } from '@ms-monitoring/core/dexterity/round';
import type { DexterityConditions, Hand } from '@ms-monitoring/core/dexterity/schema';
import { dexterityOutcome, sideOf, type HandRounds } from '@ms-monitoring/core/dexterity/scoring';
import { useEffect, useState } from 'react';
import type { Run } from '../task/taskRun';
import { HandPage } from './HandPage';
import { TimedRound } from './TimedRound';

interface BothHandsProps {
  run: Run<'dexterity'>;
  /** Null once the display's scale has changed, when the board would no longer be its true size. */
  conditions: DexterityConditions | null;
  practice: Round | null;
}

export function BothHands({ run, conditions, practice }: BothHandsProps) {
  const [hand, setHand] = useState<Hand>('dominant');
  const [started, setStarted] = useState(false);
  const [earlier, setEarlier] = useState<HandRounds>({});
  useEffect(() => {
    if (!conditions) run.abort('stopped');
  }, [conditions, run]);
  if (!conditions) return null;

  const first = hand === 'dominant';
  const side = sideOf(hand, conditions.dominantHand);

  const endHand = (rounds: HandRounds) => {
    if (first) {
      setEarlier(rounds);
      setHand('nonDominant');
      setStarted(false);
    } else if (rounds.dominant ?? rounds.nonDominant) run.finish(dexterityOutcome(conditions, rounds, practice));
    else run.abort('otherReason');
  };

  return started ? (
    <TimedRound
      run={run}
      seed={first ? run.seed : ~run.seed}
      side={side}
      pointsPerMm={conditions.pointsPerMm}
      onDone={(round) => endHand({ ...earlier, [hand]: round })}
    />
  ) : (
    <HandPage
      side={side}
      first={first}
      onStart={() => setStarted(true)}
      onSkip={() => endHand(earlier)}
      onStop={() => run.abort('stopped')}
    />
  );
}
