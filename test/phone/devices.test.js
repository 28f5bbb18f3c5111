import assert from 'node:assert/strict';
import { it } from 'node:test';

import { measure, overdubError, startMeasuredLoop } from '../support/phone/overdubs.js';
import { describeOnEachPhone } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, fromLoudest, impulse, largestDifference, peakOf, sine } from '../support/signals.js';

const HEADPHONES = { output: 'Headphones' };
const anInterface = (traits) => ({ input: 'USB interface', output: 'USB interface', traits });

async function plug(rig, accessory) {
  rig.hardware.plug(accessory);
  await rig.run(1500);
}

describeOnEachPhone('a change of device', (phone) => {
  for (const [name, from, to] of [
    ['plugging in', null, HEADPHONES],
    ['unplugging', HEADPHONES, null],
  ]) {
    it(`${name} commits the take and stays silent`, async () => {
      const rig = await startRig(phone);
      await plug(rig, from);
      await rig.take(1000, impulse(24000));
      rig.room.play(impulse(9600), await rig.tap());
      await rig.run(300);
      await plug(rig, to);
      assert.deepEqual([rig.session.state, rig.notices], ['stopped', ['interrupted']]);
      assert.equal(peakOf(rig.room.heard(rig.room.frame() - 4800, rig.room.frame())), 0);
      assert.equal(framesAbove(await rig.resumeAndListen(), 0.1).length, 2);
    });
  }

  it('listens on the new input under its name, in time for a pick right on the press', async () => {
    const rig = await startRig(phone);
    const names = [];
    rig.looper.on('inputOpened', ({ name }) => names.push(name));
    await plug(rig, anInterface());
    await rig.take(600, impulse(240));
    assert.ok(peakOf(await rig.listenToLap()) > 0.39);
    await plug(rig, null);
    assert.deepEqual(names, ['USB interface', 'Built-in microphone']);
  });

  it('is still listening after a device that announces itself twice', async () => {
    const rig = await startRig(phone);
    rig.hardware.plug(HEADPHONES);
    await rig.run(100);
    await plug(rig, anInterface());
    assert.equal(rig.hardware.isListening(), true);
  });

  it('lands overdubs in time on the new device once that is measured', async (t) => {
    const rig = await startMeasuredLoop(phone, 120);
    await plug(rig, anInterface({ roundTripMs: 23 }));
    rig.options.latencyMs = (await measure(rig)).latencyMs;
    await rig.resumeAndListen();
    const error = await overdubError(rig, 23, 24000);
    t.diagnostic(`off by ${error.toFixed(2)} ms`);
    assert.ok(error <= phone.slackMs);
  });

  it('needs no new measurement on coming back to a device', async (t) => {
    const rig = await startMeasuredLoop(phone, 120);
    await plug(rig, anInterface({ roundTripMs: 23 }));
    await plug(rig, null);
    await rig.resumeAndListen();
    const error = await overdubError(rig, 120, 24000);
    t.diagnostic(`off by ${error.toFixed(2)} ms`);
    assert.ok(error <= phone.slackAfterRestartMs);
  });

  it('plays on, and overdubs in time, when the streams restart on the same device', async (t) => {
    const rig = await startMeasuredLoop(phone, 120);
    rig.hardware.restartStreams('ConfigurationChange');
    await rig.run(2000);
    const error = await overdubError(rig, 120, 24000);
    t.diagnostic(`off by ${error.toFixed(2)} ms`);
    assert.deepEqual([rig.session.state, rig.notices], ['playing', []]);
    assert.ok(error <= phone.slackAfterRestartMs);
  });

  for (const [before, after] of [
    [48000, 44100],
    [44100, 96000],
  ]) {
    it(`keeps a ${before} Hz loop as it is, and overdubs on it, on an interface at ${after} Hz`, async () => {
      const rig = await startRig(phone, { sampleRate: before });
      const swell = sine(440, 30000, before).map((sample, i) => (sample * i) / 30000);
      await rig.take(1000, swell);
      const lap = await rig.listenToLap();
      await plug(rig, anInterface({ sampleRate: after }));
      assert.equal(largestDifference(fromLoudest(await rig.resumeAndListen()), fromLoudest(lap)), 0);
      assert.equal(rig.room.rate, before);
      await rig.take(300, impulse(4800, 0.9));
      assert.equal(framesAbove(await rig.listenToLap(), 0.4).length, 1);
    });
  }

  it('records a new loop at the rate of the new device, up to 48 kHz', async () => {
    for (const [sampleRate, loopRate] of [
      [44100, 44100],
      [192000, 48000],
    ]) {
      const rig = await startRig(phone);
      await plug(rig, anInterface({ sampleRate }));
      await rig.take(1000);
      assert.equal(rig.session.sampleRate, loopRate);
    }
  });
});
