import { fileURLToPath } from "node:url";

import pg from "pg";
import Postgrator from "postgrator";

const MIGRATION_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

// A glob pattern has forward slashes on every platform, and a backslash is its escape character.
function escapeGlobPath(directory) {
  return directory.replaceAll("\\", "/").replace(/[*?()[\]]/g, "\\$&");
}

/**
 * Applies pending migrations in one transaction. Instances that start together take turns.
 *
 * @returns {Promise<number[]>} The versions that this call applied.
 */
export async function migrateDatabase(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  const runSql = (sql) => client.query(sql);
  const postgrator = new Postgrator({
    driver: "pg",
    migrationPattern: `${escapeGlobPath(MIGRATION_DIRECTORY)}/*.sql`,
    schemaTable: "schema_version",
    newline: "LF",
    execQuery: runSql,
    execSqlScript: runSql,
  });

  await client.connect();
  try {
    await runSql("BEGIN ISOLATION LEVEL READ COMMITTED");
    await runSql("SELECT pg_advisory_xact_lock(hashtext('traptally.migrations'))");
    const migrations = await postgrator.migrate();
    await runSql("COMMIT");
    return migrations.map((migration) => migration.version);
  } finally {
    await client.end();
  }
}
