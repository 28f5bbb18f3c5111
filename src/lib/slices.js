// Long work is written as a generator that yields every few milliseconds of a phone's time.

const SLICE_MS = 10;

export const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Runs the work to its result, letting touches and playback in between slices. */
export async function runInSlices(work) {
  let deadline = performance.now() + SLICE_MS;
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
    if (performance.now() < deadline) continue;
    await nextTurn();
    deadline = performance.now() + SLICE_MS;
  }
}
