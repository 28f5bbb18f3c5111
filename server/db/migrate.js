import { fileURLToPath } from 'node:url';
import { createConnection } from 'mysql2/promise';
import Postgrator from 'postgrator';

// A glob takes forward slashes on Windows too.
const MIGRATIONS = fileURLToPath(new URL('migrations/*.sql', import.meta.url)).replaceAll('\\', '/');

// Servers that start together take turns. The lock is released with the connection.
const TAKE_LOCK = "SELECT GET_LOCK(CONCAT('migrate:', LEFT(DATABASE(), 56)), 60) AS locked";

/** Applies the migrations that the database has not had yet. */
export async function migrate(databaseUrl) {
  const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
  const execQuery = async (sql) => ({ rows: (await connection.query(sql))[0] });
  try {
    const { rows } = await execQuery(TAKE_LOCK);
    if (!rows[0].locked) throw new Error('Another server is still migrating the database');
    await new Postgrator({
      driver: 'mysql',
      database: connection.config.database,
      migrationPattern: MIGRATIONS,
      newline: 'LF',
      execQuery,
      execSqlScript: execQuery,
    }).migrate();
  } finally {
    await connection.end();
  }
}
