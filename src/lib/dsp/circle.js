// A circle is sound that repeats for ever: `{ length, read(out, from) }`. `read` fills the
// Float32Array `out` from any whole frame, negative or past the end. Each playback stage is one.

import { wrap } from './frames.js';

/** Splits `count` frames from `from` at the loop's end, calling `visit(start, end, framesDone)`. */
export function eachArc(length, from, count, visit) {
  for (let done = 0; done < count;) {
    const start = wrap(from + done, length);
    const end = Math.min(length, start + count - done);
    visit(start, end, done);
    done += end - start;
  }
}

/** Writes `samples` into `ring` from any whole frame, wrapping at its end. */
export function writeAround(ring, samples, from) {
  eachArc(ring.length, from, samples.length, (start, end, done) =>
    ring.set(samples.subarray(done, done + end - start), start),
  );
}

export function circleOf(samples) {
  return {
    length: samples.length,
    read(out, from) {
      eachArc(samples.length, from, out.length, (start, end, done) =>
        out.set(samples.subarray(start, end), done),
      );
    },
  };
}
