import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_LATENCY_MS, MAX_LATENCY_MS } from '../constants/limits.js';
import { clamp } from '../lib/dsp/frames.js';

const toOffset = (ms) => clamp(Math.round(ms), 0, MAX_LATENCY_MS);

export const settings = createSlice({
  name: 'settings',
  initialState: {
    latencyMs: DEFAULT_LATENCY_MS,
    countIn: false,
    lastInputDevice: '',
    deviceLatencies: [],
    offersMeasuring: true,
  },
  reducers: {
    inputOpened(state, { payload: { name, latencyMs } }) {
      // An offset chosen before any input had a name belongs to the first one that does.
      const chosen = state.deviceLatencies.find(({ device }) => device === name || device === '');
      if (chosen) chosen.device = name;
      state.lastInputDevice = name;
      state.latencyMs = toOffset(chosen?.latencyMs ?? latencyMs ?? DEFAULT_LATENCY_MS);
    },
    latencyChosen(state, { payload }) {
      const others = state.deviceLatencies.filter(({ device }) => device !== state.lastInputDevice);
      state.latencyMs = toOffset(payload);
      state.deviceLatencies = [...others, { device: state.lastInputDevice, latencyMs: state.latencyMs }];
      state.offersMeasuring = false;
    },
    countInChosen(state, { payload }) {
      state.countIn = payload;
    },
    measuringOffered(state) {
      state.offersMeasuring = false;
    },
  },
});

export const { inputOpened, latencyChosen, countInChosen, measuringOffered } = settings.actions;

/** Sets the offset only when the measurement is sure. Resolves to `{ latencyMs }` or `{ problem }`. */
export const measureLatency =
  () =>
  async (dispatch, _, { looper }) => {
    const result = await looper.measureLatency();
    if (!result.problem) dispatch(latencyChosen(result.latencyMs));
    return result;
  };
