import assert from 'node:assert/strict';
import { it } from 'node:test';

import { pluck, seededRandom } from '../../dev/guitar.js';
import { fadeFrames } from '../../src/lib/dsp/fade.js';
import { describeOnEachPlatform } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { largestStep, peakOf, sine, toDb } from '../support/signals.js';

const RATE = 48000;
const LEVEL = 0.3;
const HEARD_LEVEL = 0.8 * LEVEL;

describeOnEachPlatform('clicks', (platform) => {
  for (const hz of [31, 41, 82, 440]) {
    it(`makes none on ${hz} Hz at the seam, a punch, undo, redo, stop or resume`, async (t) => {
      const random = seededRandom(hz);
      const allowed = HEARD_LEVEL * ((2 * 2 * Math.PI * hz) / RATE + 2 / fadeFrames(RATE));
      let worst = 0;
      for (let trial = 0; trial < 4; trial++) {
        const rig = await startRig(platform, { roundTripMs: 23 });
        const from = rig.room.frame();
        rig.room.play(sine(hz, 2 * RATE, RATE, { level: LEVEL, phase: 7 * random() }), from);
        await rig.run(50);
        await rig.take(700 + 100 * random());
        await rig.take(200 + 200 * random());
        const send = (type) => () => rig.looper.send({ type });
        for (const act of [() => {}, send('undo'), send('redo'), rig.hold, rig.tap]) {
          await act();
          await rig.run(800 + 200 * random());
        }
        const heard = rig.room.heard(from, rig.room.frame());
        assert.ok(peakOf(heard) > 0.9 * HEARD_LEVEL);
        worst = Math.max(worst, largestStep(heard));
      }
      t.diagnostic(`the largest step is ${Math.round((100 * worst) / allowed)}% of the limit`);
      assert.ok(worst <= allowed);
    });
  }

  it('leaves no gap at the seam', async () => {
    const rig = await startRig(platform);
    rig.room.play(new Float32Array(RATE).fill(0.25), rig.room.frame());
    await rig.run(100);
    await rig.take(700);
    const lap = await rig.listenToLap();
    assert.ok(lap.every((sample) => Math.abs(sample - 0.2) < 1e-4));
  });

  it('keeps the peak of a pick right on the opening press, on a resume too', async () => {
    const rig = await startRig(platform, { roundTripMs: 120 });
    const note = pluck({ hz: 196, seconds: 0.3, sampleRate: RATE });
    await rig.take(1000, note);
    const lossDb = (heard) => Math.abs(toDb(peakOf(heard) / (0.8 * peakOf(note))));
    assert.ok(lossDb(await rig.listenToLap()) < 1);
    await rig.hold();
    await rig.run(200);
    assert.ok(lossDb(await rig.listen(RATE / 2, await rig.tap())) < 1);
  });
});
