import { eachArc } from './circle.js';
import { circleOfPcm, FULL_SCALE } from './pcm.js';

const MERGE_STEP_FRAMES = 16384;

/**
 * The sum of a loop's layers, as a circle. It holds integers, so taking a layer out is exact. An
 * overlay sounds at once, and can then be merged into the sum at leisure without being heard to.
 */
export function createMix(length) {
  const sum = new Int32Array(length);
  const merged = circleOfPcm(sum);
  const overlays = new Set();

  function addToSum(samples, sign, from, to) {
    for (let i = from; i < to; i++) sum[i] += sign * samples[i];
  }

  return {
    length,

    read(out, from) {
      merged.read(out, from);
      for (const { samples, sign, mergedFrames } of overlays) {
        const scale = sign / FULL_SCALE;
        eachArc(length, from, out.length, (start, end, done) => {
          for (let i = Math.max(start, mergedFrames); i < end; i++)
            out[done + i - start] += samples[i] * scale;
        });
      }
    },

    overlay(samples, sign = 1) {
      const overlay = { samples, sign, mergedFrames: 0 };
      overlays.add(overlay);
      return {
        drop: () => overlays.delete(overlay),
        *merge() {
          while (overlay.mergedFrames < length) {
            const to = Math.min(length, overlay.mergedFrames + MERGE_STEP_FRAMES);
            addToSum(samples, sign, overlay.mergedFrames, to);
            overlay.mergedFrames = to;
            yield;
          }
          overlays.delete(overlay);
        },
      };
    },

    clearMerged: () => sum.fill(0),
  };
}
