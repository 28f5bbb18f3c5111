import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BillingError } from '../../src/lib/premium/billing.js';
import { NO_ENTITLEMENT } from '../../src/lib/premium/purchases.js';
import { createDevice, GRANT } from './support/device.js';

const unreachable = () => Promise.reject(new TypeError('Network request failed'));
const refusing = (purchaseId) => async () => ({ premium: false, purchaseId, purchasedAt: null });

async function premiumDevice() {
  const device = createDevice();
  assert.equal(await (await device.launch()).buy(), 'unlocked');
  return device;
}

test('a purchase that was paid for but not verified unlocks at the next launch', async () => {
  const device = createDevice();
  const first = await device.launch({ verify: unreachable });
  assert.equal(await first.buy(), 'unverified');
  assert.equal(device.entitlement, NO_ENTITLEMENT);
  assert.ok(!first.billing.calls.includes('finish'));

  const second = await device.launch();
  assert.equal(device.entitlement.premium, true);
  assert.deepEqual(second.billing.calls, ['currentPurchase', 'finish']);
});

test('Restore finds a purchase made on another device, which launch does not', async () => {
  const device = createDevice();
  const app = await device.launch({ outcome: 'owned' });
  assert.equal(device.entitlement, NO_ENTITLEMENT);
  assert.equal(await app.restore(), 'unlocked');
  assert.equal(device.entitlement.premium, true);
});

test('Restore says when there is nothing to restore', async () => {
  assert.equal(await (await createDevice().launch()).restore(), 'nothingToRestore');
});

const harmless = {
  'the server cannot be reached': { verify: unreachable },
  'a refusal names no purchase': { verify: refusing(null) },
  'another purchase is refused': { verify: refusing('other') },
  'the store holds no purchase': { billingChanges: { currentPurchase: async () => null } },
  'the store is offline': {
    billingChanges: { currentPurchase: () => Promise.reject(new BillingError('offline')) },
  },
};
for (const [name, conditions] of Object.entries(harmless)) {
  test(`Premium stays when ${name}`, async () => {
    const device = await premiumDevice();
    const before = device.entitlement;
    await device.launch(conditions);
    assert.equal(device.entitlement, before);
  });
}

test("the server's refusal of that same purchase takes Premium away", async () => {
  const device = await premiumDevice();
  await device.launch({ verify: refusing(GRANT.purchaseId) });
  assert.equal(device.entitlement, NO_ENTITLEMENT);
});
