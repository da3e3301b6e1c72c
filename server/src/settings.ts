import { resolve } from 'node:path';
import pg from 'pg';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().min(min, message).max(max, message));
};
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}`, abort: true });

const path = z.string().transform((typed) => resolve(typed));
const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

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
  DATA_DIR: path.prefault('data'),
  RECEIPTS_DIR: path.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/database')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  TLS_CERT_FILE: path.optional(),
  TLS_KEY_FILE: path.optional(),
  TRUST_PROXY: listOf(
    z
      .union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        "must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/24",
      )
      .refine((range) => !range.endsWith('/0'), 'must not cover every address'),
  ),
  APP_ID: z
    .string()
    .regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, "must be the phone app's identifier, such as org.example.homechecks")
    .default('org.example.homechecks'),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints, each 32 hexadecimal pairs with colons'),
  ),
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
const isLocalOnly = ({ HOST, PUBLIC_URL, TRUST_PROXY }: Settings): boolean =>
  isLoopback(HOST) &&
  TRUST_PROXY.length === 0 &&
  (PUBLIC_URL === undefined || isLoopback(new URL(PUBLIC_URL).hostname));

/** The driver connects in clear unless it is told otherwise. */
function leavesEncryptionOpen(databaseUrl: string): boolean {
  if (/[?&]sslmode=/.test(databaseUrl)) return false;
  // The driver's own reading of the URL. No connection is made.
  const { host } = new pg.Client(databaseUrl);
  return !host.startsWith('/') && !isLoopback(host);
}

export function assertSafeToServe(settings: Settings): void {
  if (isLocalOnly(settings)) return;
  const { PUBLIC_URL, SMTP_URL, TLS_CERT_FILE, TRUST_PROXY, DATABASE_URL } = settings;
  const missing = [
    !PUBLIC_URL?.startsWith('https:') && 'PUBLIC_URL must be an https:// URL.',
    !SMTP_URL && 'SMTP_URL must be set, so that sign-in codes go by e-mail.',
    !TLS_CERT_FILE &&
      TRUST_PROXY.length === 0 &&
      'TLS_CERT_FILE and TLS_KEY_FILE must be set, or TRUST_PROXY must name a proxy that provides TLS.',
    DATABASE_URL &&
      leavesEncryptionOpen(DATABASE_URL) &&
      'DATABASE_URL must have an sslmode, such as ?sslmode=verify-full.',
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new OperatorError(
    ['HOST, PUBLIC_URL or TRUST_PROXY opens this server to other machines, so:', ...missing].join('\n'),
  );
}
