// A window that saw the next pick would spread it back in time. So past its end a note is made to
// ring on, by repeating the stretch that best continues its last moment.

import { msToFrames } from '../frames.js';
import { bestMatch } from './match.js';

const PATTERN_MS = 12;
const SHORTEST_REPEAT_MS = 8;
// More than the period of a low B.
const LONGEST_REPEAT_MS = 40;
const COARSE_STEP = 3;
const JOIN_MS = 2;

function findRepeat(readBody, end, bodyRate) {
  const [length, shortest, longest] = [PATTERN_MS, SHORTEST_REPEAT_MS, LONGEST_REPEAT_MS].map((ms) =>
    msToFrames(ms, bodyRate),
  );
  const past = readBody(new Float32Array(longest + length), end - longest - length);
  const pattern = past.subarray(longest);
  const rough = bestMatch(pattern, past, COARSE_STEP, longest - shortest, COARSE_STEP).place;
  const { place, gain } = bestMatch(pattern, past, rough - COARSE_STEP + 1, rough + COARSE_STEP - 1);
  return { period: longest - place, gain: Math.min(1, gain) };
}

/** Returns a function that reads the body as it would be if no note followed the one ending at `end`. */
export function ringingOn({ readBody, bodyRate }) {
  const join = msToFrames(JOIN_MS, bodyRate);
  let repeat = {};
  return (out, from, end) => {
    readBody(out, from);
    const first = end - join - from;
    if (first >= out.length) return out;

    if (repeat.end !== end) repeat = { end, ...findRepeat(readBody, end - join, bodyRate) };
    const { period, gain } = repeat;
    const cycle = readBody(new Float32Array(period), end - join - period);
    for (let i = 0, count = out.length - first; i < count; i++) {
      const share = i < join ? i / join : 1;
      out[first + i] += share * (gain * cycle[i % period] - out[first + i]);
    }
    return out;
  };
}
