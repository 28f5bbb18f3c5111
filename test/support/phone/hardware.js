import mitt from 'mitt';

import { seededRandom } from '../../../dev/guitar.js';
import { createPhoneSoundDevice } from '../../../src/platform/phone/soundDevice.js';
import { modelAudioApi } from './audioApi.js';

// Assumed, not measured on a phone: every event is a little late, and one in 200 holds up the rest.
const LEAST_DELAY_MS = 0.2;
const STALL_CHANCE = 1 / 200;
const LONGEST_STALL_MS = 80;
const REROUTE_MS = 150;

const BUILT_IN = { input: 'Built-in microphone', output: 'Speaker' };

/**
 * The real phone adapter on a model of a phone, with the controls of `createMemoryHardware` and more.
 * `traits` also holds the hardware's `sampleRate`, `roundTripMs` and `bufferMs`.
 */
export function createPhoneHardware({ os, seed = 1, jitterMs = 2, driftPpm = 0, ...traits }) {
  const random = seededRandom(seed);
  const undelivered = [];
  const pendingCalls = new Set();
  const builtInTraits = { sampleRate: traits.sampleRate, roundTripMs: traits.roundTripMs };

  const delayMs = () =>
    LEAST_DELAY_MS -
    jitterMs * Math.log(1 - random()) +
    (random() < STALL_CHANCE ? LONGEST_STALL_MS * random() : 0);

  const phone = {
    ...traits,
    isIos: os === 'ios',
    driftPpm,
    random,
    events: mitt(),
    endings: new Map(),
    session: { options: null, isActive: false, isObserved: false },
    output: null,
    input: null,
    room: null,
    accessory: null,
    inputProblem: null,
    refusesSession: false,
    refusesOutput: false,

    devices: (side) => [BUILT_IN[side], phone.accessory?.[side]].filter(Boolean),
    post: (name, event, atMs = performance.now()) =>
      undelivered.push({ name, event, dueMs: atMs + delayMs() }),
    /** The time that a native call takes, which passes whether or not JS timers run. */
    work: (ms) => new Promise((resolve) => pendingCalls.add({ resolve, dueMs: performance.now() + ms })),
    isListening: () => phone.input !== null,

    /** A call. iOS stops the sound itself. Android takes the focus, which must be asked for again. */
    interrupt() {
      if (phone.session.isObserved) phone.post('interruption', { type: 'began', shouldResume: false });
      if (phone.isIos) phone.output?.halt();
      phone.session[phone.isIos ? 'isActive' : 'isObserved'] = false;
    },

    /** The library restarts both streams by itself. Only iOS gives a reason. */
    restartStreams(reason) {
      phone.output?.halt();
      phone.output?.runIn(REROUTE_MS);
      if (phone.isIos) phone.post('routeChange', { reason });
      else phone.input?.lose(REROUTE_MS * random());
    },

    /** Plugs in `{ input, output, guitarChannel, traits }`, or unplugs it given null. */
    plug(accessory) {
      Object.assign(phone, { accessory }, builtInTraits, accessory?.traits);
      phone.restartStreams(accessory ? 'NewDeviceAvailable' : 'OldDeviceUnavailable');
    },

    /** Holds back new JS timers, as Android does in the background, until the result is called. */
    holdTimers() {
      const { setTimeout } = globalThis;
      const held = [];
      let fire = (callback) => held.push(callback);
      globalThis.setTimeout = (callback, ms) => setTimeout(() => fire(callback), ms);
      return () => {
        globalThis.setTimeout = setTimeout;
        fire = (callback) => callback();
        held.forEach(fire);
      };
    },

    renderUntil(ms) {
      const samples = phone.output?.playUntil(ms);
      phone.input?.hear(samples);
    },

    deliver() {
      const nowMs = performance.now();
      while (undelivered[0]?.dueMs <= nowMs) {
        const { name, event } = undelivered.shift();
        phone.events.emit(name, event);
      }
      for (const [source, onEnded] of phone.endings) if (source.to <= phone.room.frame()) onEnded();
      for (const call of pendingCalls) if (call.dueMs <= nowMs && pendingCalls.delete(call)) call.resolve();
    },
  };

  phone.device = createPhoneSoundDevice(modelAudioApi(phone), os);
  return phone;
}
