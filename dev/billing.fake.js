import { BillingError } from '../src/lib/premium/billing.js';
import { fakeReceipt } from './receipts.fake.js';

export const FAKE_PRICE = '$4.99';
export const SLOW_CHECKOUT_MS = 4000;

const OUTCOMES = ['cancel', 'fail', 'pending', 'slow', 'refused', 'owned'];
const CHECKOUT_FAILURES = { cancel: 'cancelled', fail: 'declined', pending: 'pending' };
const STORAGE_KEY = 'fake-store-receipt';

const toPurchase = (receipt) => (receipt ? { store: 'google', receipt } : null);
const newReceipt = () => fakeReceipt(`fake-${Math.random().toString(36).slice(2)}`, Date.now());

function requireConnection() {
  if (globalThis.navigator?.onLine === false) throw new BillingError('offline');
}

/**
 * A Billing that charges nobody. Without an `outcome`, buying succeeds. It keeps its purchase in
 * `storage` (AsyncStorage) across launches, and lists the name of each method called in `calls`.
 */
export function createFakeBilling({ outcome, storage }) {
  if (outcome && !OUTCOMES.includes(outcome)) {
    throw new Error(`Unknown billing outcome "${outcome}". Use one of: ${OUTCOMES.join(', ')}.`);
  }
  const calls = [];
  const listeners = [];

  const heldPurchase = async () => toPurchase(await storage.getItem(STORAGE_KEY));

  async function ownPurchase() {
    if (!(await heldPurchase())) await storage.setItem(STORAGE_KEY, newReceipt());
    return heldPurchase();
  }

  async function completePayment() {
    const purchase = await ownPurchase();
    listeners.forEach((listener) => listener(purchase));
    return purchase;
  }

  return {
    calls,

    /** Not part of Billing: pays outside the app, as when a parent approves a pending purchase. */
    completePayment,

    async getPrice() {
      calls.push('getPrice');
      requireConnection();
      return FAKE_PRICE;
    },

    async buy() {
      calls.push('buy');
      requireConnection();
      if (outcome in CHECKOUT_FAILURES) throw new BillingError(CHECKOUT_FAILURES[outcome]);
      if (outcome === 'refused') return toPurchase('forged-receipt');
      if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_CHECKOUT_MS));
      return completePayment();
    },

    async restore() {
      calls.push('restore');
      requireConnection();
      return outcome === 'owned' ? ownPurchase() : heldPurchase();
    },

    async currentPurchase() {
      calls.push('currentPurchase');
      return heldPurchase();
    },

    async finish() {
      calls.push('finish');
    },

    onPurchase(listener) {
      listeners.push(listener);
    },
  };
}
