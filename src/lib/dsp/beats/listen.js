import { msToFrames } from '../frames.js';
import { findOnsets } from '../onsets.js';
import { sumOf } from './statistics.js';

// Onsets are most of the work, so a long take is heard in stretches from its start to its end.
const STRETCHES = 14;
const STRETCH_MS = 4000;
// An onset this near the seam may be nothing but the seam.
const SEAM_MS = 15;
// A whole cycle of a bass's low B.
const LOUDNESS_MS = 40;
const LOUDNESS_STRIDE = 4;
const SILENT_ENERGY = 1e-12;

function stretchesOf(length, sampleRate) {
  const [seam, frames] = [msToFrames(SEAM_MS, sampleRate), msToFrames(STRETCH_MS, sampleRate)];
  const span = length - 2 * seam;
  const skipped = span - STRETCHES * frames;
  if (skipped <= 0) return [{ from: seam, to: seam + span }];
  return Array.from({ length: STRETCHES }, (_, index) => {
    // The gaps widen. Were they equal, one beat more or less in each would fit as well as the truth.
    const from = seam + index * frames + Math.round(skipped * (index / (STRETCHES - 1)) ** 2);
    return { from, to: from + frames };
  });
}

function levelOf(circle, from, samples) {
  circle.read(samples, from);
  let energy = SILENT_ENERGY;
  for (let i = 0; i < samples.length; i += LOUDNESS_STRIDE) energy += samples[i] * samples[i];
  return 10 * Math.log10(energy);
}

/**
 * Every sound that begins in the take. `at` and its uncertainty `blur` are in seconds. `level`, its
 * `rise` over the moment before, and the onset's `strength` are in dB.
 */
export function* listen(circle, sampleRate) {
  const stretches = stretchesOf(circle.length, sampleRate);
  const samples = new Float32Array(msToFrames(LOUDNESS_MS, sampleRate));
  // A late press cuts the first attack off, so whatever sounds at the seam may be beat one.
  const sounds = [
    { at: 0, blur: SEAM_MS / 1000, stretch: 0, level: levelOf(circle, 0, samples), rise: 0, strength: 0 },
  ];
  for (const [stretch, { from, to }] of stretches.entries()) {
    yield;
    for (const { frame, strength } of yield* findOnsets(circle, sampleRate, from, to)) {
      yield;
      const level = levelOf(circle, frame, samples);
      const rise = level - levelOf(circle, frame - samples.length, samples);
      sounds.push({ at: frame / sampleRate, blur: 0, stretch, level, rise, strength });
    }
  }
  return { sounds, heardSeconds: sumOf(stretches.map(({ from, to }) => to - from)) / sampleRate };
}
