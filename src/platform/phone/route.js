const POLL_MS = 250;
const PLUGGINGS = ['NewDeviceAvailable', 'OldDeviceUnavailable'];

/** Calls `onChange` when sound moves to another device. Resolves to a subscription. */
export async function watchRoute(AudioManager, os, onChange) {
  // Android names no devices in use, only those that are plugged in.
  const lists = os === 'ios' ? ['currentInputs', 'currentOutputs'] : ['availableInputs', 'availableOutputs'];

  async function readRoute() {
    const devices = await AudioManager.getDevicesInfo();
    return `${lists.flatMap((list) => devices[list].map(({ id }) => id)).sort()}`;
  }

  let route = await readRoute();
  let isWatching = true;

  async function compare({ reason } = {}) {
    const before = route;
    route = await readRoute();
    // Setting up our own session is announced as a change of category, some time afterwards.
    const hasMoved = PLUGGINGS.includes(reason) || (route !== before && reason !== 'CategoryChange');
    if (hasMoved && isWatching) onChange();
  }

  // Android moves its streams to the new device without a word.
  const poll = os === 'ios' ? undefined : setInterval(compare, POLL_MS);
  const announcements = AudioManager.addSystemEventListener('routeChange', compare);

  return {
    remove() {
      isWatching = false;
      clearInterval(poll);
      announcements.remove();
    },
  };
}
