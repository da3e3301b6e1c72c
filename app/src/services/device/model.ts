import { modelName } from 'expo-device';
import { Platform } from 'react-native';

export const deviceModel = (): string => modelName || Platform.OS;

/** For the list of signed-in devices. */
export const deviceName = (): string => deviceModel().slice(0, 80);
