import { InputError } from '../../lib/audio/InputError.js';
import { createClockOffset } from './clockOffset.js';
import { poll, watchProgress } from './polling.js';
import { inputName } from './route.js';

const CHUNK_FRAMES = 512;
// The first chunks may have waited out a stall, so none is passed on until prompt ones have come.
const WARM_UP_MS = 60;
// Timers fire with the screen's frames, so this is one for each at 60 Hz.
const TICK_MS = 13;
const DEAD_AFTER_MS = 1000;

function toMono(buffer) {
  const [left, right] = [buffer.getChannelData(0), buffer.getChannelData(1)];
  for (let i = 0, frames = left.length; i < frames; i++) left[i] = (left[i] + right[i]) / 2;
  return left;
}

const fadedIn = (samples) => samples.map((sample, i) => (sample * i) / samples.length);
const fadedOut = (samples) => samples.map((sample, i) => sample * (1 - i / samples.length));

async function reasonForRefusal(AudioManager) {
  if ((await AudioManager.checkRecordingPermissions()) !== 'Granted') return 'denied';
  return (await AudioManager.getDevicesInfo()).availableInputs.length ? 'busy' : 'noInput';
}

export async function openMicrophone({ AudioRecorder, AudioManager }, context, { onSamples, onLost }) {
  const name = inputName(await AudioManager.getDevicesInfo());
  const recorder = new AudioRecorder();
  const offset = createClockOffset(context);
  const subscriptions = [];
  let warmAtMs;
  let received = 0;
  let nextFrame = 0;
  let dropped = 0;

  function passOn({ buffer, numFrames }) {
    if (!received) {
      warmAtMs = performance.now() + WARM_UP_MS;
      subscriptions.push(watchProgress(() => received, DEAD_AFTER_MS, onLost));
    }
    const followsGap = dropped > 0;
    received += numFrames;
    dropped = offset.noteInputUpTo(received);
    if (performance.now() < warmAtMs) return;

    // A gap as long as a dropout brings the rest of an open take back into time.
    const frame = nextFrame;
    nextFrame += numFrames + dropped;
    const samples = followsGap ? fadedIn(toMono(buffer)) : toMono(buffer);
    onSamples(dropped ? fadedOut(samples) : samples, frame);
  }

  // Asked for one channel, an iPhone would keep only the left input of an interface.
  recorder.onAudioReady(
    { sampleRate: context.sampleRate, bufferLength: CHUNK_FRAMES, channelCount: 2 },
    passOn,
  );
  const { status, message } = await recorder.start();
  if (status === 'error') {
    recorder.clearOnAudioReady();
    // On an iPhone a failed start leaves playback stopped as well.
    await context.resume().catch(onLost);
    throw new InputError(await reasonForRefusal(AudioManager), new Error(message));
  }
  recorder.onError(onLost);
  subscriptions.push(poll(TICK_MS, offset.tick));

  return {
    name,
    latencyMs: () => null,
    clockOffset: () => offset.frames() + received - nextFrame,
    async close() {
      subscriptions.forEach((subscription) => subscription.remove());
      recorder.clearOnError();
      recorder.clearOnAudioReady();
      await recorder.stop();
    },
  };
}
