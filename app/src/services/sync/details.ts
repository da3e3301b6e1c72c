import type { Details } from '@ms-monitoring/core/api/details';
import { DOMINANT_HAND, HEIGHT } from '../../config/profileSettings';
import type { Setting } from '../../data/settings';
import type { SyncParts } from './parts';

type Field = keyof Details;

const SETTINGS: Record<Field, Setting<unknown>> = { dominantHand: DOMINANT_HAND, height: HEIGHT };
const FIELDS = Object.keys(SETTINGS) as Field[];

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Whether a height or hand has been set here that the patient's other devices should hear of. */
export function hasDetailsToSend({ store: { settings, agreedDetails }, consent }: SyncParts): boolean {
  const agreed = agreedDetails.value;
  return (
    consent.inForce().sharing &&
    !!agreed &&
    FIELDS.some((field) => !isSame(settings.get(SETTINGS[field]), agreed[field]))
  );
}

/** What was changed here since the last agreement goes to the server. Everything else comes from it. */
export async function exchangeDetails({ link, store: { settings, agreedDetails }, consent }: SyncParts): Promise<void> {
  let served = await link.api('getDetails');
  await Promise.all([agreedDetails.reload(), ...FIELDS.map((field) => settings.reload(SETTINGS[field]))]);
  const agreed = agreedDetails.value;
  const here = Object.fromEntries(FIELDS.map((field) => [field, settings.get(SETTINGS[field])]));
  const changed = FIELDS.filter(
    (field) => here[field] !== null && (served[field] === null || (agreed && !isSame(here[field], agreed[field]))),
  );
  const isSent = changed.length > 0 && consent.inForce().sharing;
  if (isSent)
    served = await link.api('changeDetails', {
      body: Object.fromEntries(changed.map((field) => [field, here[field]])),
    });

  for (const field of FIELDS.filter((one) => !changed.includes(one) && !isSame(here[one], served[one]))) {
    // It may have been edited while the request was on its way.
    if (isSame(settings.get(SETTINGS[field]), here[field])) await settings.save(SETTINGS[field], served[field]);
  }
  await agreedDetails.update(() => served);
}
