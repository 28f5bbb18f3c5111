import { pause } from '../../lib/slices.js';
import { documentUri } from './files.js';

// iOS puts the share sheet on top of our own, and would close the two together.
const OWN_SHEET_GONE_MS = 150;

/** Returns `share(path)`, which offers a WAV file to other apps through expo-sharing. */
export const createPhoneShare = (sharing, fileSystem) => async (path) => {
  await pause(OWN_SHEET_GONE_MS);
  await sharing.shareAsync(documentUri(fileSystem, path), { mimeType: 'audio/wav' });
};
