import { FULL_SCALE } from './pcm.js';

export const PEAK_POINTS = 512;

const BIN_FRAMES = 64;
const SILENT_PEAK = FULL_SCALE / 1000; // −60 dBFS
const CLIPPED_PEAK = FULL_SCALE * 0.999;
// Anything louder than −46 dBFS fills the height. Hiss below that stays visibly small.
const SMALLEST_FULL_HEIGHT = FULL_SCALE / 200;

/** The largest value in each of `count` even stretches of the first `span` values. */
function maxima(values, span, count) {
  return Array.from({ length: count }, (_, point) => {
    const from = Math.floor((point * span) / count);
    const to = Math.min(values.length, Math.ceil(((point + 1) * span) / count));
    // An interpreter runs this many times faster than a loop or a spread.
    return from < to ? Math.max.apply(null, values.slice(from, to)) : 0;
  });
}

/** Follows the peaks of samples as they are written, so that drawing never scans a whole take. */
export function createPeakTrack(length) {
  const bins = new Uint16Array(Math.ceil(length / BIN_FRAMES));
  return {
    rescan(samples, from, to) {
      for (let bin = Math.floor(from / BIN_FRAMES); bin * BIN_FRAMES < to; bin++) {
        const end = Math.min(samples.length, (bin + 1) * BIN_FRAMES);
        let peak = 0;
        for (let i = bin * BIN_FRAMES; i < end; i++) {
          const sample = samples[i];
          if (sample > peak) peak = sample;
          else if (-sample > peak) peak = -sample;
        }
        bins[bin] = peak;
      }
    },
    points: (frames) => maxima(bins, frames / BIN_FRAMES, PEAK_POINTS),
  };
}

/** Separate layers add in power, not in amplitude. */
export const combinePeaks = (layers) =>
  Array.from({ length: PEAK_POINTS }, (_, i) =>
    Math.hypot(...layers.map(({ peakData }) => peakData[i] ?? 0)),
  );

/** Bar heights from 0 to 1, scaled to the loudest so that a quiet take is as readable as a loud one. */
export function barHeights(points, count, drawnBeside = []) {
  const loudest = Math.max(SMALLEST_FULL_HEIGHT, ...points, ...drawnBeside);
  return maxima(points, points.length, count).map((peak) => peak / loudest);
}

export function levelProblem(points) {
  const peak = Math.max(...points);
  if (peak >= CLIPPED_PEAK) return 'clipped';
  return peak < SILENT_PEAK ? 'silent' : null;
}
