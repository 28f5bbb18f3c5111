import mitt from 'mitt';

import { findBeatGrid } from '../dsp/beats/index.js';
import { framesToMs, msToFrames } from '../dsp/frames.js';
import { circleOfPcm } from '../dsp/pcm.js';
import { runInSlices } from '../slices.js';
import { createConnection } from './connection.js';
import { createCues } from './cues.js';
import { createLayerMixer } from './layerMixer.js';
import { createProgram } from './program.js';
import { createRecorder } from './recorder.js';
import { renderMix } from './renderMix.js';

// A long round trip is nearly all output, as with Bluetooth headphones.
const LONGEST_INPUT_DELAY_MS = 30;

/** All of the looper's sound, over any sound device. It knows no screen and no rules of the button. */
export function createAudioEngine({ device, draft }) {
  const events = mitt();
  const connection = createConnection(device, () => recorder.settledUntil());
  const cues = createCues(connection);
  const mixer = createLayerMixer({
    readLayer: draft.readLayer,
    onChange: () => replay(),
    onProgress: (progress) => events.emit('progress', progress),
    onUnreadable: (error) => events.emit('layerUnreadable', error),
  });
  const recorder = createRecorder({ connection, mixer, draft, events });
  const playback = { isOn: false, speed: 1, range: null, sampleRate: undefined };

  const fail = (error) => events.emit('failed', error);
  device.onInterrupted((cause) => events.emit('interrupted', cause));

  function replay(options) {
    if (!playback.isOn) return;
    const line = connection.line();
    if (line) line.player.play(createProgram(mixer.mix(), playback), options);
    else connection.request({ output: true }).then(replay, fail);
  }

  /** How long after it is rendered a frame reaches the ear. */
  function outputDelayFrames({ output, sampleRate }, latencyMs) {
    const estimateMs = Math.max(latencyMs / 2, latencyMs - LONGEST_INPUT_DELAY_MS);
    return msToFrames(output.outputDelayMs() ?? estimateMs, sampleRate);
  }

  return {
    on: events.on,

    /** Resolves to the open input's `{ name, latencyMs }`, or to null if it was closed meanwhile. */
    openInput: () => connection.request({ output: true, input: true }).then(connection.capture),
    closeInput() {
      cues.hush();
      connection.request({ input: false }).catch(fail);
    },
    close: () => connection.close().catch(fail),
    isListening: () => connection.capture() !== null,
    inputLevel: () => connection.capture()?.level() ?? 0,
    measureLatency: cues.measureLatency,

    /** The audio clock at a moment of `performance.now()`. */
    frameAt: (atMs) => connection.line()?.clock.frameAt(atMs) ?? 0,

    /** Where a take opened at `frame` starts, on the clock and in the loop. Sounds any count-in. */
    cueTake(frame, { latencyMs, countInBpm }) {
      const line = connection.line();
      const { sampleRate } = line;
      const latencyFrames = msToFrames(latencyMs, sampleRate);
      const place = line.player.placeAt(frame - latencyFrames);
      cues.hush();
      // The player comes in on the beat as it is heard.
      const startFrame = countInBpm
        ? cues.countIn(countInBpm) + Math.min(latencyFrames, outputDelayFrames(line, latencyMs))
        : frame;
      const loopFrame = place ? Math.round(place.program.loopFrameAt(place.position)) : 0;
      return { sampleRate, latencyFrames, startFrame, loopFrame };
    },

    startRecord: recorder.start,
    stopRecord: recorder.commit,
    cancelRecord() {
      cues.hush();
      recorder.cancel();
    },
    takePeaks: recorder.peakData,

    setLoop({ id, sampleRate, lengthFrames, layers }) {
      mixer.select(layers.length ? id : null, lengthFrames);
      playback.sampleRate = layers.length ? sampleRate : undefined;
      connection.request({ sampleRate: playback.sampleRate }).catch(fail);
      mixer.setLayers(layers);
    },
    loaded: mixer.settled,

    /** Plays from the top of the range, or in phase with a lap that began at `originFrame`. */
    play(originFrame) {
      cues.hush();
      playback.isOn = true;
      if (originFrame === undefined) replay();
      else connection.line().player.join(createProgram(mixer.mix(), playback), originFrame);
    },

    stop() {
      playback.isOn = false;
      connection.line()?.player.stop();
    },

    setSpeed(speed) {
      playback.speed = speed;
      replay();
    },

    /** `{ from, to }` in frames, or null for the whole loop. */
    setLoopRange(range, options) {
      playback.range = range;
      replay(options);
    },

    /** What is being heard: laps of the range `from`–`to` so far, and the time that one takes. */
    playhead(latencyMs) {
      const line = connection.line();
      const place = line?.player.placeAt(
        line.clock.frameAt(performance.now()) - outputDelayFrames(line, latencyMs),
      );
      if (!place) return null;
      const { sound, from, to } = place.program;
      return {
        laps: place.position / sound.length,
        lapMs: framesToMs(sound.length, line.sampleRate),
        from,
        to,
      };
    },

    async findGrid({ layers, lengthFrames, sampleRate }) {
      await mixer.settled();
      return runInSlices(
        findBeatGrid(circleOfPcm(await draft.readLayer(layers[0], lengthFrames)), sampleRate),
      );
    },

    renderMix,
  };
}
