import { backUp } from '../backup/backUp';
import { loadInstrument } from '../instruments/load';
import { createFacility, createPatientCode, inviteStaff, listFacilities } from './facilityOperations';
import type { Operation } from './operation';
import { issuePasskeyLink, liftPasskeyRule } from './passkeyOperations';
import { changePatientAddress, erasePatient, exportPatient, lookUpPatient } from './patientOperations';

/** What a running server does on behalf of the command line. */
export const OPERATIONS: Operation[] = [
  createFacility,
  inviteStaff,
  createPatientCode,
  listFacilities,
  lookUpPatient,
  changePatientAddress,
  exportPatient,
  erasePatient,
  loadInstrument,
  issuePasskeyLink,
  liftPasskeyRule,
  backUp,
];
