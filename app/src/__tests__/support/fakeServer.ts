import { CONSENT_VERSION, type Account } from '@ms-monitoring/core/api/account';
import { consentCovers, versionAfterAccepting } from '@ms-monitoring/core/api/consentText';
import { NO_DETAILS } from '@ms-monitoring/core/api/details';
import { ERROR_STATUS, type ErrorCode } from '@ms-monitoring/core/api/errors';
import { ROUTES, type RouteName } from '@ms-monitoring/core/api/routes';
import { DEFAULT_SCHEDULE } from '@ms-monitoring/core/schedule';
import { randomUUID } from 'node:crypto';
import { network } from './fakeDevice';

export const FACILITY = {
  id: '0b8f6a52-5d0c-4c52-9a57-3f1f5e0c7a01',
  name: 'Synthetic MS Centre',
  country: 'GB',
  timezone: 'Europe/London',
  phone: '020 7946 0000',
  emergencyPhone: '999',
};
export const PATIENT_ID = '7c1d2e3f-4a5b-4c6d-8e7f-901234567801';
const JOINED_AT = '2020-01-06T09:00:00.000Z';

export function accountOf({ id = PATIENT_ID, role = 'patient', consent = {}, ...rest } = {}): Account {
  const isPatient = role === 'patient';
  const record = { id, userId: id, version: CONSENT_VERSION, givenAt: JOINED_AT, withdrawnAt: null };
  return {
    user: {
      id,
      authSubject: 'zoe@example.org',
      role,
      facilityId: FACILITY.id,
      displayName: "Zoë O'Neil",
      createdAt: JOINED_AT,
    },
    facility: FACILITY,
    consent: isPatient && consent ? { ...record, monitoring: true, sharing: true, reminders: true, ...consent } : null,
    consentNeeded: isPatient && !consent,
    firstConsentAt: isPatient && consent ? JOINED_AT : null,
    sharingSince: null,
    reviewedAt: null,
    ...rest,
  } as Account;
}

class Raw {
  constructor(
    readonly status: number,
    readonly data: string,
    readonly headers = {},
  ) {}
}

/** For a handler to return: one of the API's refusals, or any other reply. */
export const refusal = (code: ErrorCode, id?: string) =>
  new Raw(ERROR_STATUS[code], JSON.stringify({ code, message: code, id }));
export const rawReply = (status: number, data: string, headers = {}) => new Raw(status, data, headers);

const OK = { ok: true };

const storeIn =
  (kind, duplicate) =>
  ({ account, body }) => {
    if (!account.consent.sharing || body.patientId !== account.user.id) return refusal('consentRequired');
    if (server[kind].some(({ id }) => id === body.id)) return refusal(duplicate, body.id);
    const receivedAt = new Date().toISOString();
    server[kind].push({ ...body, receivedAt });
    return { id: body.id, receivedAt };
  };

const pageOf =
  (kind) =>
  ({ account, query }) => {
    const own = server[kind].filter(({ patientId }) => patientId === (query.patientId ?? account.user.id));
    const items = own.slice(Number(query.after ?? 0)).slice(0, 500);
    const end = Number(query.after ?? 0) + items.length;
    return { [kind]: items, cursor: String(end), countToCursor: end, more: end < own.length };
  };

const usualHandlers = {
  signOut: () => OK,
  registerDevice: () => OK,
  getAccount: ({ account }) => account,
  listInstruments: () => ({ instruments: server.instruments }),
  getDetails: () => server.details,
  changeDetails: ({ body }) => (server.details = { ...server.details, ...body }),
  getReminderMail: () => ({ choice: server.mailChoice, canSend: true }),
  putReminderMail: ({ body }) => ({ choice: (server.mailChoice = body), canSend: true }),
  getPrivacyNotice: () => ({ notice: null, agreedVersion: null }),
  accessLog: () => ({ entries: [] }),
  getSchedule: ({ account }) => ({
    patientId: account.user.id,
    revision: 0,
    entries: server.schedule.map((entry) => ({
      history: [{ from: null, everyDays: entry.everyDays, paused: entry.paused }],
      ...entry,
      lastSetBy: null,
      updatedAt: null,
    })),
  }),
  putConsent({ account, body: { withdrawOnly, version, displayName, ...choices } }) {
    const changes = Object.entries(choices).filter(([, isOn]) => !withdrawOnly || !isOn);
    const consent = { ...accountOf().consent, ...account.consent, ...Object.fromEntries(changes), id: randomUUID() };
    if (!withdrawOnly) consent.version = versionAfterAccepting(version, account.consent?.version);
    const firstConsentAt = account.firstConsentAt ?? new Date().toISOString();
    return Object.assign(account, { consent, consentNeeded: false, firstConsentAt });
  },
  uploadSession: storeIn('sessions', 'duplicateSession'),
  listSessions: pageOf('sessions'),
  uploadReport: (request) =>
    consentCovers(request.account.consent, 'reports')
      ? storeIn('reports', 'duplicateReport')(request)
      : refusal('consentRequired'),
  listReports: pageOf('reports'),
  listEvents: (request) => ({ ...pageOf('events')(request), consented: true }),
};

const fresh = () => ({
  /** By token. */
  accounts: new Map<string, Account>(),
  sessions: [],
  reports: [],
  events: [],
  schedule: DEFAULT_SCHEDULE,
  instruments: [],
  details: NO_DETAILS,
  mailChoice: null,
  /** Every request that arrived: `{ name, params, query, body, headers, account }`. */
  requests: [],
  /** Replace or add a route's handler. It gets the request and returns the reply. */
  on: { ...usualHandlers } as Partial<Record<RouteName, (request) => unknown>>,
});

/** Answers the app's real API client in Jest. The real server meets the same code in e2e/node. */
export const server = {
  ...fresh(),
  usual: usualHandlers,
  reset: () => Object.assign(server, fresh()),
  requestsTo: (name: RouteName) => server.requests.filter((request) => request.name === name),
  tokenFor(account: Account) {
    const token = randomUUID();
    server.accounts.set(token, account);
    return token;
  },
};

async function answer({ method, url, params: query = {}, data, headers }) {
  const patternOf = (path) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const [name, route] = Object.entries(ROUTES).find(
    ([, route]) => route.method === method.toUpperCase() && patternOf(route.path).test(url),
  );
  const account = server.accounts.get(headers.Authorization?.replace('Bearer ', ''));
  const body = route.body?.safeParse(JSON.parse(data ?? 'null'));
  const request = { name, params: patternOf(route.path).exec(url).groups, query, body: body?.data, headers, account };
  server.requests.push(request);
  if (route.access !== 'public' && !account) return refusal('unauthenticated');
  if (body?.error) return refusal('badRequest');
  const reply = await (server.on[name] ?? (() => refusal('notFound')))(request);
  return reply instanceof Raw ? reply : new Raw(route.status ?? 200, JSON.stringify(reply));
}

export const fakeAdapter = (config) =>
  new Promise((resolve, reject) => {
    if (!network.online) return reject(new Error('Network Error'));
    config.signal.addEventListener('abort', () => reject(new Error('canceled')));
    answer(config).then((reply) => resolve({ ...reply, config }), reject);
  });
