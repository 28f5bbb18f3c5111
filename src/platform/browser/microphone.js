import { InputError } from '../../lib/audio/InputError.js';

const REASONS = { NotAllowedError: 'denied', SecurityError: 'denied', NotFoundError: 'noInput' };

// Text, since the bundler would rewrite a function into something that a worklet cannot run.
const PROCESSOR = `
const CHUNK_FRAMES = 512;
registerProcessor('riffwheel-capture', class extends AudioWorkletProcessor {
  chunk = new Float32Array(CHUNK_FRAMES);
  filled = 0;
  nextFrame = 0;
  isOpen = true;

  constructor() {
    super();
    this.port.onmessage = () => (this.isOpen = false);
  }

  process([[input]], [[output]]) {
    // currentFrame can be stale for a block while the page connects nodes.
    this.nextFrame = Math.max(currentFrame, this.nextFrame) + output.length;
    this.chunk.set(input ?? output, this.filled);
    this.filled += output.length;
    if (this.filled === CHUNK_FRAMES) {
      this.port.postMessage({ samples: this.chunk, frame: this.nextFrame - CHUNK_FRAMES });
      this.filled = 0;
    }
    return this.isOpen;
  }
});`;

// One address, so that a context loads the processor only once.
const PROCESSOR_URL = URL.createObjectURL(new Blob([PROCESSOR], { type: 'text/javascript' }));

export async function openStream() {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: false, autoGainControl: false, noiseSuppression: false, channelCount: 2 },
    });
  } catch (error) {
    throw new InputError(REASONS[error.name] ?? 'busy', error);
  }
}

export const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

async function soundDeviceNames() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return `${devices.filter(({ kind }) => kind !== 'videoinput').map(({ label }) => label)}`;
}

export async function openMicrophone(context, { onSamples, onLost, outputDelayMs }) {
  await context.audioWorklet.addModule(PROCESSOR_URL);
  const stream = await openStream();
  const [track] = stream.getAudioTracks();
  const devicesAtStart = await soundDeviceNames();

  const source = context.createMediaStreamSource(stream);
  // Mixed down to one channel, so a guitar in either input of an interface is heard.
  const capture = new AudioWorkletNode(context, 'riffwheel-capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  let firstFrame;
  capture.port.onmessage = ({ data }) => onSamples(data.samples, data.frame - (firstFrame ??= data.frame));
  source.connect(capture).connect(context.destination);

  track.onended = () => onLost('route');
  navigator.mediaDevices.ondevicechange = async () =>
    (await soundDeviceNames()) !== devicesAtStart && onLost('route');

  return {
    name: track.label,
    latencyMs: () => outputDelayMs() + 1000 * (track.getSettings().latency ?? 0),
    clockOffset: () => firstFrame,
    close() {
      navigator.mediaDevices.ondevicechange = capture.port.onmessage = null;
      capture.port.postMessage('close');
      source.disconnect();
      capture.disconnect();
      closeStream(stream);
    },
  };
}
