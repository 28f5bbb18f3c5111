import { InputError } from '../../lib/audio/InputError.js';
import { createClockOffset } from './clockOffset.js';

const CHUNK_FRAMES = 512;
// The first chunks may have waited out a stall, so none is passed on until prompt ones have come.
const WARM_UP_MS = 60;
// The clock is also read out of step with the input, to catch it just after it moves.
const TICK_MS = 13;
// Counted in ticks, since a stalled JS thread hears nothing either.
const TICKS_UNTIL_DEAD = 60;

function toMono(buffer) {
  const [left, right] = [buffer.getChannelData(0), buffer.getChannelData(1)];
  for (let i = 0, frames = left.length; i < frames; i++) left[i] = (left[i] + right[i]) / 2;
  return left;
}

async function reasonForRefusal(AudioManager) {
  if ((await AudioManager.checkRecordingPermissions()) !== 'Granted') return 'denied';
  return (await AudioManager.getDevicesInfo()).availableInputs.length ? 'busy' : 'noInput';
}

export async function openMicrophone({ AudioRecorder, AudioManager }, context, { onSamples, onLost }) {
  const { currentInputs } = await AudioManager.getDevicesInfo();
  const recorder = new AudioRecorder();
  const offset = createClockOffset(context);
  let warmAtMs;
  let received = 0;
  let skipped = 0;
  let quietTicks = 0;

  // Asked for one channel, an iPhone would keep only the left input of an interface.
  const format = { sampleRate: context.sampleRate, bufferLength: CHUNK_FRAMES, channelCount: 2 };
  recorder.onAudioReady(format, ({ buffer, numFrames }) => {
    const micFrame = received - skipped;
    received += numFrames;
    quietTicks = 0;
    offset.noteInputUpTo(received);
    warmAtMs ??= performance.now() + WARM_UP_MS;
    if (performance.now() < warmAtMs) skipped = received;
    else onSamples(toMono(buffer), micFrame);
  });

  const { status, message } = await recorder.start();
  if (status === 'error') {
    recorder.clearOnAudioReady();
    // On an iPhone a failed start leaves playback stopped as well.
    await context.resume().catch(onLost);
    throw new InputError(await reasonForRefusal(AudioManager), new Error(message));
  }

  recorder.onError(onLost);
  const ticker = setInterval(() => {
    offset.noteClock();
    if (received && ++quietTicks === TICKS_UNTIL_DEAD) onLost();
  }, TICK_MS);

  return {
    name: currentInputs[0]?.name ?? '',
    latencyMs: () => null,
    clockOffset: () => offset.frames() + skipped,
    async close() {
      clearInterval(ticker);
      recorder.clearOnError();
      recorder.clearOnAudioReady();
      await recorder.stop();
    },
  };
}
