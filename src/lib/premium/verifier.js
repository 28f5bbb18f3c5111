import { z } from 'zod/v3';

// Longer than the server's own deadline, so that its answer normally comes first.
const TIMEOUT_MS = 15_000;

const answerSchema = z.discriminatedUnion('premium', [
  z.object({ premium: z.literal(true), purchaseId: z.string().min(1), purchasedAt: z.string().datetime() }),
  z.object({
    premium: z.literal(false),
    purchaseId: z.string().nullable(),
    purchasedAt: z.string().datetime().nullable(),
  }),
]);

/**
 * Returns `verify(purchase)`, which resolves to the server's answer and rejects on anything else,
 * so that an outage or a captive portal's page cannot be taken for a refusal.
 */
export function createVerifier(serverUrl, { timeoutMs = TIMEOUT_MS } = {}) {
  return async function verify({ store, receipt }) {
    const response = await fetch(`${serverUrl.replace(/\/$/, '')}/entitlement/verify`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ store, receipt }),
      // React Native lacks AbortSignal.timeout, but Expo's runtime adds it.
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status !== 200) throw new Error(`The verification server answered ${response.status}`);
    return answerSchema.parse(await response.json());
  };
}
