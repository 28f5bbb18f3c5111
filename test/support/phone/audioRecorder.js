import assert from 'node:assert/strict';

import { msToFrames } from '../../../src/lib/dsp/frames.js';
import { createInputStream } from './streams.js';

const START_MS = 40;

const failure = (message) => ({ status: 'error', message });

/** Both converters copy a lone channel. Of two, iOS keeps the first and Android takes the mean. */
function convertChannels({ isIos, accessory }, samples, channelCount) {
  if (accessory?.guitarChannel === undefined)
    return channelCount === 1 ? [samples] : [samples, samples.slice()];
  if (channelCount === 1 && !isIos) return [samples.map((sample) => sample / 2)];
  const channels = [0, 1].map((channel) =>
    channel === accessory.guitarChannel ? samples : samples.map(() => 0),
  );
  return channels.slice(0, channelCount);
}

/** iOS captures on the cycle that it plays on. Android's input is a stream of its own, in any phase. */
function firstInputFrame({ isIos, output, room, random }) {
  if (isIos) return Math.ceil(room.frame() / output.bufferFrames) * output.bufferFrames;
  return room.frame() + msToFrames(START_MS * random(), room.rate);
}

export const modelAudioRecorder = (phone) =>
  function AudioRecorder() {
    const audioReady = Symbol('audioReady');
    let format;
    let emitted = 0;

    function emit(samples, readyAtMs) {
      const channels = convertChannels(phone, samples, format.channelCount);
      const buffer = { getChannelData: (channel) => channels[channel] ?? assert.fail('no such channel') };
      phone.post(
        audioReady,
        { buffer, numFrames: samples.length, when: emitted / format.sampleRate },
        readyAtMs,
      );
      emitted += samples.length;
    }

    /** iOS stops the engine that also plays, and leaves it stopped after a refusal or during a call. */
    async function reconfigure(isRefused) {
      if (phone.isIos) phone.output.halt();
      await phone.work(START_MS);
      if (phone.isIos && !isRefused) phone.output.runIn(phone.random());
    }

    return {
      onAudioReady(options, listener) {
        assert.equal(options.sampleRate, phone.room.rate, 'input is asked for at the rate of the context');
        format = options;
        phone.events.on(audioReady, listener);
      },
      clearOnAudioReady: () => phone.events.off(audioReady),
      onError: (listener) => phone.events.on('recorderError', listener),
      clearOnError: () => phone.events.off('recorderError'),

      async start() {
        if (phone.input) return failure('Another recording is already in progress');
        if (phone.inputProblem === 'denied') return failure('Microphone permissions are not granted');
        const isRefused =
          phone.inputProblem || (phone.isIos && phone.session.options?.iosCategory !== 'playAndRecord');
        await reconfigure(isRefused);
        if (isRefused) return failure('Failed to start native recorder');
        const stream = {
          firstFrame: firstInputFrame(phone),
          chunkFrames: format.bufferLength,
          driftPpm: phone.driftPpm,
        };
        phone.input = createInputStream(phone.output, stream, emit);
        return { status: 'success' };
      },

      async stop() {
        if (!phone.input) return failure('Recorder is not in recording state.');
        phone.input = null;
        await reconfigure(!phone.session.isActive);
        return { status: 'success' };
      },
    };
  };
