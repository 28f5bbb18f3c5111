import { InputError } from '../audio/InputError.js';

/**
 * The permission flow. Its status is 'off', 'on', or why the microphone cannot be had: 'denied',
 * 'noInput' or 'busy'.
 */
export function createMicrophone({ engine, permission, onStatus, onOpened }) {
  let isGranted = false;
  let isAsking = false;
  let closings = 0;

  async function ask() {
    isAsking = true;
    try {
      return await permission.request();
    } finally {
      isAsking = false;
    }
  }

  async function open(learnPermission) {
    const closingsBefore = closings;
    try {
      const answer = isGranted ? 'granted' : await learnPermission();
      if (answer === 'denied') throw new InputError('denied');
      isGranted ||= answer === 'granted';
      const input = isGranted && closings === closingsBefore && (await engine.openInput());
      if (input) onOpened({ name: input.name, latencyMs: input.latencyMs() });
      onStatus(engine.isListening() ? 'on' : 'off');
    } catch (error) {
      if (error.reason === 'denied') isGranted = false;
      onStatus(error.reason ?? 'busy');
    }
    return engine.isListening();
  }

  return {
    /** Opens it, asking the player first if need be. Resolves to whether it is open. */
    acquire: () => open(ask),
    /** Opens it only if the player has already agreed. */
    reopen: () => open(permission.check),
    close() {
      closings++;
      if (engine.isListening()) onStatus('off');
      engine.closeInput();
    },
    isAsking: () => isAsking,
  };
}
