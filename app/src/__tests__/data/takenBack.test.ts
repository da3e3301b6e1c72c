import { syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { network } from '../support/fakeDevice';
import { accountOf, PATIENT_ID, refusal, server } from '../support/fakeServer';
import { runApp } from '../support/runningApp';

async function tell({ data, idle }, fields = {}) {
  const report = syntheticReport({ patientId: PATIENT_ID, ...fields });
  await data.save(data.store.reports, report);
  await idle();
  return report;
}
const takeBack = (app, { id }) => tell(app, { kind: 'takenBack', reportId: id });

async function share({ data, idle }, sharing, sendNotShared = false) {
  await data.changeConsent({ sharing }, { sendNotShared });
  await idle();
}

test('a report taken back while sharing was off is not sent with the others, nor offered for sending', async () => {
  const before = await runApp(accountOf({ consent: { sharing: false } }));
  await takeBack(before, await tell(before, { note: 'Private' }));
  const standing = await tell(before);
  const app = await before.restart();
  await share(app, true, true);
  await share(app, true, true);
  expect(server.reports).toMatchObject([standing]);
  expect(app.data.view).toMatchObject({ notSharedCount: 0, unsentCount: 0, onlyHereCount: 2 });
});

test('a report made and taken back offline is not sent on reconnecting', async () => {
  const app = await runApp();
  network.online = false;
  await takeBack(app, await tell(app));
  network.online = true;
  await app.data.refresh();
  expect(server.requestsTo('uploadReport')).toEqual([]);
});

test('the take-back goes if the report arrived and only the reply was lost', async () => {
  const app = await runApp();
  server.on.uploadReport = (request) => (server.usual.uploadReport(request), refusal('unavailable'));
  const report = await tell(app);
  network.online = false;
  await share(app, false);
  const takingBack = await takeBack(app, report);
  server.on.uploadReport = server.usual.uploadReport;
  network.online = true;
  await share(app, true, true);
  expect(server.reports).toMatchObject([report, takingBack]);
});

test('the take-back follows a report that arrives late', async () => {
  const app = await runApp();
  let late;
  server.on.uploadReport = (request) => ((late = request), refusal('unavailable'));
  const report = await tell(app);
  server.on.uploadReport = server.usual.uploadReport;
  const takingBack = await takeBack(app, report);
  server.usual.uploadReport(late);
  await app.data.sync();
  await (await app.restart()).data.sync();
  expect(server.reports).toMatchObject([report, takingBack]);
});

test('a server that has lost both gets both again', async () => {
  const app = await runApp();
  await takeBack(app, await tell(app));
  server.reports = [];
  await app.data.refresh();
  await app.data.refresh();
  expect(server.reports).toHaveLength(2);
});
