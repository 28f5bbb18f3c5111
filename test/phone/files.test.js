import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createPhoneShare } from '../../src/platform/phone/share.js';
import { modelFileSystem, pathOf } from '../support/phone/fileSystem.js';
import { createPhoneStorage } from '../support/phone/storage.js';
import { ANDROID } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { framesAbove, impulse } from '../support/signals.js';

const ignore = () => {};
const ticksIn = (lap) => framesAbove(lap, 0.1).length;
const save = (rig, name) => rig.until(rig.library.save(rig.session, name, ignore));
const reopen = ({ storage }) => startRig(ANDROID, { storage: storage.snapshot(), warmUpMs: 300 });

async function startLoop() {
  const rig = await startRig(ANDROID);
  await rig.take(2000, impulse(48000));
  await rig.run(200);
  return rig;
}

it('appends views of a buffer, and reads any part of the result', async () => {
  const { files, disk } = createPhoneStorage();
  const bytes = Uint8Array.of(0, 1, 2, 3, 4, 5);
  await files.append('a/b/sound', bytes.subarray(1, 3));
  await files.append('a/b/sound', bytes.subarray(4));
  const read = async (offset, length) => [...(await files.read('a/b/sound', offset, length))];
  assert.deepEqual([await read(1, 2), await read(0, 99), await read(99, 1)], [[2, 4], [1, 2, 4, 5], []]);
  assert.deepEqual([await files.size('a/b/sound'), disk.openHandles], [4, 0]);
});

it('removes a folder with all that it holds, and treats what is missing as empty', async () => {
  const { files, paths } = createPhoneStorage();
  for (const path of ['a/b/one', 'a/b/two', 'a/bb']) await files.append(path, Uint8Array.of(1));
  assert.deepEqual((await files.list('a')).sort(), ['b', 'bb']);
  await files.remove('a/b');
  await files.remove('a/b');
  assert.deepEqual([paths(), await files.list('a/b')], [['a/bb'], []]);
  assert.deepEqual([await files.size('a/b/one'), (await files.read('a/b/one', 0, 1)).length], [0, 0]);
});

for (const [title, writesShort] of [
  ['a full disk that refuses a write', false],
  ['a full disk that cuts a write short', true],
]) {
  describe(title, () => {
    function leaveRoom({ disk }, bytes) {
      const used = [...disk.contents.values()].flat().reduce((sum, { length }) => sum + length, 0);
      Object.assign(disk, { capacity: used + bytes, writesShort });
    }

    it('fails the append, and leaves no file open', async () => {
      const storage = createPhoneStorage();
      leaveRoom(storage, 3);
      await assert.rejects(storage.files.append('sound', new Uint8Array(4)), /No space|Only part/);
      assert.equal(storage.disk.openHandles, 0);
    });

    it('is reported while the loop plays on, and a kill keeps what the journal had room for', async () => {
      const rig = await startLoop();
      // Half a second, and half a sample.
      leaveRoom(rig.storage, 48001);
      rig.room.play(impulse(72000), rig.room.frame());
      await rig.take(1800, impulse(9600));
      assert.equal(ticksIn(await rig.listenToLap()), 3);
      assert.deepEqual([...new Set(rig.notices)], ['writeFailed']);
      assert.equal(ticksIn(await (await reopen(rig)).resumeAndListen()), 2);
    });

    it('gets the whole layer once there is room', async () => {
      const rig = await startLoop();
      leaveRoom(rig.storage, 1001);
      await rig.take(1000, impulse(9600));
      await rig.run(200);
      leaveRoom(rig.storage, Infinity);
      await rig.hold();
      const reopened = await reopen(rig);
      assert.equal(ticksIn(await reopened.resumeAndListen()), 2);
      assert.deepEqual(reopened.notices, []);
    });

    it('fails a save or an export at any point, and leaves nothing of it', async () => {
      const rig = await startLoop();
      const [loop] = await save(rig, 'Kept');
      const before = rig.storage.paths();
      for (const bytes of [0, 45, 2 * loop.lengthFrames + 1]) {
        leaveRoom(rig.storage, bytes);
        await assert.rejects(save(rig, 'Lost'), /No space|Only part/);
        await assert.rejects(rig.until(rig.library.writeMix(loop, ignore)), /No space|Only part/);
        assert.deepEqual(rig.storage.paths(), before);
      }
      assert.deepEqual(await rig.until(rig.library.list()), [loop]);
    });
  });
}

it('shares a whole WAV file under the name of its loop, at an address that both systems parse', async () => {
  const rig = await startLoop();
  const shared = [];
  const sharing = { shareAsync: async (uri, { mimeType }) => shared.push({ path: pathOf([uri]), mimeType }) };
  const share = createPhoneShare(sharing, modelFileSystem(rig.storage.disk));

  for (const name of ['Riff A', 'Verse [2] {slow} ^', "Ain't; a+b=c & (d)", 'Übung リフ 🎸']) {
    const [loop] = await save(rig, name);
    await rig.until(rig.library.writeMix(loop, ignore));
    await rig.until(share(loop.mixPath));
    const { path, mimeType } = shared.pop();
    assert.deepEqual([path.split('/').at(-1), mimeType], [`${name}.wav`, 'audio/wav']);
    assert.equal(await rig.storage.files.size(path), 44 + 2 * loop.lengthFrames);
  }
});
