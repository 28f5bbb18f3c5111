import { circleOf } from '../src/lib/dsp/circle.js';
import { midiToHz, phrase } from './guitar.js';

const EIGHTH_SECONDS = 0.3;
// Two bars in E minor at 100 BPM, as [eighth, MIDI note, eighths held].
const RIFF = [[0, 40, 2], [2, 52, 1], [3, 55, 1], [4, 57, 2], [6, 59, 1], [7, 57, 1], [8, 43, 2], [10, 55, 2], [12, 50, 1], [13, 52, 1], [14, 47, 2]]; // prettier-ignore
const DELIVER_EVERY_MS = 10;

function playRiff(context, onSamples) {
  const { sampleRate } = context;
  const notes = RIFF.map(([eighth, midi, held]) => ({
    at: eighth * EIGHTH_SECONDS,
    hz: midiToHz(midi),
    seconds: held * EIGHTH_SECONDS,
  }));
  const riff = circleOf(phrase(notes, { seconds: 16 * EIGHTH_SECONDS, sampleRate }));
  const clockFrame = () => Math.round(context.currentTime * sampleRate);
  const firstFrame = clockFrame();
  let delivered = 0;
  const timer = setInterval(() => {
    const samples = new Float32Array(clockFrame() - firstFrame - delivered);
    riff.read(samples, delivered);
    onSamples(samples, delivered);
    delivered += samples.length;
  }, DELIVER_EVERY_MS);

  return {
    name: 'Demo guitar',
    latencyMs: () => 0,
    clockOffset: () => firstFrame,
    close: () => clearInterval(timer),
  };
}

/** The platform, with a synthesised guitar in place of its microphone. */
export function withDemoInput(platform) {
  return {
    ...platform,
    permission: { check: async () => 'undetermined', request: async () => 'granted' },
    device: {
      ...platform.device,
      async openOutput(sampleRate) {
        const output = await platform.device.openOutput(sampleRate);
        return { ...output, openInput: async (onSamples) => playRiff(output.context, onSamples) };
      },
    },
  };
}
