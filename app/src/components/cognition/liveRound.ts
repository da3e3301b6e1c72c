import {
  advanceRound,
  startRound,
  type KeyPress,
  type Round,
  type RoundEvent,
  type RoundPlan,
} from '@ms-monitoring/core/cognition/round';
import { useSyncExternalStore } from 'react';
import { Observable } from '../../data/observable';

/** Holds a round outside React, so that an answer redraws the prompt and the keypad, and not the page around them. */
export class LiveRound extends Observable {
  round: Round;

  constructor(plan: RoundPlan) {
    super();
    this.round = startRound(plan);
  }

  readonly press = (press: KeyPress): void => this.feed({ type: 'press', ...press });

  feed(event: RoundEvent): void {
    this.round = advanceRound(this.round, event);
    this.notify();
  }
}

export const useRoundPart = <Part>(live: LiveRound, pick: (round: Round) => Part): Part =>
  useSyncExternalStore(live.subscribe, () => pick(live.round));

export const useLastAnswer = (live: LiveRound) => useRoundPart(live, ({ answers }) => answers.at(-1));
