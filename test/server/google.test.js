import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { playError, playPurchase, startGooglePlay } from './support/googlePlay.js';

const TOKEN = 'abcdef.AO-J1Oy_token';
const TOKENS =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/app.riffwheel.looper/purchases/products/riffwheel_premium/tokens';

const checkWith = async (t, changes) => Object.assign(await startGooglePlay(t), changes).check(TOKEN);

test('a token is looked up under our app and product, signed in', async (t) => {
  const play = await startGooglePlay(t);
  const { purchaseId, ...purchase } = await play.check(TOKEN);
  assert.deepEqual(purchase, { purchasedAt: new Date(1772366400123), revokedAt: null, isTest: false });
  assert.deepEqual(play.lookups, [{ url: `${TOKENS}/${TOKEN}`, authorization: 'Bearer access-token' }]);
  assert.notEqual((await play.check('another')).purchaseId, purchaseId);
});

test('a cancelled purchase is revoked under the id that it was bought with', async (t) => {
  const cancelled = await checkWith(t, { reply: playPurchase({ purchaseState: 1 }) });
  assert.ok(cancelled.revokedAt instanceof Date);
  assert.equal(cancelled.purchaseId, (await checkWith(t)).purchaseId);
});

test("a licence tester's purchase is marked as a test", async (t) => {
  assert.equal((await checkWith(t, { reply: playPurchase({ purchaseType: 0 }) })).isTest, true);
});

test('a token cannot change the address', async (t) => {
  const play = await startGooglePlay(t);
  assert.equal(await play.check('..'), null);
  await play.check('../a?b#c');
  assert.deepEqual(
    play.lookups.map(({ url }) => url),
    [`${TOKENS}/..%2Fa%3Fb%23c`],
  );
});

const refusals = {
  'an unpaid purchase': playPurchase({ purchaseState: 2 }),
  'a malformed token': playError(400, 'invalid'),
  "another product's token": playError(400, 'purchaseTokenDoesNotMatchProductId'),
  'an unknown token': playError(404, 'purchaseTokenNotFound'),
  'a lapsed token': playError(410, 'purchaseTokenNoLongerValid'),
};
for (const [name, reply] of Object.entries(refusals)) {
  test(`${name} is refused`, async (t) => assert.equal(await checkWith(t, { reply }), null));
}

const failures = {
  'a rejected key': { signIn: [400, { error: 'invalid_grant' }] },
  'a missing permission': { reply: playError(401, 'permissionDenied') },
  'a disabled API': { reply: playError(403, 'accessNotConfigured') },
  'an unknown package': { reply: playError(404, 'applicationNotFound') },
  'a wrong package': { reply: playError(400, 'purchaseTokenDoesNotMatchPackageName') },
  'a spent quota': { reply: playError(429, 'rateLimitExceeded') },
  'an outage': { reply: playError(503, 'backendError') },
  'a dropped connection': { reply: null },
  'a reply with no state': { reply: [200, {}] },
};
for (const [name, changes] of Object.entries(failures)) {
  test(`${name} is an error that does not quote the token`, async (t) => {
    await assert.rejects(checkWith(t, changes), (error) => !inspect(error, { depth: null }).includes(TOKEN));
  });
}
