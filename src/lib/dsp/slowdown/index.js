// The pitch-preserving slowdown. docs/slowdown.md describes its stages.

import { circleOf, writeAround } from '../circle.js';
import { msToFrames } from '../frames.js';
import { scanPicksFrom } from './picks.js';
import { renderSpan } from './span.js';

// 12 MB, or about a minute. A slowed lap that fits is rendered once.
const MOST_FRAMES_KEPT = 3e6;
// Rendering through a gap this short is about as quick as starting afresh, and leaves no joint.
const SHORT_GAP_MS = 250;

/** The circle at `speed` (up to 1) and at its own pitch. Frame f is the music at frame f × speed. */
export function slowDown(circle, { sampleRate, speed }) {
  const length = Math.round(circle.length / speed);
  const shortGap = msToFrames(SHORT_GAP_MS, sampleRate);
  const capacity = Math.min(length, MOST_FRAMES_KEPT);
  let kept = null;
  // The source frame at which every lap's span starts: the seam, or the pick that straddles it.
  let seam = null;
  // The unbroken rendering under way, from `first` to `end`. Its whole laps begin at `lapStart`.
  // It was begun for the frame `goal`, which can lie well past `first`.
  let run = null;

  function* renderLaps(firstSpan) {
    yield* renderSpan(circle, firstSpan);
    for (let from = firstSpan.to; ; from += circle.length) {
      yield* renderSpan(circle, { ...firstSpan, from, to: from + circle.length, outFrames: length });
    }
  }

  function* startRun(goal) {
    kept ??= new Float32Array(capacity);
    seam ??= (yield* scanPicksFrom(circle, sampleRate, 0)).edge;
    const outSeam = Math.round(seam / speed);
    const top = outSeam + length * Math.floor((goal - outSeam) / length);
    const into = Math.min(goal - top, length - shortGap);
    const isFromTop = into < shortGap;

    const picks = yield* scanPicksFrom(circle, sampleRate, isFromTop ? 0 : seam + Math.floor(into * speed));
    const first = top + Math.round((picks.edge - seam) / speed);
    const span = { from: picks.edge, to: seam + circle.length, outFrames: top + length - first };
    const pieces = renderLaps({ sampleRate, picks, ...span });
    return { goal, first, end: first, lapStart: isFromTop ? top : top + length, pieces };
  }

  const holdsWholeLap = () => run !== null && capacity === length && run.end >= run.lapStart + length;
  const canReach = (frame) =>
    run !== null &&
    frame >= Math.max(run.first, run.end - capacity) &&
    frame <= Math.max(run.goal, run.end) + shortGap;

  /** Works until `frame` is among those kept. */
  function* prepare(frame) {
    while (!holdsWholeLap()) {
      if (!canReach(frame)) run = yield* startRun(frame);
      if (frame < run.end) return;
      const piece = run.pieces.next().value;
      writeAround(kept, piece, run.end);
      run.end += piece.length;
      yield;
    }
  }

  function read(out, from) {
    for (let done = 0; done < out.length;) {
      Array.from(prepare(from + done));
      const part = out.subarray(done, holdsWholeLap() ? out.length : run.end - from);
      circleOf(kept).read(part, from + done);
      done += part.length;
    }
  }

  return { length, read, prepare };
}
