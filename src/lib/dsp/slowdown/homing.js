// Toward the end of a note, partials glide back to the source's own phase. Before a pick only the
// treble does, so that the pick keeps its shape. At the end of a span all do, so that spans join.

import { clamp, msToFrames } from '../frames.js';
import { analyse, createSpectrum, frequencyAt, nearestAngle, phaseMoved, windowSize } from './spectrum.js';

// The way home is half a cycle at most, so a glide this long stays within 3 Hz.
const GLIDE_MS = 200;
// A note that the seam cuts off anyway holds its pitch until this close to the end.
const LAST_MOMENT_MS = 70;
// Above a guitar's highest fundamental.
const TREBLE_HZ = 1400;
// 5 cents, which is less than a stiff string moves such partials by itself.
const MOST_DETUNING = 0.003;
// A partial rings through the seam if it keeps its power within 6 dB and its phase within a radian.
const STEADY_POWER = 4;
const STEADY_ANGLE = 1;

/** Returns a function that says whether the source carries a bin's partial on past `end`. */
function ringingThrough(readBody, size, end) {
  const step = size / 4;
  const [earlier, before, after] = [-size / 2 - step, -size / 2, size / 2].map((offset) =>
    analyse(createSpectrum(size), readBody, end + offset),
  );
  return (bin) => {
    const growth = after.power[bin] / before.power[bin];
    const slip = phaseMoved(bin, before, after) - size * frequencyAt(bin, earlier, before, step);
    return growth < STEADY_POWER && growth > 1 / STEADY_POWER && Math.abs(nearestAngle(slip)) < STEADY_ANGLE;
  };
}

/**
 * Returns a function of a grain and its distance from the one before. That gives null while the
 * note's end is far off, and then `(bin, angle, frequency) =>` how much of the angle to give up.
 */
export function createHoming({ readBody, bodyRate }) {
  const size = windowSize(bodyRate);
  const [glide, lastMoment] = [GLIDE_MS, LAST_MOMENT_MS].map((ms) => msToFrames(ms, bodyRate));
  const trebleBin = (TREBLE_HZ * size) / bodyRate;
  let ringsThrough = null;

  return ({ note, source, output, hopsLeft }, hop) => {
    const left = note.outEnd - output;
    if (left >= glide) return null;
    if (note.isLast) ringsThrough ??= ringingThrough(readBody, size, note.end);
    const delayLeft = left - (note.end - source);

    return (bin, angle, frequency) => {
      const mustArrive = note.isLast && (left < lastMoment || ringsThrough(bin));
      if (!mustArrive && bin < trebleBin) return 0;
      const share = nearestAngle(angle + delayLeft * frequency) / (hopsLeft + 1);
      const most = mustArrive ? Infinity : MOST_DETUNING * frequency * hop;
      return clamp(share, -most, most);
    };
  };
}
