// The part of react-native-audio-api that the adapter uses, behaving as its source does on each system.

import assert from 'node:assert/strict';

import { modelAudioRecorder } from './audioRecorder.js';
import { createOutputStream } from './streams.js';

const NATIVE_CALL_MS = 10;
const INACTIVE_SESSION_RATE = 44100;
const CATEGORY_ANNOUNCED_AFTER_MS = 80;
// A source takes three of the 1024 slots to the audio thread. With none free, the JS thread spins.
const MOST_UNSEEN_SOURCES = 341;

// Android's categories, for the built-in device and for one on USB.
const CATEGORIES = { input: ['Built-in Mic', 'Other (11)'], output: ['Built-in Speaker', 'Other (11)'] };

function modelAudioManager(phone) {
  const { session, isIos } = phone;
  const describe = (side) =>
    phone
      .devices(side)
      .map((name, index) => ({ id: `${name} ${side}`, name, category: CATEGORIES[side][index] }));

  return {
    setAudioSessionOptions(options) {
      assert.ok(options.iosCategory && options.iosMode, 'an omitted category or mode becomes nil');
      session.options = options;
    },

    async setAudioSessionActivity(isActive) {
      if (!isIos) return;
      await phone.work(NATIVE_CALL_MS);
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
      const availableInputs = phone.inputProblem === 'noInput' ? [] : describe('input');
      const availableOutputs = describe('output');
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
    const unseen = { sinceFrame: 0, sources: 0 };

    return {
      ...output.nodes,
      createBufferSource() {
        if (output.room.frame() > unseen.sinceFrame)
          Object.assign(unseen, { sinceFrame: output.room.frame(), sources: 0 });
        assert.ok(++unseen.sources <= MOST_UNSEEN_SOURCES, 'the queue to the audio thread has room');
        const source = output.nodes.createBufferSource();
        const set = (listener) =>
          listener ? phone.endings.set(source, listener) : phone.endings.delete(source);
        return Object.defineProperty(source, 'onEnded', { set });
      },
      get currentTime() {
        return output.clockFrame() / sampleRate;
      },
      async resume() {
        await phone.work(NATIVE_CALL_MS);
        if (phone.output !== output || phone.refusesOutput)
          throw new Error('Failed to resume audio context.');
        output.runIn(NATIVE_CALL_MS * phone.random());
      },
      async close() {
        await phone.work(NATIVE_CALL_MS);
        assert.equal(phone.endings.size, 0, 'no listener is left to the garbage collector');
        phone.output = null;
      },
    };
  };

export const modelAudioApi = (phone) => ({
  AudioManager: modelAudioManager(phone),
  AudioContext: modelAudioContext(phone),
  AudioRecorder: modelAudioRecorder(phone),
});
