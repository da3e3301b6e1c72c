import { untestableSchema, type Side } from '@ms-monitoring/core/task/sides';
import { defineSetting } from '../../data/settings';
import { useSetting } from '../../hooks/useSetting';

export const UNTESTABLE = {
  hand: defineSetting('untestableHands', untestableSchema, []),
  eye: defineSetting('untestableEyes', untestableSchema, []),
};
export type BodyPart = keyof typeof UNTESTABLE;

/** The hands or eyes that the patient has said can never be tested. */
export const useUntestable = (part: BodyPart): [Side[], (sides: Side[]) => Promise<void>] =>
  useSetting(UNTESTABLE[part]);
