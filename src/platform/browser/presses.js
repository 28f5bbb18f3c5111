// Page-turner pedals are keyboards that send one of these.
const PEDAL_KEYS = [' ', 'PageDown'];

let lastTouchAt = 0;
// The gesture handler reports Enter as a touch too.
for (const type of ['pointerdown', 'pointerup', 'pointercancel', 'keydown', 'keyup']) {
  window.addEventListener(type, (event) => (lastTouchAt = event.timeStamp), { capture: true });
}

// It would also take a right-click for a touch, which the context menu then keeps from lifting.
window.addEventListener('pointerdown', (event) => event.button > 0 && event.stopPropagation(), {
  capture: true,
});

/** When the touch being handled really happened, however long it waited for the page. */
export const touchTime = () => lastTouchAt;

/** Calls `onDown(key, at)` and `onUp(key, at)` until the returned function is called. */
export function onPedalKey({ onDown, onUp }) {
  const listening = new AbortController();
  const liftAll = () => PEDAL_KEYS.forEach((key) => onUp(key, performance.now()));

  function onKey(event) {
    if (!PEDAL_KEYS.includes(event.key)) return;
    // A lift always counts, since its own press may have opened a sheet.
    if (event.type === 'keyup') onUp(event.key, event.timeStamp);
    if (event.ctrlKey || event.metaKey || event.altKey || document.querySelector('[aria-modal]')) return;
    // Otherwise Space would also press whichever control was clicked last.
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) onDown(event.key, event.timeStamp);
  }

  for (const type of ['keydown', 'keyup']) {
    window.addEventListener(type, onKey, { capture: true, signal: listening.signal });
  }
  window.addEventListener('blur', liftAll, { signal: listening.signal });
  return () => {
    listening.abort();
    liftAll();
  };
}
