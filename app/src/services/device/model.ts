import { modelName } from 'expo-device';
import { Platform } from 'react-native';

export const deviceModel = (): string => modelName || Platform.OS;
