import AsyncStorage from '@react-native-async-storage/async-storage';
import * as audio from 'expo-audio';
import * as fileSystem from 'expo-file-system';
import * as iap from 'expo-iap';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import * as sharing from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import * as audioApi from 'react-native-audio-api';

import { keepAwake } from './keepAwake.js';
import { createStoreBilling } from './phone/billing.js';
import { createPhoneFiles } from './phone/files.js';
import { haptics } from './phone/haptics.js';
import { createPhonePermission } from './phone/permission.js';
import { createPhoneShare } from './phone/share.js';
import { createPhoneSoundDevice } from './phone/soundDevice.js';

export const platform = {
  device: createPhoneSoundDevice(audioApi, Platform.OS),
  permission: createPhonePermission(audio, Linking, Platform.OS),
  files: createPhoneFiles(fileSystem),
  records: AsyncStorage,
  secureRecords: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  share: createPhoneShare(sharing, fileSystem),
  billing: createStoreBilling(iap, Platform.OS),
  haptics,
  keepAwake,
  // The date is the one clock that the UI and JS threads share.
  touchTime: (stampMs) => performance.now() - (Date.now() - stampMs),
  onPedalKey: () => () => {},
  claimStorage: async () => {},
  declareLanguage() {},
};
