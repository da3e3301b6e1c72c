import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HEIGHT } from '../../config/profileSettings';
import { DeletionScreen } from '../../screens/profile/DeletionScreen';
import { MyDataScreen } from '../../screens/profile/MyDataScreen';
import { shareFile } from '../../services/device/files';
import { files, keychain, network, storage } from '../support/fakeDevice';
import { PATIENT_ID, rawReply, server } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { pass, pressButton, stopClockInEachTest, until, untilText } from '../support/stillClock';

stopClockInEachTest();

const seed = { sessions: [syntheticSession('walk', { score: 224 })], settings: [[HEIGHT, { cm: 172 }]] };
const QUESTION = {
  id: PATIENT_ID,
  patientId: PATIENT_ID,
  kind: 'question',
  text: 'Why?',
  madeAt: '2026-03-01T10:00:00Z',
};
const traces = () => [...storage.items.keys(), ...keychain.items.keys()].filter((key) => key.includes(PATIENT_ID));

async function exportOffline() {
  const { data } = await renderScreen(MyDataScreen, seed);
  network.online = false;
  await act(() => data.save(data.store.reports, QUESTION));
  await pressButton(/^Export/);
  await pressButton('Export this phone only');
}

test('an export goes to the share sheet as JSON, and its file is removed', async () => {
  await exportOffline();
  await until(() => files.shared.length === 1);
  expect(files.shared[0].mimeType).toBe('application/json');
  expect(JSON.parse(files.shared[0].text).phone).toMatchObject({
    settings: { height: { cm: 172 } },
    sessions: [{ results: [{ steps: 224 }] }],
    reports: [QUESTION],
  });
  await pass(60_000);
  // On Android the chosen app may still be reading it.
  expect(files.onDisk.size).toBe(Platform.OS === 'android' ? 1 : 0);
  await pass(4 * 60_000);
  expect(files.onDisk.size).toBe(0);
});

test('an export that cannot be shared is reported, and leaves no file', async () => {
  files.shareFails = true;
  await exportOffline();
  await untilText('That did not work. Please try again.');
  expect(files.onDisk.size).toBe(0);
});

test("deletion wipes the records and their key only on the server's own receipt", async () => {
  async function requestDeletion() {
    await pressButton('Delete my data');
    await pressButton('Delete everything');
  }
  await renderScreen(DeletionScreen, seed);
  server.on.requestDeletion = () => rawReply(200, '<html>Welcome</html>');
  await requestDeletion();
  await untilText('The server has not confirmed your request');
  expect(traces()).not.toEqual([]);

  const requestedAt = new Date().toISOString();
  server.on.requestDeletion = () => ({ id: PATIENT_ID, userId: PATIENT_ID, requestedAt, state: 'received' });
  await shareFile({ name: 'copy.json', mimeType: 'application/json', text: '{}' });
  await requestDeletion();
  await until(() => keychain.items.size === 0 && files.onDisk.size === 0);
  expect(traces()).toEqual([]);
});
