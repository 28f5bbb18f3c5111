import { configureStore } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { settings } from './settings.js';
import { consent, entitlement, library, session, status } from './slices.js';

// Secure storage refuses the default prefix's colon. With no timeout, a slow read is waited for.
const persisted = ({ name, reducer }, storage, options) =>
  persistReducer(
    { key: name, keyPrefix: 'riffwheel.', version: 1, timeout: 0, storage, ...options },
    reducer,
  );

export function createStore({ records, entitlementCache, services }) {
  return configureStore({
    reducer: {
      session: session.reducer,
      status: status.reducer,
      library: library.reducer,
      settings: persisted(settings, records),
      // Whether consent is required is decided afresh at each launch: the region may have changed.
      consent: persisted(consent, records, { blacklist: ['required'] }),
      entitlement: persisted(entitlement, entitlementCache),
    },
    // The development checks would walk every layer's peaks on each press.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }),
  });
}
