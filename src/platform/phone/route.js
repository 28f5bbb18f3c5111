import { poll } from './polling.js';

const POLL_MS = 250;
const PLUGGINGS = ['NewDeviceAvailable', 'OldDeviceUnavailable'];
// In the order that Android chooses among them. The numbers are its types for USB headsets and devices.
const ANDROID_INPUTS = ['Wired Headset', 'Other (22)', 'Other (11)', 'Built-in Mic'];

/** Android lists only what is plugged in, so there the input in use is inferred. */
export function inputName({ currentInputs, availableInputs }) {
  const likely = ANDROID_INPUTS.flatMap((kind) =>
    availableInputs.filter(({ category }) => category === kind),
  );
  return (currentInputs[0] ?? likely[0])?.name ?? '';
}

/** Calls `onChange` when sound moves to another device. Resolves to a subscription. */
export async function watchRoute(AudioManager, os, onChange) {
  const lists = os === 'ios' ? ['currentInputs', 'currentOutputs'] : ['availableInputs', 'availableOutputs'];
  let route;
  let isWatching = true;

  async function refresh() {
    const devices = await AudioManager.getDevicesInfo();
    route = `${lists.flatMap((list) => devices[list].map(({ id }) => id)).sort()}`;
  }

  async function compare({ reason } = {}) {
    const before = route;
    await refresh();
    // Setting up our own session is announced as a change of category, some time afterwards.
    const hasMoved = PLUGGINGS.includes(reason) || (route !== before && reason !== 'CategoryChange');
    if (hasMoved && isWatching) onChange();
  }

  await refresh();
  // Android moves its streams to the new device without a word.
  const changes =
    os === 'ios' ? AudioManager.addSystemEventListener('routeChange', compare) : poll(POLL_MS, compare);

  return {
    /** Takes the devices as they are now for granted. */
    refresh,
    remove() {
      isWatching = false;
      changes.remove();
    },
  };
}
