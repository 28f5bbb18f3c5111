import { openMicrophone } from './microphone.js';

const SCHEDULING_MARGIN_FRAMES = 256;

export function createBrowserSoundDevice() {
  let onLost;

  return {
    onInterrupted: (listener) => (onLost = listener),

    async openOutput(sampleRate) {
      const context = new AudioContext({ sampleRate, latencyHint: 'interactive' });
      const outputDelayMs = () => 1000 * (context.baseLatency + (context.outputLatency ?? 0));
      context.onstatechange = () => {
        if (context.currentTime > 0 && ['suspended', 'interrupted'].includes(context.state)) onLost();
      };
      context.resume();

      return {
        context,
        // The browser renders a whole hardware buffer at once, and may be about to.
        leadFrames: Math.round(context.baseLatency * context.sampleRate) + SCHEDULING_MARGIN_FRAMES,
        secondsAt: (frame) => frame / context.sampleRate,
        outputDelayMs,
        openInput: (onSamples) => openMicrophone(context, { onSamples, onLost, outputDelayMs }),
        close: () => context.close(),
      };
    },
  };
}
