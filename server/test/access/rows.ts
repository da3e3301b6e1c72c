export const CALLERS = [
  'nobody',
  'owner',
  'otherPatient',
  'clinician',
  'otherClinician',
  'admin',
  'removedClinician',
  'otherAdmin',
  'newUser',
];

export const everyone = (status) => Object.fromEntries(CALLERS.map((caller) => [caller, status]));
export const signedIn = (status, others = {}) => ({ ...everyone(status), nobody: 401, ...others });
export const only = (allowed) => signedIn(403, allowed);

export const PATIENTS = { owner: 200, otherPatient: 200 };
export const ADMINS = { admin: 200, otherAdmin: 200 };
export const OWN_CLINICIAN = { clinician: 200, otherClinician: 404 };
export const OWN_ADMIN = { admin: 200, otherAdmin: 404 };
export const OWNER_AND_CLINICIAN = { owner: 200, otherPatient: 404, ...OWN_CLINICIAN };

export const ofOwner = ({ owner }) => ({ params: { id: owner.id } });
export const namingOwner = ({ owner }) => ({ query: { patientId: owner.id } });
export const withBody = (body) => () => ({ body });
export const withCode = ({ facility }) => ({ body: { code: facility.patientCode } });
export const ENROLLING = signedIn(409, { ...PATIENTS, newUser: 200 });
