import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { parseEnv } from 'node:util';
import { createScratchDatabase } from '../../dev/database.js';
import { fakeReceipt } from '../../dev/receipts.fake.js';
import { migrate } from '../../server/db/migrate.js';
import { releaseSettings } from '../../server/settings.js';
import { startAppStore } from './support/appStore.js';
import { serviceAccount } from './support/googlePlay.js';
import { closedPort } from './support/loopback.js';
import { launch, post, query } from './support/servers.js';

const EXAMPLE = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
const FAKE_REQUEST = { store: 'apple', receipt: fakeReceipt('entry', 1000) };
const LOCAL_PAGE = 'http://localhost:8081';

const folder = mkdtempSync(join(tmpdir(), 'riffwheel-'));
after(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

async function scratchDatabase(t) {
  const database = await createScratchDatabase();
  t.after(database.drop);
  return database;
}

const allowedOrigin = async (port, Origin) =>
  (await post(port, FAKE_REQUEST, { Origin })).headers.get('Access-Control-Allow-Origin');

test('.env.example lists every setting', () => {
  assert.deepEqual(
    Object.keys(releaseSettings.shape).filter((name) => !(name in EXAMPLE)),
    [],
  );
});

test('the release server names every missing setting and does not start', async () => {
  const { code, output } = await launch('server/index.js', EXAMPLE).exited;
  assert.equal(code, 1);
  assert.deepEqual(output.match(/\w+(?=: is missing)/g), [
    'DATABASE_URL',
    'APPLE_APP_ID',
    'APPLE_ROOT_CERTIFICATE',
    'GOOGLE_SERVICE_ACCOUNT',
  ]);
});

test('unusable settings are named without being quoted', () => {
  const env = {
    DATABASE_URL: 'mysql://user:secret@127.0.0.1',
    PORT: 'secret',
    APPLE_APP_ID: 'secret',
    APPLE_ROOT_CERTIFICATE: file('bad.cer', 'secret'),
    GOOGLE_SERVICE_ACCOUNT: file('bad.json', 'secret'),
  };
  const { error } = releaseSettings.safeParse(env);
  assert.deepEqual(
    error.issues.flatMap(({ path }) => path),
    Object.keys(env),
  );
  assert.doesNotMatch(error.message, /secret/);
});

test('the release server accepts a signed receipt, refuses a fake one and stops cleanly', async (t) => {
  const appStore = await startAppStore(t);
  const account = { client_email: serviceAccount.email, private_key: serviceAccount.key };
  const server = launch('server/index.js', {
    DATABASE_URL: (await scratchDatabase(t)).url,
    APPLE_APP_ID: '1234',
    APPLE_ROOT_CERTIFICATE: file('root.cer', appStore.rootCertificate),
    GOOGLE_SERVICE_ACCOUNT: file('account.json', JSON.stringify(account)),
  });
  t.after(server.stop);
  const port = await server.port();
  assert.equal(
    (await post(port, { store: 'apple', receipt: appStore.signTransaction() })).body.premium,
    true,
  );
  assert.equal((await post(port, FAKE_REQUEST)).body.premium, false);
  assert.equal(await allowedOrigin(port, LOCAL_PAGE), null);
  assert.equal((await server.stop()).code, 0);
});

test('the dev server creates its database and serves local pages only', async (t) => {
  const database = await scratchDatabase(t);
  await database.drop();
  const server = launch('dev/server.js', { DATABASE_URL: database.url });
  t.after(server.stop);
  const port = await server.port();
  assert.equal((await post(port, FAKE_REQUEST)).body.premium, true);
  assert.equal(await allowedOrigin(port, LOCAL_PAGE), LOCAL_PAGE);
  assert.equal(await allowedOrigin(port, 'http://localhost.example.com'), null);
});

test('without MySQL the dev server says in one line how to set the address, and exits 0', async () => {
  const DATABASE_URL = `mysql://user:secret@127.0.0.1:${await closedPort()}/riffwheel`;
  const { code, output } = await launch('dev/server.js', { DATABASE_URL }).exited;
  assert.equal(code, 0);
  assert.match(output, /^.*Set DATABASE_URL=.*\n$/);
  assert.doesNotMatch(output, /secret/);
});

test('servers that start together apply a migration once', async (t) => {
  const { url } = await scratchDatabase(t);
  await Promise.all([migrate(url), migrate(url), migrate(url)]);
  const applied = await query(url, 'SELECT name FROM schemaversion WHERE version = 1');
  assert.deepEqual(applied, [{ name: 'create-purchases' }]);
});
