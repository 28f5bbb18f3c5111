import { createSlice } from '@reduxjs/toolkit';

import { NO_CONSENT } from '../lib/ads/ads.js';
import { EMPTY_SESSION } from '../lib/looper/session.js';
import { NO_ENTITLEMENT } from '../lib/premium/purchases.js';

// The rules for these live in lib, so each slice only takes in what has changed.
const createPatchSlice = (name, initialState) =>
  createSlice({
    name,
    initialState,
    reducers: { changed: (state, { payload }) => void Object.assign(state, payload) },
  });

export const session = createPatchSlice('session', EMPTY_SESSION);
export const entitlement = createPatchSlice('entitlement', NO_ENTITLEMENT);
export const consent = createPatchSlice('consent', NO_CONSENT);

/** `job` is `{ kind: 'saving' | 'exporting', progress }` while one runs. */
export const library = createPatchSlice('library', { status: 'reading', loops: [], job: null });

export const status = createPatchSlice('status', {
  launch: 'starting',
  microphone: 'off',
  holdsAt: null,
  progress: null,
  draggedHandle: null,
  sheet: null,
  toast: null,
  loopAtFreeLimit: null,
});

export const showToast = (key, values) => status.actions.changed({ toast: { key, values } });
export const showSheet = (sheet) => status.actions.changed({ sheet });
export const hideToast = () => status.actions.changed({ toast: null });
