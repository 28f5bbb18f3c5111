// The spectrum of one window of the body, and the turning of its partials.

import { fft, hann, ifft, nearestPowerOfTwo } from '../fft.js';
import { msToFrames } from '../frames.js';

// Long enough to part the harmonics of a low B, short enough to follow a vibrato.
const WINDOW_MS = 85;
export const TURN = 2 * Math.PI;

export const windowSize = (bodyRate) => nearestPowerOfTwo(msToFrames(WINDOW_MS, bodyRate));

export const nearestAngle = (angle) => angle - TURN * Math.round(angle / TURN);

/** Room for the spectrum of `size` samples. It can be filled again, which spares the collector. */
export function createSpectrum(size) {
  const bins = () => new Float64Array(size / 2 + 1);
  const [re, im, power, angles, turnedRe, turnedIm] = Array.from({ length: 6 }, bins);
  return { size, samples: new Float64Array(size), re, im, power, angles, turnedRe, turnedIm };
}

/** Fills the spectrum from the window that `read(out, from)` gives around `centre`. */
export function analyse(spectrum, read, centre) {
  const { size, samples, re, im, power } = spectrum;
  const taper = hann(size);
  read(samples, centre - size / 2);
  for (let i = 0; i < size; i++) samples[i] *= taper[i];
  const [real, imaginary] = fft(samples);
  re.set(real);
  im.set(imaginary);
  for (let bin = 0, bins = re.length; bin < bins; bin++) {
    const x = re[bin];
    const y = im[bin];
    power[bin] = x * x + y * y;
  }
  return spectrum;
}

export const phaseMoved = (bin, before, now) =>
  Math.atan2(
    now.im[bin] * before.re[bin] - now.re[bin] * before.im[bin],
    now.re[bin] * before.re[bin] + now.im[bin] * before.im[bin],
  );

/** Radians a sample, from two spectra `step` samples apart. */
export function frequencyAt(bin, before, now, step) {
  const centre = (TURN * bin) / now.size;
  return step ? centre + nearestAngle(phaseMoved(bin, before, now) - centre * step) / step : centre;
}

/** Turns each hill, from valley to valley, by the angle chosen for its peak. Returns the sound. */
export function turnPartials({ samples, re, im, power, angles, turnedRe, turnedIm }, angleAt) {
  for (let bin = 0, bins = power.length; bin < bins;) {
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
  return ifft(turnedRe, turnedIm, samples);
}
