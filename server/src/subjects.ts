import { addressRoutes } from './account/addressRoutes';
import { accountRoutes } from './account/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { clinicRoutes } from './clinic/routes';
import { consentRoutes } from './consent/routes';
import { dailyMailRoutes } from './dailyMail/routes';
import { enrolmentRoutes } from './enrolment/routes';
import { exportRoutes } from './exports/routes';
import { facilityRoutes } from './facility/routes';
import type { Api } from './http/api';
import { instrumentRoutes } from './instruments/routes';
import { passkeyRoutes } from './passkeys/routes';
import { passkeyRuleRoutes } from './passkeys/ruleRoutes';
import { syncRoutes } from './patients/routes';
import { privacyRoutes } from './privacy/routes';
import { privacyNoticeRoutes } from './privacyNotice/routes';
import { reminderRoutes } from './reminders/routes';
import { reportRoutes } from './reports/routes';
import { scheduleRoutes } from './schedule/routes';
import { sessionRoutes } from './sessions/routes';

export const SUBJECTS: ((api: Api) => void)[] = [
  authRoutes,
  accountRoutes,
  addressRoutes,
  enrolmentRoutes,
  consentRoutes,
  scheduleRoutes,
  sessionRoutes,
  syncRoutes,
  reportRoutes,
  reminderRoutes,
  clinicRoutes,
  dailyMailRoutes,
  exportRoutes,
  facilityRoutes,
  instrumentRoutes,
  passkeyRoutes,
  passkeyRuleRoutes,
  privacyRoutes,
  privacyNoticeRoutes,
  auditRoutes,
];
