import pTimeout from 'p-timeout';

/** How long the store and the database together may take over one request. */
export const DEADLINE_MS = 8000;

// It names no purchase, so it cannot take Premium from anyone.
const NO_PURCHASE = { premium: false, purchaseId: null, purchasedAt: null };

/**
 * Returns `verify({ store, receipt })`, which resolves to the endpoint's answer.
 *
 * `checkers` has a function for each store. Given a receipt, it resolves to
 * `{ purchaseId, purchasedAt, revokedAt, isTest }`, or to null if the receipt proves no purchase of
 * Premium. It rejects whenever it cannot tell, and so does `verify`.
 */
export function createVerification({ checkers, ledger, deadlineMs = DEADLINE_MS }) {
  async function verify({ store, receipt }) {
    const purchase = await checkers[store](receipt);
    if (!purchase) return NO_PURCHASE;

    const { purchaseId, purchasedAt } = purchase;
    const { revokedAt } = await ledger.record({ store, ...purchase });
    // A player who pays again after a refund may be given the same id.
    const boughtAgain = !purchase.revokedAt && purchasedAt > revokedAt;
    return { premium: !revokedAt || boughtAgain, purchaseId, purchasedAt: purchasedAt.toISOString() };
  }

  return (request) =>
    pTimeout(verify(request), {
      milliseconds: deadlineMs,
      message: `The ${request.store} store or the database took over ${deadlineMs} ms`,
    });
}
