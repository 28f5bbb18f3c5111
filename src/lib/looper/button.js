import { autoClosed, RESTING_PEDAL, stillDown, touchDown, touchUp } from './pedal.js';

const LAST_STEP_MS = 50;

/** Runs the pedal's rules in time, calling `gestures[name](at, stateWhenPressed)`. */
export function createButton({ getState, gestures, onHoldChange }) {
  let pedal = RESTING_PEDAL;
  let holdTimer;

  // In two steps, so that after a stall a lift that is still queued comes first.
  function awaitHold(at) {
    const lastStep = () => (holdTimer = setTimeout(() => apply(stillDown, { at }), LAST_STEP_MS));
    holdTimer = setTimeout(lastStep, at - LAST_STEP_MS - performance.now());
  }

  function apply(rule, touch) {
    const before = pedal;
    const { pedal: after, gesture } = rule(before, { ...touch, state: getState() });
    pedal = after;
    if (gesture) gestures[gesture](touch.at, after.pressedIn);
    if (after.holdsAt === before.holdsAt) return;
    clearTimeout(holdTimer);
    if (after.holdsAt !== null) awaitHold(after.holdsAt);
    onHoldChange(after.holdsAt);
  }

  return {
    press: (finger, at) => apply(touchDown, { finger, at }),
    release: (finger, at) => apply(touchUp, { finger, at }),
    noteAutoClose: (at) => apply(autoClosed, { at }),
    /** For when the lift will never be reported, as when the app leaves the screen. */
    letGo: () => apply(() => ({ pedal: RESTING_PEDAL }), {}),
  };
}
