import { MIN_SECTION_MS, SECTION_SNAP_MS } from '../../constants/limits.js';
import { clamp, msToFrames } from '../dsp/frames.js';

const snap = (ms, round = Math.round) => round(ms / SECTION_SNAP_MS) * SECTION_SNAP_MS;

export const isValidSection = ({ aMs, bMs, lengthMs }) =>
  aMs >= 0 && bMs <= lengthMs && bMs - aMs >= MIN_SECTION_MS;

/** Where handle 'aMs' or 'bMs' lands when pulled to `ms`: snapped, and short of the other one. */
export function placeHandle({ aMs, bMs, lengthMs }, handle, ms) {
  if (handle === 'aMs') return clamp(snap(ms), 0, snap(bMs - MIN_SECTION_MS, Math.floor));
  return ms >= lengthMs ? lengthMs : clamp(snap(ms), aMs + MIN_SECTION_MS, lengthMs);
}

/** The frames that repeat, or null for the whole loop. */
export function sectionFrames({ abEnabled, aMs, bMs, lengthMs, lengthFrames, sampleRate }) {
  if (!abEnabled) return null;
  return {
    from: msToFrames(aMs, sampleRate),
    to: bMs === lengthMs ? lengthFrames : msToFrames(bMs, sampleRate),
  };
}
