// Plans which window of the source sounds where. Each note starts at its onset / speed. Its attack
// and its last moment play at full speed, and the ringing between them makes up the time.

import { nearestPowerOfTwo } from '../fft.js';
import { clamp, msToFrames } from '../frames.js';

// Long enough to part the harmonics of a low B, short enough to follow a vibrato.
const LONGEST_WINDOW_MS = 85;
const SHORTEST_WINDOW_MS = 21;
// A window is at most this many times as long as its note.
const WINDOW_PER_NOTE = 1.1;
// The fewest at which twice-applied Hann windows overlap evenly.
const HOPS_PER_WINDOW = 3;
// Shares of a window. A window that sees the attack must not be moved, or the pick would sound twice.
const HEAD = 1 / 2;
const EDGE = 1 / 6;
const TAIL = 1 / 6;
// The time taken, in the output, to give back the lead that the attack gained.
const CATCH_UP_MS = 250;
// The end of a note is known before it can change any grain.
const LOOK_AHEAD_MS = 300;

function windowFor(note, bodyRate) {
  const [shortest, longest] = [SHORTEST_WINDOW_MS, LONGEST_WINDOW_MS].map((ms) =>
    nearestPowerOfTwo(msToFrames(ms, bodyRate)),
  );
  return clamp(2 ** Math.floor(Math.log2(WINDOW_PER_NOTE * (note.end - note.start))), shortest, longest);
}

function* planNote(notes, note, { speed, bodyRate }) {
  const lookAhead = msToFrames(LOOK_AHEAD_MS, bodyRate);
  yield* notes.lookAhead(note, note.start + lookAhead);

  const size = windowFor(note, bodyRate);
  const hop = Math.ceil(size / HOPS_PER_WINDOW);
  const room = Math.min(size, WINDOW_PER_NOTE * (note.end - note.start));
  const [edge, head, tail] = [EDGE, HEAD, TAIL].map((share) => Math.floor(share * room));
  yield { note, size, source: note.start + edge, output: note.outStart + edge };
  let grain = { note, size, source: note.start + head, output: note.outStart + head };
  yield grain;

  for (;;) {
    yield* notes.lookAhead(note, grain.source + lookAhead);
    const [first, last] = [note.outStart + head, note.outEnd - tail];
    const left = last - grain.output;
    if (left <= hop) break;

    const output = grain.output + (left === Infinity ? hop : Math.round(left / Math.ceil(left / hop)));
    const catchUp = Math.min(last - first, msToFrames(CATCH_UP_MS, bodyRate));
    const nearness = (distance) => Math.max(0, 1 - distance / catchUp);
    const lead = (1 - speed) * (head * nearness(output - first) - tail * nearness(last - output));
    const source = Math.round(note.start + speed * (output - note.outStart) + lead);
    grain = { note, size, source: Math.max(source, grain.source + 1), output };
    yield grain;
  }
  yield { note, size, source: note.end - tail, output: note.outEnd - tail };
}

/**
 * Yields grains `{ note, size, source, output }`, where `source` and `output` are the window's
 * centres in body samples. It yields nothing after a slice of looking ahead.
 */
export function* planGrains(notes, settings) {
  for (let note = { end: 0, outEnd: 0 }; !note.isLast;) {
    note = notes.after(note);
    yield* planNote(notes, note, settings);
  }
}
