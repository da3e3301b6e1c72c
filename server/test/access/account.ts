import { ALL_ON } from '../support/people';
import { signedIn, only, PATIENTS, withBody, withCode, ENROLLING } from './rows';

export const ACCOUNT_ACCESS = {
  getAccount: [signedIn(200)],
  rename: [signedIn(200, { removedClinician: 403, newUser: 403 }), withBody({ displayName: 'New Name' })],
  putLanguage: [signedIn(200), withBody({ language: 'en' })],
  previewEnrolment: [ENROLLING, withCode],
  enrol: [ENROLLING, withCode],
  undoEnrolment: [signedIn(200)],
  putConsent: [only(PATIENTS), withBody(ALL_ON)],
};
