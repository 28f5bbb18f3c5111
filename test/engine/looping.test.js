import assert from 'node:assert/strict';
import { it } from 'node:test';

import { pluck, seededRandom } from '../../dev/guitar.js';
import { describeOnEachPlatform } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, impulse, largestDifference, peakOf, sine, toDb } from '../support/signals.js';

const noise = (frames, level = 0.3, random = seededRandom(1)) =>
  new Float32Array(frames).map(() => level * (2 * random() - 1));

describeOnEachPlatform('looping', (platform) => {
  it('makes the loop as long as the time between touch-downs, however long the finger stays', async () => {
    for (const [firstMs, secondMs] of [
      [30, 700],
      [1500, 30],
      [400, 400],
    ]) {
      const rig = await startRig(platform);
      await rig.tap(firstMs);
      await rig.run(2003 - firstMs - 30);
      await rig.tap(secondMs);
      assert.equal(rig.session.state, 'playing');
      assert.ok(Math.abs(rig.session.lengthMs - 2003) <= 10, `${rig.session.lengthMs} ms`);
    }
  });

  it('starts the first lap promptly, and in phase with the laps after it', async () => {
    const rig = await startRig(platform, { roundTripMs: 23 });
    const opened = await rig.take(1000, noise(48000));
    const { lengthFrames } = rig.session;
    const from = opened + lengthFrames + rig.frames(platform.startMs);
    const laps = await rig.listen(2 * lengthFrames, from);
    assert.ok(peakOf(laps.subarray(0, 48)) > 0.1);
    assert.equal(largestDifference(laps.subarray(0, lengthFrames), laps.subarray(lengthFrames)), 0);
  });

  for (const [premium, seconds, notice] of [
    [false, 30, 'freeLimit'],
    [true, 300, 'premiumLimit'],
  ]) {
    it(`closes by itself on exactly ${seconds} s of frames, and ignores a tap just after`, async () => {
      const rig = await startRig(platform, { sampleRate: 44100, options: { premium } });
      rig.room.play(impulse(20000), await rig.tap());
      await rig.run(seconds * 1000, 100);
      await rig.tap();
      assert.equal(rig.session.lengthFrames, seconds * 44100);
      assert.equal(rig.session.state, 'playing');
      assert.deepEqual(rig.notices, [notice]);
      assert.ok(peakOf(await rig.listen(22050)) > 0.3);
    });
  }

  for (const [sampleRate, ms] of [
    [48000, 500.146 + 13],
    [44100, 523.3],
    [48000, 611.23],
  ]) {
    it(`plays laps 2 to 100 identically at ${sampleRate} Hz and ${ms} ms`, async () => {
      const rig = await startRig(platform, { sampleRate });
      await rig.take(ms, noise(sampleRate));
      const { lengthFrames } = rig.session;
      const laps = await rig.listen(99 * lengthFrames, rig.nextLap());
      assert.ok(peakOf(laps.subarray(-lengthFrames)) > 0.2);
      assert.equal(largestDifference(laps.subarray(lengthFrames), laps.subarray(0, -lengthFrames)), 0);
    });
  }

  it('wraps an overdub across the end of the loop into a layer exactly one loop long', async () => {
    const rig = await startRig(platform);
    await rig.take(1000);
    const wrapFrame = rig.nextLap();
    await rig.run(600);
    rig.room.play(impulse(), wrapFrame - 4800);
    rig.room.play(impulse(), wrapFrame + 4800);
    await rig.take(600);

    const [early, late] = framesAbove(await rig.listenToLap(), 0.1);
    assert.ok(Math.abs(early - 4800) <= rig.frames(platform.slackMs));
    assert.equal(early + rig.session.lengthFrames - late, 9600);
    assert.equal(await rig.storage.files.size(rig.session.layers[1].pcmPath), 2 * rig.session.lengthFrames);
  });

  for (const [ms, roundTripMs] of [
    [2000, 0],
    [520, 300],
  ]) {
    it(`sounds each lap of an overdub on the next at ${ms} ms, and undoes them all at once`, async () => {
      const rig = await startRig(platform, { roundTripMs });
      await rig.take(ms, noise(24000, 0.05));
      const before = await rig.listenToLap();
      const { lengthFrames } = rig.session;

      await rig.tap();
      const first = rig.nextLap();
      for (const lap of [0, 1, 2]) {
        rig.room.play(impulse(5000 * (lap + 1)), first + lap * lengthFrames + rig.frames(roundTripMs));
      }
      for (const lap of [0, 1, 2, 3]) {
        assert.equal(
          framesAbove(await rig.listen(lengthFrames, first + lap * lengthFrames), 0.2).length,
          lap,
        );
      }
      await rig.tap();
      const after = await rig.listenToLap();
      assert.equal(rig.session.layers.length, 2);
      assert.equal(framesAbove(after, 0.2).length, 3);

      rig.looper.send({ type: 'undo' });
      assert.equal(largestDifference(await rig.listenToLap(), before), 0);
      rig.looper.send({ type: 'redo' });
      assert.equal(largestDifference(await rig.listenToLap(), after), 0);
    });
  }

  it('drops only the open take on undo', async () => {
    const rig = await startRig(platform);
    await rig.take(600, noise(24000));
    const before = await rig.listenToLap();
    rig.room.play(noise(48000), await rig.tap());
    await rig.run(1200);
    rig.looper.send({ type: 'undo' });
    assert.equal(largestDifference(await rig.listenToLap(), before), 0);
    assert.equal(rig.storage.paths().length, 1);
  });

  it('keeps layer 1 at 0.8 of its level under 49 silent overdubs, and refuses another', async () => {
    const rig = await startRig(platform);
    await rig.take(600, impulse(4800, 0.5));
    const before = await rig.listenToLap();
    for (let layer = 2; layer <= 50; layer++) await rig.take(150);
    assert.equal(peakOf(before), Math.fround(0.4));
    assert.equal(largestDifference(await rig.listenToLap(), before), 0);

    await rig.tap();
    assert.deepEqual(
      [rig.session.state, rig.session.layers.length, rig.notices.at(-1)],
      ['playing', 50, 'layerLimit'],
    );
  });

  it('never passes −1 dBFS', async () => {
    const rig = await startRig(platform);
    const from = rig.room.frame();
    for (let layer = 0; layer < 6; layer++) await rig.take(700, sine(110, 30000, 48000, { level: 1.2 }));
    rig.looper.send({ type: 'undo' });
    rig.looper.send({ type: 'setSpeed', speed: 0.5 });
    await rig.run(1500);
    const peakDb = toDb(peakOf(rig.room.heard(from, rig.room.frame())));
    assert.ok(peakDb <= -1 && peakDb > -1.1, `${peakDb} dBFS`);
    assert.ok(rig.notices.includes('clipped'));
  });

  it('says when a take holds no signal, and not when it is merely quiet', async () => {
    const rig = await startRig(platform);
    await rig.take(600, pluck({ hz: 110, seconds: 0.4, sampleRate: 48000, level: 0.01 }));
    assert.deepEqual(rig.notices, []);
    await rig.take(300);
    assert.deepEqual(rig.notices, ['silent']);
  });

  it('counts in four clicks at 100 BPM outside the take, and a tap cancels them', async () => {
    const rig = await startRig(platform, { options: { countIn: true } });
    const pressed = await rig.tap();
    const loud = framesAbove(await rig.listen(rig.frames(3400), pressed), 0.01);
    const clicks = loud.filter((frame, i) => !i || frame - loud[i - 1] > 4800);
    const beatsBeforeTake = clicks.map((frame) => (rig.session.take.startFrame - pressed - frame) / 28800);
    assert.deepEqual(
      beatsBeforeTake.map((beats) => beats.toFixed(3)),
      ['4.000', '3.000', '2.000', '1.000'],
    );
    await rig.tap();
    assert.ok(rig.session.lengthMs < 1000);

    rig.looper.send({ type: 'clear' });
    await rig.tap(200);
    await rig.tap();
    assert.equal(rig.session.state, 'empty');
    assert.equal(peakOf(await rig.listen(rig.frames(2000))), 0);
    assert.ok(!rig.notices.includes('tooShort'));
  });
});
