// The release server, with the fake store's receipt checker handed in.
import { runServer } from '../server/server.js';
import { readSettings, serverSettings } from '../server/settings.js';
import { createDatabase, devDatabaseUrl } from './database.js';
import { fakeCheckers } from './receipts.fake.js';

const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const settings = readSettings(serverSettings, {
  RATE_LIMIT_PER_MINUTE: '6000',
  ...process.env,
  DATABASE_URL: devDatabaseUrl,
});

try {
  await createDatabase(settings.DATABASE_URL);
} catch (error) {
  console.log(
    `Buying is off: MySQL at ${new URL(settings.DATABASE_URL).host} cannot be used (${error.code}). ` +
      'Set DATABASE_URL=mysql://USER:PASSWORD@HOST:3306/riffwheel_dev and start again.',
  );
  // Not a failure: the looper runs without the server.
  process.exit(0);
}

await runServer({ settings, checkers: fakeCheckers, allowedOrigins: [LOCAL_PAGES] });
