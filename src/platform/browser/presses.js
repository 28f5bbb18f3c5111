// Page-turner pedals are keyboards that send one of these.
const PEDAL_KEYS = [' ', 'PageDown'];

let lastTouchAt = 0;
// The gesture handler reports Enter as a touch too.
for (const type of ['pointerdown', 'pointerup', 'pointercancel', 'keydown', 'keyup']) {
  window.addEventListener(type, (event) => (lastTouchAt = event.timeStamp), { capture: true });
}

/** When the touch being handled really happened, however long it waited for the page. */
export const touchTime = () => lastTouchAt;

/** Calls `onDown(key, at)` and `onUp(key, at)` until the returned function is called. */
export function onPedalKey({ onDown, onUp }) {
  const listening = new AbortController();
  const liftAll = () => PEDAL_KEYS.forEach((key) => onUp(key, performance.now()));

  function listen(type, report) {
    const onKey = (event) => {
      const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
      if (!PEDAL_KEYS.includes(event.key) || isShortcut || document.querySelector('[aria-modal]')) return;
      // Otherwise Space would also press whichever control was clicked last.
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) report(event.key, event.timeStamp);
    };
    window.addEventListener(type, onKey, { capture: true, signal: listening.signal });
  }

  listen('keydown', onDown);
  listen('keyup', onUp);
  window.addEventListener('blur', liftAll, { signal: listening.signal });
  return () => {
    listening.abort();
    liftAll();
  };
}
