import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APP_ID, PREMIUM_PRODUCT_ID } from '../../src/constants/product.js';

// App Review and TestFlight buy in the sandbox. Never add Xcode or LocalTesting, for which the library
// checks no signature.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

function nullIfInvalid(error) {
  if (error instanceof VerificationException) return null;
  throw error;
}

function explainOnlineFailure({ status, cause }) {
  throw new Error(`Apple did not confirm the signing certificates: ${VerificationStatus[status]}`, { cause });
}

const toPurchase = (transaction) => ({
  purchaseId: transaction.originalTransactionId,
  purchasedAt: new Date(transaction.purchaseDate),
  revokedAt: transaction.revocationDate ? new Date(transaction.revocationDate) : null,
  isTest: transaction.environment === Environment.SANDBOX,
});

/** Checks StoreKit 2 signed transactions against Apple's root certificate. */
export function createAppleChecker({ rootCertificate, appAppleId }) {
  // The library reports a garbled OCSP reply just as it reports a forgery. So the offline pass alone
  // may refuse a receipt, and any failure of the online pass only means that we cannot tell.
  const verifiers = ENVIRONMENTS.map((environment) => ({
    offline: new SignedDataVerifier([rootCertificate], false, environment, APP_ID, appAppleId),
    online: new SignedDataVerifier([rootCertificate], true, environment, APP_ID, appAppleId),
  }));

  return async function checkAppleReceipt(receipt) {
    for (const { offline, online } of verifiers) {
      const transaction = await offline.verifyAndDecodeTransaction(receipt).catch(nullIfInvalid);
      if (transaction?.productId === PREMIUM_PRODUCT_ID) {
        return online.verifyAndDecodeTransaction(receipt).then(toPurchase, explainOnlineFailure);
      }
    }
    return null;
  };
}
