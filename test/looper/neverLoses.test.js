import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { seededRandom } from '../../dev/guitar.js';
import { IN_MEMORY } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { fromLoudest, largestDifference } from '../support/signals.js';

const waitMs = fc.constantFrom(0, 10, 50, 120, 280, 520, 700, 1100);
const move = fc.record({
  act: fc.constantFrom('press', 'press', 'press', 'undo', 'redo'),
  downMs: waitMs,
  thenMs: waitMs,
});
const ids = (layers) => layers.map(({ id }) => id);

async function playOut(rig, { act, downMs, thenMs }) {
  const [before, wasTaking] = [ids(rig.session.layers), Boolean(rig.session.take)];
  if (act === 'press') await rig.tap(downMs);
  else rig.looper.send({ type: act });
  await rig.run(thenMs);

  const kept = act === 'undo' && !wasTaking ? before.slice(0, -1) : before;
  assert.deepEqual(ids(rig.session.layers).slice(0, kept.length), kept);
  if (kept.length < before.length) assert.equal(rig.session.redoStack.at(-1).id, before.at(-1));
}

it('no sequence of presses, holds, undos and redos loses a layer, from the session, the sound or the draft', async () => {
  const random = seededRandom(7);
  const playing = new Float32Array(48000 * 50).map(() => (random() - 0.5) ** 3);
  const property = fc.asyncProperty(fc.array(move, { minLength: 6, maxLength: 20 }), async (moves) => {
    const rig = await startRig(IN_MEMORY, { roundTripMs: 40, warmUpMs: 100 });
    rig.room.play(playing, 0);
    for (const each of moves) await playOut(rig, each);
    rig.looper.stop();
    await rig.run(400);
    const { layers, redoStack } = rig.session;
    const lap = layers.length ? await rig.resumeAndListen() : [];

    const reopened = await startRig(IN_MEMORY, { storage: rig.storage.snapshot(), warmUpMs: 100 });
    assert.deepEqual(
      [ids(reopened.session.layers), ids(reopened.session.redoStack)],
      [ids(layers), ids(redoStack)],
    );
    assert.equal(reopened.storage.paths().length, layers.length + redoStack.length);
    if (layers.length)
      assert.equal(largestDifference(fromLoudest(await reopened.resumeAndListen()), fromLoudest(lap)), 0);
  });
  await fc.assert(property, { seed: 2027, numRuns: 80 });
});
