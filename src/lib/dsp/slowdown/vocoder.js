// A peak-locked phase vocoder. A grain is the source's own spectrum with each partial turned, as a
// whole, by the angle that lets it carry on from the grain before. An angle of zero is the source.

import { createHoming } from './homing.js';
import { ringingOn } from './ringOn.js';
import { analyse, createSpectrum, frequencyAt, nearestAngle, turnPartials, windowSize } from './spectrum.js';

// A partial whose power grows by more than this at an onset belongs to the new note.
const STRUCK_RISE = 2;
// A note rings on at the period of its loudest string, which can cost a held partial nearly three
// quarters of its power. No pick hides a break in the bass, so that must not pass for a new note.
const STRUCK_BASS_RISE = 4;
const BASS_HZ = 200;

/** Returns a function that gives the windowed samples of consecutive grains, valid until the next. */
export function createVocoder(bands) {
  const readNote = ringingOn(bands);
  const homingAt = createHoming(bands);
  const size = windowSize(bands.bodyRate);
  let [before, now] = [createSpectrum(size), createSpectrum(size)];
  const bassBins = (BASS_HZ * size) / bands.bodyRate;
  const struckRise = (bin) => (bin < bassBins ? STRUCK_BASS_RISE : STRUCK_RISE);
  let previous = null;

  function angleChooser(grain) {
    if (!previous) return () => 0;
    const { angles, power } = before;
    if (grain.note !== previous.note) {
      return (bin) => (now.power[bin] > struckRise(bin) * power[bin] ? 0 : angles[bin]);
    }
    const hop = grain.output - previous.output;
    const step = grain.source - previous.source;
    if (grain.isAttack) return (bin) => angles[bin];

    const homing = homingAt(grain, hop);
    return (bin) => {
      const frequency = frequencyAt(bin, before, now, step);
      const angle = nearestAngle(angles[bin] + (hop - step) * frequency);
      return homing ? angle - homing(bin, angle, frequency) : angle;
    };
  }

  return (grain) => {
    [before, now] = [now, before];
    analyse(now, (out, from) => readNote(out, from, grain.note.end), grain.source);
    const samples = turnPartials(now, angleChooser(grain));
    previous = grain;
    return samples;
  };
}
