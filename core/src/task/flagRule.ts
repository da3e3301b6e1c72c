export interface FlagRule {
  kind: 'technical' | 'behavioural';
  effect: 'noted' | 'invalidating';
  /** An attempt that it makes invalid may have been the patient's best, so it counts as being unable. */
  meansUnable?: boolean;
}

export const technicalNote: FlagRule = { kind: 'technical', effect: 'noted' };
export const technicalFault: FlagRule = { kind: 'technical', effect: 'invalidating' };
export const behaviourNote: FlagRule = { kind: 'behavioural', effect: 'noted' };
export const behaviourFault: FlagRule = { kind: 'behavioural', effect: 'invalidating' };
