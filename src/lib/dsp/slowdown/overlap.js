// Adds the body's grains together. A grain sounds only within its own note, so nothing of a pick
// is heard before its time. Dividing by the summed windows keeps the level right up to the cuts.

import { hann } from '../fft.js';
import { msToFrames } from '../frames.js';
import { createBacklog } from './backlog.js';
import { windowSize } from './spectrum.js';

// One note gives way to the next in this time, just before the pick that hides it.
export const BLEND_MS = 8;

export function createOverlap(bodyRate) {
  const blend = msToFrames(BLEND_MS, bodyRate);
  const size = windowSize(bodyRate);
  const [sound, weights] = [createBacklog(), createBacklog()];
  const startOf = ({ note, output }) => Math.max(0, note.outStart - blend, output - size / 2);

  return {
    startOf,
    add(grain, samples) {
      const { note, output } = grain;
      const taper = hann(size);
      const [from, to] = [startOf(grain), Math.min(note.outEnd, output + size / 2)];
      const [sum, weight] = [sound.between(from, to), weights.between(from, to)];
      const [opened, closing] = [note.outStart - from, Math.min(to, note.outEnd - blend) - from];
      for (let i = 0, at = from - output + size / 2, count = to - from; i < count; i++, at++) {
        const height = taper[at];
        let gain = height;
        if (i < opened) gain *= 1 - (opened - i - 0.5) / blend;
        if (i >= closing) gain *= 1 - (i - closing + 0.5) / blend;
        sum[i] += gain * samples[at];
        weight[i] += gain * height;
      }
    },
    takeUntil(place) {
      const [sum, weight] = [sound.takeUntil(place), weights.takeUntil(place)];
      for (let i = 0, count = sum.length; i < count; i++) sum[i] /= weight[i];
      return sum;
    },
  };
}
