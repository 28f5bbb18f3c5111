import { createFakeBilling } from '../../../dev/billing.fake.js';
import { createPurchases, NO_ENTITLEMENT } from '../../../src/lib/premium/purchases.js';

export const GRANT = { premium: true, purchaseId: 'p1', purchasedAt: '2026-03-01T12:00:00.000Z' };

/** A phone whose entitlement and fake store last from one `launch()` to the next. */
export function createDevice() {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  const device = {
    entitlement: NO_ENTITLEMENT,
    async launch({ outcome, verify = async () => GRANT, billingChanges, hasServer } = {}) {
      const billing = { ...createFakeBilling({ outcome, storage }), ...billingChanges };
      const purchases = createPurchases({
        billing,
        verify,
        hasServer,
        getEntitlement: () => device.entitlement,
        setEntitlement: (entitlement) => (device.entitlement = entitlement),
      });
      await purchases.start();
      return { ...purchases, billing };
    },
  };
  return device;
}
