import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { after, test } from 'node:test';
import { createConnection } from 'mysql2/promise';
import { createScratchDatabase } from '../../dev/database.js';
import { fakeCheckers, fakeReceipt } from '../../dev/receipts.fake.js';
import { playError, startGooglePlay } from './support/googlePlay.js';
import { startTestServer } from './support/servers.js';

const database = await createScratchDatabase();
after(database.drop);

const REQUEST = { store: 'google', receipt: fakeReceipt('outage', 1000) };

async function assertUnavailable(server) {
  const { status, body } = await server.post(REQUEST);
  assert.deepEqual([status, Object.keys(body)], [503, ['error']]);
}

/** A relay to the test database that can be cut and mended. */
async function startRelay(t) {
  const url = new URL(database.url);
  const target = { host: url.hostname, port: url.port || 3306 };
  const sockets = new Set();
  let isUp = true;
  const relay = createServer((socket) => {
    if (!isUp) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  t.after(() => relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    mend: () => (isUp = true),
    cut() {
      isUp = false;
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

test('a store that turns our credentials away gives a 503, and the log says why', async (t) => {
  const play = await startGooglePlay(t);
  play.reply = playError(401, 'permissionDenied');
  const server = await startTestServer(t, database.url, { checkers: { google: play.check } });
  await assertUnavailable(server);
  await server.close();
  assert.match(server.log[0], /"level":50.*401 \(permissionDenied\)/);
  assert.doesNotMatch(server.log[0], /fake-receipt/);
});

test('a store that never answers gives a 503', async (t) => {
  const checkers = { google: () => new Promise(() => {}) };
  await assertUnavailable(await startTestServer(t, database.url, { checkers, deadlineMs: 20 }));
});

test('a stalled database gives a 503', async (t) => {
  const server = await startTestServer(t, database.url, { deadlineMs: 50 });
  const blocker = await createConnection(database.url);
  await blocker.query('LOCK TABLES purchases WRITE');
  await assertUnavailable(server).finally(() => blocker.end());
});

test('a lost database gives a 503 until it is back', async (t) => {
  const relay = await startRelay(t);
  const server = await startTestServer(t, relay.url);
  assert.equal((await server.post(REQUEST)).body.premium, true);
  relay.cut();
  await assertUnavailable(server);
  relay.mend();
  assert.equal((await server.post(REQUEST)).body.premium, true);
});

test('closing answers the request under way and takes no new one', async (t) => {
  const store = new EventEmitter();
  async function google(receipt) {
    store.emit('asked');
    await once(store, 'answer');
    return fakeCheckers.google(receipt);
  }
  const server = await startTestServer(t, database.url, { checkers: { google } });
  const reply = server.post(REQUEST);
  await once(store, 'asked');
  const closed = server.close();
  await assert.rejects(server.post(REQUEST), /fetch failed/);
  store.emit('answer');
  assert.equal((await reply).body.premium, true);
  await closed;
});
