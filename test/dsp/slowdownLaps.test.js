import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { phrase } from '../../dev/guitar.js';
import { circleOf } from '../../src/lib/dsp/circle.js';
import { msToFrames } from '../../src/lib/dsp/frames.js';
import { slowDown } from '../../src/lib/dsp/slowdown/index.js';
import { framesAbove, largestDifference, peakOf, readCircle, rmsOf, sine } from '../support/signals.js';

const MOST_STEPS_TO_START = 200;
const RATE = 48000;
const HALF_SPEED = { sampleRate: RATE, speed: 0.5 };
const RIFF = phrase(
  [82, 110, 147, 196].map((hz, index) => ({ at: 0.1 + index / 4, hz, seconds: 0.3 })),
  { seconds: 1, sampleRate: RATE },
);

/** The riff over and over, as a loop that counts the frames read from it. */
function watchedLoop(seconds) {
  const loop = {
    length: seconds * RATE,
    framesRead: 0,
    read(out, from) {
      loop.framesRead += out.length;
      circleOf(RIFF).read(out, from);
    },
  };
  return loop;
}

function stepsToPrepare(slowed, frame) {
  const work = slowed.prepare(frame);
  let steps = 0;
  while (steps <= MOST_STEPS_TO_START && !work.next().done) steps++;
  return steps;
}

test('any section from 250 ms starts from any frame, and repeats after length / speed', () => {
  const sections = fc.record({
    ms: fc.oneof(fc.integer({ min: 250, max: 400 }), fc.integer({ min: 250, max: 1500 })),
    extraFrames: fc.integer({ min: 0, max: 47 }),
    sampleRate: fc.constantFrom(44100, 48000),
    speed: fc.constantFrom(0.5, 0.75),
    hz: fc.constantFrom(31, 82, 440),
    start: fc.integer({ min: -200000, max: 200000 }),
  });
  const property = fc.property(sections, ({ ms, extraFrames, sampleRate, speed, hz, start }) => {
    const source = sine(hz, msToFrames(ms, sampleRate) + extraFrames, sampleRate);
    const slowed = slowDown(circleOf(source), { sampleRate, speed });
    assert.ok(Math.abs(slowed.length - source.length / speed) <= 0.5);
    assert.ok(stepsToPrepare(slowed, start) <= MOST_STEPS_TO_START, 'it never became ready');

    const laps = [0, 1, 2, 3].map((lap) => readCircle(slowed, start + lap * slowed.length, slowed.length));
    assert.ok(laps.every((lap) => rmsOf(lap) > rmsOf(source) / 2));
    assert.equal(largestDifference(laps[2], laps[3]), 0);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a lap too long to keep is rendered the same each time, so it cannot drift', () => {
  const source = new Float32Array(50 * RATE + 1);
  source.set(RIFF, 20 * RATE);
  const slowed = slowDown(circleOf(source), { sampleRate: RATE, speed: 0.75 });
  const [first, second] = [0, 1].map((lap) => readCircle(slowed, lap * slowed.length, slowed.length));
  assert.ok(peakOf(first) > 0.1);
  assert.equal(largestDifference(first, second), 0);
});

test('the size of the blocks read does not change the sound', () => {
  const whole = readCircle(slowDown(circleOf(RIFF), HALF_SPEED), 0, 3 * RATE);
  for (const size of [97, 2048]) {
    const [slowed, joined] = [slowDown(circleOf(RIFF), HALF_SPEED), new Float32Array(whole.length)];
    for (let at = 0; at < joined.length; at += size) slowed.read(joined.subarray(at, at + size), at);
    assert.equal(largestDifference(joined, whole), 0);
  }
});

test('a start in the middle of a lap puts the next pick where a start from the top does', () => {
  const source = circleOf(phrase([{ at: 1.5, hz: 110, seconds: 0.3 }], { seconds: 2, sampleRate: RATE }));
  for (const start of [0, 1.1 * RATE, 2.9 * RATE, 3 * RATE - 100].map(Math.round)) {
    const heard = readCircle(slowDown(source, HALF_SPEED), start, 3.5 * RATE - start);
    assert.ok(Math.abs(start + framesAbove(heard, 0.03)[0] - 3 * RATE) <= msToFrames(2, RATE));
  }
});

test('a five-minute loop starts from the playhead, and reads only what is near it', () => {
  const loop = watchedLoop(300);
  const slowed = slowDown(loop, HALF_SPEED);
  assert.ok(rmsOf(readCircle(slowed, 417 * RATE, RATE / 2)) > 0.01);
  assert.ok(loop.framesRead < 3 * RATE, `it read ${loop.framesRead} frames`);
});

test('a short section is rendered once', () => {
  for (const start of [0, RATE]) {
    const loop = watchedLoop(2);
    const slowed = slowDown(loop, HALF_SPEED);
    const wholeLapEnd = (start ? 2 : 1) * slowed.length;
    readCircle(slowed, start, wholeLapEnd - start);
    loop.framesRead = 0;
    assert.ok(rmsOf(readCircle(slowed, wholeLapEnd, 3 * slowed.length)) > 0.01);
    assert.equal(loop.framesRead, 0);
  }
});

test('picks at any spacing, on the seam too, give finite sound of a like level', () => {
  const note = fc.record({
    at: fc.integer({ min: -70, max: 500 }).map((ms) => ms / 1000),
    hz: fc.integer({ min: 31, max: 1300 }),
    seconds: fc.constantFrom(0.01, 0.05, 0.4),
    level: fc.constantFrom(0.001, 0.05, 0.5),
  });
  const takes = fc.record({
    notes: fc.array(note, { minLength: 1, maxLength: 10 }),
    ms: fc.integer({ min: 250, max: 700 }),
    sampleRate: fc.constantFrom(16000, 44100, 48000, 96000),
    speed: fc.constantFrom(0.5, 0.75),
    start: fc.nat(100000),
  });
  const property = fc.property(takes, ({ notes, ms, sampleRate, speed, start }) => {
    const source = phrase(notes, { seconds: ms / 1000, sampleRate });
    const slowed = slowDown(circleOf(source), { sampleRate, speed });
    const gain = peakOf(readCircle(slowed, start, 2 * slowed.length)) / peakOf(source);
    assert.ok(gain > 0.5 && gain < 2, `the peak grew ${gain} times`);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});
