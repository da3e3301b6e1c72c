import { BUILT_IN_INSTRUMENTS } from '@ms-monitoring/core/questionnaire/builtIn';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import type { InstrumentKind } from '@ms-monitoring/core/questionnaire/schema';
import { usePatient } from '../../contexts/PatientContext';

/** The facility's licensed instrument, or else the built-in one. */
export const useInstrument = (kind: InstrumentKind): Instrument =>
  usePatient().instruments.find((each) => each.kind === kind) ?? BUILT_IN_INSTRUMENTS[kind];
