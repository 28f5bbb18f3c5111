import { clamp, msToFrames } from '../dsp/frames.js';
import { REWIND_MS } from '../dsp/take.js';

// Short, because the audio clock drifts from the wall clock and falls behind it under load.
const WINDOW_MS = 500;
const LONGEST_HARDWARE_BUFFER_MS = 50;
const OLDEST_PRESS_MS = REWIND_MS - 1000;

/**
 * The audio clock, in frames. It moves a whole hardware buffer at a time, so wall-clock moments are
 * mapped through the freshest reading of the last window or two.
 */
export function createClock(context) {
  const toFrames = (ms) => msToFrames(ms, context.sampleRate);
  let windowStart = -Infinity;
  let offset = -Infinity;
  let previousOffset = -Infinity;

  function now() {
    const frame = Math.round(context.currentTime * context.sampleRate);
    const wallMs = performance.now();
    if (wallMs - windowStart > WINDOW_MS) [windowStart, previousOffset, offset] = [wallMs, offset, -Infinity];
    offset = Math.max(offset, frame - toFrames(wallMs));
    return frame;
  }

  /** The frame at a moment of `performance.now()`. */
  function frameAt(atMs) {
    const stepped = now();
    const wallMs = performance.now();
    const smooth = toFrames(wallMs) + Math.max(offset, previousOffset);
    const current = Math.min(smooth, stepped + toFrames(LONGEST_HARDWARE_BUFFER_MS));
    return current - toFrames(clamp(wallMs - atMs, 0, OLDEST_PRESS_MS));
  }

  return { now, frameAt };
}
