import type { z } from 'zod';
import type { Instrument } from '../questionnaire/instrument';
import type { ChangeRule } from './changeRule';
import type { FlagRule } from './flagRule';

export interface MeasureFacts<Unit extends string> {
  /** Its English name in CSV and FHIR. */
  exportName: string;
  /** Its wording is under `units` in the app's texts. */
  unit: Unit;
  /** Counts have no UCUM unit of their own, so they are annotations in braces. */
  ucum: string;
  decimals: number;
  better: 'higher' | 'lower';
  rule: ChangeRule;
  /** The top of the scale, where it has one. */
  highest?: number;
  /** A chart's y axis covers at least this much, so that a trivial change looks trivial. */
  minChartSpan: number;
  /** It is worked out from the lead measure, so a chart of it would only repeat that curve. */
  repeatsLead?: boolean;
  /** What a missing value means when the series has other values. By default, that there was none to take. */
  absentAs?: 'notTested' | 'notMeasured';
}

/** How synthetic sessions of a task are made. */
export interface Example<Conditions, Row> {
  conditions: Conditions;
  /** A typical person's scores, and how much each varies from one session to the next. */
  scores: number[];
  noiseSd: number[];
  /** A score that is left out takes a typical value. */
  rows: (scores: number[]) => Omit<Row, 'sessionId'>[];
}

/** All that core and the server know about one task. `tasks.ts` registers it. */
export interface TaskDefinition<
  Conditions,
  Row,
  Flag extends string,
  Series extends string,
  Measure extends string,
  Unit extends string,
  SetupPart extends string,
> {
  /** Its English name in CSV and FHIR. */
  exportName: string;
  /** Raise it when a change of method makes the scores differ. */
  methodVersion: number;
  defaultEveryDays: number;
  conditionsSchema: z.ZodType<Conditions, Conditions>;
  resultSchema: z.ZodType<Row, Row>;
  maxRows: number;
  /** The quality flags that only this task raises. Each has its wording under `flags` in the app's texts. */
  flags: Record<Flag, FlagRule>;
  /** What is measured apart, such as each hand, with its English name in exports. */
  series: Record<Series, string | null>;
  /** Every number that is shown, charted or exported. The first leads, unless `leadMeasure` names another. */
  measures: Record<
    Measure,
    MeasureFacts<Unit> & { read: (rows: NoInfer<Row>[], series: NoInfer<Series>) => number | null | undefined }
  >;
  leadMeasure?: NoInfer<Measure>;
  /** Where series are not named by side: the one that holds a side's scores, so that a hand is compared with itself. */
  seriesOnSide?: (side: 'right' | 'left', conditions: NoInfer<Conditions> | null) => NoInfer<Series>;
  /** So many first results are marked as learning. */
  learningResults: number;
  /** What must be the same in two sessions, besides the method, for their scores to compare. */
  setup: (taken: {
    conditions: NoInfer<Conditions> | null;
    deviceModel: string;
  }) => Record<SetupPart, string | number | undefined>;
  /** The values of a row that follow from what was measured. */
  derive?: (
    row: NoInfer<Row>,
    conditions: NoInfer<Conditions> | null,
    instrument?: Instrument,
  ) => Partial<NoInfer<Row>>;
  /** The flags that follow from what was measured. */
  flagsOf?: (row: NoInfer<Row>) => NoInfer<Flag>[];
  /** Names the first way in which the rows contradict themselves. */
  problemOf?: (rows: NoInfer<Row>[]) => string | null;
  example: NoInfer<Example<Conditions, Row>>;
}

export const ONE_SERIES = { all: null };

/** Infers the names in a definition, from which the types of every flag, measure and unit follow. */
export const defineTask = <
  Conditions,
  Row,
  Flag extends string = never,
  Series extends string = never,
  Measure extends string = never,
  Unit extends string = string,
  SetupPart extends string = never,
>(
  definition: TaskDefinition<Conditions, Row, Flag, Series, Measure, Unit, SetupPart>,
) => definition;
