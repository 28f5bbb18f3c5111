import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { midiToHz, phrase, seededRandom } from '../../dev/guitar.js';
import { circleOf } from '../../src/lib/dsp/circle.js';
import { findOnsets } from '../../src/lib/dsp/onsets.js';
import { finish, sine } from '../support/signals.js';

const SECONDS = 3;

function line(gap, lowestMidi, more = {}) {
  const random = seededRandom(lowestMidi);
  return Array.from({ length: Math.floor((SECONDS - 0.3) / gap) }, (_, index) => ({
    at: 0.1 + gap * (index + random() / 10),
    hz: midiToHz(lowestMidi + Math.floor(12 * random())),
    seconds: gap,
    ...more,
  }));
}

for (const sampleRate of [44100, 48000]) {
  const length = SECONDS * sampleRate;
  const play = (notes) => phrase(notes, { seconds: SECONDS, sampleRate });
  const onsetsOf = (samples, from, to) => finish(findOnsets(circleOf(samples), sampleRate, from, to));
  const framesOf = (onsets) => onsets.map(({ frame }) => frame);

  function withHiss(samples, level) {
    const random = seededRandom(7);
    return samples.map((sample) => sample + level * (2 * random() - 1));
  }

  function assertFinds(notes, { samples = play(notes), within = 0.002 } = {}) {
    const found = framesOf(onsetsOf(samples));
    assert.equal(found.length, notes.length);
    notes.forEach(({ at }, index) => {
      assert.ok(
        Math.abs(found[index] / sampleRate - at) < within,
        `${found[index] / sampleRate} s for ${at} s`,
      );
    });
  }

  describe(`onsets at ${sampleRate} Hz`, () => {
    it('places each note of a bass line within 2 ms', () => assertFinds(line(0.4, 23)));

    it('places each note of a fast run', () => assertFinds(line(0.08, 57)));

    it('places picks over four ringing notes within 20 ms', () =>
      assertFinds(line(0.25, 52, { seconds: 1 }), { within: 0.02 }));

    it('hears a quiet take through hiss', () => {
      const notes = line(0.25, 45, { level: 0.005 });
      assertFinds(notes, { samples: withHiss(play(notes), 0.0002) });
    });

    it('takes a quick strum as one onset', () => {
      const strum = [40, 47, 52, 56, 59, 64].map((midi, string) => ({
        at: 1 + string * 0.005,
        hz: midiToHz(midi),
        seconds: 1,
      }));
      const found = framesOf(onsetsOf(play(strum)));
      assert.equal(found.length, 1);
      assert.ok(Math.abs(found[0] / sampleRate - 1) < 0.002);
    });

    it('finds none in silence, steady noise or a held low note', () => {
      const silence = new Float32Array(length);
      for (const samples of [silence, withHiss(silence, 0.1), sine(31, length, sampleRate)]) {
        assert.deepEqual(onsetsOf(samples), []);
      }
    });

    it('gives a harder pick more strength', () => {
      const notes = [0.02, 0.4].map((level, index) => ({ at: 0.5 + index, hz: 110, seconds: 0.5, level }));
      const [soft, hard] = onsetsOf(withHiss(play(notes), 0.001));
      assert.ok(hard.strength > soft.strength + 10);
    });

    it('finds the same onsets in any range, on any lap', () => {
      const samples = play(line(0.2, 45));
      const all = framesOf(onsetsOf(samples));
      const [from, to] = [all[3], all[8]];
      for (const shift of [-length, 0, 2 * length]) {
        const expected = all.slice(3, 8).map((frame) => frame + shift);
        assert.deepEqual(framesOf(onsetsOf(samples, from + shift, to + shift)), expected);
      }
      assert.deepEqual(onsetsOf(samples, from, from), []);
    });
  });
}
