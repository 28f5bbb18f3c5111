import { msToFrames } from '../../lib/dsp/frames.js';
import { pause } from '../../lib/slices.js';
import { openMicrophone } from './microphone.js';
import { watchProgress } from './polling.js';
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
// Nothing reports an output that has died, and a Bluetooth one can take two seconds to wake.
const DEAD_AFTER_MS = 3000;

/** Android runs no timers in the background, so there the end of a silent source times the wait. */
async function playOut(context, ms) {
  const silence = context.createBufferSource();
  silence.buffer = context.createBuffer(1, msToFrames(ms, context.sampleRate), context.sampleRate);
  const ended = new Promise((resolve) => (silence.onEnded = resolve));
  silence.connect(context.destination);
  silence.start(context.currentTime);
  await Promise.race([ended, pause(ms)]);
  // The library can crash on a listener that is left to the garbage collector.
  silence.onEnded = null;
}

/**
 * The sound device over react-native-audio-api. Each output reports one interruption at most, with its
 * cause: 'focus' (a call or another app), 'route' (another device), or 'input' or 'output' (it died).
 */
export function createPhoneSoundDevice(audioApi, os) {
  const { AudioContext, AudioManager } = audioApi;
  let onInterrupted;

  async function openOutput(sampleRate) {
    const onFocusChange = ({ type }) => type === 'began' && interrupt('focus');
    const subscriptions = [AudioManager.addSystemEventListener('interruption', onFocusChange)];
    let isInterrupted = false;
    let context;
    let route;

    function interrupt(cause) {
      if (isInterrupted) return;
      isInterrupted = true;
      onInterrupted(cause);
    }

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
      route = await watchRoute(AudioManager, os, () => interrupt('route'));
    } catch (error) {
      await close();
      throw error;
    }
    const readClock = () => context.currentTime;
    subscriptions.push(
      route,
      watchProgress(readClock, DEAD_AFTER_MS, () => interrupt('output')),
    );

    return {
      context,
      leadFrames: msToFrames(LEAD_MS, context.sampleRate),
      secondsAt: (frame) => (frame + NUDGE_FRAMES) / context.sampleRate,
      outputDelayMs: () => null,
      async openInput(onSamples) {
        // An input that was plugged in a moment ago is the one being opened, and no reason to stop.
        await route.refresh();
        return openMicrophone(audioApi, context, { onSamples, onLost: () => interrupt('input') });
      },
      playOut: (ms) => playOut(context, ms),
      close,
    };
  }

  return { openOutput, onInterrupted: (listener) => (onInterrupted = listener) };
}
