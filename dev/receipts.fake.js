// The receipts that the fake store issues, and the checker that the dev server reads them with.

const RECEIPT = /^fake-receipt:([\w-]{1,64}):(\d{1,13})$/;

export const fakeReceipt = (purchaseId, purchasedAtMs) => `fake-receipt:${purchaseId}:${purchasedAtMs}`;

async function checkFakeReceipt(receipt) {
  const match = RECEIPT.exec(receipt);
  if (!match) return null;
  const [, purchaseId, purchasedAtMs] = match;
  return { purchaseId, purchasedAt: new Date(Number(purchasedAtMs)), revokedAt: null, isTest: true };
}

export const fakeCheckers = { apple: checkFakeReceipt, google: checkFakeReceipt };
