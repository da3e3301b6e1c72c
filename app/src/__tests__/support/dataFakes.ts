import axios from 'axios';
import { resetDevice } from './fakeDevice';
import { fakeAdapter, server } from './fakeServer';

jest.mock('@react-native-async-storage/async-storage', () => require('./fakeDevice').storage);
jest.mock('@react-native-community/netinfo', () => require('./fakeDevice').netInfoModule);
jest.mock('expo-crypto', () => require('./fakeDevice').cryptoModule);
jest.mock('expo-file-system', () => require('./fakeDevice').fileSystemModule);
jest.mock('expo-print', () => require('./fakeDevice').printModule);
jest.mock('expo-secure-store', () => require('./fakeDevice').secureStoreModule);
jest.mock('expo-sharing', () => require('./fakeDevice').sharingModule);

process.env.EXPO_PUBLIC_API_URL = 'https://api.example.org';
axios.defaults.adapter = fakeAdapter;

beforeEach(() => {
  resetDevice();
  server.reset();
});
