import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createConnection } from 'mysql2/promise';
import { pino } from 'pino';
import { fakeCheckers } from '../../../dev/receipts.fake.js';
import { startServer } from '../../../server/server.js';
import { serverSettings } from '../../../server/settings.js';

const LOOPBACK = { HOST: '127.0.0.1', PORT: '0' };

export const endpointAt = (port) => `http://127.0.0.1:${port}/entitlement/verify`;

/** Posts `body` (as it is, if a string) and resolves to `{ status, headers, body }`. */
export async function post(port, body, headers) {
  const response = await fetch(endpointAt(port), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export async function query(databaseUrl, sql, values) {
  const connection = await createConnection({ uri: databaseUrl, dateStrings: true });
  const [rows] = await connection.query(sql, values).finally(() => connection.end());
  return rows;
}

/** Starts the server in this process until test `t` ends, keeping its log lines in `log`. */
export async function startTestServer(t, databaseUrl, { env, ...options } = {}) {
  const log = [];
  const server = await startServer({
    settings: serverSettings.parse({ ...LOOPBACK, DATABASE_URL: databaseUrl, ...env }),
    logger: pino({}, { write: (line) => log.push(line) }),
    checkers: fakeCheckers,
    ...options,
  });
  let closing;
  const close = () => (closing ??= server.close());
  t.after(close);
  return { log, close, port: server.port, post: (body, headers) => post(server.port, body, headers) };
}

/** Runs an entry point as a process of its own, with `env` as its whole environment. */
export function launch(entry, env) {
  const script = fileURLToPath(new URL(`../../../${entry}`, import.meta.url));
  const child = spawn(process.execPath, [script], { env: { ...LOOPBACK, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    exited,
    async port() {
      await Promise.race([once(child.stdout, 'data'), exited]);
      const listening = /"port":(\d+),"msg":"Listening"/.exec(output);
      if (!listening) throw new Error(`${entry} did not start: ${output}`);
      return Number(listening[1]);
    },
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}
