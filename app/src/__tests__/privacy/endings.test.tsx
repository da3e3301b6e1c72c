import { screen } from '@testing-library/react-native';
import { deleteAccount } from '../../services/auth/deleteAccount';
import { storage } from '../support/fakeDevice';
import { accountOf, PATIENT_ID, refusal, server } from '../support/fakeServer';
import { signInOnPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

const hasData = () => [...storage.items.keys()].some((key) => key.includes(PATIENT_ID));

function loseTheReply() {
  server.on.requestDeletion = () => {
    server.on.getAccount = () => refusal('accountDeleted');
    throw new Error('Network Error');
  };
}

test.each([
  ['an expired token', () => server.accounts.clear(), 'deletionNotMade', true],
  ['a lost reply', loseTheReply, 'accountDeleted', false],
  ['a lost request', () => (server.on.requestDeletion = () => Promise.reject(new Error())), undefined, true],
])('after a deletion request with %s, the app knows which happened', async (_, mishap, ending, keepsData) => {
  const auth = await signInOnPhone();
  mishap();
  await expect(deleteAccount(auth)).rejects.toThrow();
  expect([auth.state.ending, hasData()]).toEqual([ending, keepsData]);
});

test.each(['clinician', 'admin'])(
  'a removed %s loses their screens at the next request, and hears why',
  async (role) => {
    const account = accountOf({ role });
    await signInOnPhone(account);
    server.on.listPatients = server.on.getFacility = () => {
      account.facility = account.user.facilityId = null;
      return refusal('forbidden');
    };
    renderApp();
    await screen.findByText(/^An administrator has removed you/, {}, { timeout: 60_000 });
    expect(screen.queryByText('Profile')).toBeNull();
  },
);
