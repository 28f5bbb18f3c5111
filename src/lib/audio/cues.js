import { COUNT_IN_BEATS } from '../../constants/limits.js';
import { makeClicks } from '../dsp/clicks.js';
import { fadeFrames } from '../dsp/fade.js';
import { framesToMs, msToFrames } from '../dsp/frames.js';
import { circleOfPcm } from '../dsp/pcm.js';
import { findRoundTrip, makeProbe } from '../dsp/roundTrip.js';
import { runInSlices } from '../slices.js';
import { createVoice } from './voice.js';

// Copying a long sound to the device takes a moment, and a late start would shift all of it.
const COPY_ALLOWANCE_MS = 40;
const PROBE_PATIENCE_MS = 1500;

/** The sounds that are not the loop: the count-in and the latency probe. One plays at a time. */
export function createCues(connection) {
  let sounding = null;

  function hush() {
    if (sounding?.line === connection.line()) {
      sounding.voice.fadeOut(sounding.line.clock.now() + sounding.line.output.leadFrames);
    }
    sounding = null;
  }

  function play(line, samples) {
    hush();
    const opensAt =
      line.clock.now() + line.output.leadFrames + msToFrames(COPY_ALLOWANCE_MS, line.sampleRate);
    const frame = opensAt + fadeFrames(line.sampleRate);
    sounding = { line, voice: createVoice(line.output, opensAt) };
    sounding.voice.play(samples, frame);
    return frame;
  }

  return {
    hush,

    /** Starts the clicks, and returns the frame of the beat after the last. */
    countIn(bpm) {
      const line = connection.line();
      const beatFrames = msToFrames(60_000 / bpm, line.sampleRate);
      return (
        play(line, makeClicks(COUNT_IN_BEATS, beatFrames, line.sampleRate)) + COUNT_IN_BEATS * beatFrames
      );
    },

    /** Resolves to `{ latencyMs }`, or to `{ problem }`: 'unheard', 'tooLate' or 'noMicrophone'. */
    async measureLatency() {
      const [line, capture] = [connection.line(), connection.capture()];
      const probe = makeProbe(line.sampleRate);
      const frame = play(line, probe);
      const patienceMs = framesToMs(probe.length, line.sampleRate) + PROBE_PATIENCE_MS;
      await capture.reaches(frame - capture.clockOffset() + probe.length, patienceMs);
      if (capture !== connection.capture()) return { problem: 'noMicrophone' };

      const from = frame - capture.clockOffset();
      const heard = new Float32Array(probe.length);
      circleOfPcm(capture.read(from, from + probe.length)).read(heard, 0);
      const { frames, problem } = await runInSlices(findRoundTrip(heard, line.sampleRate));
      return problem ? { problem } : { latencyMs: Math.round(framesToMs(frames, line.sampleRate)) };
    },
  };
}
