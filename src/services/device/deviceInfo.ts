import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from './types';

export const expoDeviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  // iOS reports every user-assigned name as "iPhone", so the model distinguishes devices better.
  deviceName: modelName ?? Platform.OS,
  getLanguageCode: () => getLocales()[0].languageCode ?? 'en',
};
