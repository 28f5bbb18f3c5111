import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAppleChecker } from '../../server/stores/apple.js';
import { PURCHASED_AT, startAppStore } from './support/appStore.js';

test('App Store transactions', async (t) => {
  const appStore = await startAppStore(t);
  const impostor = await startAppStore(t);
  const { rootCertificate, signTransaction } = appStore;
  const newChecker = () => createAppleChecker({ rootCertificate, appAppleId: 1234 });
  const check = newChecker();

  await t.test('a signed purchase of Premium is accepted', async () => {
    assert.deepEqual(await check(signTransaction()), {
      purchaseId: '1000',
      purchasedAt: PURCHASED_AT,
      revokedAt: null,
      isTest: false,
    });
  });

  await t.test('a sandbox purchase is accepted and marked as a test', async () => {
    assert.equal((await check(signTransaction({ environment: 'Sandbox' }))).isTest, true);
  });

  await t.test('a refund is reported with its date', async () => {
    const revocationDate = Date.parse('2026-04-01T00:00:00Z');
    assert.deepEqual((await check(signTransaction({ revocationDate }))).revokedAt, new Date(revocationDate));
  });

  const [header, payload] = signTransaction().split('.');
  const refusals = {
    'another app': signTransaction({ bundleId: 'com.example.other' }),
    'another product': signTransaction({ productId: 'other' }),
    'the Xcode environment': signTransaction({ environment: 'Xcode' }),
    'the LocalTesting environment': signTransaction({ environment: 'LocalTesting' }),
    'a date outside the certificate': signTransaction({ signedDate: 1 }),
    'another root': impostor.signTransaction(),
    'an edited payload': [header, payload, signTransaction({ productId: 'other' }).split('.')[2]].join('.'),
    'no signature': `${header}.${payload}.`,
    'no structure': 'junk',
  };
  for (const [flaw, receipt] of Object.entries(refusals)) {
    await t.test(`a receipt with ${flaw} is refused`, async () => assert.equal(await check(receipt), null));
  }

  for (const ocsp of ['down', 'garbled', 'revoked']) {
    await t.test(`OCSP ${ocsp}: neither accepted nor refused`, async () => {
      appStore.ocsp = ocsp;
      await assert.rejects(newChecker()(signTransaction()), /Apple did not confirm/);
    });
  }
});
