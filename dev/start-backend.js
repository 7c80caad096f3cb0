import path from "node:path";

import { startServer } from "../backend/lib/start-server.js";
import { queryDatabase, SERVER_DATABASE_URL } from "../test-support/database.js";
import { registerCors } from "./fake-api/app-options.js";

const DATABASE_NAME = "traptally_dev";

async function ensureDevDatabase() {
  try {
    const rows = await queryDatabase(
      SERVER_DATABASE_URL,
      "SELECT 1 FROM pg_database WHERE datname = $1",
      [DATABASE_NAME],
    );
    if (rows.length === 0)
      await queryDatabase(
        SERVER_DATABASE_URL,
        `CREATE DATABASE ${DATABASE_NAME} TEMPLATE template0 ENCODING 'UTF8'`,
      );
  } catch (error) {
    throw new Error(
      [
        `Cannot create the database ${DATABASE_NAME}: ${error.message || error.code}`,
        "Set the address of a PostgreSQL server in the environment or in .env:",
        "  DATABASE_URL=postgres://USER:PASSWORD@localhost/postgres",
        "To run without a database, use: npm run dev:fake",
      ].join("\n"),
      { cause: error },
    );
  }
  return Object.assign(new URL(SERVER_DATABASE_URL), { pathname: `/${DATABASE_NAME}` }).href;
}

/** Starts the real backend, with CORS for the browser preview, on the development database. */
export async function startDevBackend({ dataDirectory, ...options }) {
  return startServer({
    ...options,
    databaseUrl: await ensureDevDatabase(),
    photoDirectory: path.join(dataDirectory, "photos"),
    registerPlugins: registerCors,
  });
}
