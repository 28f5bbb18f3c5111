// The onsets at which the slowdown cuts the source. One scan serves lap after lap, a little ahead
// of the rendering, so that the seam costs no more than any other moment.

import { msToFrames } from '../frames.js';
import { CLEAR_JUMP } from '../onsetFoot.js';
import { scanOnsets } from '../onsets.js';

// An onset is a tenth of the way up its attack, so the cut comes a little before it.
const CUT_EARLY_MS = 1;
// An attack lasts up to this long. A span that started inside one would play it twice.
const ATTACK_MS = 60;
// In a mix a pick may add little new sound, while a bend adds some with no pick at all. So the
// less strength (dB) an onset has, the more the treble's level must jump for it to cut a note.
const PICK_SIGNS = [
  { strength: 0.15, jump: 1.6 },
  { strength: 0.9, jump: CLEAR_JUMP },
  { strength: 2, jump: 1 },
];
const CRITERIA = {
  leastStrength: PICK_SIGNS[0].strength,
  accepts: (onset) =>
    PICK_SIGNS.some(({ strength, jump }) => onset.strength >= strength && onset.jump >= jump),
};

/** Begins a scan. Its `edge` is the frame, at or shortly before `frame`, where a span can start. */
export function* scanPicksFrom(circle, sampleRate, frame) {
  const [attack, early] = [ATTACK_MS, CUT_EARLY_MS].map((ms) => msToFrames(ms, sampleRate));
  const scan = scanOnsets(circle, sampleRate, frame - attack, CRITERIA);
  const cuts = [];
  let scanned = -Infinity;

  function* scanTo(end) {
    while (scanned < end) {
      const { onsets, until } = scan.next().value;
      cuts.push(...onsets.map((onset) => onset.frame - early));
      scanned = until - early;
      yield;
    }
  }

  /** Hands over the frames of the cuts found before `end`. */
  const takeBefore = (end) => cuts.splice(0, cuts.filter((cut) => cut < end).length);

  yield* scanTo(frame);
  return { edge: takeBefore(frame).pop() ?? frame, scanTo, takeBefore };
}
