import fs from "node:fs/promises";

import { createApp } from "./create-app.js";
import { createPhotoStore } from "./photo-store.js";
import { createPostgresRepositories } from "./repositories/index.js";
import { migrateDatabase } from "./repositories/migrate-database.js";

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_INTERVAL_MS = 100;

async function checkSetting(name, operation) {
  try {
    await operation();
  } catch (error) {
    // A refused connection to a host with several addresses has a code and no message.
    throw new Error(`${name} is not usable: ${error.message || error.code}`, { cause: error });
  }
}

async function drainRequests(app) {
  // A keep-alive connection would otherwise stay open after its last response.
  const interval = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_INTERVAL_MS,
  );
  const timeout = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await app.close();
  clearInterval(interval);
  clearTimeout(timeout);
}

/**
 * Applies migrations, then serves the API on PostgreSQL. Other options go to `createApp`.
 * `close` lets the requests in progress finish.
 *
 * @returns {Promise<{ url: string, repositories: object, close: () => Promise<void> }>}
 */
export async function startServer({ databaseUrl, photoDirectory, host, port, ...appOptions }) {
  await checkSetting("PHOTO_DIRECTORY", async () => {
    await fs.mkdir(photoDirectory, { recursive: true });
    await fs.access(photoDirectory, fs.constants.W_OK);
  });
  const { tileDirectory } = appOptions;
  if (tileDirectory) await checkSetting("TILE_DIRECTORY", () => fs.readdir(tileDirectory));
  await checkSetting("DATABASE_URL", () => migrateDatabase(databaseUrl));

  const repositories = createPostgresRepositories({
    databaseUrl,
    onConnectionError: (error) => app.log.warn(`PostgreSQL connection lost: ${error.message}`),
  });
  const photoStore = createPhotoStore({ directory: photoDirectory });
  const app = await createApp({ ...appOptions, repositories, photoStore });
  const url = await app.listen({ host, port });

  async function closeServer() {
    await drainRequests(app);
    await repositories.close();
  }

  return { url, repositories, close: closeServer };
}
