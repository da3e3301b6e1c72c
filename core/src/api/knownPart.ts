import type { z } from 'zod';

// A newer server may answer with tasks, flags and other values that this build has never heard of.

type Path = readonly PropertyKey[];
type Holder = Record<PropertyKey, unknown>;

const GONE = Symbol('gone');
/** Each round gives up one more level around a value, and no reply is nested half as deep. */
const MAX_ROUNDS = 20;

const partialReplies = new WeakSet<object>();

/** Whether `readKnownPart` left something out of this reply. */
export const isPartial = (reply: unknown): boolean => isHolder(reply) && partialReplies.has(reply);

const isHolder = (value: unknown): value is Holder => typeof value === 'object' && value !== null;

const valueAt = (root: unknown, path: Path): unknown =>
  path.reduce((value, key) => (isHolder(value) ? value[key] : undefined), root);

/** A stored record or a questionnaire would mislead with a row, an answer or an item missing. */
const goesWhole = (item: unknown) => isHolder(item) && ('receivedAt' in item || 'version' in item);

function pathsToDrop(root: unknown, issue: z.core.$ZodIssue): Path[] {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') return issue.keys.map((key) => [...path, key]);
  const isTag = issue.code === 'invalid_value' && typeof path.at(-1) === 'number';
  if (issue.code === 'invalid_key' || (isTag && typeof valueAt(root, path) === 'string')) return [path];
  const listItems = path.flatMap((key, depth) => (typeof key === 'number' ? [path.slice(0, depth + 1)] : []));
  const whole = listItems.find((item) => goesWhole(valueAt(root, item)));
  if (whole || listItems.length === 0) return [whole ?? path];
  // An item that only lacks a field is from an older server, whose list must not pass for an empty one.
  return valueAt(root, path) === undefined ? [] : listItems.slice(-1);
}

/** An item leaves its list. A field becomes null, then absent, and if it may be neither, its holder goes. */
function drop(root: unknown, path: Path): boolean {
  const key = path.at(-1);
  if (key === undefined) return false;
  const holder = valueAt(root, path.slice(0, -1));
  if (!isHolder(holder)) return true;
  if (typeof key === 'number') holder[key] = GONE;
  else if (holder[key] === undefined) return drop(root, path.slice(0, -1));
  else if (holder[key] === null) Reflect.deleteProperty(holder, key);
  else holder[key] = null;
  return true;
}

function withoutGone(value: unknown): unknown {
  if (Array.isArray(value)) return value.filter((item) => item !== GONE).map(withoutGone);
  if (!isHolder(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, withoutGone(field)]));
}

/** Parses a reply, leaving out the smallest parts that do not fit. Undefined if it is not this reply at all. */
export function readKnownPart<Schema extends z.ZodType>(schema: Schema, json: unknown): z.output<Schema> | undefined {
  let parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  let rest = withoutGone(json);
  for (let round = 0; !parsed.success; round++) {
    const paths = parsed.error.issues.flatMap((issue) => pathsToDrop(rest, issue));
    const distinct = new Map(paths.map((path) => [path.join('/'), path]));
    if (round === MAX_ROUNDS || paths.length === 0 || ![...distinct.values()].every((path) => drop(rest, path)))
      return undefined;
    rest = withoutGone(rest);
    parsed = schema.safeParse(rest);
  }
  if (isHolder(parsed.data)) partialReplies.add(parsed.data);
  return parsed.data;
}
