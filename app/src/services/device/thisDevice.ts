import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import { systemClock, type Device } from '../../data/device';
import { createSecrets } from './secrets';

export function thisDevice(): Device {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  const model = platform === 'web' ? `${modelName ?? osName ?? 'Web'} browser` : modelName || platform;
  return {
    ...createSecrets(),
    storage: AsyncStorage,
    clock: systemClock,
    newId: randomUUID,
    platform,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    model: model.slice(0, 80),
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
