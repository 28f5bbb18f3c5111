import { once } from 'node:events';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { createApp } from './app.js';
import { openLedger } from './db/ledger.js';
import { migrate } from './db/migrate.js';
import { createVerification, DEADLINE_MS } from './verification.js';

/** Migrates the database and listens. `close()` lets the requests under way finish first. */
export async function startServer({ settings, checkers, logger, allowedOrigins = [], deadlineMs }) {
  await migrate(settings.DATABASE_URL);
  const ledger = openLedger(settings.DATABASE_URL);
  const verify = createVerification({ checkers, ledger, deadlineMs });
  const server = createApp({ verify, settings, logger, allowedOrigins }).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');

  return {
    port: server.address().port,
    async close() {
      await once(server.close(), 'close');
      await ledger.close();
    },
  };
}

/** Runs the server as this process's whole job: it logs to standard output and stops on a signal. */
export async function runServer(options) {
  const logger = pino({ level: options.settings.LOG_LEVEL });
  try {
    const server = await startServer({ ...options, logger });
    closeWithGrace({ delay: 2 * DEADLINE_MS, logger }, async ({ err, signal }) => {
      if (err) logger.fatal({ err }, 'Stopping after an error');
      else logger.info({ signal }, 'Stopping');
      await server.close();
    });
    logger.info({ port: server.port }, 'Listening');
  } catch (err) {
    logger.fatal({ err }, 'The server could not start');
    process.exit(1);
  }
}
