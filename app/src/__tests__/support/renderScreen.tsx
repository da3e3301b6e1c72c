import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { QueryProvider } from '../../contexts/QueryProvider';
import { renderAsPatient } from './renderAsPatient';

const Stack = createNativeStackNavigator();
const Home = () => <Text>Home screen</Text>;

/** Renders one screen for a signed-in patient, on a stack above a stand-in for Home. */
export function renderScreen(Screen, seed = {}, params = undefined) {
  return renderAsPatient(
    <QueryProvider>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Tested', params }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Home} />
          <Stack.Screen name="Tested" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryProvider>,
    seed,
  );
}

export function sendAppStateEvent(name, state = undefined) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([event], index) => event === name && results[index].value.remove.mock.calls.length === 0,
  );
  listening.forEach(([, listener]) => listener(state));
}

/** Moves the app to the foreground ('active') or out of it. */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => sendAppStateEvent('change', state));
}
