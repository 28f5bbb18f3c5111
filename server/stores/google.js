import { createHash } from 'node:crypto';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { APP_ID, PREMIUM_PRODUCT_ID } from '../../src/constants/product.js';
import { DEADLINE_MS } from '../verification.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// Play itself checks the token against the app and the product in this address.
const TOKENS_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}/purchases/products/${PREMIUM_PRODUCT_ID}/tokens`;

const STATE = { bought: 0, cancelled: 1, pending: 2 };
const TEST_PURCHASE = 0;

// Only these blame the token. Any other error may be Play's fault or our own set-up's.
const BAD_TOKEN_REASONS = [
  'invalid',
  'purchaseTokenNotFound',
  'purchaseTokenNoLongerValid',
  'purchaseTokenDoesNotMatchProductId',
];

const replySchema = z.object({
  purchaseState: z.enum(STATE),
  purchaseTimeMillis: z.string().regex(/^\d+$/).transform(Number),
  purchaseType: z.number().nullish(),
});

function nullIfBadToken(error) {
  const problem = error.response?.data?.error;
  const reason = typeof problem === 'string' ? problem : problem?.errors?.[0]?.reason;
  if (BAD_TOKEN_REASONS.includes(reason) && [400, 404, 410].includes(error.status)) return null;
  // The library's error quotes the address, token included, so it must not reach the log.
  const detail = reason ?? error.code ?? error.cause?.name;
  throw new Error(`Google Play could not be asked: ${error.status ?? 'no reply'} (${detail})`);
}

/** Checks purchase tokens with the Google Play Developer API, as `serviceAccount`: `{ email, key }`. */
export function createGoogleChecker({ serviceAccount, fetchImplementation }) {
  const client = new JWT({
    ...serviceAccount,
    scopes: [SCOPE],
    transporterOptions: { timeout: DEADLINE_MS, fetchImplementation },
  });

  return async function checkGoogleReceipt(token) {
    // No encoding stops these two from being read as steps in the path.
    if (token === '.' || token === '..') return null;
    const reply = await client
      .request({ url: `${TOKENS_URL}/${encodeURIComponent(token)}` })
      .catch(nullIfBadToken);
    if (!reply || reply.data.purchaseState === STATE.pending) return null;

    const { purchaseState, purchaseTimeMillis, purchaseType } = replySchema.parse(reply.data);
    return {
      // Not the order id, which a purchase made with a promo code lacks.
      purchaseId: createHash('sha256').update(token).digest('hex'),
      purchasedAt: new Date(purchaseTimeMillis),
      // Play does not say when it was cancelled.
      revokedAt: purchaseState === STATE.cancelled ? new Date() : null,
      isTest: purchaseType === TEST_PURCHASE,
    };
  };
}
