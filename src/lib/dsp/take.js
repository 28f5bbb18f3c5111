import { eachArc } from './circle.js';
import { fadeFrames } from './fade.js';
import { msToFrames, wrap } from './frames.js';
import { FULL_SCALE } from './pcm.js';
import { createPeakTrack } from './peaks.js';

// How late a closing press may be handled and still cut the take on its own frame.
export const REWIND_MS = 5000;

/**
 * Folds captured samples, lap over lap, into one layer that starts at `loopFrame`. The samples begin
 * one fade before the opening press and fade in over it, so a pick on the press stays whole. On a
 * first take that lead-in wraps under the closing fade, which makes the seam.
 */
export function createTake({ sampleRate, length, loopFrame }) {
  const fade = fadeFrames(sampleRate);
  const first = loopFrame - fade;
  const peaks = createPeakTrack(length);
  const history = msToFrames(REWIND_MS, sampleRate);
  const captured = new Int16Array(history);
  const overwritten = new Int16Array(history);
  let samples = new Int16Array(length);
  let count = 0;
  let total = Infinity;

  function fold(input, start) {
    const layer = samples;
    const fadeOutFrom = total - fade;
    for (let i = 0, n = count, frames = input.length; i < frames; i++, n++) {
      let sample = (captured[n % history] = input[i]);
      if (n < fade || n >= fadeOutFrom)
        sample = Math.round((sample * Math.min(n + 1, total - n)) / (fade + 1));
      sample += overwritten[n % history] = layer[start + i];
      layer[start + i] = sample >= FULL_SCALE ? FULL_SCALE - 1 : sample < -FULL_SCALE ? -FULL_SCALE : sample;
    }
    count += input.length;
  }

  function append(input) {
    eachArc(samples.length, first + count, Math.min(input.length, total - count), (start, end, done) => {
      fold(input.subarray(done, done + end - start), start);
      peaks.rescan(samples, start, end);
    });
  }

  /** Takes back everything after the first `keep` samples, and returns it. */
  function rewind(keep) {
    const undone = new Int16Array(Math.max(0, count - keep));
    while (count > keep) {
      count--;
      samples[wrap(first + count, samples.length)] = overwritten[count % history];
      undone[count - keep] = captured[count % history];
    }
    eachArc(samples.length, first + keep, undone.length, (start, end) => peaks.rescan(samples, start, end));
    return undone;
  }

  return {
    append,

    /** Ends the take `frames` after its opening press. A first take shrinks the loop to `loopLength`. */
    close(frames, loopLength = samples.length) {
      const undone = rewind(frames);
      samples = samples.copyWithin(loopLength - fade, samples.length - fade).subarray(0, loopLength);
      total = frames + fade;
      append(undone);
    },

    samples: () => samples,
    isComplete: () => count >= total,
    peakData: (frames = samples.length) => peaks.points(frames),
  };
}
