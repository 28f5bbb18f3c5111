import { Lag } from './player.js';
import { scoreOfError } from './statistics.js';

// A stray is a note that fits no place: an ornament, a scrape, a slip.
const SECONDS_PER_STRAY = 10;
const MOST_STRAYS = 0.3;
// Beat one is placed by the first notes together, so that one rushed note does not move it far.
const OPENING_NOTES = 2;

/** Slots count the feel's places from beat one. */
function nearestSlot(beat, places) {
  const whole = Math.floor(beat);
  let place = 0;
  while (place < places.length && beat - whole > (places[place] + (places[place + 1] ?? 1)) / 2) place++;
  return whole * places.length + place;
}

/**
 * Gives each note a slot on a grid of `beats`, and scores the timing. `heard` holds the ranges of
 * slots that were listened to. Returns null if too many notes fit nowhere.
 */
export function follow({ notes, seconds, heardSeconds }, beats, { places }, player) {
  const beatSeconds = seconds / beats;
  const lag = new Lag(player, seconds);
  const fit = { score: 0, slots: [], accents: [], heard: [], firstBeat: lag.seconds, driftBeats: 0 };
  let [lastSlot, strays, stretch, heardFrom] = [-1, 0, 0, 0];

  for (let i = 0; i < notes.length; i++) {
    const note = notes[i];
    lag.advanceTo(note.at);
    const slot = Math.max(0, nearestSlot((note.at - lag.seconds) / beatSeconds, places));
    const beat = Math.floor(slot / places.length) + places[slot % places.length];
    const error = note.at - lag.seconds - beat * beatSeconds;
    const variance = lag.variance + player.note * player.note + note.blur * note.blur;
    const asNote = scoreOfError(error, variance);
    // Each stray makes the next less of a surprise.
    const asStray = Math.log((strays + 1) / (heardSeconds + SECONDS_PER_STRAY));
    if (slot <= lastSlot || asStray > asNote) {
      if (++strays > MOST_STRAYS * notes.length) return null;
      fit.score += asStray;
      continue;
    }
    if (note.stretch !== stretch) {
      fit.heard.push({ from: heardFrom, to: lastSlot + 1 });
      [stretch, heardFrom] = [note.stretch, slot];
    }
    lag.learn(error, variance);
    lastSlot = slot;
    fit.score += asNote;
    fit.slots.push(slot);
    fit.accents.push(note.accent);
    if (fit.slots.length <= OPENING_NOTES) fit.firstBeat = lag.seconds - lag.slope * note.at;
    fit.driftBeats = Math.max(fit.driftBeats, Math.abs(lag.seconds - fit.firstBeat) / beatSeconds);
  }

  // A late closing press catches the next lap's first note too.
  fit.heard.push({ from: heardFrom, to: Math.max(beats * places.length, lastSlot + 1) });
  fit.score += lag.scoreOfClosing(fit.firstBeat);
  return fit;
}
