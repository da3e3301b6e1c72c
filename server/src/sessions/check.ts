import { builtInInstrument } from '@ms-monitoring/core/questionnaire/builtIn';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { isQuestionnaire, KIND_OF_TASK } from '@ms-monitoring/core/questionnaire/schema';
import { CLOCK_TOLERANCE_MS } from '@ms-monitoring/core/session/clock';
import { sessionProblem } from '@ms-monitoring/core/session/consistency';
import type { Session } from '@ms-monitoring/core/session/schema';
import { settleSession } from '@ms-monitoring/core/session/settle';
import { Refusal } from '../http/refusal';
import { assertUsableYear } from './dates';

type FindInstrument = (instrumentId: string) => Promise<Instrument | undefined>;

const invalid = (problem: string) => new Refusal('sessionInvalid', problem);

async function settle(session: Session, findLicensed: FindInstrument): Promise<Session> {
  if (!isQuestionnaire(session)) return settleSession(session);
  const [response] = session.results;
  if (!response) return settleSession(session);

  const instrumentId = session.conditions?.instrumentId ?? '';
  const instrument = builtInInstrument(instrumentId) ?? (await findLicensed(instrumentId));
  if (instrument?.kind !== KIND_OF_TASK[session.taskType]) {
    throw invalid('conditions.instrumentId: the server has no such questionnaire for this task');
  }
  const stray = response.answers.findIndex(
    (answer, index) => !instrument.items[index]?.options.some(({ score }) => score === answer),
  );
  if (stray >= 0) throw invalid(`results.0.answers.${stray}: no option of this item has that score`);

  // Whether a score is from a validated questionnaire is not the phone's to say.
  const conditions = { instrumentId, instrumentName: instrument.name, validated: instrument.validated };
  return settleSession({ ...session, conditions }, instrument);
}

/** The session as it is to be stored: consistent, with derived values recomputed by the app's own code. */
export async function checkSession(sent: Session, now: Date, findLicensed: FindInstrument): Promise<Session> {
  assertUsableYear('startedAt', sent.startedAt, 'sessionInvalid');
  assertUsableYear('endedAt', sent.endedAt, 'sessionInvalid');
  const problem = sessionProblem(sent);
  if (problem) throw invalid(problem);

  const session = await settle(sent, findLicensed);
  const isAhead = Date.parse(session.endedAt) > now.getTime() + CLOCK_TOLERANCE_MS;
  if (!isAhead || session.flags.includes('datedInFuture')) return session;
  return { ...session, flags: [...session.flags, 'datedInFuture'] };
}
