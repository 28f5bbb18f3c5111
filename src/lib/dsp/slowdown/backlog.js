/** Sound that is still being written. Places only move forward, and it grows as needed. */
export function createBacklog() {
  let samples = new Float32Array(0);
  let start = 0;

  function between(from, to) {
    if (to - start > samples.length) {
      const grown = new Float32Array(2 * (to - start));
      grown.set(samples);
      samples = grown;
    }
    return samples.subarray(from - start, to - start);
  }

  /** Hands over everything before `place`. */
  function takeUntil(place) {
    const taken = between(start, place);
    samples = samples.subarray(place - start);
    start = place;
    return taken;
  }

  return { between, takeUntil };
}
