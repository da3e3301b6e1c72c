import { z } from 'zod';
import { lockDataDir } from '../db/dataDir/lock';
import type { Asker } from '../db/dataDir/transport';
import { DatabasePaused } from '../db/engine';
import { openDatabase } from '../db/open';
import { describeIssues } from '../http/validation';
import { loggable } from '../logging';
import { OperatorError } from '../operatorError';
import { createServices, type Services } from '../services';
import { readSettings } from '../settings';

/**
 * The part of a command that needs the database. It may run in another process, the running server, so its
 * input and output are plain JSON, its paths are absolute, and it prints nothing.
 */
export interface Operation<Input extends z.ZodType = z.ZodType, Output = unknown> {
  name: string;
  input: Input;
  run(services: Services, input: z.output<Input>, asker?: Asker): Promise<Output>;
}

export const defineOperation = <Input extends z.ZodType, Output>(
  name: string,
  input: Input,
  run: Operation<Input, Output>['run'],
): Operation<Input, Output> => ({ name, input, run });

function checked<Input extends z.ZodType>(schema: Input, input: unknown): z.output<Input> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new OperatorError(describeIssues(parsed.error, 'input'));
  return parsed.data;
}

const messageSchema = z.object({ name: z.string(), input: z.unknown() });
type Answer<Output> = { output: Output } | { error: string };

/** The running server's side of `perform`. */
export async function answerOperation(
  services: Services,
  operations: Operation[],
  message: string,
  asker: Asker,
): Promise<string> {
  try {
    const { name, input } = messageSchema.parse(JSON.parse(message));
    const operation = operations.find((known) => known.name === name);
    if (!operation) throw new OperatorError('The running server does not know this command. Restart it first.');
    return JSON.stringify({ output: await operation.run(services, checked(operation.input, input), asker) });
  } catch (error) {
    const reason =
      error instanceof OperatorError || error instanceof DatabasePaused
        ? error.message
        : `It failed: ${JSON.stringify(loggable(error))}`;
    return JSON.stringify({ error: reason });
  }
}

/** Runs an operation here or, while a server has the embedded database open, in that server. */
export async function perform<Input extends z.ZodType, Output>(
  operation: Operation<Input, Output>,
  input: z.input<Input>,
  settings = readSettings(process.env),
  asker: Asker = { showProgress: console.error, signal: new AbortController().signal },
): Promise<Output> {
  const parsed = checked(operation.input, input);
  const claim = settings.DATABASE_URL ? undefined : await lockDataDir(settings.DATA_DIR);
  if (claim && 'askServer' in claim) {
    const reply = await claim.askServer(JSON.stringify({ name: operation.name, input }), asker).catch(() => '');
    if (!reply) throw new OperatorError('The server stopped before it answered. Check the outcome, then try again.');
    const answer: Answer<Output> = JSON.parse(reply);
    if ('error' in answer) throw new OperatorError(answer.error);
    return answer.output;
  }
  try {
    const db = await openDatabase(settings);
    try {
      return await operation.run(await createServices(settings, db), parsed, asker);
    } finally {
      await db.close();
    }
  } finally {
    await claim?.lock.release();
  }
}
