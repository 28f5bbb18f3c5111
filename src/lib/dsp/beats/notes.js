import { standardise } from './statistics.js';

// A strum's strings fall within this, and a hurried sixteenth at 180 BPM just outside it.
const STROKE_SECONDS = 0.06;
// Sounds this far under the take's louder notes are fingers and damped strings.
const FAINT_DB = 20;
const LOUDER_NOTES_QUANTILE = 0.8;
// An accent is mostly loudness, and partly a sharper attack.
const CLARITY_IN_ACCENT = 0.3;

/** One note for each stroke, with its `accent` in standard deviations from the take's mean. */
export function notesAmong(sounds) {
  const byLevel = sounds.map(({ level }) => level).sort((a, b) => a - b);
  const faintest = byLevel[Math.floor(LOUDER_NOTES_QUANTILE * sounds.length)] - FAINT_DB;
  const notes = [];
  for (const sound of sounds.filter(({ level }) => level > faintest)) {
    const last = notes[notes.length - 1];
    if (!last || sound.at - last.at >= STROKE_SECONDS) notes.push(sound);
    else if (sound.blur < last.blur) notes[notes.length - 1] = sound;
  }
  const levels = standardise(notes.map(({ level }) => level));
  const accents = standardise(notes.map(({ clarity }, i) => levels[i] + CLARITY_IN_ACCENT * clarity));
  return notes.map(({ at, stretch, blur, clarity }, i) => ({
    at,
    stretch,
    blur,
    clarity,
    accent: accents[i],
  }));
}
