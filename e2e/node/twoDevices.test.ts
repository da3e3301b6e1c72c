import { expect, test } from 'vitest';
import { DOMINANT_HAND, HEIGHT } from '../../app/src/config/profileSettings';
import { standInForFile, upload } from '../../server/test/support/suite';
import { phoneOnLine } from './faults/phoneOnLine';

const server = await standInForFile();
const facility = await server.addFacility();
const clinician = await server.addClinician(facility);

test('a poll is one request while nothing changes, and brings a pause, a result, a review and an event', async () => {
  const patient = await server.addPatient(facility);
  const patientId = patient.id;
  const { phone, line } = await phoneOnLine(server, patient);
  const { data } = phone;
  await data.poll();
  line.carried = [];
  await data.poll();
  expect(line.carried).toEqual(['/fingerprint']);

  const paused = { taskType: 'walk', everyDays: 7, paused: true };
  await clinician.ok('putSchedule', { body: { patientId, revision: 0, entries: [paused] } });
  server.injectFault({ route: 'getSchedule', status: 503, times: 1 });
  await data.poll();
  await data.poll();
  expect(data.view.scheduleFacts.schedule[0]).toMatchObject(paused);

  await upload(patient, 'cognition');
  await data.poll();
  expect(data.store.sessions.count('synced')).toBe(1);
  await clinician.ok('markReviewed', { params: { id: patientId }, body: { cursor: '1' } });
  await data.poll();
  expect(data.view.account.reviewedAt).not.toBeNull();
  await clinician.ok('addEvent', { body: { id: crypto.randomUUID(), patientId, kind: 'visit', day: '2026-03-01' } });
  await data.poll();
  expect(data.store.events.all()).toMatchObject([{ kind: 'visit' }]);
});

test('height and dominant hand follow a patient who shares, and leave the phone of no other', async () => {
  const patient = await server.addPatient(facility, { consent: { sharing: false } });
  const { phone: first } = await phoneOnLine(server, patient);
  const set = (phone, setting, value) => phone.data.store.settings.save(setting, value).then(() => phone.idle());
  const detailsOn = ({ data }) => [HEIGHT, DOMINANT_HAND].map((setting) => data.store.settings.get(setting));
  await set(first, HEIGHT, { cm: 181 });
  await set(first, DOMINANT_HAND, 'left');
  await first.data.sync();
  expect(await patient.ok('getDetails')).toEqual({ height: null, dominantHand: null });
  expect((await patient.call('changeDetails', { body: { dominantHand: 'left' } })).status).toBe(403);

  await first.data.changeConsent({ ...first.data.view.consent, sharing: true });
  await first.idle();
  const { phone: second, line } = await phoneOnLine(server, patient);
  expect(detailsOn(second)).toEqual([{ cm: 181 }, 'left']);

  line.isUp = false;
  await set(second, HEIGHT, { cm: null });
  await set(first, DOMINANT_HAND, 'right');
  line.isUp = true;
  await second.data.poll();
  await first.data.poll();
  for (const phone of [first, second]) expect(detailsOn(phone)).toEqual([{ cm: null }, 'right']);
});
