// The part of react-native-audio-api that the adapter uses, behaving as its source does on each system.

import assert from 'node:assert/strict';

import { pause } from '../../../src/lib/slices.js';
import { modelAudioRecorder } from './audioRecorder.js';
import { createOutputStream } from './streams.js';

const NATIVE_CALL_MS = 10;
const INACTIVE_SESSION_RATE = 44100;
const CATEGORY_ANNOUNCED_AFTER_MS = 80;

const describeDevices = (names) => names.map((name) => ({ id: `${name} id`, name }));

function modelAudioManager(phone) {
  const { session, isIos } = phone;

  return {
    setAudioSessionOptions(options) {
      assert.ok(options.iosCategory && options.iosMode, 'an omitted category or mode becomes nil');
      session.options = options;
    },

    async setAudioSessionActivity(isActive) {
      if (!isIos) return;
      await pause(NATIVE_CALL_MS);
      if (phone.refusesSession) throw new Error('Failed to set audio session active state');
      session.isActive = isActive;
      const announce = () => phone.post('routeChange', { reason: 'CategoryChange' });
      if (isActive) setTimeout(announce, CATEGORY_ANNOUNCED_AFTER_MS);
    },

    observeAudioInterruptions: (isOn) => (session.isObserved = isOn),

    addSystemEventListener(name, listener) {
      assert.ok(['interruption', 'routeChange'].includes(name));
      phone.events.on(name, listener);
      return { remove: () => phone.events.off(name, listener) };
    },

    // Android reports a refusal for good as though it had never asked.
    checkRecordingPermissions: async () =>
      phone.inputProblem !== 'denied' ? 'Granted' : isIos ? 'Denied' : 'Undetermined',

    async getDevicesInfo() {
      const availableInputs = describeDevices(phone.inputProblem === 'noInput' ? [] : phone.devices('input'));
      const availableOutputs = describeDevices(phone.devices('output'));
      if (!isIos) return { availableInputs, availableOutputs, currentInputs: [], currentOutputs: [] };
      const currentOutputs = availableOutputs.slice(-1);
      const currentInputs = session.isActive ? availableInputs.slice(-1) : [];
      return { availableInputs, availableOutputs: currentOutputs, currentInputs, currentOutputs };
    },
  };
}

const modelAudioContext = (phone) =>
  function AudioContext({ sampleRate }) {
    assert.equal(phone.output, null, 'one context is open at a time');
    sampleRate ||= phone.isIos && !phone.session.isActive ? INACTIVE_SESSION_RATE : phone.sampleRate;
    const output = (phone.output = createOutputStream(sampleRate, phone));
    phone.room = output.room;

    return {
      ...output.nodes,
      get currentTime() {
        return output.clockFrame() / sampleRate;
      },
      async resume() {
        await pause(NATIVE_CALL_MS);
        if (phone.output !== output || phone.refusesOutput)
          throw new Error('Failed to resume audio context.');
        output.runIn(NATIVE_CALL_MS * phone.random());
      },
      async close() {
        await pause(NATIVE_CALL_MS);
        phone.output = null;
      },
    };
  };

export const modelAudioApi = (phone) => ({
  AudioManager: modelAudioManager(phone),
  AudioContext: modelAudioContext(phone),
  AudioRecorder: modelAudioRecorder(phone),
});
