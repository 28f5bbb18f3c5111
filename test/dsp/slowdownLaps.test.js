import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { circleOf } from '../../src/lib/dsp/circle.js';
import { msToFrames } from '../../src/lib/dsp/frames.js';
import { slowDown } from '../../src/lib/dsp/slowdown/index.js';
import { largestDifference, readCircle, rmsOf, sine } from '../support/signals.js';

const MOST_STEPS_TO_START = 200;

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
