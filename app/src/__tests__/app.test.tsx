import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { accountOf, server } from './support/fakeServer';
import { signInOnPhone } from './support/phone';
import { renderApp } from './support/renderApp';
import { seedPatient } from './support/renderAsPatient';
import { setAppState } from './support/renderScreen';

const patiently = { timeout: 60_000 };

test('a new phone opens on Welcome', async () => {
  renderApp();
  expect(await screen.findByText('Welcome', {}, patiently)).toBeTruthy();
});

test('a patient opens on Home, which is covered while the app is in the switcher', async () => {
  await seedPatient();
  renderApp();
  await screen.findByText('Walking', {}, patiently);
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
  await setAppState('inactive');
  expect(screen.getByTestId('switcher-cover')).toBeTruthy();
});

test('a clinician opens on the patient list', async () => {
  const counts = { attention: 0, followUp: 0, overdue: 0, silent: 0, mine: 0, all: 0 };
  server.on.listPatients = () => ({ patients: [], next: null, counts, updating: 0, newestUrgent: [] });
  await signInOnPhone(accountOf({ role: 'clinician' }));
  renderApp();
  expect(await screen.findByText('No patients yet', {}, patiently)).toBeTruthy();
});

test('a screen that crashes offers another try', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error('broken');
    return <Text>Mended</Text>;
  };
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeTruthy();
  logged.mockRestore();
});
