import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { startServer } from "../backend/lib/start-server.js";
import { FAST_SIGN_UP_OPTIONS } from "../dev/fake-api/app-options.js";
import { createTestDatabase } from "./database.js";

/**
 * Starts the real backend on a loopback port, a temporary database and a temporary photo directory.
 *
 * @param {import("node:test").TestContext} [t] If given, the backend closes after that test.
 * @param {object} [options] Options of `startServer`, such as `{ registerPlugins: registerCors }`.
 */
export async function startTestBackend(t, options = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const photoDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "traptally-photos-"));

  async function removeStorage() {
    await dropDatabase();
    await fs.rm(photoDirectory, { recursive: true, force: true });
  }

  const settings = { databaseUrl, photoDirectory, host: "127.0.0.1", port: 0 };
  const server = await startServer({ ...FAST_SIGN_UP_OPTIONS, ...settings, ...options }).catch(
    async (error) => {
      await removeStorage();
      throw error;
    },
  );

  let closing;
  const closeBackend = () => (closing ??= server.close().finally(removeStorage));
  t?.after(closeBackend);
  return { ...server, databaseUrl, photoDirectory, close: closeBackend };
}
