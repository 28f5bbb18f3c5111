import { circleOf, writeAround } from '../../src/lib/dsp/circle.js';
import { msToFrames } from '../../src/lib/dsp/frames.js';
import { readCircle } from './signals.js';

const REMEMBERED_SECONDS = 70;

/** The air between a speaker and a microphone, on the clock of one audio context. */
export function createRoom(rate, roundTripMs) {
  const air = new Float32Array(REMEMBERED_SECONDS * rate);
  let instruments = [];
  let frame = 0;
  let bleed = 0;

  return {
    rate,
    frame: () => frame,
    /** What the app played between two frames. */
    heard: (from, to) => readCircle(circleOf(air), from, to - from),
    /** An instrument, reaching the microphone from that frame on. */
    play: (samples, start) => instruments.push({ samples, start }),
    /** How much of the speaker the microphone hears, one round trip later. */
    setBleed: (gain) => (bleed = gain),

    /** Takes the speaker's next samples and returns the microphone's for the same frames. */
    exchange(output) {
      writeAround(air, output, frame);
      const input = bleed
        ? readCircle(circleOf(air), frame - msToFrames(roundTripMs, rate), output.length).map(
            (s) => s * bleed,
          )
        : new Float32Array(output.length);
      for (const { samples, start } of instruments) {
        const end = Math.min(input.length, start + samples.length - frame);
        for (let i = Math.max(0, start - frame); i < end; i++) input[i] += samples[frame + i - start];
      }
      frame += output.length;
      instruments = instruments.filter(({ samples, start }) => start + samples.length > frame);
      return input;
    },
  };
}
