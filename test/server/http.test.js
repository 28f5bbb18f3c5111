import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createScratchDatabase } from '../../dev/database.js';
import { fakeReceipt } from '../../dev/receipts.fake.js';
import { endpointAt, startTestServer } from './support/servers.js';

const database = await createScratchDatabase();
after(database.drop);

const REQUEST = { store: 'google', receipt: fakeReceipt('http', 1000) };

function bodyOfSize(bytes) {
  const padding = bytes - JSON.stringify({ store: 'apple', receipt: '' }).length;
  return { store: 'apple', receipt: 'x'.repeat(padding) };
}

test('a malformed request gets a 4xx in JSON', async (t) => {
  const server = await startTestServer(t, database.url);
  const cases = [
    [400, /JSON/, '{"store":'],
    [400, /JSON/, 'null'],
    [400, /JSON/, []],
    [400, /store.*receipt/, {}],
    [400, /store/, { ...REQUEST, store: 'constructor' }],
    [400, /receipt/, { ...REQUEST, receipt: '' }],
    [400, /receipt/, { ...REQUEST, receipt: { a: 1 } }],
    [400, /receipt/, { ...REQUEST, receipt: '\ud800' }],
    [400, /JSON/, REQUEST, { 'Content-Type': 'text/plain' }],
    [400, /JSON/, REQUEST, { 'Content-Encoding': 'gzip' }],
    [415, /UTF-8/, REQUEST, { 'Content-Type': 'application/json; charset=latin1' }],
    [413, /32 KB/, bodyOfSize(32 * 1024 + 1)],
  ];
  for (const [status, message, ...request] of cases) {
    const reply = await server.post(...request);
    assert.equal(reply.status, status, JSON.stringify(request).slice(0, 200));
    assert.deepEqual(Object.keys(reply.body), ['error']);
    assert.match(reply.body.error, message);
  }
});

test('32 KB that prove no purchase are refused without naming one', async (t) => {
  const server = await startTestServer(t, database.url);
  const { status, body } = await server.post(bodyOfSize(32 * 1024));
  assert.deepEqual([status, body], [200, { premium: false, purchaseId: null, purchasedAt: null }]);
});

test('any other route gets a 404 in JSON, with security headers', async (t) => {
  const response = await fetch(endpointAt((await startTestServer(t, database.url)).port));
  assert.equal(response.status, 404);
  assert.match((await response.json()).error, /POST \/entitlement\/verify/);
  assert.equal(response.headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(response.headers.get('X-Powered-By'), null);
});

test('every request is logged and no receipt is', async (t) => {
  const server = await startTestServer(t, database.url);
  for (const body of [REQUEST, { ...REQUEST, store: 'other' }, `{"receipt":"${REQUEST.receipt}",}`]) {
    await server.post(body);
  }
  await (await fetch(`${endpointAt(server.port)}?receipt=${REQUEST.receipt}`)).json();
  await server.close();
  assert.equal(server.log.length, 4);
  assert.doesNotMatch(server.log.join(''), /fake-receipt/);
});

async function statusesFor(t, env, forwardedFor) {
  const server = await startTestServer(t, database.url, { env: { RATE_LIMIT_PER_MINUTE: '1', ...env } });
  const statuses = [];
  for (const addresses of forwardedFor) {
    statuses.push((await server.post(REQUEST, { 'X-Forwarded-For': addresses })).status);
  }
  return statuses;
}

test('behind a trusted proxy each client has its own limit, whatever it claims', async (t) => {
  const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
  assert.deepEqual(await statusesFor(t, { TRUSTED_PROXIES: '1' }, clients), [200, 200, 429]);
});

test('with no trusted proxy a forwarded address is ignored, with a warning', async (t) => {
  const warning = t.mock.method(console, 'error', () => {});
  assert.deepEqual(await statusesFor(t, {}, ['192.0.2.1', '192.0.2.2']), [200, 429]);
  assert.match(String(warning.mock.calls[0].arguments), /trust proxy/);
});
