import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { consentRoutes } from './consent/routes';
import { enrolmentRoutes } from './enrolment/routes';
import type { Api } from './http/api';

export const SUBJECTS: ((api: Api) => void)[] = [authRoutes, accountRoutes, enrolmentRoutes, consentRoutes];
