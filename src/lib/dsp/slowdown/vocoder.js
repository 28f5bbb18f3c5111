// A peak-locked phase vocoder. A grain is the source's own spectrum with each partial turned, as a
// whole, by the angle that lets it carry on from the grain before. An angle of zero is the source.

import { createHoming } from './homing.js';
import { ringingOn } from './ringOn.js';
import { analyse, createSpectrum, frequencyAt, nearestAngle, turnPartials, windowSize } from './spectrum.js';

// A partial whose power grows by more than this at an onset belongs to the new note.
const STRUCK_RISE = 2;

/** Returns a function that gives the windowed samples of consecutive grains, valid until the next. */
export function createVocoder(bands) {
  const readNote = ringingOn(bands);
  const homingAt = createHoming(bands);
  const size = windowSize(bands.bodyRate);
  let [before, now] = [createSpectrum(size), createSpectrum(size)];
  let previous = null;

  function angleChooser(grain) {
    if (!previous) return () => 0;
    const { angles, power } = before;
    if (grain.note !== previous.note) {
      return (bin) => (now.power[bin] > STRUCK_RISE * power[bin] ? 0 : angles[bin]);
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
