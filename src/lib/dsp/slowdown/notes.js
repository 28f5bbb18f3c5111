// Cuts a span of the source into notes, a little ahead of the rendering. Places are in body samples
// from the span's start. A note runs from `start` to `end`, and is played from `outStart` to `outEnd`.

import { msToFrames } from '../frames.js';
import { CLEAR_JUMP } from '../onsetFoot.js';
import { findOnsets, scanOnsets } from '../onsets.js';

// An onset is a tenth of the way up its attack, so the cut comes a little before it.
const CUT_EARLY_MS = 1;
// An onset this close after the start of a span is served by the span's own first note.
const SAME_NOTE_MS = 3;
// An attack lasts up to this long. A span that started inside one would play it twice.
const ATTACK_MS = 60;
// In a mix a pick may add little new sound, while a bend adds some with no pick at all. So the
// less strength (dB) an onset has, the more the treble's level must jump for it to cut a note.
const PICK_SIGNS = [
  { strength: 0.15, jump: 1.6 },
  { strength: 0.9, jump: CLEAR_JUMP },
  { strength: 2, jump: 1 },
];
const PICKS = {
  leastStrength: PICK_SIGNS[0].strength,
  accepts: (onset) =>
    PICK_SIGNS.some(({ strength, jump }) => onset.strength >= strength && onset.jump >= jump),
};

/** The frame at or shortly before `frame` at which a span can start or end. */
export function* findSpanEdge(circle, sampleRate, frame) {
  const [attack, early] = [ATTACK_MS, CUT_EARLY_MS].map((ms) => msToFrames(ms, sampleRate));
  const onsets = yield* findOnsets(circle, sampleRate, frame - attack, frame + early, PICKS);
  return onsets.length ? onsets[onsets.length - 1].frame - early : frame;
}

export function createNotes(circle, { sampleRate, from, to, outFrames }, stride) {
  const scan = scanOnsets(circle, sampleRate, from + msToFrames(SAME_NOTE_MS, sampleRate), PICKS);
  const early = msToFrames(CUT_EARLY_MS, sampleRate);
  const growth = outFrames / (to - from) - 1;
  const cuts = [];
  let scanned = from;

  function cutAt(frame) {
    const end = Math.ceil((frame - from) / stride + 0.5);
    cuts.push({ end, outEnd: end + Math.round((growth * (frame - from)) / stride), isLast: frame === to });
  }

  return {
    /** Looks for onsets as far as `place`, and gives the note its end if that has come into view. */
    *lookAhead(note, place) {
      while (scanned < Math.min(to, from + place * stride)) {
        const { onsets, until } = scan.next().value;
        for (const { frame } of onsets) if (frame < to) cutAt(frame - early);
        scanned = until;
        if (scanned >= to) cutAt(to);
        yield;
      }
      if (note.end === Infinity) Object.assign(note, cuts.shift());
    },
    after: ({ end, outEnd }) => ({
      start: end,
      outStart: outEnd,
      end: Infinity,
      outEnd: Infinity,
      isLast: false,
    }),
  };
}
