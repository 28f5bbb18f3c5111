import { generateKeyPairSync } from 'node:crypto';
import { createGoogleChecker } from '../../../server/stores/google.js';
import { sendJson, serveOnLoopback } from './loopback.js';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const serviceAccount = {
  email: 'verifier@example.com',
  key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

export const playPurchase = (changes) => [
  200,
  { purchaseState: 0, purchaseTimeMillis: '1772366400123', ...changes },
];
export const playError = (code, reason) => [code, { error: { code, message: reason, errors: [{ reason }] } }];

/**
 * A mock of Google's sign-in and Play API on loopback, and the real checker pointed at it.
 * Set `reply` or `signIn` on the result to `[status, body]`, or to null to drop the connection.
 */
export async function startGooglePlay(t) {
  const play = {
    signIn: [200, { access_token: 'access-token', expires_in: 3600 }],
    reply: playPurchase(),
    lookups: [],
  };
  const mockUrl = await serveOnLoopback(t, ({ url, headers }, response) => {
    const isSignIn = url === '/oauth2.googleapis.com/token';
    if (!isSignIn) play.lookups.push({ url, authorization: headers.authorization });
    const reply = isSignIn ? play.signIn : play.reply;
    if (reply) sendJson(response, ...reply);
    else response.destroy();
  });
  play.check = createGoogleChecker({
    serviceAccount,
    fetchImplementation: (url, options) =>
      fetch(`${mockUrl}/${String(url).replace('https://', '')}`, options),
  });
  return play;
}
