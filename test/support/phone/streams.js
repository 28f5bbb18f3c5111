// The native streams under react-native-audio-api, on the wall clock of `performance.now()`.

import { framesToMs, msToFrames } from '../../../src/lib/dsp/frames.js';
import { createAudioGraph } from '../audioGraph.js';
import { createRoom } from '../room.js';

const RENDER_QUANTUM = 128;
// Long enough for a prompt input event to overtake the render of its own cycle.
const RENDER_MS = 0.5;

const roundDown = (frames, unit) => Math.floor(frames / unit) * unit;

/** Its clock moves a hardware buffer at a time, and a start inside the buffer in progress is late. */
export function createOutputStream(sampleRate, { bufferMs, roundTripMs }) {
  const graph = createAudioGraph(sampleRate, Math.trunc);
  const room = createRoom(sampleRate, roundTripMs);
  const bufferFrames = msToFrames(bufferMs, sampleRate);
  let originMs = Infinity;

  return {
    nodes: graph.context,
    room,
    bufferFrames,
    msAt: (frame) => originMs + framesToMs(frame, sampleRate),
    halt: () => (originMs = Infinity),
    runIn: (ms) =>
      (originMs = Math.min(originMs, performance.now() + ms - framesToMs(room.frame(), sampleRate))),

    clockFrame() {
      const begun = Math.max(0, room.frame() - msToFrames(RENDER_MS, sampleRate));
      return roundDown(roundDown(begun, bufferFrames), RENDER_QUANTUM);
    },

    /** Plays up to a moment, and returns what reached the microphone meanwhile. */
    playUntil: (ms) =>
      room.exchange(graph.render(Math.max(0, msToFrames(ms - originMs, sampleRate) - room.frame()))),
  };
}

/**
 * Cuts the room's sound from `firstFrame` on into chunks, and calls `onChunk(samples, readyAtMs)`.
 * A chunk is ready when the hardware buffer that ends it is. Nothing shows that frames were lost.
 */
export function createInputStream(output, { firstFrame, chunkFrames, driftPpm }, onChunk) {
  let chunk = new Float32Array(chunkFrames);
  let filled = 0;
  let captured = 0;
  let slipped = 0;
  let next = firstFrame;

  function finishChunk() {
    captured += chunkFrames;
    const restOfBuffer = -roundDown(-captured, output.bufferFrames) - captured;
    onChunk(chunk, output.msAt(next + restOfBuffer));
    // A fast microphone gains a frame now and then, and a slow one loses one.
    const slip = Math.trunc((captured * driftPpm) / 1e6) - slipped;
    slipped += slip;
    [chunk, filled, next] = [new Float32Array(chunkFrames), Math.max(0, slip), next + Math.max(0, -slip)];
  }

  return {
    lose: (ms) => (next += msToFrames(ms, output.room.rate)),

    hear(samples) {
      const end = output.room.frame();
      while (next < end) {
        const from = samples.length - (end - next);
        const frames = Math.min(chunkFrames - filled, end - next);
        chunk.set(samples.subarray(from, from + frames), filled);
        filled += frames;
        next += frames;
        if (filled === chunkFrames) finishChunk();
      }
    },
  };
}
