import assert from 'node:assert/strict';
import { it } from 'node:test';

import { framesToMs } from '../../src/lib/dsp/frames.js';
import { PEAK_POINTS } from '../../src/lib/dsp/peaks.js';
import { pause } from '../../src/lib/slices.js';
import { circularDistance, measure, overdubError, startMeasuredLoop } from '../support/phone/overdubs.js';
import { describeOnEachPlatform } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, impulse, largestDifference, sine } from '../support/signals.js';

describeOnEachPlatform('timing', (platform) => {
  for (const roundTripMs of [0, 23, 120, 300]) {
    it(`lands overdubs in time after measuring a round trip of ${roundTripMs} ms`, async (t) => {
      const rig = await startMeasuredLoop(platform, roundTripMs);
      const errors = [];
      for (const loopFrame of [24000, 100, rig.session.lengthFrames - 100]) {
        errors.push(await overdubError(rig, roundTripMs, loopFrame));
      }
      rig.hardware.interrupt();
      await rig.run(500);
      rig.looper.enterForeground();
      await rig.resumeAndListen();
      const afterRestart = await overdubError(rig, roundTripMs, 24000);
      t.diagnostic(
        `off by ${Math.max(...errors).toFixed(2)} ms, and ${afterRestart.toFixed(2)} ms after a restart`,
      );
      assert.ok(Math.max(...errors) <= platform.slackMs && afterRestart <= platform.slackAfterRestartMs);
    });
  }

  it('is still in time after an hour', async (t) => {
    const rig = await startMeasuredLoop(platform, 120);
    await rig.run(3_590_000, 400);
    await rig.run(10_000);
    assert.deepEqual(framesAbove(await rig.listenToLap(), 0.01), [rig.markerFrame]);
    const error = await overdubError(rig, 120, 24000);
    t.diagnostic(`off by ${error.toFixed(2)} ms`);
    assert.ok(error <= platform.slackMs);
  });

  it('measures nothing when the chirps are not heard, or come too late', async () => {
    const silent = await startRig(platform);
    assert.deepEqual(await silent.until(silent.looper.measureLatency()), { problem: 'unheard' });
    assert.deepEqual(await measure(await startRig(platform, { roundTripMs: 400 })), { problem: 'tooLate' });
  });

  for (const isPressFirst of [true, false]) {
    it(`keeps a take whole when presses wait out a stall, ${isPressFirst ? 'before' : 'after'} the input`, async () => {
      const rig = await startRig(platform);
      async function stalledTap() {
        const at = performance.now();
        const press = () => [rig.looper.press('finger', at), rig.looper.release('finger', at + 80)];
        await rig.stall(300, isPressFirst ? press : undefined);
        if (!isPressFirst) press();
      }
      const opened = rig.room.frame();
      for (const ms of [-100, 20, 1970, 2100]) rig.room.play(impulse(), opened + rig.frames(200 + ms));
      await rig.run(200);
      await stalledTap();
      await rig.run(1699);
      await stalledTap();

      assert.ok(Math.abs(rig.session.lengthMs - 2000) <= 10);
      const ticks = framesAbove(await rig.listenToLap(), 0.01);
      assert.deepEqual(ticks, [ticks[0], ticks[0] + rig.frames(1950)]);
    });
  }

  it('plays and records through stalls of the JS thread and of storage', async () => {
    const rig = await startRig(platform, { roundTripMs: 120 });
    rig.storage.beforeWrite = () => pause(2000);
    await rig.take(2000, sine(220, 96000, 48000));
    const lap = await rig.listenToLap();
    const from = rig.nextLap();
    await rig.listen(1, from);
    for (const act of [rig.looper.tap, () => {}, rig.looper.tap, () => rig.looper.send({ type: 'undo' })]) {
      act();
      await rig.stall(300);
      await rig.run(100);
    }
    assert.ok(Math.abs(rig.session.lengthMs - 2000) <= 10);
    assert.ok(largestDifference(await rig.listen(lap.length, from), lap) < 1e-6);
  });

  it('comes back in phase after a stall too long to play through', async () => {
    const rig = await startRig(platform);
    await rig.take(700, sine(220, 48000, 48000));
    const lap = await rig.listenToLap();
    await rig.stall(3000);
    assert.equal(largestDifference(await rig.listenToLap(), lap), 0);
  });

  it('draws an impulse where it sounds, under the playhead', async (t) => {
    const rig = await startRig(platform, { roundTripMs: 23 });
    await rig.take(3000, impulse(30000, 0.2));
    await rig.take(2000, impulse(70000, 0.5));
    const { layers, lengthFrames } = rig.session;
    const sounded = framesAbove(await rig.listenToLap(), 0.1);
    layers.forEach(({ peakData }, index) => {
      assert.equal(peakData.length, PEAK_POINTS);
      const drawn = framesAbove(peakData, 0);
      assert.ok(
        drawn.length <= 2 && drawn.includes(Math.floor((sounded[index] * PEAK_POINTS) / lengthFrames)),
      );
    });

    let worst = 0;
    for (let look = 0; look < 40; look++) {
      await rig.run(137);
      const shown = rig.looper.playhead().laps * lengthFrames;
      worst = Math.max(worst, circularDistance(shown, rig.room.frame() - rig.origin, lengthFrames));
    }
    t.diagnostic(`the playhead is off by ${framesToMs(worst, 48000).toFixed(1)} ms`);
    assert.ok(worst <= rig.frames(20));
  });

  it('does not take a tap for a hold when its lift waits out a stall', async () => {
    const rig = await startRig(platform);
    await rig.take(2000);
    const pressedAt = performance.now();
    rig.looper.press('finger', pressedAt);
    await rig.stall(1500);
    rig.looper.release('finger', pressedAt + 80);
    await rig.run(200);
    assert.equal(rig.session.state, 'overdubbing');
  });
});
