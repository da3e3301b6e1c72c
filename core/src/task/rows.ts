import { clamp } from '../statistics';

export const hasRepeats = (keys: string[]): boolean => new Set(keys).size < keys.length;

/** Whole parts that add up to the total, the larger ones first. */
export const splitEvenly = (total: number, parts: number): number[] =>
  Array.from({ length: parts }, (_, index) => Math.floor((total + parts - 1 - index) / parts));

export const wholeUpTo = (value: number, highest: number): number => clamp(Math.round(value), 0, highest);
