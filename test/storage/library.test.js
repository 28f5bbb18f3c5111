import assert from 'node:assert/strict';
import { it } from 'node:test';

import wavefile from 'wavefile';

import { pluck } from '../../dev/guitar.js';
import { pause } from '../../src/lib/slices.js';
import { DamagedError } from '../../src/lib/storage/pcmFiles.js';
import { LIBRARY } from '../../src/lib/storage/schemas.js';
import { describeOnEachPlatform, IN_MEMORY } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, fromLoudest, impulse, largestDifference } from '../support/signals.js';

const ignore = () => {};
const save = async (rig, name) => (await rig.until(rig.library.save(rig.session, name, ignore)))[0];
const names = async (rig) => (await rig.until(rig.library.list())).map(({ name }) => name);

async function load(rig, loop) {
  rig.looper.send({ type: 'load', loop: await rig.until(rig.library.open(loop)) });
  await rig.until(rig.looper.loaded());
}

async function recordAndSave(platform) {
  const rig = await startRig(platform);
  await rig.take(700, impulse(4800));
  await rig.take(300, impulse(4800));
  await rig.run(200);
  return { rig, loop: await save(rig, 'First') };
}

for (const seconds of [0.5, 30, 300]) {
  it(`a ${seconds} s loop plays the same after save, kill and load, and exports what it plays`, async () => {
    const first = await startRig(IN_MEMORY, { warmUpMs: 1002 });
    await first.take(1000 * seconds, pluck({ hz: 82, seconds: 0.3, sampleRate: 48000, level: 0.9 }));
    await first.run(600);
    await first.take(200, impulse(4800));
    const played = await first.listenToLap();
    await save(first, 'Riff A');
    first.looper.send({ type: 'clear' });
    await first.run(100);

    const rig = await startRig(IN_MEMORY, { storage: first.storage.snapshot() });
    const [loop] = await rig.library.list();
    assert.deepEqual(
      [loop.name, loop.layerCount, Math.round(loop.lengthMs / 10)],
      ['Riff A', 2, seconds * 100],
    );
    await load(rig, loop);
    assert.equal(largestDifference(fromLoudest(await rig.resumeAndListen()), fromLoudest(played)), 0);

    await rig.library.writeMix(loop, ignore);
    const wav = new wavefile.WaveFile(await rig.storage.files.read(loop.mixPath, 0, Infinity));
    assert.deepEqual([wav.fmt.sampleRate, wav.fmt.numChannels, wav.bitDepth], [48000, 1, '16']);
    const exported = wav.getSamples(false, Float32Array).map((sample) => sample / 32768);
    assert.ok(largestDifference(exported, played) <= 0.5 / 32768);
  });
}

describeOnEachPlatform('the library', (platform) => {
  it('loads layers that undo peels, with the speed and A-B that were saved', async () => {
    const { rig } = await recordAndSave(platform);
    rig.looper.send({ type: 'setSpeed', speed: 0.75 });
    rig.looper.send({ type: 'toggleSection' });
    rig.looper.send({ type: 'setSection', aMs: 100, bMs: 400 });
    const loop = await save(rig, ' first ');
    rig.looper.send({ type: 'clear' });
    await load(rig, loop);

    const { state, speed, abEnabled, aMs, bMs } = rig.session;
    assert.deepEqual([state, speed, abEnabled, aMs, bMs], ['stopped', 0.75, true, 100, 400]);
    assert.deepEqual(await names(rig), ['first (2)', 'First']);
    ['endPractice', 'undo'].forEach((type) => rig.looper.send({ type }));
    assert.equal(framesAbove(await rig.resumeAndListen(), 0.1).length, 1);
  });

  it('keeps a saved loop and the draft loaded from it apart', async () => {
    const { rig, loop } = await recordAndSave(platform);
    await load(rig, loop);
    const saved = await rig.resumeAndListen();
    await rig.take(300, impulse(9000));
    await rig.run(200);
    const beforeDeleting = rig.storage.snapshot();
    await rig.until(rig.library.remove(loop.id));

    const deleted = await startRig(platform, { storage: rig.storage.snapshot() });
    assert.deepEqual(await names(deleted), []);
    assert.equal(framesAbove(await deleted.resumeAndListen(), 0.1).length, 3);
    deleted.looper.send({ type: 'clear' });
    await deleted.run(100);
    await names(deleted);
    await deleted.run(100);
    assert.deepEqual(deleted.storage.paths(), []);

    const kept = await startRig(platform, { storage: beforeDeleting });
    await load(kept, loop);
    assert.equal(largestDifference(fromLoudest(await kept.resumeAndListen()), fromLoudest(saved)), 0);
  });

  const CHANGES = {
    save: [(rig) => rig.library.save(rig.session, 'Second', ignore), 'Second,First'],
    rename: [(rig, loop) => rig.library.rename(loop.id, 'FIRST'), 'FIRST'],
    delete: [(rig, loop) => rig.library.remove(loop.id), ''],
    export: [(rig, loop) => rig.library.writeMix(loop, ignore), 'First'],
  };
  for (const [name, [change, expected]] of Object.entries(CHANGES)) {
    it(`a disk that fills at any step of a ${name} changes nothing`, async () => {
      const { rig, loop } = await recordAndSave(platform);
      const [paths, session] = [rig.storage.paths(), rig.session];
      let room = 0;
      for (; ; room++) {
        let writes = 0;
        rig.storage.beforeWrite = (write) =>
          assert.ok(write === 'remove' || writes++ < room, 'The disk is full');
        const [{ status }] = await rig.until(Promise.allSettled([change(rig, loop)]));
        if (status === 'fulfilled') break;
        assert.deepEqual([rig.storage.paths(), await names(rig), rig.session], [paths, ['First'], session]);
      }
      assert.ok(room > 0);
      assert.equal(`${await names(rig)}`, expected);
    });

    it(`a kill at any step of a ${name} leaves the old library or the new`, async () => {
      const { rig, loop } = await recordAndSave(platform);
      const kills = [];
      rig.storage.beforeWrite = () => void kills.push(rig.storage.snapshot());
      await rig.until(change(rig, loop));
      for (const storage of kills) {
        const reopened = await startRig(platform, { storage, warmUpMs: 0 });
        assert.ok(['First', expected].includes(`${await names(reopened)}`));
        const loops = await reopened.until(reopened.library.list());
        await reopened.until(Promise.all(loops.map(reopened.library.open)));
        assert.equal((await storage.files.list('library')).length, loops.length);
      }
    });
  }

  for (const file of ['1.pcm', 'layers.json']) {
    it(`a cut ${file} spoils only its own loop`, async () => {
      const { rig, loop } = await recordAndSave(platform);
      const other = await save(rig, 'Other');
      rig.storage.cut(`${loop.layersDir}/${file}`, 100);
      await assert.rejects(rig.until(rig.library.open(loop)), DamagedError);
      await assert.rejects(rig.until(rig.library.writeMix(loop, ignore)), DamagedError);
      assert.equal((await rig.until(rig.library.open(other))).layers.length, 2);
    });
  }

  for (const index of ['{"version":1,"loo', '{"version":2,"loops":[]}', '']) {
    it(`never overwrites the index '${index}', nor cleans up its files`, async () => {
      const { rig, loop } = await recordAndSave(platform);
      await rig.storage.records.setItem(LIBRARY.key, index);
      const paths = rig.storage.paths();
      await assert.rejects(names(rig));
      await assert.rejects(save(rig, 'New'));
      await assert.rejects(rig.until(rig.library.remove(loop.id)));
      assert.deepEqual([await rig.storage.records.getItem(LIBRARY.key), rig.storage.paths()], [index, paths]);
    });
  }

  it('finishes a save when the loop is cleared meanwhile', async () => {
    const { rig } = await recordAndSave(platform);
    rig.storage.beforeWrite = (_, path) => path.startsWith('library') && pause(100);
    const saving = rig.library.save(rig.session, 'Kept', ignore);
    rig.looper.send({ type: 'clear' });
    await load(rig, (await rig.until(saving))[0]);
    assert.equal(framesAbove(await rig.resumeAndListen(), 0.1).length, 2);
  });
});
