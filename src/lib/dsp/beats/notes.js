import { standardise } from './statistics.js';

// Strings that beat against each other make regular onsets, but none this strong.
const PICKED_DB = 2.5;
// Sounds this far under the take's louder notes are fingers and damped strings.
const FAINT_DB = 20;
const LOUDER_NOTES_QUANTILE = 0.8;
// A strum's strings fall within this, and a hurried sixteenth at 180 BPM just outside it.
const STROKE_SECONDS = 0.06;

function playedAmong(sounds) {
  if (!sounds.some(({ strength }) => strength >= PICKED_DB)) return [];
  const byLevel = sounds.map(({ level }) => level).sort((a, b) => a - b);
  const faintest = byLevel[Math.floor(LOUDER_NOTES_QUANTILE * sounds.length)] - FAINT_DB;
  // Stopping a string makes an onset too, but the level falls.
  return sounds.filter(({ level, rise }) => level > faintest && rise >= 0);
}

/** One note for each stroke. Its `accent` is its level, in standard deviations from the take's mean. */
export function notesAmong(sounds) {
  const notes = [];
  for (const sound of playedAmong(sounds)) {
    const last = notes[notes.length - 1];
    if (!last || sound.at - last.at >= STROKE_SECONDS) notes.push(sound);
    else if (sound.blur < last.blur) notes[notes.length - 1] = sound;
  }
  const accents = standardise(notes.map(({ level }) => level));
  return notes.map(({ at, blur, stretch }, i) => ({ at, blur, stretch, accent: accents[i] }));
}
