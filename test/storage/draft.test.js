import assert from 'node:assert/strict';
import { it } from 'node:test';

import { readPcm } from '../../src/lib/storage/pcmFiles.js';
import { DRAFT } from '../../src/lib/storage/schemas.js';
import { describeOnEachPlatform } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, fromLoudest, impulse, largestDifference, sine } from '../support/signals.js';

const ticksIn = (lap) => framesAbove(lap, 0.1).length;

describeOnEachPlatform('the draft', (platform) => {
  const reopen = (storage) => startRig(platform, { storage: storage.snapshot(), warmUpMs: 300 });

  async function recordThreeLayers() {
    const rig = await startRig(platform);
    for (const level of [0.3, 0.4, 0.5]) await rig.take(700, impulse(4800, level));
    await rig.run(200);
    return rig;
  }

  it('reopens stopped, with its sound, undo and redo', async () => {
    const first = await recordThreeLayers();
    const whole = await first.listenToLap();
    first.looper.send({ type: 'undo' });
    await first.run(50);

    const rig = await reopen(first.storage);
    assert.deepEqual(rig.session, { ...first.session, state: 'stopped' });
    rig.looper.send({ type: 'redo' });
    assert.equal(largestDifference(fromLoudest(await rig.resumeAndListen()), fromLoudest(whole)), 0);
    assert.deepEqual(rig.notices, []);
  });

  it('killed at any write, keeps every committed layer and all but the last second of an open take', async () => {
    const rig = await startRig(platform, { roundTripMs: 23 });
    const kills = [];
    rig.storage.beforeWrite = () => {
      kills.push({ storage: rig.storage.snapshot(), session: rig.session, takeMs: rig.looper.takeMs() });
    };
    rig.room.play(sine(110, 480000, 48000, { level: 0.1 }), rig.room.frame());
    await rig.take(1800);
    await rig.take(2600);
    await rig.run(200);
    const { layers, lengthFrames } = rig.session;
    const written = await Promise.all(
      layers.map(({ pcmPath }) => readPcm(rig.storage.files, pcmPath, lengthFrames)),
    );
    assert.ok(kills.length > 20);

    for (const { storage, session, takeMs } of kills) {
      const reopened = await reopen(storage);
      const recovered = reopened.session.layers;
      const owedMs = [
        ...session.layers.map(({ takeFrames }) => takeFrames / 48),
        ...(takeMs > 1000 ? [takeMs] : []),
      ];
      owedMs.forEach((ms, index) => assert.ok(recovered[index].takeFrames / 48 > ms - 400));
      assert.deepEqual(reopened.notices, []);
      assert.deepEqual(
        reopened.storage.paths(),
        recovered.map(({ pcmPath }) => pcmPath),
      );
    }

    const lastJournal = kills.findLast(({ storage }) => !storage.paths().includes(layers[1].pcmPath));
    const { files } = (await reopen(lastJournal.storage)).storage;
    assert.equal(largestDifference(await readPcm(files, layers[1].pcmPath, lengthFrames), written[1]), 0);
  });

  it('reports a full disk, plays on with undo, and catches up once there is room', async () => {
    const rig = await startRig(platform);
    rig.storage.beforeWrite = (name) => assert.equal(name, 'remove', 'The disk is full');
    await rig.take(700, impulse(4800));
    await rig.take(700, impulse(4800));
    assert.ok(rig.notices.includes('writeFailed'));
    rig.looper.send({ type: 'undo' });
    assert.equal(ticksIn(await rig.listenToLap()), 1);

    rig.storage.beforeWrite = () => {};
    await rig.hold();
    const reopened = await reopen(rig.storage);
    reopened.looper.send({ type: 'redo' });
    assert.equal(ticksIn(await reopened.resumeAndListen()), 2);
  });

  const DAMAGE = {
    'a cut layer': [({ storage, session }) => storage.cut(session.layers[1].pcmPath, 1001), 2],
    'a missing first layer': [({ storage, session }) => storage.files.remove(session.layers[0].pcmPath), 2],
    'an unreadable record': [({ storage }) => storage.records.setItem(DRAFT.key, '{"version":1,"sess'), 3],
  };
  for (const [name, [damage, wholeLayers]] of Object.entries(DAMAGE)) {
    it(`gives back the whole layers after ${name}, and says so`, async () => {
      const first = await recordThreeLayers();
      await damage(first);
      const rig = await reopen(first.storage);
      assert.deepEqual(rig.notices, ['draftDamaged']);
      assert.equal(rig.session.layers.length, wholeLayers);
      assert.equal(ticksIn(await rig.resumeAndListen()), wholeLayers);
    });
  }

  it('keeps layers that are newer than a record that was never flushed', async () => {
    const first = await recordThreeLayers();
    const stale = await first.storage.records.getItem(DRAFT.key);
    await first.take(700, impulse(4800));
    await first.run(200);
    await first.storage.records.setItem(DRAFT.key, stale);
    assert.equal(ticksIn(await (await reopen(first.storage)).resumeAndListen()), 4);
  });

  it('undoes a layer whose file has gone', async () => {
    const rig = await recordThreeLayers();
    await rig.storage.files.remove(rig.session.layers[2].pcmPath);
    rig.looper.send({ type: 'undo' });
    assert.equal(ticksIn(await rig.listenToLap()), 2);
  });

  it('leaves no files behind a cleared loop', async () => {
    const rig = await recordThreeLayers();
    rig.looper.send({ type: 'clear' });
    await rig.run(100);
    assert.deepEqual(rig.storage.paths(), []);
  });

  it('outlives a launch at which storage could not be read', async () => {
    const storage = (await recordThreeLayers()).storage.snapshot();
    const files = { ...storage.files, size: () => Promise.reject(new Error('not now')) };
    const rig = await startRig(platform, { storage: { ...storage, files } });
    await rig.take(200);
    await rig.run(500);
    assert.equal((await reopen(storage)).session.layers.length, 3);
  });
});
