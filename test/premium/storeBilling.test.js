import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { createStoreBilling } from '../../src/platform/phone/billing.js';
import { createIap, firstArguments, storeError, transaction } from './support/iap.js';

function setUp(os, methods) {
  const iap = createIap(methods);
  return { iap, billing: createStoreBilling(iap, os) };
}
const failsWith = (code) => () => Promise.reject(storeError(code));
const holding = (...transactions) => ({ getAvailablePurchases: async () => transactions });

test("the price is the store's own wording for our product", async () => {
  const { iap, billing } = setUp('ios');
  assert.equal(await billing.getPrice(), '4,99 €');
  assert.deepEqual(firstArguments(iap.fetchProducts), [{ skus: ['riffwheel_premium'], type: 'in-app' }]);
});

test('a missing price says whether the store or the network is missing', async () => {
  const cases = [
    ['noStore', { initConnection: failsWith('init-connection') }],
    ['noStore', { initConnection: async () => false }],
    ['noStore', { fetchProducts: async () => [] }],
    ['noStore', { fetchProducts: failsWith('billing-unavailable') }],
    ['offline', { fetchProducts: failsWith('network-error') }],
  ];
  for (const [reason, methods] of cases)
    await assert.rejects(setUp('android', methods).billing.getPrice(), { reason });
});

test('a failed connection is tried again by the next call', async () => {
  const { iap, billing } = setUp('android');
  iap.initConnection.mock.mockImplementationOnce(failsWith('init-connection'));
  await assert.rejects(billing.getPrice());
  assert.equal(await billing.getPrice(), '4,99 €');
});

test('a purchase that arrives by event is returned unfinished, leaving no listener', async () => {
  const { iap, billing } = setUp('android', { requestPurchase: async () => [] });
  const buying = billing.buy();
  await settled();
  iap.events.emit('purchase', transaction({ productId: 'other', purchaseToken: 'other' }));
  iap.events.emit('purchase', transaction());
  assert.deepEqual(await buying, { store: 'google', receipt: 'token', transaction: transaction() });
  assert.deepEqual(firstArguments(iap.requestPurchase), [
    {
      type: 'in-app',
      request: { apple: { sku: 'riffwheel_premium' }, google: { skus: ['riffwheel_premium'] } },
    },
  ]);
  assert.equal(iap.finishTransaction.mock.callCount(), 0);
  assert.deepEqual(iap.events.eventNames(), []);
});

test('a purchase that arrives only by promise, as a repeat does on iOS, is returned', async () => {
  const { store, receipt } = await setUp('ios', { requestPurchase: async () => transaction() }).billing.buy();
  assert.deepEqual([store, receipt], ['apple', 'token']);
});

const checkoutFailures = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  'network-error': 'offline',
  'billing-unavailable': 'declined',
  'already-owned': 'declined',
  unknown: 'declined',
};
for (const [code, reason] of Object.entries(checkoutFailures)) {
  test(`${code} with nothing bought is "${reason}", by promise or by event`, async () => {
    await assert.rejects(setUp('ios', { requestPurchase: failsWith(code) }).billing.buy(), { reason });
    const { iap, billing } = setUp('android');
    setImmediate(() => iap.events.emit('failure', { code, message: code }));
    await assert.rejects(billing.buy(), { reason });
  });
}

test('buying what is already owned returns that purchase', async () => {
  const { billing } = setUp('android', {
    requestPurchase: failsWith('already-owned'),
    ...holding(transaction()),
  });
  assert.equal((await billing.buy()).receipt, 'token');
});

test('an unpaid purchase is pending, and is reported once it is paid', async () => {
  const unpaid = transaction({ purchaseState: 'pending' });
  const { iap, billing } = setUp('android', { requestPurchase: async () => [unpaid], ...holding(unpaid) });
  const reported = [];
  billing.onPurchase(({ receipt }) => reported.push(receipt));
  await assert.rejects(billing.buy(), { reason: 'pending' });
  await assert.rejects(billing.restore(), { reason: 'pending' });
  for (const event of [unpaid, transaction({ productId: 'other' }), transaction()])
    iap.events.emit('purchase', event);
  assert.deepEqual(reported, ['token']);
});

test('only restore syncs with the account, since that may prompt', async () => {
  const { iap, billing } = setUp('ios', holding(transaction({ productId: 'other' })));
  assert.equal(await billing.currentPurchase(), null);
  assert.equal(iap.restorePurchases.mock.callCount(), 0);
  assert.equal(await billing.restore(), null);
  assert.equal(iap.restorePurchases.mock.callCount(), 1);
});

test('the latest refund is handed on, unless another purchase is in force', async () => {
  const refunds = [1, 3, 2].map((n) =>
    transaction({ purchaseToken: `r${n}`, transactionDate: n, revocationDateIOS: 9 }),
  );
  const { iap, billing } = setUp('ios', holding(...refunds));
  assert.equal((await billing.currentPurchase()).receipt, 'r3');
  assert.deepEqual(firstArguments(iap.getAvailablePurchases), [{ onlyIncludeActiveItemsIOS: false }]);
  const owner = setUp('ios', holding(...refunds, transaction({ transactionDate: 0 })));
  assert.equal((await owner.billing.currentPurchase()).receipt, 'token');
});

test('finishing never consumes, and skips what Play has already acknowledged', async () => {
  const { iap, billing } = setUp('android');
  await billing.finish({ transaction: transaction() });
  await billing.finish({ transaction: transaction({ isAcknowledgedAndroid: true }) });
  assert.deepEqual(firstArguments(iap.finishTransaction), [{ purchase: transaction(), isConsumable: false }]);
});
