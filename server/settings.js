import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const required = z.string('is missing');
const wholeNumber = z.coerce.number('must be a number').int('must be a whole number').min(0);

/** A setting that is a file's path, and whose value is what `parse` makes of the file. */
const fileHolding = (description, parse) =>
  required.transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch (error) {
      // A parser's own message may quote the file, which may be a secret.
      context.addIssue(`must be the path of ${description} (${error.code ?? error.name})`);
      return z.NEVER;
    }
  });

function parseServiceAccount(bytes) {
  const account = z.object({ client_email: z.email(), private_key: z.string() }).parse(JSON.parse(bytes));
  // A damaged key throws here, rather than at the first purchase.
  createPrivateKey(account.private_key);
  return { email: account.client_email, key: account.private_key };
}

export const serverSettings = z.object({
  DATABASE_URL: required.refine(
    (url) => URL.canParse(url) && /^mysql:\/\/[^/]+\/[^/?]+/.test(url),
    'must look like mysql://USER:PASSWORD@HOST:3306/DATABASE',
  ),
  HOST: z.string().optional(),
  PORT: wholeNumber.max(65535).default(8787),
  TRUSTED_PROXIES: wholeNumber.default(0),
  RATE_LIMIT_PER_MINUTE: wholeNumber.min(1).default(120),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export const releaseSettings = serverSettings.extend({
  APPLE_APP_ID: required.pipe(wholeNumber),
  APPLE_ROOT_CERTIFICATE: fileHolding('a certificate', (bytes) => new X509Certificate(bytes).raw),
  GOOGLE_SERVICE_ACCOUNT: fileHolding("a service account's JSON key", parseServiceAccount),
});

/** Reads `env`, where a blank value counts as unset. Names every bad setting and exits if there is one. */
export function readSettings(schema, env) {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `  ${path}: ${message}`);
  console.error(['The server cannot start. See .env.example for these settings:', ...problems].join('\n'));
  process.exit(1);
}
