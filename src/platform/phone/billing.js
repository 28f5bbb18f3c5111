import { PREMIUM_PRODUCT_ID } from '../../constants/product.js';
import { BillingError } from '../../lib/premium/billing.js';

// By expo-iap's ErrorCode. Every other code counts as declined.
const REASONS = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'network-error': 'offline',
  'service-disconnected': 'offline',
  'service-error': 'offline',
  'service-timeout': 'offline',
  'billing-unavailable': 'noStore',
  'iap-not-available': 'noStore',
  'init-connection': 'noStore',
};
// At checkout, Play uses this code for a payment method that it could not charge.
const CHECKOUT_REASONS = { ...REASONS, 'billing-unavailable': 'declined' };

const CHECKOUT = {
  type: 'in-app',
  request: { apple: { sku: PREMIUM_PRODUCT_ID }, google: { skus: [PREMIUM_PRODUCT_ID] } },
};

const isPremium = (transaction) => transaction?.productId === PREMIUM_PRODUCT_ID;
const isPaid = (transaction) => transaction.purchaseState === 'purchased';
const isInForce = (transaction) => isPaid(transaction) && !transaction.revocationDateIOS;

/** Billing through the App Store or Google Play. `iap` is the expo-iap module, `os` is Platform.OS. */
export function createStoreBilling(iap, os) {
  const store = os === 'ios' ? 'apple' : 'google';

  function toPurchase(transaction) {
    if (isPaid(transaction)) return { store, receipt: transaction.purchaseToken, transaction };
    throw new BillingError(transaction.purchaseState === 'pending' ? 'pending' : 'declined');
  }

  async function withStore(work, reasons = REASONS) {
    try {
      // Connecting does nothing while connected, and mends a connection that was dropped.
      if (!(await iap.initConnection())) throw new BillingError('noStore');
      return await work();
    } catch (error) {
      if (error instanceof BillingError) throw error;
      throw new BillingError(reasons[error.code] ?? 'declined', { cause: error });
    }
  }

  async function fetchPrice() {
    const [product] = await iap.fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'in-app' });
    if (!product?.displayPrice) throw new BillingError('noStore');
    return product.displayPrice;
  }

  async function findPurchase() {
    // Refunded transactions are included, since that is how the server learns of an App Store refund.
    const held = (await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false })).filter(isPremium);
    const transaction = held.find(isInForce) ?? held.sort((a, b) => b.transactionDate - a.transactionDate)[0];
    return transaction ? toPurchase(transaction) : null;
  }

  // The outcome may come by event, by promise or by both. The first one counts.
  function requestTransaction() {
    const subscriptions = [];
    return new Promise((resolve, reject) => {
      const accept = (transaction) => isPremium(transaction) && resolve(transaction);
      subscriptions.push(iap.purchaseUpdatedListener(accept), iap.purchaseErrorListener(reject));
      iap.requestPurchase(CHECKOUT).then((result) => [result].flat().forEach(accept), reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }

  async function checkOut() {
    try {
      return toPurchase(await requestTransaction());
    } catch (error) {
      const owned = error.code === 'already-owned' && (await findPurchase());
      if (owned) return owned;
      throw error;
    }
  }

  return {
    getPrice: () => withStore(fetchPrice),
    buy: () => withStore(checkOut, CHECKOUT_REASONS),
    restore: () => withStore(() => iap.restorePurchases().then(findPurchase)),
    currentPurchase: () => withStore(findPurchase),

    async finish({ transaction }) {
      if (transaction.isAcknowledgedAndroid) return;
      await withStore(() => iap.finishTransaction({ purchase: transaction, isConsumable: false }));
    },

    onPurchase(listener) {
      iap.purchaseUpdatedListener((transaction) => {
        if (isPremium(transaction) && isPaid(transaction)) listener(toPurchase(transaction));
      });
    },
  };
}
