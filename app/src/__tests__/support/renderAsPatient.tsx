import { render, waitFor } from '@testing-library/react-native';
import { Fragment, type ReactElement } from 'react';
import { AuthProvider, useAuth } from '../../contexts/AuthContext';
import { usePatientData } from '../../contexts/PatientContext';
import { PatientProvider } from '../../contexts/PatientProvider';
import { syncedRecord } from '../../data/storedRecord';
import type { PatientData } from '../../services/sync/patientData';
import { accountOf, server } from './fakeServer';
import { openPatient, signInOnPhone } from './phone';

/** Signs a patient in on the fake phone and server, with these sessions (already synced) and settings. */
export async function seedPatient({
  consent = {},
  account = accountOf({ consent }),
  sessions = [],
  settings = [],
  schedule = server.schedule,
  instruments = server.instruments,
} = {}) {
  const own = sessions.map((session) => ({ receivedAt: session.endedAt, ...session, patientId: account.user.id }));
  Object.assign(server, { schedule, instruments, sessions: [...server.sessions, ...own] });
  const data = await openPatient(await signInOnPhone(account));
  const { store } = data;
  await store.sessions.change(() => own.map((session) => syncedRecord(session, session.receivedAt)));
  await store.schedule.update(() => schedule);
  await store.historyKnown.update(() => true);
  await store.instruments.update(() => instruments);
  for (const [setting, value] of settings) await store.settings.save(setting, value);
  data.close();
  return account;
}

/** Renders under the real contexts, store and sync. `wrapper` goes around the ui, inside the contexts. */
export async function renderAsPatient(ui: ReactElement, { wrapper: Wrapper = Fragment, ...seed } = {}) {
  const account = await seedPatient(seed);
  let data: PatientData;
  const Probe = () => ((data = usePatientData()), null);
  const SignedIn = ({ children }) =>
    useAuth().status === 'signedIn' && (
      <PatientProvider>
        <Probe />
        <Wrapper>{children}</Wrapper>
      </PatientProvider>
    );
  const view = render(ui, {
    wrapper: ({ children }) => (
      <AuthProvider>
        <SignedIn>{children}</SignedIn>
      </AuthProvider>
    ),
  });
  await waitFor(() => expect(data?.store.sessions.loaded).toBe(true), { timeout: 60_000 });
  /** Everything saved on the phone for a task, oldest first. */
  const savedSessions = (taskType) => data.store.sessions.sessionsOf(taskType);
  return { ...view, account, data, savedSessions };
}
