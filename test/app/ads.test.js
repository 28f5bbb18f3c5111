import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createAds, NO_CONSENT } from '../../src/lib/ads/ads.js';

function setUp({ premium = false, fetchBanner = async () => 'banner' } = {}) {
  const [consent, calls] = [{ ...NO_CONSENT }, []];
  const ads = createAds({
    getConsent: () => consent,
    setConsent: (changes) => Object.assign(consent, changes),
    isPremium: () => premium,
    ask: () => calls.push('ask'),
    fetchBanner: () => calls.push('fetch') && fetchBanner(),
  });
  return { ads, calls };
}

async function callsAtLaunch(region, options) {
  const { ads, calls } = setUp(options);
  ads.requestConsent(region);
  await ads.loadBanner();
  return `${calls}`;
}

describe('ads', () => {
  it('ask first in the EEA, the UK, Switzerland and an unknown region', async () => {
    for (const region of ['DE', 'NO', 'RE', 'GB', 'CH', null, '419', 'ZZ'])
      assert.equal(await callsAtLaunch(region), 'ask');
  });

  it('load elsewhere, but never for Premium', async () => {
    assert.equal(await callsAtLaunch('US'), 'fetch');
    for (const region of ['US', 'DE']) assert.equal(await callsAtLaunch(region, { premium: true }), '');
  });

  it('load only between consent and its withdrawal', async () => {
    const { ads, calls } = setUp();
    assert.equal(await ads.loadBanner(), null);
    for (const status of ['granted', 'denied']) {
      ads.setStatus(status);
      ads.requestConsent('FR');
      await ads.loadBanner();
    }
    assert.deepEqual([calls, ads.getStatus()], [['fetch'], 'denied']);
  });

  it('come to nothing when the banner fails', async () => {
    const { ads } = setUp({ fetchBanner: () => Promise.reject(new Error('refused')) });
    ads.requestConsent('US');
    assert.equal(await ads.loadBanner(), null);
  });
});
