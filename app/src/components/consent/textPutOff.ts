import { z } from 'zod';
import { defineSetting } from '../../data/settings';

/** The version of the consent text to which the patient said "Not now", so that Home stops offering it. */
export const TEXT_PUT_OFF = defineSetting('consentTextPutOff', z.string(), '');
