import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { midiToHz, phrase } from '../../dev/guitar.js';
import { findBeatGrid } from '../../src/lib/dsp/beats/index.js';
import { notesAmong } from '../../src/lib/dsp/beats/notes.js';
import { circleOf } from '../../src/lib/dsp/circle.js';
import { framesToMs } from '../../src/lib/dsp/frames.js';
import { circleOfPcm, toPcm } from '../../src/lib/dsp/pcm.js';
import { anyLoop, drone, freePlaying, noise, playedLoop, verdictOn } from '../support/rhythms.js';
import { finish, readCircle } from '../support/signals.js';

const RATE = 48000;
const LEVELS = { X: 0.4, x: 0.2 };
const PITCHES = [45, 52, 48, 55, 50];

const gridOf = ({ circle, sampleRate }) => finish(findBeatGrid(circle, sampleRate));
const seeds = (count) => Array.from({ length: count }, (_, i) => i + 1);
const countOf = (verdicts, wanted) => verdicts.filter((verdict) => verdict === wanted).length;

/** Exact playing, one character to an eighth: `X` is accented, `x` is plain and `-` is a rest. */
function riff(pattern, { bpm = 100, startMs = 0, noteSeconds = 0.25 } = {}) {
  const eighth = 30 / bpm;
  const notes = [...pattern]
    .map((mark, i) => ({
      at: startMs / 1000 + i * eighth,
      hz: midiToHz(PITCHES[i % PITCHES.length]),
      seconds: noteSeconds,
      level: LEVELS[mark],
    }))
    .filter(({ level }) => level);
  const samples = phrase(notes, { seconds: pattern.length * eighth, sampleRate: RATE });
  return { circle: circleOf(samples), sampleRate: RATE };
}

function assertGrid(grid, { beats, beatsPerBar, startMs = 0, withinMs = 10 }) {
  assert.deepEqual([grid?.beats, grid?.beatsPerBar], [beats, beatsPerBar]);
  const foundMs = framesToMs(grid.firstBeatFrame, RATE);
  assert.ok(Number.isInteger(grid.firstBeatFrame));
  assert.ok(Math.abs(foundMs - startMs) <= withinMs, `beat one at ${foundMs} ms`);
}

describe('seeded loops', () => {
  test('at least 90% of 200 are right, and under 3% show a wrong BPM', () => {
    const verdicts = seeds(200).map((seed) => {
      const loop = anyLoop(seed);
      return verdictOn(gridOf(loop), loop);
    });
    assert.ok(countOf(verdicts, 'right') >= 180, `${countOf(verdicts, 'right')} right`);
    assert.ok(countOf(verdicts, 'wrong') < 6, `${countOf(verdicts, 'wrong')} wrong`);
  });

  test('stored takes 30 dB softer still show their beat', () => {
    const verdicts = seeds(20).map((seed) => {
      const loop = anyLoop(seed, { bars: 4 });
      const soft = readCircle(loop.circle, 0, loop.circle.length).map((sample) => sample / 32);
      return verdictOn(gridOf({ ...loop, circle: circleOfPcm(toPcm(soft)) }), loop);
    });
    assert.ok(countOf(verdicts, 'right') >= 18, `${countOf(verdicts, 'right')} right`);
  });

  test('a player who speeds up or slows down by 6% is followed', () => {
    for (const rush of [-0.06, 0.06]) {
      assert.equal(gridOf(playedLoop('drifting', 1, { rush, bpm: 100, bars: 8, beatsPerBar: 4 }))?.beats, 32);
    }
  });
});

describe('known riffs', () => {
  const RIFFS = [
    ['one bar of quarters', 'X-x-x-x-', 4, 4],
    ['a folk strum', 'X-xx-xxx'.repeat(2), 8, 4],
    ['three, three, two', 'X--x--x-'.repeat(4), 16, 4],
    ['twelve beats in four', 'X-x-x-xx'.repeat(3), 12, 4],
    ['twelve beats in three', 'X-x-xx'.repeat(4), 12, 3],
    ['a rest on beat one', '--x-xxx-X-x-xxx-', 8, 4],
    ['a silent last bar', `${'X-xxx-x-'.repeat(3)}--------`, 16, 4],
  ];
  for (const [name, pattern, beats, beatsPerBar] of RIFFS) {
    test(name, () => assertGrid(gridOf(riff(pattern)), { beats, beatsPerBar }));
  }

  test('a loop in five shows no wrong BPM', () => {
    assert.notEqual(verdictOn(gridOf(riff('X-xxX-X-xx'.repeat(2))), { beats: 10 }), 'wrong');
  });
});

describe('beat one', () => {
  const TWO_BARS = 'X-xxx-xx'.repeat(2);
  const CASES = [
    ['is where the microphone heard it', { startMs: 100 }],
    ['is at the start when a late press cut its attack off', { startMs: -25, withinMs: 30 }],
    ['is not a note that rings on from before the press', { startMs: 110, noteSeconds: 0.6 }],
  ];
  for (const [name, timing] of CASES) {
    test(name, () => assertGrid(gridOf(riff(TWO_BARS, timing)), { beats: 8, beatsPerBar: 4, ...timing }));
  }
});

describe('no grid', () => {
  const seedsWithGrid = (makeTake, count) => seeds(count).filter((seed) => gridOf(makeTake(seed)));

  test('on silence of any length', () => {
    for (const frames of [1, 1000, 4 * RATE, 70 * RATE]) {
      assert.equal(gridOf({ circle: circleOf(new Float32Array(frames)), sampleRate: RATE }), null);
    }
  });

  test('on one or two notes', () => {
    for (const pattern of ['X-------', 'X---x---'])
      assert.equal(gridOf(riff(pattern, { noteSeconds: 1 })), null);
  });

  test('on drones', () => assert.deepEqual(seedsWithGrid(drone, 40), []));

  test('on noise', () => assert.deepEqual(seedsWithGrid(noise, 20), []));

  test('on at least 95% of takes in free time', () => {
    const fooled = seedsWithGrid(freePlaying, 60);
    assert.ok(fooled.length <= 3, `seeds ${fooled}`);
  });

  test('when the tempo strays so far that even ticks would light the wrong beat', () => {
    assert.equal(gridOf(playedLoop('eighths', 1, { rush: 0.1, bpm: 120, bars: 24, beatsPerBar: 4 })), null);
  });
});

describe('notes', () => {
  const sound = (at, other) => ({ at, blur: 0, stretch: 0, level: 0, rise: 10, strength: 10, ...other });
  const timesOf = (sounds) => notesAmong(sounds).map(({ at }) => at);

  test("a strum's strings are one note", () => {
    assert.deepEqual(timesOf([sound(1), sound(1.05), sound(2)]), [1, 2]);
  });

  test('a stopped string and a faint scrape are none', () => {
    assert.deepEqual(
      timesOf([sound(1), sound(1.3, { rise: -6 }), sound(1.6, { level: -30 }), sound(2)]),
      [1, 2],
    );
  });

  test('weak onsets count only in a take that has a picked one', () => {
    const swells = [sound(1, { strength: 1.2 }), sound(2, { strength: 1.2 })];
    assert.deepEqual(timesOf(swells), []);
    assert.deepEqual(timesOf([...swells, sound(3)]), [1, 2, 3]);
  });
});

test('five minutes are counted to the beat, in small steps, from a part of the sound', () => {
  const loop = playedLoop('eighths', 1, { bpm: 104, bars: 129, beatsPerBar: 4, sampleRate: RATE });
  let [framesRead, mostInOneStep] = [0, 0];
  const read = (out, from) => {
    framesRead += out.length;
    loop.circle.read(out, from);
  };
  const work = findBeatGrid({ length: loop.circle.length, read }, RATE);
  let step;
  do {
    const before = framesRead;
    step = work.next();
    mostInOneStep = Math.max(mostInOneStep, framesRead - before);
  } while (!step.done);

  assertGrid(step.value, { ...loop, startMs: framesToMs(loop.firstBeatFrame, RATE), withinMs: 25 });
  assert.ok(framesRead < loop.circle.length / 2, `${framesRead} frames read`);
  assert.ok(mostInOneStep < RATE, `${mostInOneStep} frames in one step`);
});
