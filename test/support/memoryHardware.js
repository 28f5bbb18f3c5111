import { InputError } from '../../src/lib/audio/InputError.js';
import { pause } from '../../src/lib/slices.js';
import { createAudioGraph } from './audioGraph.js';
import { createRoom } from './room.js';

const RENDER_QUANTUM = 128;

/** A sound device in memory, with the controls that a rig runs it by. */
export function createMemoryHardware({ sampleRate: hardwareRate, roundTripMs }) {
  let running = null;
  let notifyInterrupted;

  async function openOutput(sampleRate = hardwareRate) {
    const { context, render } = createAudioGraph(sampleRate);
    const line = { render, openedAt: performance.now(), undelivered: [], onSamples: null };
    hardware.room = createRoom(sampleRate, roundTripMs);
    running = line;
    return {
      context,
      leadFrames: 4 * RENDER_QUANTUM,
      secondsAt: (frame) => frame / sampleRate,
      outputDelayMs: () => 0,
      playOut: pause,
      close: async () => (running = null),
      async openInput(onSamples) {
        if (hardware.inputProblem) throw new InputError(hardware.inputProblem);
        const firstFrame = hardware.room.frame();
        Object.assign(line, { onSamples, firstFrame, undelivered: [] });
        return {
          name: 'Memory input',
          latencyMs: () => null,
          clockOffset: () => firstFrame,
          close: async () => (line.onSamples = null),
        };
      },
    };
  }

  const hardware = {
    device: { openOutput, onInterrupted: (listener) => (notifyInterrupted = listener) },
    /** The room of the latest audio context. */
    room: null,
    inputProblem: null,
    isListening: () => Boolean(running?.onSamples),
    interrupt: () => notifyInterrupted(),

    /** Runs the audio thread up to a moment of `performance.now()`. */
    renderUntil(ms) {
      if (!running) return;
      const { room } = hardware;
      const due = Math.floor(((ms - running.openedAt) * room.rate) / 1000 / RENDER_QUANTUM) * RENDER_QUANTUM;
      const frame = room.frame();
      const samples = room.exchange(running.render(due - frame));
      if (running.onSamples && samples.length)
        running.undelivered.push([samples, frame - running.firstFrame]);
    },

    /** Hands the JS thread the input that is waiting for it. */
    deliver: () => running?.undelivered.splice(0).forEach((chunk) => running?.onSamples?.(...chunk)),
  };
  return hardware;
}
