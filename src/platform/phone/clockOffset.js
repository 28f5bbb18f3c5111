import { msToFrames } from '../../lib/dsp/frames.js';

// Two seconds hold some prompt readings on a busy phone, and soon forget a dropout or drift.
const SPAN_MS = 250;
const REMEMBERED_SPANS = 8;
// A span also waits for this many ticks, so that stalls cannot push out the good readings.
const SPAN_TICKS = 8;
const STEADY_MS = 1;
// Drift and jitter never move the offset this far at once.
const SHORTEST_DROPOUT_MS = 5;

/**
 * Finds the offset in `clock frame = microphone frame + offset`. A phone gives only two counters,
 * which each move a hardware buffer at a time and are read late, never early. So each is placed on
 * the wall clock by its freshest recent reading, whatever the phase between their buffers.
 */
export function createClockOffset(context) {
  const toFrames = (ms) => msToFrames(ms, context.sampleRate);
  const spans = [];
  let previous;
  let steady;

  function note(counter, frame) {
    const span = spans.at(-1);
    span[counter] = Math.max(span[counter], frame - toFrames(performance.now()));
  }

  const noteClock = () => note('clock', Math.round(context.currentTime * context.sampleRate));
  const freshest = (counter) => Math.max(...spans.map((span) => span[counter]));
  const frames = () => freshest('clock') - freshest('input');
  const openSpan = () =>
    spans.push({ endMs: performance.now() + SPAN_MS, ticks: 0, clock: -Infinity, input: -Infinity });

  /** Dropped input is not reported. It shows only as a step from one steady offset to the next. */
  function findDropout() {
    const [before, current] = [previous, frames()];
    previous = current;
    if (before === undefined || Math.abs(current - before) > toFrames(STEADY_MS)) return 0;
    const step = current - (steady ?? current);
    steady = current;
    return step > toFrames(SHORTEST_DROPOUT_MS) ? step : 0;
  }

  return {
    frames,

    /** Reads the clock out of step with the input, to catch it just after it moves. */
    tick() {
      if (!spans.length) return;
      spans.at(-1).ticks++;
      noteClock();
    },

    /** Returns how many frames it has just found to be missing, some two seconds after their loss. */
    noteInputUpTo(frame) {
      if (!spans.length) openSpan();
      note('input', frame);
      noteClock();
      const { endMs, ticks } = spans.at(-1);
      if (performance.now() < endMs || ticks < SPAN_TICKS) return 0;
      if (spans.length > REMEMBERED_SPANS) spans.shift();
      openSpan();
      return findDropout();
    },
  };
}
