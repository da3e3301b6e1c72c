import type { z } from 'zod';
import { route } from './route';
import { ACCESS_ROUTES } from './subjects/access';
import { ACCOUNT_ROUTES } from './subjects/account';
import { CLINIC_ROUTES } from './subjects/clinic';
import { FACILITY_ROUTES } from './subjects/facility';
import { OVERSIGHT_ROUTES } from './subjects/oversight';
import { PRIVACY_ROUTES } from './subjects/privacy';
import { REMINDERS_ROUTES } from './subjects/reminders';
import { REPORTS_ROUTES } from './subjects/reports';
import { SESSIONS_ROUTES } from './subjects/sessions';
import { done } from './subjects/shapes';
import { SIGN_IN_ROUTES } from './subjects/signIn';
import { SYNC_ROUTES } from './subjects/sync';

/** The whole API. The server validates and documents it from this table, and the app's client is typed by it. */
export const ROUTES = {
  health: route('GET', '/health', 'public', 'Whether the server can reach its database', { reply: done }),
  ...SIGN_IN_ROUTES,
  ...ACCOUNT_ROUTES,
  ...ACCESS_ROUTES,
  ...SESSIONS_ROUTES,
  ...SYNC_ROUTES,
  ...REPORTS_ROUTES,
  ...REMINDERS_ROUTES,
  ...CLINIC_ROUTES,
  ...FACILITY_ROUTES,
  ...PRIVACY_ROUTES,
  ...OVERSIGHT_ROUTES,
};

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type ReplyOf<Name extends RouteName> = z.output<Routes[Name]['reply']>;
/** The `params`, `query` and `body` that a route takes. */
export type RequestOf<Name extends RouteName> = {
  [Part in keyof Routes[Name] & ('params' | 'query' | 'body')]: z.input<Routes[Name][Part]>;
};
