import pLimit from 'p-limit';

import { openCapture } from './capture.js';
import { createClock } from './clock.js';
import { createPlayer } from './player.js';

// A headset's 16 kHz would dull a loop for good, and 192 kHz would not fit in memory.
const LOOP_RATES = [48000, 44100];
const FADE_OUT_GRACE_MS = 120;

/**
 * Opens and closes a sound device (see docs/sound.md) to match what is asked of it, one step at a
 * time. The open line is `{ output, sampleRate, clock, player }`.
 */
export function createConnection(device, settledUntil) {
  const inTurn = pLimit(1);
  const wanted = { output: false, input: false, sampleRate: undefined, generation: 0 };
  let line = null;
  let capture = null;

  const isUsable = () =>
    line?.generation === wanted.generation && (wanted.sampleRate ?? line.sampleRate) === line.sampleRate;

  async function openLine(sampleRate) {
    const { generation } = wanted;
    const output = await device.openOutput(sampleRate);
    if (!sampleRate && !LOOP_RATES.includes(output.context.sampleRate)) {
      await output.close();
      return openLine(LOOP_RATES[0]);
    }
    const clock = createClock(output.context);
    const player = createPlayer({ output, clock }, settledUntil);
    return { output, clock, player, generation, sampleRate: output.context.sampleRate };
  }

  async function closeUnwanted() {
    if (capture && !(wanted.input && isUsable())) {
      const closing = capture;
      capture = null;
      await closing.close();
    }
    if (line && !capture && !isUsable()) {
      const closing = line;
      line = null;
      closing.player.stop();
      await closing.output.playOut(FADE_OUT_GRACE_MS);
      await closing.output.close();
    }
  }

  function request(changes) {
    Object.assign(wanted, changes);
    return inTurn(async () => {
      await closeUnwanted();
      try {
        if (wanted.output) line ??= await openLine(wanted.sampleRate);
        if (wanted.input && isUsable()) capture ??= await openCapture(line.output, line.clock);
      } catch (error) {
        wanted.input = false;
        throw error;
      }
    });
  }

  return {
    request,
    close: () => request({ output: false, input: false, generation: wanted.generation + 1 }),
    line: () => (isUsable() ? line : null),
    capture: () => (isUsable() && wanted.input ? capture : null),
  };
}
