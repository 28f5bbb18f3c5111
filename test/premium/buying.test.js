import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { install as installFakeTimers } from '@sinonjs/fake-timers';
import { FAKE_PRICE, SLOW_CHECKOUT_MS } from '../../dev/billing.fake.js';
import { BillingError } from '../../src/lib/premium/billing.js';
import { NO_ENTITLEMENT } from '../../src/lib/premium/purchases.js';
import { billing as browserBilling } from '../../src/platform/browser/billing.js';
import { createDevice, GRANT } from './support/device.js';

let device;
beforeEach(() => {
  device = createDevice();
});

test('the offer is the price, or says that the store is out of reach', async () => {
  assert.deepEqual(await (await device.launch()).getOffer(), { price: FAKE_PRICE });
  const app = await device.launch({
    billingChanges: { getPrice: () => Promise.reject(new BillingError('offline')) },
  });
  assert.deepEqual(await app.getOffer(), { problem: 'offline' });
});

test('a build with no server offers nothing', async () => {
  assert.deepEqual(await (await device.launch({ hasServer: false })).getOffer(), { problem: 'noStore' });
});

test('a browser has no store', async () => {
  const app = await device.launch({ billingChanges: browserBilling });
  assert.deepEqual(await app.getOffer(), { problem: 'noStore' });
  assert.deepEqual([await app.buy(), await app.restore()], ['noStore', 'noStore']);
});

test('a purchase is verified once, and only then unlocks and is finished', async (t) => {
  let answer;
  const verify = t.mock.fn(() => new Promise((resolve) => (answer = resolve)));
  const app = await device.launch({ verify });
  const buying = app.buy();
  await settled();
  assert.equal(device.entitlement, NO_ENTITLEMENT);
  assert.deepEqual(app.billing.calls, ['currentPurchase', 'buy']);

  answer(GRANT);
  assert.equal(await buying, 'unlocked');
  const { verifiedAt, ...granted } = device.entitlement;
  assert.deepEqual(granted, GRANT);
  assert.equal(new Date(verifiedAt).toISOString(), verifiedAt);
  assert.deepEqual(app.billing.calls, ['currentPurchase', 'buy', 'finish']);
  assert.equal(verify.mock.callCount(), 1);
});

const endings = { cancel: 'cancelled', fail: 'declined', pending: 'pending', refused: 'refused' };
for (const [outcome, result] of Object.entries(endings)) {
  test(`a ${result} purchase changes nothing and can be tried again`, async () => {
    const app = await device.launch({ outcome, verify: async () => ({ premium: false, purchaseId: null }) });
    assert.deepEqual([await app.buy(), await app.buy()], [result, result]);
    assert.equal(device.entitlement, NO_ENTITLEMENT);
    assert.deepEqual(app.billing.calls, ['currentPurchase', 'buy', 'buy']);
  });
}

test('a pending purchase unlocks when it is approved', async () => {
  const app = await device.launch({ outcome: 'pending' });
  await app.buy();
  await app.billing.completePayment();
  await settled();
  assert.equal(device.entitlement.premium, true);
});

test('a second Buy during a slow checkout joins the first', async (t) => {
  const app = await device.launch({ outcome: 'slow' });
  const clock = installFakeTimers({ toFake: ['setTimeout'] });
  t.after(() => clock.uninstall());
  const first = app.buy();
  clock.tick(SLOW_CHECKOUT_MS - 1);
  await settled();
  const second = app.buy();
  clock.tick(SLOW_CHECKOUT_MS);
  assert.deepEqual([await first, await second], ['unlocked', 'unlocked']);
  assert.equal(app.billing.calls.filter((call) => call === 'buy').length, 1);
});

test('failing to finish does not undo the unlock', async (t) => {
  const warn = t.mock.method(console, 'warn', () => {});
  const app = await device.launch({
    billingChanges: { finish: () => Promise.reject(new BillingError('offline')) },
  });
  assert.equal(await app.buy(), 'unlocked');
  assert.equal(device.entitlement.premium, true);
  assert.match(warn.mock.calls[0].arguments[0], /unfinished/);
});

test('a store module that throws is reported, and no method rejects', async (t) => {
  const warn = t.mock.method(console, 'warn', () => {});
  const broken = () => assert.fail('Cannot find native module');
  const app = await device.launch({
    billingChanges: { onPurchase: broken, getPrice: broken, buy: broken, restore: broken },
  });
  assert.deepEqual([await app.buy(), await app.restore()], ['declined', 'declined']);
  assert.deepEqual(await app.getOffer(), { problem: 'offline' });
  assert.equal(warn.mock.callCount(), 4);
});

test('the fake store names its outcomes when given an unknown one', async () => {
  await assert.rejects(device.launch({ outcome: 'cancelled' }), /Use one of: cancel, fail/);
});
