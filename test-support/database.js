import { randomBytes } from "node:crypto";

import pg from "pg";

/** The PostgreSQL server on which tests create their own databases. */
export const SERVER_DATABASE_URL = process.env.DATABASE_URL || "postgres://localhost/postgres";

/** Opens a connection, which the caller ends. */
export async function connectToDatabase(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // Dropping a test database ends its connections. A query in progress still rejects.
  client.on("error", () => {});
  await client.connect();
  return client;
}

/** Runs SQL on a new connection and resolves to its rows. */
export async function queryDatabase(databaseUrl, sql, values) {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name. Resolves to `{ databaseUrl, dropDatabase }`. */
export async function createTestDatabase() {
  const name = `traptally_test_${randomBytes(8).toString("hex")}`;
  await queryDatabase(
    SERVER_DATABASE_URL,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  const url = new URL(SERVER_DATABASE_URL);
  url.pathname = `/${name}`;
  return {
    databaseUrl: url.href,
    dropDatabase: () =>
      queryDatabase(SERVER_DATABASE_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
