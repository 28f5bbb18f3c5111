import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { midiToHz, phrase, seededRandom } from '../../dev/guitar.js';
import { circleOf } from '../../src/lib/dsp/circle.js';
import { hann } from '../../src/lib/dsp/fft.js';
import { sectionOf } from '../../src/lib/dsp/section.js';
import { slowDown } from '../../src/lib/dsp/slowdown/index.js';
import { centsBetween, pitchOf } from '../support/pitch.js';
import { framesAbove, largestStep, peakOf, readCircle, rmsOf, sine, toDb } from '../support/signals.js';

const TURN = 2 * Math.PI;
const OPEN_B_TO_TOP_E = [30.87, 41.2, 55, 82.41, 146.83, 329.63, 659.26, 1318.51];

const assertWithin = (value, limit, what) => assert.ok(Math.abs(value) <= limit, `${what}: ${value}`);
const added = (a, b) => a.map((sample, i) => sample + b[i]);

/** The level of one frequency in a window of a few of its cycles. */
function amplitudeOf(samples, turnPerFrame) {
  const taper = hann(samples.length);
  let [re, im] = [0, 0];
  for (let i = 0; i < samples.length; i++) {
    re += samples[i] * taper[i] * Math.cos(turnPerFrame * i);
    im += samples[i] * taper[i] * Math.sin(turnPerFrame * i);
  }
  return (4 * Math.hypot(re, im)) / samples.length;
}

for (const [sampleRate, speed] of [44100, 48000].flatMap((rate) => [0.5, 0.75].map((by) => [rate, by]))) {
  const frames = (seconds) => Math.round(seconds * sampleRate);
  const around = (circle, at, seconds) => readCircle(circle, frames(at - seconds / 2), frames(seconds));
  const slow = (samples) => slowDown(circleOf(samples), { sampleRate, speed });
  const lapOf = (circle) => readCircle(circle, 0, circle.length);
  const slowedLap = (samples) => circleOf(lapOf(slow(samples)));
  const play = (notes, seconds) => phrase(notes, { seconds, sampleRate });

  function run(gap, lowestMidi, seconds) {
    const random = seededRandom(lowestMidi);
    return Array.from({ length: Math.floor((seconds - 0.3) / gap) }, (_, index) => ({
      at: 0.15 + gap * (index + random() / 10),
      hz: midiToHz(lowestMidi + Math.floor(12 * random())),
      seconds: gap,
    }));
  }

  function gliding(hzAt, seconds) {
    let phase = 0;
    return new Float32Array(frames(seconds)).map((_, i) => {
      phase += (TURN * hzAt(i / sampleRate)) / sampleRate;
      return 0.3 * Math.sin(phase) + 0.15 * Math.sin(2 * phase) + 0.1 * Math.sin(3 * phase);
    });
  }

  describe(`at ${speed}x and ${sampleRate} Hz`, () => {
    it('holds pitch within 2 cents from 31 Hz to 1.3 kHz', () => {
      for (const hz of OPEN_B_TO_TOP_E) {
        for (const source of [sine(hz, frames(1.2), sampleRate), play([{ at: 0.1, hz, seconds: 1 }], 1.2)]) {
          const heard = pitchOf(around(slowedLap(source), 0.6 / speed, 0.7), sampleRate);
          assertWithin(centsBetween(hz, heard), 2, `cents at ${hz} Hz`);
        }
      }
    });

    it('holds the pitch of a bass note that ends at the seam', () => {
      const notes = [55, 41.2].map((hz, index) => ({ at: 0.61 * index, hz, seconds: 0.61 }));
      const heard = pitchOf(around(slowedLap(play(notes, 1.22)), -0.2, 0.3), sampleRate);
      assertWithin(centsBetween(41.2, heard), 2, 'cents');
    });

    it('keeps the loudness of a bass line, a fast run and their mix within 1 dB', () => {
      const [bass, lead] = [run(0.3, 28, 2), run(0.09, 57, 2)].map((notes) => play(notes, 2));
      for (const source of [bass, lead, added(bass, lead)]) {
        assertWithin(toDb(rmsOf(lapOf(slow(source))) / rmsOf(source)), 1, 'dB');
      }
    });

    it('plays each pick whole and within 2 ms, with silence before it, however quiet the take', () => {
      for (const level of [0.3, 0.003]) {
        const notes = run(0.3, 40, 2).map((note) => ({ ...note, seconds: 0.15, level }));
        const source = circleOf(play(notes, 2));
        const slowed = slowedLap(lapOf(source));
        for (const { at } of notes) {
          const [played, heard] = [around(source, at, 0.03), around(slowed, at / speed, 0.03)];
          const [due, came] = [played, heard].map((sound) => framesAbove(sound, level / 10)[0]);
          assertWithin(came - due, frames(0.002), 'frames late');
          assertWithin(toDb(peakOf(heard) / peakOf(played)), 0.5, 'dB');
          assertWithin(peakOf(around(slowed, at / speed - 0.025, 0.04)), level / 100, 'pre-echo');
        }
      }
    });

    it("plays a pick's noise once", () => {
      const notes = run(0.2, 28, 2);
      const slowed = slowedLap(play(notes, 2));
      for (const { at } of notes) {
        const pick = largestStep(around(slowed, at / speed, 0.01));
        assertWithin(largestStep(around(slowed, at / speed + 0.06, 0.1)), pick / 5, 'a second pick');
      }
    });

    it('keeps a held 55 Hz note within 1.5 dB, with no click, under other picks', () => {
      for (const gap of [0.4, 0.125]) {
        const notes = run(gap, 52, 2);
        const source = circleOf(added(sine(55, frames(2), sampleRate), play(notes, 2)));
        const slowed = slowedLap(lapOf(source));
        for (let at = 0; at < 2 / speed; at += 0.01) {
          const level = amplitudeOf(around(slowed, at, 2 / 55), (TURN * 55) / sampleRate);
          assertWithin(toDb(level / 0.3), 1.5, `dB at ${at} s`);
        }
      }
      // These picks are too faint to hide a break in the held note.
      const faint = run(0.25, 64, 2).map((note) => ({ ...note, level: 0.001 }));
      const source = added(sine(55, frames(2), sampleRate), play(faint, 2));
      assertWithin(largestStep(lapOf(slow(source))), 1.2 * largestStep(source), 'largest step');
    });

    for (const [name, centsAt, mostCents] of [
      ['a whole-tone bend', (time) => 100 + 100 * Math.tanh((time - 1) / 0.12), 5],
      ['a vibrato', (time) => 30 * Math.sin(TURN * 5.5 * time), 8],
    ]) {
      it(`follows ${name} smoothly`, () => {
        const source = gliding((time) => 330 * 2 ** (centsAt(time) / 1200), 2);
        const [slowed, level] = [slowedLap(source), rmsOf(source)];
        for (let time = 0.3; time < 1.7; time += 0.01) {
          const heard = around(slowed, time / speed, 0.04);
          const cents = centsBetween(330, pitchOf(heard, sampleRate));
          assertWithin(cents - centsAt(time), mostCents, `cents at ${time} s`);
          assertWithin(toDb(rmsOf(heard) / level), 1, `dB at ${time} s`);
        }
      });
    }

    it('carries a held note through the seam at a steady level', () => {
      for (const hz of [31, 55, 220, 1300]) {
        const source = sine(hz, frames(1), sampleRate, { phase: 1 });
        const slowed = slow(source);
        assertWithin(largestStep(around(slowed, 0, 1)), 1.1 * largestStep(source), `step at ${hz} Hz`);
        for (let at = -0.3; at < 0.2; at += 0.01) {
          assertWithin(toDb(peakOf(around(slowed, at, 0.02)) / 0.3), 1, `dB at ${hz} Hz`);
        }
      }
    });

    it('wraps a section cut from a held note with no click or gap', () => {
      const note = sine(82, frames(2), sampleRate);
      for (let seconds = 0.25; seconds < 0.28; seconds += 0.002) {
        const section = sectionOf(circleOf(note), frames(0.73), frames(0.73 + seconds), sampleRate);
        const heard = readCircle(slowDown(section, { sampleRate, speed }), frames(0.3), frames(1.5));
        assertWithin(largestStep(heard), 1.2 * largestStep(around(section, 0, 1)), 'largest step');
        for (let at = 0.02; at < 1.48; at += 0.01) assert.ok(rmsOf(around(circleOf(heard), at, 0.02)) > 0.12);
      }
    });

    it('keeps silence silent', () => assert.equal(peakOf(lapOf(slow(new Float32Array(frames(1))))), 0));

    it('keeps noise steady, and within 1 dB', () => {
      const random = seededRandom(1);
      const noise = new Float32Array(frames(2)).map(() => 0.2 * (random() - 0.5));
      const slowed = slowedLap(noise);
      const level = rmsOf(noise);
      for (let at = 0; at < 2 / speed; at += 0.05) {
        assertWithin(toDb(rmsOf(around(slowed, at, 0.05)) / level), 1, `dB at ${at} s`);
      }
    });

    it('holds a 30 s drone with no onset', () => {
      const drone = added(
        sine(110, frames(30), sampleRate),
        sine(330, frames(30), sampleRate, { level: 0.1 }),
      );
      const [slowed, level] = [slowedLap(drone), rmsOf(drone)];
      for (let at = 0.5; at < 30 / speed; at += 1) {
        const heard = around(slowed, at, 0.2);
        assertWithin(toDb(rmsOf(heard) / level), 0.1, `dB at ${at} s`);
        assertWithin(centsBetween(110, pitchOf(heard, sampleRate)), 0.2, `cents at ${at} s`);
      }
    });
  });
}
