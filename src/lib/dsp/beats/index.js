// Infers the beat of a first take. docs/beat-grid.md tells how.

import { listen } from './listen.js';
import { notesAmong } from './notes.js';
import { listReadings } from './readings.js';
import { sumOf } from './statistics.js';

// Two notes fit almost any tempo.
const FEWEST_NOTES = 3;
// A wrong BPM misleads, while none only disappoints.
const LEAST_CONFIDENCE = 0.8;
// Half and double time are the same pulse, counted another way.
const SAME_PULSE = [0.5, 1, 2];

function chooseGrid(readings) {
  const best = readings.reduce((a, b) => (b.score > a.score ? b : a));
  if (!best.grid) return null;
  const weightOf = (some) => sumOf(some.map(({ score }) => Math.exp(score - best.score)));
  const agreeing = readings.filter(({ grid }) => grid && SAME_PULSE.includes(grid.beats / best.grid.beats));
  return weightOf(agreeing) >= LEAST_CONFIDENCE * weightOf(readings) ? best.grid : null;
}

/**
 * Returns `{ beats, beatsPerBar, firstBeatFrame }`, or null when unsure. `firstBeatFrame` is
 * negative when beat one came just before the opening press, and the last bar may be incomplete.
 */
export function* findBeatGrid(circle, sampleRate) {
  const { sounds, heardSeconds } = yield* listen(circle, sampleRate);
  const notes = notesAmong(sounds);
  if (notes.length < FEWEST_NOTES) return null;
  yield;
  const grid = chooseGrid(yield* listReadings({ notes, heardSeconds, seconds: circle.length / sampleRate }));
  if (!grid) return null;
  const { beats, beatsPerBar, firstBeat } = grid;
  return { beats, beatsPerBar, firstBeatFrame: Math.round(firstBeat * sampleRate) };
}
