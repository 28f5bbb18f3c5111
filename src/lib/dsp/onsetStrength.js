// How much new sound each moment of a circle holds: the dB by which the average band beats its
// own recent maximum. Only ratios count, so the level of the take does not matter.

import { fft, hann, nearestPowerOfTwo } from './fft.js';
import { msToFrames, wrap } from './frames.js';

// Picks show well below 6 kHz, and a quarter of the rate is a quarter of the work.
const ANALYSIS_RATE = 12000;
const WINDOW_MS = 21;
// At three hops a window, two neighbouring spectra add up to the same power wherever a pulse falls.
const HOPS_PER_WINDOW = 3;
const BANDS = 24;
// The recent past spans more than a low B's period, so the cycles of a bass note are not new sound.
const NEAREST_HOP = 3;
const MEMORY_HOPS = 9;
// A band 45 dB under the loudest one is masked, and holds mostly leakage.
const MASKED_POWER = 10 ** -4.5;
// A band of steady sound wanders by 2 dB or so.
const CHANCE_RISE = 1.6;
// About the power of 16-bit rounding in one band.
const SILENT_POWER = 1e-7;

const toMel = (hz) => Math.log1p(hz / 700);

/** The first bin of each mel band, then the end of the last. */
function bandEdges(size, rate) {
  return Array.from({ length: BANDS + 1 }, (_, band) => {
    const hz = 700 * Math.expm1((toMel(rate / 2) * band) / BANDS);
    return Math.round((hz * size) / rate);
  });
}

/** Sums runs of samples and tilts the result toward the treble. What aliases still marks a pick. */
function thin(raw, stride, out, at) {
  let previous = 0;
  for (let i = 0, to = at - 1; i < raw.length; to++) {
    let sum = raw[i++];
    for (const end = i + stride - 1; i < end; i++) sum += raw[i];
    if (to >= at) out[to] = sum - 0.9 * previous;
    previous = sum;
  }
}

function bandPowers([re, im], edges) {
  const powers = new Float64Array(BANDS);
  for (let band = 0; band < BANDS; band++) {
    let power = 0;
    for (let bin = edges[band], end = edges[band + 1]; bin < end; bin++) {
      const x = re[bin];
      const y = im[bin];
      power += x * x + y * y;
    }
    powers[band] = power;
  }
  return powers;
}

function riseOver(history) {
  const [now] = history;
  const floor = Math.max(SILENT_POWER, MASKED_POWER * Math.max(...now));
  let rise = 0;
  for (let band = 0; band < BANDS; band++) {
    const power = now[band] / CHANCE_RISE;
    let recent = floor;
    for (let back = NEAREST_HOP; back < history.length && recent < power; back++) {
      if (history[back][band] > recent) recent = history[back][band];
    }
    if (power > recent) rise += Math.log10(power / recent);
  }
  return (10 * rise) / BANDS;
}

/**
 * Yields `{ frame, strength }` for every hop from `from` on, for ever. Hops are counted from the
 * start of each lap, so the curve is the same on every lap and wherever it is begun.
 */
export function* onsetStrengths(circle, sampleRate, from) {
  const stride = Math.max(1, Math.round(sampleRate / ANALYSIS_RATE));
  const size = nearestPowerOfTwo(msToFrames(WINDOW_MS, sampleRate / stride));
  const step = Math.floor(size / HOPS_PER_WINDOW);
  const hop = step * stride;
  const edges = bandEdges(size, sampleRate / stride);
  const taper = hann(size);
  const raw = new Float32Array((size + 1) * stride);
  const thinned = new Float64Array(size);
  const tapered = new Float64Array(size);
  const history = [];
  let before = new Float64Array(BANDS);

  let frame = from - (MEMORY_HOPS + 2) * hop;
  frame -= wrap(frame, circle.length) % hop;
  for (let kept = 0; ;) {
    const fresh = raw.subarray(kept * stride);
    circle.read(fresh, frame + (kept - 1 - size / 2) * stride);
    thinned.copyWithin(0, step);
    thin(fresh, stride, thinned, kept);
    for (let i = 0; i < size; i++) tapered[i] = thinned[i] * taper[i];

    const powers = bandPowers(fft(tapered), edges);
    for (let band = 0; band < BANDS; band++) before[band] += powers[band];
    if (history.unshift(before) > MEMORY_HOPS + 1) history.pop();
    before = powers;
    if (frame >= from) yield { frame, strength: riseOver(history) };

    const advance = Math.min(hop, circle.length - wrap(frame, circle.length));
    kept = advance === hop ? size - step : 0;
    frame += advance;
  }
}
