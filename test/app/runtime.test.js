import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createFakeBilling } from '../../dev/billing.fake.js';
import { pause } from '../../src/lib/slices.js';
import { createRuntime } from '../../src/state/runtime.js';
import { inputOpened, latencyChosen } from '../../src/state/settings.js';
import { storedBy } from '../support/fixtures.js';
import { createMemoryHardware } from '../support/memoryHardware.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const ANSWER = { premium: true, purchaseId: 'p1', purchasedAt: '2027-01-07T00:00:00.000Z' };
const offline = () => Promise.reject(new Error('offline'));
// redux-persist writes one field per timer tick.
const persisted = async () => {
  for (let tick = 0; tick < 20; tick++) await pause(2);
};

async function launch({ files, records }, services) {
  const { device } = createMemoryHardware({ sampleRate: 48000, roundTripMs: 0 });
  const billing = createFakeBilling({ storage: records });
  const platform = {
    device,
    files,
    records,
    secureRecords: records,
    billing,
    verify: offline,
    claimStorage() {},
  };
  const runtime = createRuntime({ ...platform, ...services });
  await runtime.start();
  await persisted();
  return runtime;
}

const isPremium = ({ store }) => store.getState().entitlement.premium;

describe('the cached entitlement', () => {
  async function buy() {
    const storage = createMemoryStorage();
    await (await launch(storage, { verify: async () => ANSWER })).purchases.buy();
    await persisted();
    return storage;
  }

  const failingReads = ({ records }, failures) => ({
    secureRecords: { ...records, getItem: (key) => (failures-- > 0 ? offline() : records.getItem(key)) },
  });

  it('holds offline, through a read that fails once', async () => {
    const storage = await buy();
    assert.equal(isPremium(await launch(storage, failingReads(storage, 1))), true);
  });

  it('is not overwritten by a launch that cannot read it', async () => {
    const storage = await buy();
    await launch(storage, failingReads(storage, Infinity));
    assert.equal(isPremium(await launch(storage)), true);
  });
});

describe('the latency offset', () => {
  it('starts from what the platform reports or the default, and is kept per input across launches', async () => {
    const storage = createMemoryStorage();
    let { store } = await launch(storage);
    const open = (name, latencyMs) =>
      store.dispatch(inputOpened({ name, latencyMs })) && store.getState().settings.latencyMs;

    assert.deepEqual([open('Built-in', null), open('Headset', 450), open('USB', 12.4)], [40, 300, 12]);
    store.dispatch(latencyChosen(19));
    await persisted();
    ({ store } = await launch(storage));
    assert.deepEqual([open('Built-in', 60), open('USB', 12)], [60, 19]);
  });
});

it('opens the settings, consent and entitlement that version 1 stored', async () => {
  const { settings, consent, entitlement } = (await launch(storedBy('version-1'))).store.getState();
  assert.deepEqual([settings.latencyMs, settings.countIn, settings.lastInputDevice], [23, true, 'USB audio']);
  assert.deepEqual([consent.status, entitlement.premium], ['denied', true]);
});
