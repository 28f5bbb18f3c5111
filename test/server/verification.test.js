import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createScratchDatabase } from '../../dev/database.js';
import { query, startTestServer } from './support/servers.js';

const database = await createScratchDatabase();
after(database.drop);

const day = (number) => new Date(Date.UTC(2026, 2, number, 12, 0, 0, 123));
const rowsFor = (id) => query(database.url, 'SELECT * FROM purchases WHERE purchase_id = ?', [id]);

// Here a receipt spells out what the store says about it.
async function check(receipt) {
  const { id, bought, refunded } = JSON.parse(receipt);
  return {
    purchaseId: id,
    purchasedAt: day(bought),
    revokedAt: refunded ? day(refunded) : null,
    isTest: false,
  };
}

async function start(t) {
  const server = await startTestServer(t, database.url, { checkers: { apple: check, google: check } });
  return async (facts, store = 'apple') =>
    (await server.post({ store, receipt: JSON.stringify(facts) })).body;
}

test('fifty requests at once get one answer and leave one row, in UTC', async (t) => {
  const verify = await start(t);
  const answers = await Promise.all(Array.from({ length: 50 }, () => verify({ id: 'fifty', bought: 1 })));
  const expected = { premium: true, purchaseId: 'fifty', purchasedAt: '2026-03-01T12:00:00.123Z' };
  assert.deepEqual(answers, Array(50).fill(expected));
  assert.deepEqual(
    (await rowsFor('fifty')).map((row) => row.purchased_at),
    ['2026-03-01 12:00:00.123'],
  );
});

test('a refunded purchase stays refused when its older receipt is replayed to another server', async (t) => {
  const [verify, verifyElsewhere] = [await start(t), await start(t)];
  const receipt = { id: 'refunded', bought: 1 };
  const refusal = { premium: false, purchaseId: 'refunded', purchasedAt: day(1).toISOString() };
  assert.equal((await verify(receipt)).premium, true);
  assert.deepEqual(await verify({ ...receipt, refunded: 2 }), refusal);
  assert.deepEqual(await verifyElsewhere(receipt), refusal);
});

test('a refund holds when it races with replays', async (t) => {
  const verify = await start(t);
  const receipt = { id: 'race', bought: 1 };
  await Promise.all(
    Array.from({ length: 30 }, (_, i) => verify(i === 15 ? { ...receipt, refunded: 2 } : receipt)),
  );
  assert.equal((await verify(receipt)).premium, false);
});

test('paying again after a refund unlocks, until that is refunded too', async (t) => {
  const verify = await start(t);
  const steps = [
    [{ bought: 1, refunded: 2 }, false],
    [{ bought: 3 }, true],
    [{ bought: 1 }, false],
    [{ bought: 3, refunded: 4 }, false],
    [{ bought: 1, refunded: 2 }, false],
    [{ bought: 3 }, false],
  ];
  for (const [facts, premium] of steps) {
    assert.equal((await verify({ id: 'again', ...facts })).premium, premium, JSON.stringify(facts));
  }
});

test('a refund touches no other store and no id in another case', async (t) => {
  const verify = await start(t);
  await verify({ id: 'same', bought: 1, refunded: 2 });
  assert.equal((await verify({ id: 'same', bought: 1 }, 'google')).premium, true);
  assert.equal((await verify({ id: 'SAME', bought: 1 })).premium, true);
});

test('an id that looks like SQL is stored as text', async (t) => {
  const verify = await start(t);
  const id = "x'); DROP TABLE purchases; -- :store ?";
  assert.equal((await verify({ id, bought: 1 })).purchaseId, id);
  assert.equal((await rowsFor(id)).length, 1);
});
