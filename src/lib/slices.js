// Long work is written as a generator that yields every few milliseconds of a phone's time.

export const SLICE_MS = 8;

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Returns a function to await between steps of work. It pauses only once a slice is used up. */
export function createPacer() {
  let deadline = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() < deadline) return;
    await pause(0);
    deadline = performance.now() + SLICE_MS;
  };
}

/** Runs the work to its result, letting touches and playback in between slices. */
export async function runInSlices(work, pace = createPacer()) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
    await pace();
  }
}
