import { pause } from '../lib/slices.js';

const REREAD_AFTER_MS = 300;

/**
 * Storage for the cached entitlement. redux-persist writes its default over whatever it failed to
 * read, which would take Premium away, so nothing is written until the server has answered.
 */
export function createEntitlementCache(storage) {
  let hasAnswer = false;
  return {
    allowWrites: () => (hasAnswer = true),
    getItem: (key) =>
      storage.getItem(key).catch(() => pause(REREAD_AFTER_MS).then(() => storage.getItem(key))),
    setItem: async (key, value) => hasAnswer && storage.setItem(key, value),
  };
}
