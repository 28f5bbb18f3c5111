import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createScratchDatabase } from '../../dev/database.js';
import { createVerifier } from '../../src/lib/premium/verifier.js';
import { sendJson, serveOnLoopback } from '../server/support/loopback.js';
import { startTestServer } from '../server/support/servers.js';
import { createDevice, GRANT } from './support/device.js';

const PURCHASE = { store: 'apple', receipt: 'receipt' };
const REFUSAL = { ...GRANT, premium: false };

test('only the store and the receipt are sent, and a refusal is an answer', async (t) => {
  const requests = [];
  const url = await serveOnLoopback(t, async (request, response) => {
    requests.push([request.method, request.url, await json(request)]);
    sendJson(response, 200, REFUSAL);
  });
  assert.deepEqual(await createVerifier(`${url}/`)({ ...PURCHASE, transaction: { id: '1' } }), REFUSAL);
  assert.deepEqual(requests, [['POST', '/entitlement/verify', PURCHASE]]);
});

const nonAnswers = {
  "a captive portal's page": (response) => response.end('<html>Sign in</html>'),
  "someone else's JSON": (response) => sendJson(response, 200, { premium: false }),
  'a grant that names no purchase': (response) => sendJson(response, 200, { ...GRANT, purchaseId: null }),
  'a 404': (response) => sendJson(response, 404, REFUSAL),
  'a 429': (response) => sendJson(response, 429, REFUSAL),
  'a 503': (response) => sendJson(response, 503, REFUSAL),
  'a dropped connection': (response) => response.destroy(),
};
for (const [name, reply] of Object.entries(nonAnswers)) {
  test(`${name} is not an answer`, async (t) => {
    const url = await serveOnLoopback(t, (_, response) => reply(response));
    await assert.rejects(createVerifier(url)(PURCHASE));
  });
}

test('a reply that never ends times out', async (t) => {
  const url = await serveOnLoopback(t, (_, response) => response.write('{"premium":'));
  await assert.rejects(createVerifier(url, { timeoutMs: 50 })(PURCHASE), /abort/);
});

test('the fake store, the client and the real server agree', async (t) => {
  const database = await createScratchDatabase();
  t.after(database.drop);
  const verify = createVerifier(`http://127.0.0.1:${(await startTestServer(t, database.url)).port}`);
  const device = createDevice();
  assert.equal(await (await device.launch({ verify, outcome: 'refused' })).buy(), 'refused');
  assert.equal(await (await device.launch({ verify })).buy(), 'unlocked');
  assert.match(device.entitlement.purchaseId, /^fake-/);
});
