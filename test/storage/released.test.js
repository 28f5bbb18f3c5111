import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { storedBy } from '../support/fixtures.js';
import { IN_MEMORY } from '../support/platforms.js';
import { startRig } from '../support/rig.js';
import { levelOf } from '../support/signals.js';

async function tonesHeard(rig) {
  await rig.run(500);
  const heard = await rig.listen(rig.room.rate);
  return [200, 300, 400].filter((hz) => levelOf(heard, hz, rig.room.rate) > 0.08);
}

describe('what version 1 stored', () => {
  it('plays the draft, and redoes its undone layer', async () => {
    const rig = await startRig(IN_MEMORY, { storage: storedBy('version-1') });
    await rig.tap();
    assert.deepEqual(await tonesHeard(rig), [200, 300]);
    rig.looper.send({ type: 'redo' });
    assert.deepEqual(await tonesHeard(rig), [200, 300, 400]);
    assert.deepEqual(rig.notices, []);
  });

  it('plays the saved loop, with its name, speed and section', async () => {
    const rig = await startRig(IN_MEMORY, { storage: storedBy('version-1') });
    const [saved] = await rig.until(rig.library.list());
    rig.looper.send({ type: 'load', loop: await rig.until(rig.library.open(saved)) });
    const { speed, aMs, bMs } = rig.session;
    assert.deepEqual([saved.name, speed, aMs, bMs], ['Café リフ 🎸', 0.75, 100, 400]);
    await rig.tap();
    assert.deepEqual(await tonesHeard(rig), [200, 300]);
  });
});
