import assert from 'node:assert/strict';
import { it } from 'node:test';

import { pause } from '../../src/lib/slices.js';
import { describeOnEachPlatform } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import {
  framesAbove,
  fromLoudest,
  impulse,
  largestDifference,
  largestStep,
  peakOf,
  sine,
} from '../support/signals.js';

describeOnEachPlatform('interruptions and the microphone', (platform) => {
  const LEAVINGS = {
    'a call': (rig) => rig.hardware.interrupt(),
    backgrounding: (rig) => rig.looper.enterBackground(),
  };

  for (const [name, leave] of Object.entries(LEAVINGS)) {
    it(`${name} commits the take, stops, closes the microphone and resumes nothing`, async () => {
      const rig = await startRig(platform);
      rig.room.play(sine(110, 96000, 48000), rig.room.frame());
      await rig.run(50);
      await rig.tap();
      await rig.run(890);
      leave(rig);
      await rig.run(1500);
      assert.deepEqual([rig.session.state, rig.session.layers.length], ['stopped', 1]);
      assert.ok(Math.abs(rig.session.lengthMs - 1000) <= 50);
      assert.equal(rig.hardware.isListening(), false);

      rig.looper.enterForeground();
      await rig.run(500);
      assert.equal(rig.hardware.isListening(), true);
      assert.equal(peakOf(await rig.listen(24000)), 0);
      const lap = await rig.resumeAndListen();
      assert.ok(peakOf(lap) > 0.2 && largestStep(lap) < 0.008);
    });
  }

  it('commits an open take for another tab, plays on, and closes the microphone once silent', async () => {
    const rig = await startRig(platform);
    await rig.take(600, impulse(4800));
    rig.room.play(impulse(9600), await rig.tap());
    await rig.run(300);
    rig.looper.closeTake();
    rig.looper.wantInput(false);
    assert.equal(framesAbove(await rig.listenToLap(), 0.1).length, 2);
    rig.looper.stop();
    await rig.run(300);
    assert.equal(rig.hardware.isListening(), false);
  });

  it('plays a 48 kHz loop unchanged, and overdubs on it, on a device now at 44.1 kHz', async () => {
    const first = await startRig(platform);
    await first.take(
      1000,
      sine(440, 30000, 48000).map((sample, i) => (sample * i) / 30000),
    );
    const before = await first.listenToLap();

    const rig = await startRig(platform, { sampleRate: 44100, storage: first.storage.snapshot() });
    const after = await rig.resumeAndListen();
    assert.equal(rig.room.rate, 48000);
    assert.equal(largestDifference(fromLoudest(after), fromLoudest(before)), 0);
    await rig.take(300, impulse(4800, 0.9));
    assert.equal(framesAbove(await rig.listenToLap(), 0.4).length, 1);
  });

  it('records at 48 kHz when the device runs at a headset’s rate', async () => {
    const rig = await startRig(platform, { sampleRate: 16000 });
    await rig.take(600);
    assert.equal(rig.session.sampleRate, 48000);
  });

  it('asks at the first tap, and records once granted although the dialog hid the app', async () => {
    const rig = await startRig(platform, { answer: 'undetermined' });
    assert.equal(rig.hardware.isListening(), false);
    rig.permission.request = async () => {
      rig.looper.enterBackground();
      await pause(2000);
      rig.looper.enterForeground();
      return 'granted';
    };
    await rig.tap();
    await rig.run(2500);
    assert.equal(rig.session.state, 'recording');
    assert.ok(rig.looper.takeMs() < 610);
  });

  it('changes nothing when denied, and looks again on return', async () => {
    const rig = await startRig(platform, { answer: 'denied' });
    await rig.tap();
    assert.deepEqual([rig.session.state, rig.status.microphone], ['empty', 'denied']);
    rig.looper.enterBackground();
    rig.permission.answer = 'granted';
    rig.looper.enterForeground();
    await rig.run(1000);
    assert.deepEqual([rig.session.state, rig.status.microphone], ['empty', 'on']);
  });

  for (const problem of ['noInput', 'busy']) {
    it(`reports ${problem}, and records once that has passed`, async () => {
      const rig = await startRig(platform, { answer: 'undetermined' });
      rig.permission.answer = 'granted';
      rig.hardware.inputProblem = problem;
      await rig.tap(500);
      assert.deepEqual([rig.session.state, rig.status.microphone], ['empty', problem]);
      rig.hardware.inputProblem = null;
      await rig.tap(500);
      assert.deepEqual([rig.session.state, rig.status.microphone], ['recording', 'on']);
    });
  }

  it('does not record once the player has left the Looper, nor open in the background', async () => {
    const rig = await startRig(platform, { answer: 'undetermined' });
    rig.permission.answer = 'granted';
    rig.looper.tap();
    rig.looper.closeTake();
    await rig.run(1000);
    assert.equal(rig.session.state, 'empty');

    rig.looper.enterBackground();
    rig.looper.wantInput(true);
    await rig.run(1000);
    assert.equal(rig.hardware.isListening(), false);
  });

  it('stops the chirps, and blames nothing, when it closes during Measure', async () => {
    const rig = await startRig(platform);
    const measuring = rig.looper.measureLatency();
    await rig.run(300);
    rig.looper.wantInput(false);
    await rig.run(100);
    assert.equal(peakOf(await rig.listen(rig.frames(2000))), 0);
    assert.deepEqual(await rig.until(measuring), { problem: 'noMicrophone' });
  });
});
