import { BillingError } from './billing.js';

export const NO_ENTITLEMENT = Object.freeze({
  premium: false,
  purchaseId: null,
  purchasedAt: null,
  verifiedAt: null,
});

function reasonOf(error) {
  if (error instanceof BillingError) return error.reason;
  console.warn('Billing failed unexpectedly', error);
  return 'declined';
}

/**
 * The rules that turn a store's purchase into an entitlement. No method rejects: buy() and restore()
 * resolve to 'unlocked', 'refused', 'unverified', 'nothingToRestore' or a BillingError's reason.
 */
export function createPurchases({ billing, verify, hasServer = true, getEntitlement, setEntitlement }) {
  const underWay = new Map();

  /** Starts `work`, unless work with the same key is under way, whose outcome is then shared. */
  function joinOrStart(key, work) {
    if (!underWay.has(key)) {
      const outcome = work()
        .catch(reasonOf)
        .finally(() => underWay.delete(key));
      underWay.set(key, outcome);
    }
    return underWay.get(key);
  }

  function applyAnswer(purchase, { premium, purchaseId, purchasedAt }) {
    if (!premium) {
      if (purchaseId && purchaseId === getEntitlement().purchaseId) setEntitlement(NO_ENTITLEMENT);
      return 'refused';
    }
    setEntitlement({ premium, purchaseId, purchasedAt, verifiedAt: new Date().toISOString() });
    // The player does not wait for this. If it fails, the next launch finishes the purchase.
    billing.finish(purchase).catch((error) => console.warn('The purchase is still unfinished', error));
    return 'unlocked';
  }

  // Keyed by receipt, since a store reports one purchase both to buy() and to the listener.
  const redeem = (purchase) =>
    joinOrStart(purchase.receipt, () =>
      verify(purchase).then(
        (answer) => applyAnswer(purchase, answer),
        () => 'unverified',
      ),
    );

  const redeemIfAny = (purchase) => (purchase ? redeem(purchase) : 'nothingToRestore');

  return {
    async getOffer() {
      // A build with no server's address would take the payment and never unlock.
      if (!hasServer) return { problem: 'noStore' };
      try {
        return { price: await billing.getPrice() };
      } catch (error) {
        return { problem: reasonOf(error) === 'noStore' ? 'noStore' : 'offline' };
      }
    },

    buy: () => joinOrStart('buy', async () => redeem(await billing.buy())),

    restore: () => joinOrStart('restore', async () => redeemIfAny(await billing.restore())),

    /** Call once at launch, after the cached entitlement has been read. */
    start: () =>
      joinOrStart('start', async () => {
        billing.onPurchase(redeem);
        return redeemIfAny(await billing.currentPurchase());
      }),
  };
}
