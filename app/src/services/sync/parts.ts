import type { Device } from '../../data/device';
import type { PatientStore } from '../../data/patientStore';
import type { PatientLink } from '../auth/types';
import type { ConsentKeeper } from './consent';
import type { TrueTime } from './trueTime';

export interface SyncParts {
  device: Device;
  link: PatientLink;
  store: PatientStore;
  consent: ConsentKeeper;
  time: TrueTime;
}
