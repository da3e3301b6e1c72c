import { FindingNote } from '../findings/FindingNote';
import { PatientNote } from '../findings/PatientNote';
import type { Telling } from '../findings/wording';
import type { Audience } from './types';

export function MeasureNote({ tellings, audience }: { tellings: readonly Telling[]; audience: Audience }) {
  return audience === 'patient' ? (
    <PatientNote tellings={tellings} />
  ) : (
    <FindingNote notes={tellings} withAdvice={false} />
  );
}
