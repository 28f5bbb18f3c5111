// A reading is one way to hear a take: `{ grid, score }`, where a null grid means no even beat.

import { likelyCounts, scoreOfCount } from './counts.js';
import { follow } from './follow.js';
import { FEELS, METRES } from './metres.js';
import { PLAYERS } from './player.js';
import { scoreOfRhythm } from './rhythm.js';
import { meanOf, scoreOfError, sumOf, varianceOf } from './statistics.js';

// If a second note comes this soon, it may be beat one, and the first a sound from before the take.
const LATEST_FIRST_BEAT_SECONDS = 0.17;
// About what a well-timed note earns, so that leaving a false start out costs nothing.
const FALSE_START_SCORE = 2;
// Gaps more even than this (as logarithms) are a pulse, so free time may not claim them.
const LEAST_FREE_GAP_VARIANCE = 0.25 ** 2;
// Few players loop without a pulse.
const FREE_TIME_SCORE = Math.log(1 / 3);
// Further off than this, even ticks would light the wrong beat.
const MOST_DRIFT_BEATS = 0.5;

/** No pulse at all: gaps of any length, spread around the take's own mean. */
function scoreOfFreeTime({ notes }) {
  const gaps = notes
    .slice(1)
    .flatMap((note, i) => (note.stretch === notes[i].stretch ? Math.log(note.at - notes[i].at) : []));
  const [mean, variance] = [meanOf(gaps), Math.max(LEAST_FREE_GAP_VARIANCE, varianceOf(gaps))];
  const costOfFitting = Math.log(Math.max(1, gaps.length));
  return FREE_TIME_SCORE + sumOf(gaps.map((gap) => scoreOfError(gap - mean, variance) - gap)) - costOfFitting;
}

function readAs(take, beats, feel, player) {
  const fit = follow(take, beats, feel, player);
  if (!fit) return [];
  return METRES.map((metre) => ({
    grid:
      fit.driftBeats <= MOST_DRIFT_BEATS
        ? { beats, beatsPerBar: metre.beats, firstBeat: fit.firstBeat }
        : null,
    score:
      Math.log(metre.share * feel.share * player.share) +
      scoreOfCount(beats, metre.beats, take.seconds) +
      fit.score +
      scoreOfRhythm(fit, metre, feel),
  }));
}

function* readEveryWay(take, counts, bonus) {
  const readings = [{ grid: null, score: scoreOfFreeTime(take) }];
  for (const beats of counts) {
    for (const feel of FEELS) {
      for (const player of PLAYERS) {
        readings.push(...readAs(take, beats, feel, player));
        yield;
      }
    }
  }
  return readings.map(({ grid, score }) => ({ grid, score: score + bonus }));
}

export function* listReadings(take) {
  const counts = yield* likelyCounts(take);
  const readings = yield* readEveryWay(take, counts, 0);
  if (take.notes[1].at > LATEST_FIRST_BEAT_SECONDS) return readings;
  return readings.concat(
    yield* readEveryWay({ ...take, notes: take.notes.slice(1) }, counts, FALSE_START_SCORE),
  );
}
