import assert from 'node:assert/strict';
import { it } from 'node:test';

import { framesToMs } from '../../src/lib/dsp/frames.js';
import { overdubError, startMeasuredLoop } from '../support/phone/overdubs.js';
import { describeOnEachPhone } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, impulse, largestStep, peakOf } from '../support/signals.js';

const steadyLevel = (frames) => new Float32Array(frames).fill(0.25);
const lowestOf = (samples) => samples.reduce((lowest, sample) => Math.min(lowest, sample));

describeOnEachPhone('the microphone', (phone) => {
  for (const lostMs of [8, 21, 200]) {
    it(`brings a take back into time after ${lostMs} ms of dropped input, and the next take too`, async (t) => {
      const rig = await startMeasuredLoop(phone, 23);
      const first = rig.nextLap() + rig.frames(23);
      rig.room.play(impulse(6000), first);
      rig.room.play(impulse(30000), first + 3 * rig.session.lengthFrames);
      await rig.tap();
      await rig.listen(1, first + 9600);
      rig.hardware.input.lose(lostMs);
      await rig.run(3600);
      await rig.tap();

      const [before, after] = framesAbove(await rig.listenToLap(), 0.3);
      rig.looper.send({ type: 'undo' });
      const errors = [before - 6000, after - 30000].map((frames) => Math.abs(framesToMs(frames, 48000)));
      const worst = Math.max(...errors, await overdubError(rig, 23, 24000));
      t.diagnostic(`off by ${worst.toFixed(2)} ms`);
      assert.ok(worst <= phone.slackMs);
    });
  }

  it('fades into and out of the gap that makes up for dropped input', async () => {
    const rig = await startRig(phone, { warmUpMs: 2000 });
    rig.room.play(steadyLevel(rig.frames(5000)), rig.room.frame());
    await rig.run(100);
    await rig.tap();
    rig.hardware.input.lose(50);
    await rig.run(3500);
    await rig.tap();
    const lap = await rig.listenToLap();
    const silentMs = framesToMs(lap.length - framesAbove(lap, 0).length, 48000);
    assert.ok(Math.abs(silentMs - 50) <= phone.slackMs, `${silentMs} ms`);
    assert.ok(largestStep(lap) < 0.001);
  });

  it('takes no run of stalls for dropped input', async () => {
    const rig = await startRig(phone);
    rig.room.play(steadyLevel(rig.frames(32_000)), rig.room.frame());
    await rig.run(100);
    await rig.tap();
    for (let run = 0; run < 5; run++) {
      await rig.run(2018);
      // In step with the chunks, so that every reading of a run is equally stale.
      for (let stall = 0; stall < 12; stall++) await rig.stall(319);
    }
    await rig.tap();
    assert.ok(lowestOf(await rig.listenToLap()) > 0.199);
  });

  const ROUGH_HARDWARE = {
    'a microphone 100 ppm fast': { driftPpm: 100 },
    'a microphone 100 ppm slow': { driftPpm: -100 },
    'hardware buffers of 20 ms': { bufferMs: 20 },
    'hardware buffers of 43 ms': { bufferMs: 2048 / 48 },
    'events 10 ms late on average': { jitterMs: 10 },
  };
  for (const [name, traits] of Object.entries(ROUGH_HARDWARE)) {
    it(`lands an overdub in time after two minutes with ${name}`, async (t) => {
      const rig = await startMeasuredLoop(phone.having(traits), 120);
      await rig.run(115_000, 200);
      await rig.run(5000);
      const error = await overdubError(rig, 120, 24000);
      t.diagnostic(`off by ${error.toFixed(2)} ms`);
      assert.ok(error <= phone.slackMs);
    });
  }

  for (const guitarChannel of [0, 1]) {
    it(`hears a guitar in input ${guitarChannel + 1} of an interface`, async () => {
      const rig = await startRig(phone);
      rig.hardware.accessory = { guitarChannel };
      await rig.take(600, impulse(4800, 0.5));
      assert.equal(peakOf(await rig.listenToLap()), Math.fround(0.2));
    });
  }
});
