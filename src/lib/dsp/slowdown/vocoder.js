// A peak-locked phase vocoder. A grain is the source's own spectrum with each partial turned, as a
// whole, by the angle that lets it carry on from the grain before. An angle of zero is the source.

import { fft, hann, ifft } from '../fft.js';
import { ringingOn } from './ringOn.js';

const TURN = 2 * Math.PI;
// A partial whose power grows by more than this at an onset belongs to the new note.
const STRUCK_RISE = 2;

const nearestAngle = (angle) => angle - TURN * Math.round(angle / TURN);

function spectrumOf(samples) {
  const size = samples.length;
  const taper = hann(size);
  for (let i = 0; i < size; i++) samples[i] *= taper[i];
  const [re, im] = fft(samples).map((part) => part.slice());
  const power = new Float64Array(re.length);
  for (let bin = 0, bins = re.length; bin < bins; bin++) {
    const x = re[bin];
    const y = im[bin];
    power[bin] = x * x + y * y;
  }
  return { re, im, power };
}

/** Radians a sample, from how far the bin's phase moved in `step` samples. */
function frequencyAt(bin, now, before, step) {
  const centre = (Math.PI * bin) / (now.re.length - 1);
  const moved = Math.atan2(
    now.im[bin] * before.re[bin] - now.re[bin] * before.im[bin],
    now.re[bin] * before.re[bin] + now.im[bin] * before.im[bin],
  );
  return step ? centre + nearestAngle(moved - centre * step) / step : centre;
}

/** Turns each hill of the spectrum, from valley to valley, by the angle chosen for its peak. */
function turnPartials({ re, im, power }, angleAt) {
  const bins = power.length;
  const [turnedRe, turnedIm, angles] = [0, 1, 2].map(() => new Float64Array(bins));
  for (let bin = 0; bin < bins;) {
    let peak = bin;
    while (peak + 1 < bins && power[peak + 1] > power[peak]) peak++;
    let end = peak + 1;
    while (end < bins && power[end] <= power[end - 1]) end++;

    const angle = peak > 0 ? angleAt(peak) : 0;
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    for (; bin < end; bin++) {
      const x = re[bin];
      const y = im[bin];
      turnedRe[bin] = x * cos - y * sin;
      turnedIm[bin] = x * sin + y * cos;
      angles[bin] = angle;
    }
  }
  return { samples: ifft(turnedRe, turnedIm), angles };
}

/**
 * Returns a function that gives the windowed samples of consecutive grains. `homing`, from 0 to 1,
 * is how much of each angle to give up, so that a span ends as the source does.
 */
export function createVocoder({ readBody, bodyRate }) {
  const readNote = ringingOn(readBody, bodyRate);
  const analyse = ({ note, source }, size) =>
    spectrumOf(readNote(new Float64Array(size), source - size / 2, note.end));
  let previous = null;

  function resized({ grain, angles }, size) {
    const spectrum = analyse(grain, size);
    return {
      grain,
      spectrum,
      angles: spectrum.re.map((_, bin) => angles[Math.round((bin * grain.size) / size)]),
    };
  }

  function angleChooser(grain, spectrum, homing) {
    if (!previous) return () => 0;
    const before = previous.grain.size === grain.size ? previous : resized(previous, grain.size);
    const { angles, spectrum: earlier } = before;
    const step = grain.source - before.grain.source;
    const delay = grain.output - before.grain.output - step;
    if (grain.note !== before.grain.note) {
      return (bin) => (spectrum.power[bin] > STRUCK_RISE * earlier.power[bin] ? 0 : angles[bin]);
    }
    return (bin) =>
      (1 - homing) * nearestAngle(angles[bin] + delay * frequencyAt(bin, spectrum, earlier, step));
  }

  return (grain, homing) => {
    const spectrum = analyse(grain, grain.size);
    const { samples, angles } = turnPartials(spectrum, angleChooser(grain, spectrum, homing));
    previous = { grain, spectrum, angles };
    return samples;
  };
}
