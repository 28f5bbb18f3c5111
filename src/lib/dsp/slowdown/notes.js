// Cuts a span of the source into notes. Places are in body samples from the span's start.
// A note runs from `start` to `end`, and is played from `outStart` to `outEnd`.

import { msToFrames } from '../frames.js';

// A cut this close after the start of a span is served by the span's own first note.
const SAME_NOTE_MS = 2;

export function createNotes({ sampleRate, picks, from, to, outFrames }, stride) {
  const earliest = from + msToFrames(SAME_NOTE_MS, sampleRate);
  const growth = outFrames / (to - from) - 1;
  const cuts = [];

  function endingAt(frame) {
    const end = Math.ceil((frame - from) / stride + 0.5);
    return { end, outEnd: end + Math.round((growth * (frame - from)) / stride), isLast: frame === to };
  }

  return {
    /** Looks as far as `place`, and gives the note its end if that has come into view. */
    *lookAhead(note, place) {
      const horizon = from + place * stride;
      yield* picks.scanTo(horizon);
      cuts.push(...picks.takeBefore(Math.min(horizon, to)).filter((cut) => cut >= earliest));
      const isInView = cuts.length > 0 || horizon >= to;
      if (note.end === Infinity && isInView) Object.assign(note, endingAt(cuts.shift() ?? to));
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
