import { closeStream, openStream } from './microphone.js';

export const permission = {
  async check() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  // A browser asks only as a stream opens. A refusal rejects, with its reason.
  async request() {
    closeStream(await openStream());
    return 'granted';
  },
};
