import { CONSENT_REGIONS } from '../../constants/consentRegions.js';

// Until the stored record and the region are known, consent counts as required and not given.
export const NO_CONSENT = { region: null, required: true, status: 'unknown', updatedAt: null };

const isCountry = (region) => /^[A-Z]{2}$/.test(region) && region !== 'ZZ';

export const mayShowAds = ({ required, status }, premium) => !premium && (!required || status === 'granted');

/** Consent and the banner. `ask()` shows the consent sheet, and `fetchBanner()` resolves to `{ Banner }`. */
export function createAds({ getConsent, setConsent, isPremium, ask, fetchBanner }) {
  return {
    requestConsent(region) {
      const required = !isCountry(region) || CONSENT_REGIONS.includes(region);
      setConsent({ region, required });
      if (required && getConsent().status === 'unknown' && !isPremium()) ask();
    },

    getStatus: () => getConsent().status,

    setStatus: (status) => setConsent({ status, updatedAt: new Date().toISOString() }),

    /** Resolves to null when there may be no banner, or none comes. */
    loadBanner: async () => (mayShowAds(getConsent(), isPremium()) ? fetchBanner().catch(() => null) : null),
  };
}
