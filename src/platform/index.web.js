import AsyncStorage from '@react-native-async-storage/async-storage';

import { billing } from './browser/billing.js';
import { claimStorage, files } from './browser/files.js';
import { declareLanguage, haptics } from './browser/page.js';
import { permission } from './browser/permission.js';
import { onPedalKey, touchTime } from './browser/presses.js';
import { share } from './browser/share.js';
import { createBrowserSoundDevice } from './browser/soundDevice.js';
import { keepAwake } from './keepAwake.js';

export const platform = {
  device: createBrowserSoundDevice(),
  permission,
  files,
  records: AsyncStorage,
  secureRecords: AsyncStorage,
  share,
  billing,
  haptics,
  keepAwake,
  touchTime,
  onPedalKey,
  claimStorage,
  declareLanguage,
};
