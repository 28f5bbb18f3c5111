// Reads touches as a floor pedal would. Each rule takes the pedal and a touch, with times in
// milliseconds, and returns the next pedal and the gesture that the touch completes, if any.

export const HOLD_MS = 1000;
const DOUBLE_TAP_MS = 300;
const BOUNCE_MS = 60;
// Shorter, since the second half of a quick double-tap lands soon after the first lifts.
const LIFT_BOUNCE_MS = 20;
// A player who was about to close the loop by hand must not start an overdub instead.
const AFTER_AUTO_CLOSE_MS = 500;

const HOLDABLE = ['recording', 'playing', 'overdubbing'];

export const RESTING_PEDAL = {
  finger: null,
  downAt: -Infinity,
  upAt: -Infinity,
  pressedIn: null,
  holdsAt: null,
  deafUntil: -Infinity,
};

const holdTime = ({ pressedIn, downAt }) => (HOLDABLE.includes(pressedIn) ? downAt + HOLD_MS : null);

export function touchDown(pedal, { finger, at, state }) {
  if (pedal.finger !== null) return { pedal };
  if (at - pedal.downAt < BOUNCE_MS) return { pedal: { ...pedal, finger, holdsAt: holdTime(pedal) } };
  if (at - pedal.upAt < LIFT_BOUNCE_MS) return { pedal };

  const press = { finger, downAt: at, pressedIn: state };
  const pressed = { ...pedal, ...press, holdsAt: holdTime(press) };
  if (at < pedal.deafUntil) return { pedal: pressed };
  const isDoubleTap =
    pedal.pressedIn === 'stopped' && state === 'playing' && at - pedal.downAt <= DOUBLE_TAP_MS;
  return isDoubleTap
    ? { pedal: { ...pressed, holdsAt: null }, gesture: 'doubleTap' }
    : { pedal: pressed, gesture: 'tap' };
}

export function stillDown(pedal, { at }) {
  if (pedal.holdsAt === null || at < pedal.holdsAt) return { pedal };
  return { pedal: { ...pedal, holdsAt: null }, gesture: 'hold' };
}

export function touchUp(pedal, { finger, at }) {
  if (finger !== pedal.finger) return { pedal };
  const gesture = stillDown(pedal, { at }).gesture ?? 'release';
  return { pedal: { ...pedal, finger: null, upAt: at, holdsAt: null }, gesture };
}

export const autoClosed = (pedal, { at }) => ({ pedal: { ...pedal, deafUntil: at + AFTER_AUTO_CLOSE_MS } });
