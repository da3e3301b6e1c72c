import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../server/src/backup/backUp';
import { restore } from '../../server/src/backup/restore';
import { newTarget, serve } from '../../server/test/backup/target';
import { clientOf } from '../../server/test/support/client';
import { startStandIn } from '../../server/test/support/standIn';
import { compare, sessionsOnServer } from './faults/ledger';
import { adapterTo } from './faults/network';
import { Phone } from './faults/phone';

/** A patient with two phones and one result, on a server that has just been backed up. */
async function backedUp() {
  const server = await startStandIn();
  onTestFinished(server.close);
  const { token } = await server.addPatient(await server.addFacility());
  let { url } = server;
  const client = () => clientOf(url, token);
  const signIn = async () => ({ token, account: await client().ok('getAccount') });
  const adapter = adapterTo(() => url);
  const phones = [new Phone(adapter, signIn), new Phone(adapter, signIn)];
  for (const phone of phones) await phone.launch();
  const saved = [];
  async function takeTest(phone) {
    saved.push(await phone.takeTest('walk', 200));
    await phone.idle();
  }
  await takeTest(phones[0]);
  const path = join(server.services.settings.DATA_DIR, 'backup.gz');
  await backUp.run(server.services, { path });

  async function restoreBackup() {
    const settings = await newTarget();
    await restore(settings, path, { withoutReceipts: true });
    ({ url } = await serve(settings));
  }
  return { phones, saved, client, takeTest, restoreBackup };
}

test('a phone sends again what a restored server has lost, even once another phone has filled its place', async () => {
  const { phones, saved, client, takeTest, restoreBackup } = await backedUp();
  const [first, second] = phones;
  await takeTest(first);
  await first.data.sync();
  await restoreBackup();
  await takeTest(second);
  await takeTest(second);

  await first.data.sync();
  first.clock.advance(60_000);
  await first.idle();
  expect(compare(saved, await sessionsOnServer(client()))).toEqual({ lost: 0, twice: 0 });
  expect(compare(saved, await first.sessions())).toEqual({ lost: 0, twice: 0 });
});

test('a phone repeats a withdrawal that a restored server has lost, and sends nothing', async () => {
  const { phones, client, takeTest, restoreBackup } = await backedUp();
  const [phone] = phones;
  await takeTest(phone);
  await phone.data.changeConsent({ monitoring: true, sharing: false, reminders: true });
  await phone.idle();
  await restoreBackup();

  await phone.data.sync();
  expect((await client().ok('getAccount')).consent).toMatchObject({ monitoring: true, sharing: false });
  expect(await sessionsOnServer(client())).toHaveLength(1);
  expect((await phone.sessions()).map(({ sharing }) => sharing)).toEqual(['synced', 'notShared']);
});
