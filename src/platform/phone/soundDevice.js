import { msToFrames } from '../../lib/dsp/frames.js';
import { openMicrophone } from './microphone.js';
import { watchRoute } from './route.js';

// Measurement mode turns voice processing off. A2DP, unlike a headset's own microphone, is full range.
const SESSION = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};
// An iPhone renders up to 23 ms at once, and may be about to.
const LEAD_MS = 30;
// The library truncates times to frames, so an exact time can land one frame early.
const NUDGE_FRAMES = 0.25;

/**
 * The sound device over react-native-audio-api. It reports an interruption with its cause: 'focus'
 * (a call or another app), 'route' (another device) or 'input' (the microphone died).
 */
export function createPhoneSoundDevice(audioApi, os) {
  const { AudioContext, AudioManager } = audioApi;
  let interrupt;

  async function openOutput(sampleRate) {
    const onFocusChange = ({ type }) => type === 'began' && interrupt('focus');
    const subscriptions = [AudioManager.addSystemEventListener('interruption', onFocusChange)];
    let context;

    async function close() {
      subscriptions.forEach((subscription) => subscription.remove());
      await context?.close();
      AudioManager.observeAudioInterruptions(false);
      // This only lets other apps play again, so a refusal must not keep ours from reopening.
      await Promise.allSettled([AudioManager.setAudioSessionActivity(false)]);
    }

    try {
      AudioManager.setAudioSessionOptions(SESSION);
      // On Android this is the request for audio focus.
      AudioManager.observeAudioInterruptions(true);
      // An iPhone knows its route and rate only once the session is active.
      await AudioManager.setAudioSessionActivity(true);
      context = new AudioContext({ sampleRate });
      await context.resume();
      subscriptions.push(await watchRoute(AudioManager, os, () => interrupt('route')));
    } catch (error) {
      await close();
      throw error;
    }

    return {
      context,
      leadFrames: msToFrames(LEAD_MS, context.sampleRate),
      secondsAt: (frame) => (frame + NUDGE_FRAMES) / context.sampleRate,
      outputDelayMs: () => null,
      openInput: (onSamples) =>
        openMicrophone(audioApi, context, { onSamples, onLost: () => interrupt('input') }),
      close,
    };
  }

  return { openOutput, onInterrupted: (listener) => (interrupt = listener) };
}
