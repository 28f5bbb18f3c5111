// Spectra place an onset within 10 ms or so. The treble's envelope places it within one.

import { msToFrames } from './frames.js';

// Above this a pick stands out while older notes ring on.
const TREBLE_HZ = 1000;
const STEP_MS = 0.5;
const SMOOTHING_STEPS = 4;
// Each peak is held for a low B's period, which hides the cycles of a note.
const HOLD_MS = 34;
const SEARCH_BEFORE_MS = 25;
// The scrape of a pick can come this long before the string is let go.
const SEARCH_AFTER_MS = 30;
const FOOT_SHARE = 0.1;
// A smaller jump is the ripple of ringing notes, and says nothing about the time.
export const CLEAR_JUMP = 1.25;
// The strength peaks about this long after a note begins.
const STRENGTH_LAG_MS = 7;

function trebleEnvelope(samples, step, sampleRate) {
  const pole = Math.exp((-2 * Math.PI * TREBLE_HZ) / sampleRate);
  const energy = new Float64Array(samples.length / step);
  let previous = samples[0];
  let once = 0;
  let twice = 0;
  for (let at = 0, i = 0; at < energy.length; at++) {
    let sum = 0;
    for (const end = i + step; i < end; i++) {
      const sample = samples[i];
      const passed = pole * (once + sample - previous);
      twice = pole * (twice + passed - once);
      once = passed;
      previous = sample;
      sum += twice * twice;
    }
    // The filters settle during the first steps.
    if (at < SMOOTHING_STEPS) continue;
    for (let to = Math.min(energy.length, at + SMOOTHING_STEPS) - 1; to >= at; to--) energy[to] += sum;
  }
  return energy.map(Math.sqrt);
}

/** The largest of each level and the `hold` before it. The result starts at `hold`. */
function holdPeaks(levels, hold) {
  const held = new Float64Array(levels.length - hold);
  for (let at = 0, peak = -1; at < held.length; at++) {
    const from = peak < at ? (peak = at) : at + hold;
    for (let i = from; i <= at + hold; i++) if (levels[i] >= levels[peak]) peak = i;
    held[at] = levels[peak];
  }
  return held;
}

function largestClimb(levels) {
  let [lowest, base, top] = [0, 0, 0];
  for (let at = 0; at < levels.length; at++) {
    if (levels[at] <= levels[lowest]) lowest = at;
    if (levels[at] - levels[lowest] > levels[top] - levels[base]) [base, top] = [lowest, at];
  }
  return { base, top };
}

/** Where the largest climb near a peak of strength begins. `jump` is its top over its base. */
export function findFoot(circle, sampleRate, near) {
  const step = msToFrames(STEP_MS, sampleRate);
  const [hold, before, after] = [HOLD_MS, SEARCH_BEFORE_MS, SEARCH_AFTER_MS].map((ms) => ms / STEP_MS);
  const samples = new Float32Array((hold + before + after) * step);
  circle.read(samples, near - (hold + before) * step);

  const levels = holdPeaks(trebleEnvelope(samples, step, sampleRate), hold);
  const { base, top } = largestClimb(levels);
  const climb = levels[top] - levels[base];
  const jump = climb > 0 ? levels[top] / levels[base] : 1;
  if (jump <= CLEAR_JUMP) {
    return { frame: near - msToFrames(STRENGTH_LAG_MS, sampleRate), climb, jump };
  }
  let foot = base;
  while (levels[foot] < levels[base] + FOOT_SHARE * climb) foot++;
  return { frame: near + (foot - before) * step, climb, jump };
}
