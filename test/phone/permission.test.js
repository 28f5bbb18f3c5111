import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createPhonePermission } from '../../src/platform/phone/permission.js';
import { modelPermissions } from '../support/phone/permissions.js';
import { ANDROID, describeOnEachPhone, IOS } from '../support/platforms.js';
import { startRig } from '../support/rig.js';

const shown = ({ session, status }) => [session.state, status.microphone];

async function leaveAndReturn(rig) {
  rig.looper.enterBackground();
  await rig.run(300);
  rig.looper.enterForeground();
  await rig.run(500);
}

async function launch(phone, system = modelPermissions(phone.os)) {
  const rig = await startRig(phone, { answer: 'undetermined', warmUpMs: 10 });
  Object.assign(rig.permission, createPhonePermission(system, system, phone.os));
  rig.looper.wantInput(true);
  await rig.run(500);
  return { rig, system };
}

describeOnEachPhone('the microphone permission', (phone) => {
  it('is asked for at the first tap, and never again once granted', async () => {
    const { rig, system } = await launch(phone);
    assert.deepEqual([system.dialogs, rig.hardware.isListening()], [0, false]);
    system.allows = true;
    await rig.tap(500);
    assert.deepEqual(shown(rig), ['recording', 'on']);

    assert.deepEqual(shown((await launch(phone, system)).rig), ['empty', 'on']);
    assert.equal(system.dialogs, 1);
  });

  it('counts as denied from the first refusal until it is granted in the settings', async () => {
    const { rig, system } = await launch(phone);
    await rig.tap(500);
    assert.deepEqual(shown(rig), ['empty', 'denied']);
    await leaveAndReturn(rig);
    assert.deepEqual(shown(rig), ['empty', 'denied']);

    await rig.permission.openSettings();
    system.isGranted = true;
    await leaveAndReturn(rig);
    assert.deepEqual([...shown(rig), system.settingsVisits], ['empty', 'on', 1]);
  });

  it('counts as denied when the recorder finds it withdrawn', async () => {
    const rig = await startRig(phone);
    rig.hardware.inputProblem = 'denied';
    await leaveAndReturn(rig);
    assert.deepEqual(shown(rig), ['empty', 'denied']);
  });
});

it('shows an earlier refusal at launch on an iPhone, which would not ask again', async () => {
  const { rig, system } = await launch(IOS);
  await rig.tap();
  assert.deepEqual(shown((await launch(IOS, system)).rig), ['empty', 'denied']);
});

it('asks again on Android once "Only this time" has lapsed', async () => {
  const { rig: first, system } = await launch(ANDROID);
  system.allows = true;
  await first.tap(500);
  system.isGranted = false;

  const { rig } = await launch(ANDROID, system);
  assert.deepEqual(shown(rig), ['empty', 'off']);
  await rig.tap(500);
  assert.deepEqual([...shown(rig), system.dialogs], ['recording', 'on', 2]);
});

it('shows the refusal at each tap on Android, also once the system has stopped asking', async () => {
  const system = modelPermissions('android');
  for (const dialogs of [1, 2, 2]) {
    const { rig } = await launch(ANDROID, system);
    await rig.tap();
    assert.deepEqual([...shown(rig), system.dialogs], ['empty', 'denied', dialogs]);
  }
});
