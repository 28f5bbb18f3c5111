// Measuring the round trip as a player would, and then where an overdub lands.

import assert from 'node:assert/strict';

import { framesToMs, wrap } from '../../../src/lib/dsp/frames.js';
import { startRig } from '../rig.js';
import { framesAbove, impulse } from '../signals.js';

export async function measure(rig) {
  rig.room.setBleed(0.3);
  const startedAt = performance.now();
  const result = await rig.until(rig.looper.measureLatency());
  assert.ok(performance.now() - startedAt < 5000);
  rig.room.setBleed(0);
  return result;
}

export const circularDistance = (a, b, length) => Math.min(wrap(a - b, length), wrap(b - a, length));

/** Plays a tick along with what is heard at `loopFrame`, and returns how many ms off it lands. */
export async function overdubError(rig, roundTripMs, loopFrame) {
  const { lengthFrames } = rig.session;
  const [marker] = framesAbove(await rig.listenToLap(), 0.01);
  const intoLap = wrap(marker - rig.markerFrame + loopFrame, lengthFrames);
  rig.room.play(impulse(), rig.nextLap() + intoLap + rig.frames(roundTripMs));
  await rig.take(2500);
  const [landed] = framesAbove(await rig.listenToLap(), 0.3);
  rig.looper.send({ type: 'undo' });
  return framesToMs(
    circularDistance(landed - marker + rig.markerFrame, loopFrame, lengthFrames),
    rig.room.rate,
  );
}

export async function startMeasuredLoop(platform, roundTripMs) {
  const rig = await startRig(platform, { roundTripMs, options: { latencyMs: 77 } });
  const { latencyMs, problem } = await measure(rig);
  assert.equal(problem, undefined);
  rig.options.latencyMs = latencyMs;
  await rig.take(1000, impulse(12000, 0.1));
  [rig.markerFrame] = framesAbove(await rig.listenToLap(), 0.01);
  return rig;
}
