import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { systemClock, type Device } from '../../data/device';
import { deviceTimeZone } from '../../utils/format';
import { deviceModel } from './model';
import { createSecrets } from './secrets';

export function thisDevice(): Device {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return {
    ...createSecrets(),
    storage: AsyncStorage,
    clock: systemClock,
    newId: randomUUID,
    platform,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    model: deviceModel().slice(0, 80),
    timeZone: deviceTimeZone,
  };
}
