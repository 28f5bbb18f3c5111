// Plans which window of the source sounds where. Each note starts at its onset / speed. Its attack
// and its last moment play at full speed, and the ringing between them makes up the time.

import { msToFrames } from '../frames.js';
import { windowSize } from './spectrum.js';

// The fewest at which twice-applied Hann windows overlap evenly.
const HOPS_PER_WINDOW = 3;
// Where the grains that play at full speed are centred, in windows from their end of the note.
// Past HEAD a window sees too little of the attack to repeat it, and may be moved.
const EDGE = 1 / 6;
const HEAD = 0.36;
const TAIL = 1 / 6;
// In a short note those are shares of its length times this, which leaves time between them.
const ROOM_PER_NOTE = 1.1;
// A window at 48 kHz. At 44.1 kHz it is longer, and a longer attack would rush what follows it.
const MOST_ROOM_MS = 85.3;
// The lead that the attack gains is given back this soon, so the rest of a strum is on time.
const CATCH_UP_MS = 45;
// The end of a note must be known before partials begin to glide toward it, at 0.75x too.
const LOOK_AHEAD_MS = 180;

function* planNote(notes, note, { speed, bodyRate }) {
  const lookAhead = msToFrames(LOOK_AHEAD_MS, bodyRate);
  yield* notes.lookAhead(note, note.start + lookAhead);

  const size = windowSize(bodyRate);
  const hop = Math.ceil(size / HOPS_PER_WINDOW);
  const room = Math.min(size, msToFrames(MOST_ROOM_MS, bodyRate), ROOM_PER_NOTE * (note.end - note.start));
  const [edge, head, tail] = [EDGE, HEAD, TAIL].map((share) => Math.floor(share * room));
  const attackAt = (into) => ({
    note,
    source: note.start + into,
    output: note.outStart + into,
    isAttack: true,
  });
  yield attackAt(edge);
  let grain = attackAt(head);
  yield grain;

  for (;;) {
    yield* notes.lookAhead(note, grain.source + lookAhead);
    const [first, last] = [note.outStart + head, note.outEnd - tail];
    const hops = Math.ceil((last - grain.output) / hop);
    if (hops <= 1) break;

    const output = grain.output + (hops === Infinity ? hop : Math.round((last - grain.output) / hops));
    const catchUp = Math.min(last - first, msToFrames(CATCH_UP_MS, bodyRate));
    const nearness = (distance) => Math.max(0, 1 - distance / catchUp);
    const lead = (1 - speed) * (head * nearness(output - first) - tail * nearness(last - output));
    const source = Math.round(note.start + speed * (output - note.outStart) + lead);
    grain = { note, source: Math.max(source, grain.source + 1), output, hopsLeft: hops - 1 };
    yield grain;
  }
  yield { note, source: note.end - tail, output: note.outEnd - tail, hopsLeft: 0 };
}

/**
 * Yields grains `{ note, source, output }`, where `source` and `output` are the window's centres
 * in body samples. Each has `isAttack`, or else `hopsLeft` to the note's last grain. It yields
 * nothing after a slice of looking ahead.
 */
export function* planGrains(notes, settings) {
  for (let note = { end: 0, outEnd: 0 }; !note.isLast;) {
    note = notes.after(note);
    yield* planNote(notes, note, settings);
  }
}
