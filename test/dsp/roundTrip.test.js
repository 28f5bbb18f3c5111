import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { midiToHz, phrase, seededRandom } from '../../dev/guitar.js';
import { framesToMs, msToFrames } from '../../src/lib/dsp/frames.js';
import { findRoundTrip, makeProbe } from '../../src/lib/dsp/roundTrip.js';
import { finish, peakOf, sine } from '../support/signals.js';

const RATE = 48000;
const UNHEARD = { problem: 'unheard' };
const TOO_LATE = { problem: 'tooLate' };

const lowPass = (hz) => (sound, sampleRate) => {
  const pull = 1 - Math.exp((-2 * Math.PI * hz) / sampleRate);
  let level = 0;
  return sound.map((sample) => (level += pull * (sample - level)));
};

const highPass = (hz) => (sound, sampleRate) =>
  lowPass(hz)(sound, sampleRate).map((low, i) => sound[i] - low);

const mixedWith = (makeOther) => (sound, sampleRate) =>
  makeOther(sound.length, sampleRate).map((sample, i) => sample + sound[i]);

const noise = (level, seed = 1) =>
  mixedWith((frames) => {
    const random = seededRandom(seed);
    return new Float32Array(frames).map(() => level * (2 * random() - 1));
  });

const guitar = (level, seed = 1) =>
  mixedWith((frames, sampleRate) => {
    const random = seededRandom(seed);
    const gap = 0.1 + 0.7 * random();
    const note = { hz: midiToHz(40 + Math.floor(45 * random())), seconds: gap * random(), level };
    const notes = Array.from({ length: Math.ceil(3 / gap) }, (_, i) => ({ ...note, at: 0.2 + i * gap }));
    return phrase(notes, { seconds: frames / sampleRate, sampleRate });
  });

/** Reflections `[ms after the direct sound, gain]` that fade by 60 dB in about a second. */
function reverb(seed) {
  const random = seededRandom(seed);
  return Array.from({ length: 60 }, () => {
    const ms = 3 + 400 * random();
    return [ms, (random() - 0.5) * Math.exp(-ms / 150)];
  });
}

function measure(delayMs, { gain = 0.3, echoes = [], effects = [] } = {}, sampleRate = RATE) {
  const probe = makeProbe(sampleRate);
  const arrived = new Float32Array(probe.length);
  for (const [ms, share] of [[0, 1], ...echoes]) {
    const delay = msToFrames(delayMs + ms, sampleRate);
    const end = probe.length + Math.min(0, delay);
    for (let i = Math.max(0, delay); i < end; i++) arrived[i] += gain * share * probe[i - delay];
  }
  const heard = effects.reduce((sound, effect) => effect(sound, sampleRate), arrived);
  return finish(findRoundTrip(heard, sampleRate));
}

function assertFound(result, delayMs, sampleRate = RATE) {
  const isRight =
    Number.isInteger(result.frames) && Math.abs(framesToMs(result.frames, sampleRate) - delayMs) <= 1;
  assert.ok(isRight, `${delayMs} ms at ${sampleRate} Hz gave ${JSON.stringify(result)}`);
}

test('the probe is short, moderate, fades in and leaves time for a late answer', () => {
  const probe = makeProbe(RATE);
  const start = probe.findIndex((sample) => sample !== 0);
  const end = probe.findLastIndex((sample) => sample !== 0);
  const oneMs = msToFrames(1, RATE);
  assert.ok(probe.length <= 3 * RATE);
  assert.ok(peakOf(probe) > 0.4 && peakOf(probe) <= 0.5);
  assert.ok(peakOf(probe.subarray(start, start + oneMs)) < 0.02);
  assert.ok(peakOf(probe.subarray(end - oneMs, end)) < 0.02);
  assert.ok(probe.length - end >= 600 * oneMs);
});

describe('the delay is found within 1 ms', () => {
  const rooms = {
    'on a clean path': {},
    'in room noise with an echo': { echoes: [[17, 0.6]], effects: [noise(0.1)] },
    'under an echo four times as loud': { gain: 0.1, echoes: [[31, 4]], effects: [noise(0.02)] },
    'under a louder echo 2 ms behind': { echoes: [[2, 2]] },
    'in a live room': { echoes: reverb(1), effects: [noise(0.02)] },
    'with inverted polarity': { gain: -0.3 },
    'at -60 dB': { gain: 0.001, effects: [noise(0.0003)] },
    'through a small speaker': { effects: [highPass(1500), highPass(1500), lowPass(4000), noise(0.003)] },
    'through an overdriven speaker': { effects: [(sound) => sound.map((sample) => Math.tanh(30 * sample))] },
    'over mains hum': { gain: 0.01, effects: [mixedWith((frames, rate) => sine(50, frames, rate))] },
    'over a guitar': { effects: [guitar(0.3)] },
  };
  for (const [name, room] of Object.entries(rooms)) {
    test(name, () => {
      for (const sampleRate of [44100, 48000]) {
        for (const ms of [0, 23, 120, 300]) assertFound(measure(ms, room, sampleRate), ms, sampleRate);
      }
    });
  }

  test('at unusual sample rates', () => {
    for (const sampleRate of [8000, 16000, 22050, 96000]) {
      for (const ms of [0, 23, 300]) assertFound(measure(ms, {}, sampleRate), ms, sampleRate);
    }
  });

  test('when a waking headset swallows the first chirp', () => {
    assertFound(measure(180, { effects: [(sound) => sound.fill(0, 0, RATE / 2), noise(0.01)] }), 180);
  });
});

test('a few ms below zero counts as zero, and more is refused', () => {
  assert.deepEqual(measure(-3), { frames: 0 });
  assert.deepEqual(measure(-20), UNHEARD);
});

test('a delay past the limit is too late', () => {
  for (const ms of [310, 350, 480, 595]) assert.deepEqual(measure(ms), TOO_LATE);
});

test('a late chirp or its reverb is never taken for the next chirp', () => {
  for (let ms = 350; ms <= 2000; ms += 55) {
    assert.ok(measure(ms).problem, `${ms} ms`);
    assert.ok(measure(ms, { echoes: reverb(ms) }).problem, `${ms} ms in a live room`);
  }
});

test('as noise drowns the direct sound it refuses, and does not settle for the echo', () => {
  const results = [0.01, 0.03, 0.06, 0.1, 0.15, 0.2, 0.3, 0.5, 1].map((level, seed) =>
    measure(120, { gain: 0.05, echoes: [[40, 3]], effects: [noise(level, seed)] }),
  );
  assertFound(results[0], 120);
  assert.deepEqual(results.at(-1), UNHEARD);
  for (const result of results.filter(({ problem }) => !problem)) assertFound(result, 120);
});

test('silence, noise, a tone and a guitar are not chirps', () => {
  const without = (...effects) => measure(0, { gain: 0, effects });
  assert.deepEqual(without(), UNHEARD);
  assert.deepEqual(without(mixedWith((frames) => sine(1000, frames, RATE))), UNHEARD);
  for (let seed = 1; seed <= 15; seed++) {
    assert.deepEqual(without(noise(0.2, seed)), UNHEARD);
    assert.deepEqual(without(guitar(0.5, seed)), UNHEARD);
  }
});

test('input that stopped early is refused', () => {
  for (const frames of [0, RATE]) {
    assert.deepEqual(measure(23, { effects: [(sound) => sound.subarray(0, frames)] }), UNHEARD);
  }
});
