// Finds where notes begin, for the slowdown and the beat grid.

import { msToFrames } from './frames.js';
import { findFoot } from './onsetFoot.js';
import { onsetStrengths } from './onsetStrength.js';

// Steady noise stays under this many dB.
const LEAST_STRENGTH = 0.9;
// A peak of strength beats this many hops on either side.
const PEAK_HOPS = 3;
// Closer attacks are one event: a scrape and its note, or neighbouring strings of a strum.
const LEAST_GAP_MS = 45;
// No peak further away than this can move, add or hide an onset.
const REACH_MS = 110;
// About 3 ms of a phone's time.
const HOPS_PER_SLICE = 12;

function isPeak(hops, leastStrength) {
  const middle = hops[PEAK_HOPS].strength;
  return middle >= leastStrength && hops.every(({ strength }) => strength <= middle);
}

/**
 * Goes round the circle for ever from `from`. Each slice yields `{ onsets, until }`: the onsets
 * not yet reported that lie before the frame `until`. A caller that lowers `leastStrength` sorts
 * the candidates with `accepts({ strength, jump })`.
 */
export function* scanOnsets(circle, sampleRate, from, criteria = {}) {
  const { leastStrength = LEAST_STRENGTH, accepts = () => true } = criteria;
  const gap = msToFrames(LEAST_GAP_MS, sampleRate);
  const reach = msToFrames(REACH_MS, sampleRate);
  const strengths = onsetStrengths(circle, sampleRate, from - reach);
  const hops = Array.from({ length: 2 * PEAK_HOPS + 1 }, () => strengths.next().value);
  let attacks = [];
  const mainAttackNear = ({ frame }) =>
    attacks
      .filter((attack) => Math.abs(attack.frame - frame) < gap)
      .reduce((main, attack) => (attack.climb > main.climb ? attack : main));

  for (let reported = from; ;) {
    for (let i = 0; i < HOPS_PER_SLICE; i++) {
      hops.shift();
      hops.push(strengths.next().value);
      const { frame, strength } = hops[PEAK_HOPS];
      if (!isPeak(hops, leastStrength)) continue;
      const attack = { ...findFoot(circle, sampleRate, frame), strength };
      if (accepts(attack)) attacks.push(attack);
    }
    const until = Math.max(reported, hops[hops.length - 1].frame - reach);
    const onsets = attacks
      .filter((attack) => attack.frame >= reported && attack.frame < until)
      .filter((attack) => attack === mainAttackNear(attack))
      .map(({ frame, strength }) => ({ frame, strength }));
    yield { onsets, until };
    attacks = attacks.filter(({ frame }) => frame > until - gap);
    reported = until;
  }
}

/** The onsets in `[from, to)`, in order, as `{ frame, strength }`. Strength is in dB, from 0.9 up. */
export function* findOnsets(circle, sampleRate, from = 0, to = circle.length) {
  const found = [];
  if (to <= from) return found;
  for (const { onsets, until } of scanOnsets(circle, sampleRate, from)) {
    found.push(...onsets.filter(({ frame }) => frame < to));
    if (until >= to) return found;
    yield;
  }
}
