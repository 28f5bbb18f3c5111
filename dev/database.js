import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';

export const devDatabaseUrl = process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/riffwheel_dev';

function withDatabase(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `sql` with `??` as the name of the address's database, which need not exist. */
async function administer(databaseUrl, sql) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const connection = await createConnection(withDatabase(databaseUrl, ''));
  try {
    await connection.query(sql, [name]);
  } finally {
    await connection.end();
  }
}

export const createDatabase = (databaseUrl) => administer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');

/** An empty database beside the dev one, for one run of a test or the benchmark. */
export async function createScratchDatabase() {
  const url = withDatabase(devDatabaseUrl, `riffwheel_scratch_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  return { url, drop: () => administer(url, 'DROP DATABASE IF EXISTS ??') };
}
