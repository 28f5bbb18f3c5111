import { persistStore } from 'redux-persist';

import { createAds } from '../lib/ads/ads.js';
import { createLooper } from '../lib/looper/looper.js';
import { createPurchases } from '../lib/premium/purchases.js';
import { createLibrary } from '../lib/storage/library.js';
import { createEntitlementCache } from './entitlementCache.js';
import { readLibrary } from './libraryActions.js';
import { inputOpened } from './settings.js';
import { consent, entitlement, session, showSheet, showToast, status } from './slices.js';
import { createStore } from './store.js';

/** Joins the looper, library, purchases and ads to the store. Returns them beside the platform's services. */
export function createRuntime(platform) {
  const services = { ...platform };
  const entitlementCache = createEntitlementCache(platform.secureRecords);
  const store = createStore({ records: platform.records, entitlementCache, services });
  const { dispatch, getState } = store;
  const setStatus = (changes) => dispatch(status.actions.changed(changes));
  const isPremium = () => getState().entitlement.premium;

  const looper = createLooper({
    ...platform,
    getOptions: () => ({ ...getState().settings, premium: isPremium() }),
  });
  looper.on('session', (next) => dispatch(session.actions.changed(next)));
  looper.on('status', setStatus);
  looper.on('inputOpened', (input) => dispatch(inputOpened(input)));
  looper.on('clearAsked', () => dispatch(showSheet('clear')));
  looper.on('notice', (notice) => {
    if (notice === 'freeLimit') setStatus({ loopAtFreeLimit: getState().session.id });
    else dispatch(showToast(`notices.${notice}`));
  });

  const purchases = createPurchases({
    ...platform,
    getEntitlement: () => getState().entitlement,
    setEntitlement(answer) {
      entitlementCache.allowWrites();
      dispatch(entitlement.actions.changed(answer));
      if (!answer.premium) looper.send({ type: 'endPractice' });
    },
  });

  const ads = createAds({
    getConsent: () => getState().consent,
    setConsent: (changes) => dispatch(consent.actions.changed(changes)),
    isPremium,
    ask: () => dispatch(showSheet('consent')),
    fetchBanner: platform.fetchBanner,
  });

  const library = createLibrary({ ...platform, draft: looper.draft, renderMix: looper.renderMix });

  async function start() {
    await platform.claimStorage((launch) => setStatus({ launch }));
    await Promise.all([new Promise((resolve) => persistStore(store, null, resolve)), looper.restore()]);
    if (!isPremium() && getState().session.layers.length) looper.send({ type: 'endPractice' });
    setStatus({ launch: 'ready' });
    dispatch(readLibrary());
    purchases.start();
  }

  return Object.assign(services, { store, looper, library, purchases, ads, start });
}
