// Seeded first takes with a known beat, played by an imperfect player on the synthesised guitar.

import { midiToHz, pluck, seededRandom } from '../../dev/guitar.js';
import { circleOf } from '../../src/lib/dsp/circle.js';

const NOTE_ERROR_SECONDS = 0.015;
const PRESS_ERROR_SECONDS = 0.03;
const LONGEST_LATENCY_SECONDS = 0.1;
const LONGEST_NOTE_SECONDS = 2;
const DAMPING_SECONDS = 0.02;
const HISS = 0.001;
const [BASS_E, GUITAR_E] = [28, 40];
const PENTATONIC = [0, 3, 5, 7, 10, 12];
const BARRE_CHORD = [0, 7, 12, 16, 19, 24];

function diceOf(seed) {
  const random = seededRandom(seed);
  const between = (low, high) => low + (high - low) * random();
  return {
    between,
    within: (reach) => between(-reach, reach),
    chance: (odds) => random() < odds,
    pick: (choices) => choices[Math.floor(between(0, choices.length))],
  };
}

const plucks = new Map();

function stringOf(midi, sampleRate) {
  const key = `${midi} at ${sampleRate}`;
  if (!plucks.has(key)) {
    const hz = midiToHz(midi);
    plucks.set(key, pluck({ hz, seconds: LONGEST_NOTE_SECONDS, sampleRate, level: 1, seed: midi }));
  }
  return plucks.get(key);
}

/** What a microphone hears between two presses. Unlike in a `phrase`, the presses cut notes off. */
function record(notes, seconds, sampleRate, dice) {
  const take = new Float32Array(Math.round(seconds * sampleRate));
  for (let i = 0; i < take.length; i++) take[i] = dice.within(HISS);
  for (const note of notes) {
    const string = stringOf(note.midi, sampleRate);
    const start = Math.round(note.at * sampleRate);
    const end = start + Math.min(string.length, Math.round(note.seconds * sampleRate));
    for (let i = Math.max(0, start); i < Math.min(end, take.length); i++) {
      take[i] += note.level * string[i - start] * Math.min(1, (end - i) / (DAMPING_SECONDS * sampleRate));
    }
  }
  return circleOf(take);
}

// Each style gives the odds of a note at each place in the beat.
const EIGHTHS = { 0: 0.8, 0.5: 0.35 };
const STYLES = {
  eighths: () => ({ odds: EIGHTHS }),
  sixteenths: () => ({ odds: { 0: 0.8, 0.25: 0.3, 0.5: 0.6, 0.75: 0.4 }, fastestBpm: 140 }),
  swing: (dice) => ({ odds: { 0: 0.85, [dice.between(0.58, 0.69)]: 0.55 } }),
  triplets: () => ({ odds: { 0: 0.95, [1 / 3]: 0.6, [2 / 3]: 0.8 }, fastestBpm: 120 }),
  strums: () => ({ odds: { 0: 0.85, 0.5: 0.55 }, chord: BARRE_CHORD, lowest: GUITAR_E }),
  'sparse bass': () => ({ odds: { 0: 0.45, 0.5: 0.12 }, lowest: BASS_E }),
  drifting: (dice) => ({ odds: EIGHTHS, rush: dice.within(0.06), noteError: 0.025 }),
};

/** The beats, counted from zero, on which a note is played. Half of all players repeat one bar. */
function compose(odds, bars, beatsPerBar, dice) {
  const newBar = () =>
    Array.from({ length: beatsPerBar }, (_, beat) =>
      Object.keys(odds)
        .map(Number)
        .filter((place) => dice.chance(beat + place === 0 ? 0.95 : odds[place]))
        .map((place) => beat + place),
    ).flat();
  const riff = dice.chance(0.5) ? newBar() : null;
  return Array.from({ length: bars }, (_, bar) =>
    (riff ?? newBar()).map((beat) => bar * beatsPerBar + beat),
  ).flat();
}

/** A take and its true grid. `fixed` pins any of the settings that the seed would choose. */
export function playedLoop(style, seed, fixed = {}) {
  const dice = diceOf(seed);
  const settings = { ...STYLES[style](dice), ...fixed };
  const {
    odds,
    bpm = dice.between(60, settings.fastestBpm ?? 180),
    beatsPerBar = dice.pick([3, 4]),
    bars = dice.pick([1, 2, 3, 4, 5, 6, 7, 8]),
    sampleRate = dice.pick([44100, 48000]),
    latency = dice.between(0, LONGEST_LATENCY_SECONDS),
    lowest = dice.pick([BASS_E, GUITAR_E, GUITAR_E + 12]),
    chord = [0],
    noteError = NOTE_ERROR_SECONDS,
    // How much faster the take ends than it starts.
    rush = 0,
  } = settings;
  const beats = bars * beatsPerBar;
  const firstBeat = latency + dice.within(PRESS_ERROR_SECONDS);
  const timeOf = (beat) => firstBeat + (60 / bpm) * beat * (1 + (rush / 2) * (1 - beat / beats));
  const [accent, legato] = [dice.between(1, 1.4), dice.between(0.5, 1.1)];

  const notes = compose(odds, bars, beatsPerBar, dice).flatMap((beat, index, played) => {
    const at = timeOf(beat) + dice.within(noteError);
    const seconds = legato * (timeOf(played[index + 1] ?? beats) - timeOf(beat));
    const stress = (beat % 1 ? 0 : 1) + (beat % beatsPerBar ? 0 : 1);
    const level = (dice.between(0.15, 0.25) * accent ** stress) / Math.sqrt(chord.length);
    const [root, stringGap] = [lowest + dice.pick(PENTATONIC), dice.between(0.003, 0.012)];
    const stroke = beat % 1 ? chord.toReversed() : chord;
    return stroke.map((step, string) => ({ at: at + string * stringGap, midi: root + step, seconds, level }));
  });
  const seconds = timeOf(beats) - latency + dice.within(PRESS_ERROR_SECONDS);
  const circle = record(notes, seconds, sampleRate, dice);
  return { circle, sampleRate, beats, beatsPerBar, firstBeatFrame: Math.round(firstBeat * sampleRate) };
}

/** A take in whichever style the seed falls on, so that a run of seeds covers them all. */
export function anyLoop(seed, fixed) {
  const styles = Object.keys(STYLES);
  const style = styles[seed % styles.length];
  return { style, ...playedLoop(style, seed, fixed) };
}

/** A take of 3 to 20 s whose notes follow no pulse. */
export function freePlaying(seed, sampleRate = 48000) {
  const dice = diceOf(seed);
  const [seconds, longestGap] = [dice.between(3, 20), dice.between(0.4, 1.4)];
  const notes = [];
  for (let at = dice.between(0, 0.1); at < seconds; at += dice.between(0.1, longestGap)) {
    notes.push({ at, midi: GUITAR_E + dice.pick(PENTATONIC), seconds: 0.5, level: dice.between(0.1, 0.3) });
  }
  return { circle: record(notes, seconds, sampleRate, dice), sampleRate };
}

/** Two held strings, nearly in unison or a fifth apart, whose harmonics beat against each other. */
export function drone(seed, sampleRate = 48000) {
  const dice = diceOf(seed);
  const take = new Float32Array(Math.round(dice.between(3, 8) * sampleRate));
  const [root, harmonics] = [dice.between(BASS_E, GUITAR_E + 24), dice.pick([1, 4, 8])];
  for (const midi of [root, root + dice.pick([dice.between(0, 0.15), 7])]) {
    for (let harmonic = 1; harmonic <= harmonics; harmonic++) {
      const turn = (2 * Math.PI * harmonic * midiToHz(midi)) / sampleRate;
      for (let i = 0; i < take.length; i++) take[i] += (0.15 / harmonic) * Math.sin(turn * i);
    }
  }
  return { circle: circleOf(take), sampleRate };
}

/** Steady noise, from a rumble to a hiss. */
export function noise(seed, sampleRate = 48000) {
  const dice = diceOf(seed);
  const take = new Float32Array(Math.round(dice.between(3, 20) * sampleRate));
  const [level, brightness] = [10 ** dice.between(-3, 0), dice.pick([0.01, 0.1, 1])];
  for (let i = 1; i < take.length; i++)
    take[i] = take[i - 1] + brightness * (dice.within(level) - take[i - 1]);
  return { circle: circleOf(take), sampleRate };
}

/** 'right' allows half and double time, which players disagree on too. */
export function verdictOn(grid, loop) {
  if (!grid) return 'unsure';
  return [0.5, 1, 2].includes(grid.beats / loop.beats) ? 'right' : 'wrong';
}
