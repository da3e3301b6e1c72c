import type { Device } from '../../data/device';
import type { PatientStore } from '../../data/patientStore';
import type { PatientLink } from '../auth/authSession';
import type { ConsentKeeper } from './consent';

export interface SyncParts {
  device: Device;
  link: PatientLink;
  store: PatientStore;
  consent: ConsentKeeper;
}
