const PROGRESS_POLL_MS = 250;

/** Returns a subscription. Unlike an interval's, its calls do not pile up behind a stalled JS thread. */
export function poll(everyMs, work) {
  let timer = setTimeout(function again() {
    timer = setTimeout(again, everyMs);
    work();
  }, everyMs);
  return { remove: () => clearTimeout(timer) };
}

/** Calls `onStuck` once `read()` has stood still for `patienceMs`, not counting stalls of the JS thread. */
export function watchProgress(read, patienceMs, onStuck) {
  let last = read();
  let stillPolls = 0;
  return poll(PROGRESS_POLL_MS, () => {
    const current = read();
    stillPolls = current === last ? stillPolls + 1 : 0;
    last = current;
    if (stillPolls === Math.ceil(patienceMs / PROGRESS_POLL_MS)) onStuck();
  });
}
