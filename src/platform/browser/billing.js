import { BillingError } from '../../lib/premium/billing.js';

const noStore = () => Promise.reject(new BillingError('noStore'));

/** Premium is sold only through the App Store and Google Play, so a browser has nothing to offer. */
export const billing = {
  getPrice: noStore,
  buy: noStore,
  restore: noStore,
  currentPurchase: noStore,
  finish: noStore,
  onPurchase() {},
};
