/** Sound that is still being written. Places only move forward, and a view lasts until the next. */
export function createBacklog() {
  let samples = new Float32Array(0);
  // The places of the first sample held, and of the first that has not been handed over.
  let origin = 0;
  let start = 0;

  function makeRoomUntil(place) {
    const pending = samples.subarray(start - origin);
    if (2 * (place - start) > samples.length) samples = new Float32Array(4 * (place - start));
    samples.set(pending);
    samples.fill(0, pending.length);
    origin = start;
  }

  function between(from, to) {
    if (to - origin > samples.length) makeRoomUntil(to);
    return samples.subarray(from - origin, to - origin);
  }

  /** Hands over everything before `place`. */
  function takeUntil(place) {
    const taken = between(start, place);
    start = place;
    return taken;
  }

  return { between, takeUntil };
}
