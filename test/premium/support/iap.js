// A stand-in for the expo-iap module, built from its types and error codes.
import { EventEmitter } from 'node:events';
import { mock } from 'node:test';
import { PREMIUM_PRODUCT_ID } from '../../../src/constants/product.js';

export const storeError = (code) => Object.assign(new Error(code), { code });

export const transaction = (changes) => ({
  id: '1000',
  productId: PREMIUM_PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionDate: 1000,
  ...changes,
});

/** `methods` replace the defaults. Emit 'purchase' and 'failure' on `events` to reach the listeners. */
export function createIap(methods) {
  const events = new EventEmitter();
  const subscribeTo = (name) => (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const api = {
    purchaseUpdatedListener: subscribeTo('purchase'),
    purchaseErrorListener: subscribeTo('failure'),
    initConnection: async () => true,
    fetchProducts: async ({ skus }) => skus.map((id) => ({ id, displayPrice: '4,99 €' })),
    requestPurchase: async () => null,
    getAvailablePurchases: async () => [],
    restorePurchases: async () => {},
    finishTransaction: async () => {},
    ...methods,
  };
  return { events, ...Object.fromEntries(Object.entries(api).map(([name, fn]) => [name, mock.fn(fn)])) };
}

export const firstArguments = (fn) => fn.mock.calls.map((call) => call.arguments[0]);
