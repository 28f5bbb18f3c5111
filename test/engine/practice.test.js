import assert from 'node:assert/strict';
import { it } from 'node:test';

import { phrase } from '../../dev/guitar.js';
import { pitchOf } from '../support/pitch.js';
import { describeOnEachPlatform } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { largestStep, noteStarts, rmsOf, sine } from '../support/signals.js';

const RATE = 48000;
const NOTES = [110, 165, 220].map((hz, second) => ({ at: second + 0.2, hz, seconds: 0.5 }));

describeOnEachPlatform('practice', (platform) => {
  for (const speed of [1, 0.75, 0.5]) {
    it(`repeats only A to B, from A, every length / ${speed}`, async () => {
      const rig = await startRig(platform);
      await rig.take(3000, phrase(NOTES, { seconds: 3, sampleRate: RATE }));
      await rig.hold();
      rig.looper.send({ type: 'setSpeed', speed });
      rig.looper.send({ type: 'toggleSection' });
      rig.looper.send({ type: 'setSection', aMs: 1000, bMs: 2000 });
      await rig.run(200);

      const heard = await rig.listen((10 * RATE) / speed, await rig.tap());
      const starts = noteStarts(heard, RATE);
      assert.equal(starts.length, 10);
      assert.ok(starts[0] < (0.2 / speed + 0.1) * RATE);
      starts.forEach((start, lap) => {
        assert.ok(Math.abs(start - starts[0] - (lap * RATE) / speed) <= 1);
        assert.ok(Math.abs(pitchOf(heard.subarray(start + 4800, start + 19200), RATE) - 165) < 0.2);
      });
    });
  }

  it('changes speed and wraps a section without a click or a gap', async () => {
    const rig = await startRig(platform);
    rig.room.play(sine(82, 4 * RATE, RATE), rig.room.frame());
    await rig.run(50);
    await rig.take(2222);
    const from = rig.room.frame();
    const speeds = [0.75, 0.5, 1].map((speed) => ({ type: 'setSpeed', speed }));
    for (const event of [
      ...speeds,
      { type: 'toggleSection' },
      { type: 'setSection', aMs: 730, bMs: 1000 },
      ...speeds,
    ]) {
      rig.looper.send(event);
      await rig.run(1333);
    }
    const heard = rig.room.heard(from, rig.room.frame());
    assert.ok(largestStep(heard) < 0.0062, `a step of ${largestStep(heard)}`);
    for (let at = 0; at + 960 < heard.length; at += 240)
      assert.ok(rmsOf(heard.subarray(at, at + 960)) > 0.06);
  });

  it('keeps its place in the music through a change of speed', async () => {
    const rig = await startRig(platform);
    await rig.take(3000, phrase(NOTES, { seconds: 3, sampleRate: RATE }));
    await rig.run(600);
    const before = rig.looper.playhead();
    rig.looper.send({ type: 'setSpeed', speed: 0.5 });
    await rig.run(1000);
    const movedMs = (rig.looper.playhead().laps - before.laps) * 3000;
    assert.ok(Math.abs(movedMs - 500) < platform.startMs, `moved ${movedMs} ms`);
    assert.equal(rig.looper.playhead().lapMs, 2 * before.lapMs);
  });

  it('keeps speed and A-B from a free player', async () => {
    const rig = await startRig(platform, { options: { premium: false } });
    await rig.take(600);
    rig.looper.send({ type: 'setSpeed', speed: 0.5 });
    rig.looper.send({ type: 'toggleSection' });
    assert.deepEqual([rig.session.speed, rig.session.abEnabled], [1, false]);
  });
});
