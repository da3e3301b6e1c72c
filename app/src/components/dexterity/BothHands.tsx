import { dexterityOutcome, finishHand, type FinishedHand } from '@ms-monitoring/core/dexterity/outcome';
import type { Round } from '@ms-monitoring/core/dexterity/round';
import { HANDS, type DexterityConditions, type Hand } from '@ms-monitoring/core/dexterity/schema';
import { sideOf } from '@ms-monitoring/core/dexterity/scoring';
import { useState } from 'react';
import { useSetting } from '../../hooks/useSetting';
import type { Run } from '../task/taskRun';
import { HandPage, NoTouchPage } from './HandPage';
import { KEPT_HAND } from './keptHand';
import { TimedRound } from './TimedRound';

interface BothHandsProps {
  run: Run<'dexterity'>;
  conditions: DexterityConditions;
  practice: Round | null;
  /** A hand from an earlier attempt. */
  carried: FinishedHand | null;
}

interface Progress {
  conditions: DexterityConditions;
  finished: FinishedHand[];
  toDo: Hand[];
}

export function BothHands({ run, practice, carried, conditions: atStart }: BothHandsProps) {
  const [, keepHand] = useSetting(KEPT_HAND);
  const [{ conditions, finished, toDo }, setProgress] = useState<Progress>(() => ({
    conditions: atStart,
    finished: carried ? [carried] : [],
    toDo: HANDS.filter(
      (hand) => hand !== carried?.row.hand && !atStart.untestable?.includes(sideOf(hand, atStart.dominantHand)),
    ),
  }));
  const [inRound, setInRound] = useState(false);
  const [untouched, setUntouched] = useState<FinishedHand>();
  const [hand, ...later] = toDo;
  if (!hand) return null;
  const side = sideOf(hand, conditions.dominantHand);

  const moveOn = (change: Partial<Progress>) => {
    const next = { conditions, finished, toDo: later, ...change };
    if (later.length > 0) {
      setProgress(next);
      setUntouched(undefined);
    } else if (next.finished.length > 0) run.finish(dexterityOutcome(next.conditions, next.finished, practice));
    else run.abort('neitherHand');
  };
  const accept = (done: FinishedHand) => moveOn({ finished: [...finished, done] });
  const skip = (always: boolean) =>
    moveOn(always ? { conditions: { ...conditions, untestable: [...(conditions.untestable ?? []), side] } } : {});

  /** Puts a hand on disk as its time runs out. If that fails it is still in memory, and is saved with the session. */
  const secure = (round: Round) => {
    const flags = run.flagsSoFar();
    if (!flags || round.mostFingers === 0) return;
    const done = finishHand(hand, round, flags);
    if (later.length === 0) void run.keep(dexterityOutcome(conditions, [...finished, done], practice));
    else keepHand({ ...done, conditions, finishedAtMs: Date.now() }).catch(() => undefined);
  };

  if (inRound) {
    return (
      <TimedRound
        run={run}
        seed={hand === 'dominant' ? run.seed : ~run.seed}
        side={side}
        pointsPerMm={conditions.pointsPerMm}
        onTimeUp={secure}
        onOver={(round) => {
          setInRound(false);
          (round.mostFingers === 0 ? setUntouched : accept)(finishHand(hand, round));
        }}
      />
    );
  }

  const page = { side, pointsPerMm: conditions.pointsPerMm, onStart: () => setInRound(true), onSkip: skip };
  if (untouched) return <NoTouchPage {...page} onTried={() => accept(untouched)} />;
  return <HandPage {...page} turn={later.length > 0 ? 'first' : finished.length > 0 ? 'next' : 'hand'} />;
}
