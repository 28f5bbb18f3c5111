import { msToFrames } from '../../lib/dsp/frames.js';

// Two seconds hold some prompt readings on a busy phone, and soon forget a dropout or drift.
const SPAN_MS = 250;
const REMEMBERED_SPANS = 8;

/**
 * Finds the offset in `clock frame = microphone frame + offset`. A phone gives only two counters,
 * which each move a hardware buffer at a time and are read late, never early. So each is placed on
 * the wall clock by its freshest recent reading, whatever the phase between their buffers.
 */
export function createClockOffset(context) {
  const { sampleRate } = context;
  const spans = [];

  function note(counter, frame) {
    const span = spans.at(-1);
    if (span) span[counter] = Math.max(span[counter], frame - msToFrames(performance.now(), sampleRate));
  }

  const noteClock = () => note('clock', Math.round(context.currentTime * sampleRate));
  const freshest = (counter) => Math.max(...spans.map((span) => span[counter]));

  return {
    noteClock,

    /** Only input opens a span, so a stall cannot push out the good readings from before it. */
    noteInputUpTo(frame) {
      if (!spans.length || performance.now() >= spans.at(-1).endMs) {
        spans.push({ endMs: performance.now() + SPAN_MS, clock: -Infinity, input: -Infinity });
        if (spans.length > REMEMBERED_SPANS) spans.shift();
      }
      note('input', frame);
      noteClock();
    },

    frames: () => freshest('clock') - freshest('input'),
  };
}
