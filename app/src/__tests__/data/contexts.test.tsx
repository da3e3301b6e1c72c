import { abortSession } from '@ms-monitoring/core/session/lifecycle';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { z } from 'zod';
import { usePatient } from '../../contexts/PatientContext';
import { defineSetting } from '../../data/settings';
import { useOnline } from '../../hooks/useOnline';
import { useSessions } from '../../hooks/useSessions';
import { useSetting } from '../../hooks/useSetting';
import { network } from '../support/fakeDevice';
import { server } from '../support/fakeServer';
import { renderAsPatient } from '../support/renderAsPatient';

function Walks() {
  const { startSession, saveSession } = usePatient();
  const attempt = async () => {
    const open = await startSession('walk', []);
    await saveSession(abortSession(open, 'tooTired', open.startedAt));
  };
  const states = useSessions('walk')?.map(({ syncState }) => syncState);
  return <Text onPress={attempt}>{`${useOnline() ? 'online' : 'offline'}: ${states}`}</Text>;
}

test('a session saved offline is sent once on reconnecting, and no other host is probed', async () => {
  await renderAsPatient(<Walks />);
  act(() => network.setOnline(false));
  fireEvent.press(screen.getByText(/offline/));
  await screen.findByText('offline: pending');

  act(() => network.setOnline(true));
  await screen.findByText('online: synced');
  expect(server.requestsTo('uploadSession')).toHaveLength(1);
  expect(network.probed).toBe(false);
});

test('a setting is there at the first render, and follows a save', async () => {
  const nickname = defineSetting('nickname', z.string(), 'none');
  const seen = [];
  function Nickname() {
    const [value, save] = useSetting(nickname);
    seen.push(value);
    return <Text onPress={() => save('李')}>{value}</Text>;
  }
  await renderAsPatient(<Nickname />, { settings: [[nickname, 'Zoë']] });
  fireEvent.press(screen.getByText('Zoë'));
  await screen.findByText('李');
  expect(seen[0]).toBe('Zoë');
});
