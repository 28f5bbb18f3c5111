import assert from 'node:assert/strict';
import { it } from 'node:test';

import { ANDROID, describeOnEachPhone, IOS } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, impulse, largestStep, peakOf, sine } from '../support/signals.js';

const ticksIn = (lap) => framesAbove(lap, 0.1).length;

function assertReleased({ output, input, session, events }) {
  assert.deepEqual([output, input].map(Boolean), [false, false]);
  assert.deepEqual([session.isActive, session.isObserved], [false, false]);
  assert.equal([...events.all.values()].flat().length, 0);
}

async function startOverdub(phone) {
  const rig = await startRig(phone);
  await rig.take(1000, impulse(24000));
  rig.room.play(impulse(9600), await rig.tap());
  await rig.run(300);
  return rig;
}

async function assertSurvivesRefusal(phone, refusal) {
  const rig = await startOverdub(phone);
  rig.hardware.interrupt();
  await rig.run(1500);
  rig.hardware[refusal] = true;
  await rig.tap(500);
  assert.deepEqual([rig.session.state, rig.notices.at(-1)], ['stopped', 'soundFailed']);
  assertReleased(rig.hardware);
  rig.hardware[refusal] = false;
  assert.equal(ticksIn(await rig.resumeAndListen()), 2);
}

describeOnEachPhone('interruptions', (phone) => {
  const MISHAPS = {
    'a call': (hardware) => hardware.interrupt(),
    'an error from the recorder': (hardware) => hardware.post('recorderError', { message: 'ErrorInternal' }),
    'a microphone that dies without a word': (hardware) => hardware.input.lose(60_000),
    'streams that stop without a word': (hardware) => hardware.output.halt(),
  };
  for (const [name, strike] of Object.entries(MISHAPS)) {
    it(`keeps the take and lets go of the device after ${name}`, async () => {
      const rig = await startOverdub(phone);
      strike(rig.hardware);
      await rig.run(3000);
      assert.deepEqual([rig.session.state, rig.notices], ['stopped', ['interrupted']]);
      assertReleased(rig.hardware);
      assert.equal(ticksIn(await rig.resumeAndListen()), 2);
    });
  }

  it('stops when the output dies with the microphone closed', async () => {
    const rig = await startOverdub(phone);
    rig.hardware.interrupt();
    await rig.run(1500);
    await rig.resumeAndListen();
    assert.equal(rig.hardware.isListening(), false);
    rig.hardware.output.halt();
    await rig.run(4000);
    assert.equal(rig.session.state, 'stopped');
    assertReleased(rig.hardware);
  });

  it('stops for each of several calls, and not for the end of one', async () => {
    const rig = await startOverdub(phone);
    for (let call = 0; call < 3; call++) {
      rig.hardware.interrupt();
      await rig.run(1500);
      assert.equal(rig.session.state, 'stopped');
      await rig.tap(500);
      rig.hardware.post('interruption', { type: 'ended', shouldResume: true });
      await rig.run(200);
      assert.equal(rig.session.state, 'playing');
    }
  });

  it('does not take a long stall of the JS thread for a dead device', async () => {
    const rig = await startOverdub(phone);
    await rig.stall(4000);
    await rig.run(1000);
    assert.deepEqual([rig.session.state, rig.notices], ['overdubbing', []]);
  });

  it('says so when the output will not start, and plays once it will', () =>
    assertSurvivesRefusal(phone, 'refusesOutput'));

  it('plays on when the microphone is refused for an overdub', async () => {
    const rig = await startOverdub(phone);
    rig.hardware.interrupt();
    await rig.run(1500);
    await rig.resumeAndListen();
    rig.hardware.inputProblem = 'busy';
    await rig.tap(500);
    const from = rig.room.frame();
    await rig.run(1100);
    assert.deepEqual([rig.session.state, rig.status.microphone], ['playing', 'busy']);
    assert.equal(ticksIn(rig.room.heard(from, from + rig.session.lengthFrames)), 2);
  });
});

it('says so when an iPhone withholds the session during a call, and plays afterwards', () =>
  assertSurvivesRefusal(IOS, 'refusesSession'));

it('fades out and lets go of the device in the background, where Android runs no timers', async (t) => {
  const rig = await startRig(ANDROID);
  rig.room.play(sine(110, 96000, 48000), rig.room.frame());
  await rig.run(100);
  await rig.take(1000);
  const from = rig.room.frame();
  t.after(rig.hardware.holdTimers());
  rig.looper.enterBackground();
  await rig.run(500);
  assertReleased(rig.hardware);
  const heard = rig.room.heard(from, rig.room.frame());
  assert.ok(peakOf(heard) > 0.2 && largestStep(heard) < 0.008);
  assert.equal(peakOf(heard.subarray(-rig.frames(50))), 0);
});

it('has an open take on disk when Android kills the app in the background', async () => {
  const rig = await startOverdub(ANDROID);
  const releaseTimers = rig.hardware.holdTimers();
  rig.looper.enterBackground();
  await rig.run(500);
  const storage = rig.storage.snapshot();
  releaseTimers();
  const reopened = await startRig(ANDROID, { storage });
  assert.equal(ticksIn(await reopened.resumeAndListen()), 2);
  assert.deepEqual(reopened.notices, []);
});
