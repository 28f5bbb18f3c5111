import { circleOf, writeAround } from '../dsp/circle.js';
import { fadeFrames } from '../dsp/fade.js';
import { clamp, msToFrames } from '../dsp/frames.js';
import { FULL_SCALE, toPcm } from '../dsp/pcm.js';
import { REWIND_MS } from '../dsp/take.js';
import { InputError } from './InputError.js';

// Bluetooth inputs take a second or two to deliver their first samples.
const START_PATIENCE_MS = 4000;
const METER_MS = 60;

/** Opens the microphone into a ring of its last few seconds, addressed by the microphone's own frames. */
export async function openCapture(output, clock) {
  const { sampleRate } = output.context;
  const ring = new Int16Array(msToFrames(REWIND_MS, sampleRate));
  const listeners = new Set();
  let end = 0;

  function write(pcm) {
    writeAround(ring, pcm, end);
    end += pcm.length;
  }

  /** Frames [from, to). Those that the ring does not hold are silent. */
  function read(from, to) {
    const pcm = new Int16Array(Math.max(0, to - from));
    const first = clamp(Math.max(0, end - ring.length), from, to);
    circleOf(ring).read(pcm.subarray(first - from, clamp(end, from, to) - from), first);
    return pcm;
  }

  function listen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Resolves to whether the microphone got as far as `frame` in time. */
  const reaches = (frame, patienceMs) =>
    new Promise((resolve) => {
      const settle = () => {
        stopListening();
        clearTimeout(timer);
        resolve(end >= frame);
      };
      const timer = setTimeout(settle, patienceMs);
      const stopListening = listen(() => end >= frame && settle());
    });

  const input = await output.openInput((samples, frame) => {
    clock.now();
    if (frame > end) write(new Int16Array(frame - end));
    write(toPcm(samples));
    listeners.forEach((listener) => listener());
  });
  // A take needs a lead-in before its press, and a few chunks place the microphone on the clock.
  if (!(await reaches(4 * fadeFrames(sampleRate), START_PATIENCE_MS))) {
    await input.close();
    throw new InputError('busy');
  }

  return {
    ...input,
    read,
    listen,
    reaches,
    end: () => end,
    level: () =>
      read(end - msToFrames(METER_MS, sampleRate), end).reduce((peak, s) => Math.max(peak, Math.abs(s)), 0) /
      FULL_SCALE,
  };
}
