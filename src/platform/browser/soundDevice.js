import { pause } from '../../lib/slices.js';
import { closeStream, openMicrophone, openStream } from './microphone.js';

const SCHEDULING_MARGIN_FRAMES = 256;

async function startContext(sampleRate) {
  // Until it has been tapped, a page may start sound only while a microphone is open.
  const stream = navigator.userActivation.hasBeenActive ? null : await openStream();
  const context = new AudioContext({ sampleRate, latencyHint: 'interactive' });
  context.resume();
  if (stream) closeStream(stream);
  return context;
}

export function createBrowserSoundDevice() {
  let onLost;

  return {
    onInterrupted: (listener) => (onLost = listener),

    async openOutput(sampleRate) {
      const context = await startContext(sampleRate);
      const outputDelayMs = () => 1000 * (context.baseLatency + (context.outputLatency ?? 0));
      context.onstatechange = () => {
        if (context.currentTime > 0 && ['suspended', 'interrupted'].includes(context.state)) onLost();
      };

      return {
        context,
        // The browser renders a whole hardware buffer at once, and may be about to.
        leadFrames: Math.round(context.baseLatency * context.sampleRate) + SCHEDULING_MARGIN_FRAMES,
        secondsAt: (frame) => frame / context.sampleRate,
        outputDelayMs,
        openInput: (onSamples) => openMicrophone(context, { onSamples, onLost, outputDelayMs }),
        playOut: pause,
        close: () => context.close(),
      };
    },
  };
}
