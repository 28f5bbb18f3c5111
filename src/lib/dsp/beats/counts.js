// Which numbers of beats are worth trying on a take, and how likely each is before listening.

const [SLOWEST_BPM, FASTEST_BPM] = [50, 210];
// Players count near this tempo when the music leaves them the choice.
const EASY_BPM = 105;
const TEMPO_SPREAD_OCTAVES = 0.6;
const FEWEST_BEATS = 2;
// Caps the work on long takes, where many notes make the true count stand out anyway.
const MOST_NOTES_TO_FOLLOW = 4000;
const [FEWEST_COUNTS, MOST_COUNTS] = [6, 40];

function scoreOfBars(bars) {
  if (!Number.isInteger(bars)) return Math.log(0.01);
  if (Number.isInteger(Math.log2(bars)) || bars % 4 === 0) return 0;
  return Math.log(0.35);
}

export function scoreOfCount(beats, beatsPerBar, seconds) {
  const octaves = Math.log2((60 * beats) / seconds / EASY_BPM);
  return -0.5 * (octaves / TEMPO_SPREAD_OCTAVES) ** 2 + scoreOfBars(beats / beatsPerBar);
}

/** How well the notes line up with the beats and with their halves, thirds and quarters. */
function resonance({ notes, seconds }, beats) {
  let total = 0;
  for (let division = 1; division <= 4; division++) {
    const turn = (2 * Math.PI * beats * division) / seconds;
    let [re, im] = [0, 0];
    for (let i = 0; i < notes.length; i++) {
      re += Math.cos(turn * notes[i].at);
      im += Math.sin(turn * notes[i].at);
    }
    total += Math.hypot(re, im);
  }
  return total;
}

export function* likelyCounts(take) {
  const counts = [];
  const fewest = Math.max(FEWEST_BEATS, Math.ceil((take.seconds * SLOWEST_BPM) / 60));
  for (let beats = fewest; beats <= (take.seconds * FASTEST_BPM) / 60; beats++) {
    counts.push({ beats, resonance: resonance(take, beats) });
    yield;
  }
  const affordable = Math.min(MOST_COUNTS, Math.max(FEWEST_COUNTS, MOST_NOTES_TO_FOLLOW / take.notes.length));
  return counts
    .sort((a, b) => b.resonance - a.resonance)
    .slice(0, affordable)
    .map(({ beats }) => beats);
}
