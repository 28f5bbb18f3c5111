import { describe } from 'node:test';

import { createMemoryHardware } from './memoryHardware.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createPhoneHardware } from './phone/hardware.js';
import { createPhoneStorage } from './phone/storage.js';

// `slackMs` is how far off a take may land, and `startMs` how soon after a press sound is at full level.
export const IN_MEMORY = {
  name: 'in memory',
  createHardware: createMemoryHardware,
  createStorage: createMemoryStorage,
  slackMs: 1,
  slackAfterRestartMs: 1,
  startMs: 30,
};

/** The phone adapters on a model with these traits. `having(more)` gives a variant of it. */
const phone = (name, traits) => ({
  name,
  os: traits.os,
  createHardware: (setup) => createPhoneHardware({ ...setup, ...traits }),
  createStorage: createPhoneStorage,
  having: (more) => phone(name, { ...traits, ...more }),
  slackMs: 5,
  slackAfterRestartMs: 20,
  startMs: 45,
});

export const IOS = phone('on a model iPhone', { os: 'ios', bufferMs: 1024 / 48 });
export const ANDROID = phone('on a model Android phone', { os: 'android', bufferMs: 4 });

const describeOn = (platforms) => (title, suite) =>
  platforms.forEach((platform) => describe(`${title}, ${platform.name}`, () => suite(platform)));

export const describeOnEachPlatform = describeOn([IN_MEMORY, IOS, ANDROID]);
export const describeOnEachPhone = describeOn([IOS, ANDROID]);
