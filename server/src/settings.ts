import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().min(min, message).max(max, message));
};
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}`, abort: true });

const settingsSchema = z.object({
  /** 0 takes any free port. */
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an address to listen on, such as 127.0.0.1')
    .default('127.0.0.1'),
  PUBLIC_URL: url(/^https?$/, 'https://monitoring.example.org')
    .refine((text) => new URL(text).href === `${new URL(text).origin}/`, 'must have no path, query or user name')
    .transform((text) => new URL(text).origin)
    .optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/database')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'))
    .default('warn'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new OperatorError(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
}

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host);

/** True while nothing but this machine can reach the server. */
export const isLocalOnly = ({ HOST, PUBLIC_URL }: Settings): boolean =>
  isLoopback(HOST) && (PUBLIC_URL === undefined || isLoopback(new URL(PUBLIC_URL).hostname));

export function assertSafeToServe(settings: Settings): void {
  if (isLocalOnly(settings)) return;
  if (!settings.PUBLIC_URL?.startsWith('https:')) {
    throw new OperatorError('PUBLIC_URL must be an https:// URL unless both it and HOST are loopback.');
  }
  if (!settings.SMTP_URL) throw new OperatorError('SMTP_URL must be set unless both HOST and PUBLIC_URL are loopback.');
}
