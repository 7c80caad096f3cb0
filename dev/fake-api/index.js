import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { createApp } from "../../backend/lib/create-app.js";
import { createPhotoStore } from "../../backend/lib/photo-store.js";
import { FAST_SIGN_UP_OPTIONS, registerCors } from "./app-options.js";
import { createFaultInjector } from "./faults.js";
import { createMemoryAccountRepositories } from "./memory-accounts.js";
import { createMemoryProjectRepository } from "./memory-projects.js";

/**
 * Serves the backend's own app on in-memory repositories and a temporary photo directory, with
 * CORS and the switches of `createFaultInjector`. Other options go to `createApp`.
 *
 * @returns {Promise<{ url: string, faults: object, repositories: object, close: Function }>}
 */
export async function startFakeApi({ port = 0, host = "127.0.0.1", ...appOptions } = {}) {
  const photoDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "traptally-fake-api-"));
  const { faults, registerHooks, wrapPhotoStore } = createFaultInjector();
  const repositories = {
    ...createMemoryAccountRepositories(),
    projects: createMemoryProjectRepository(),
    checkHealth: async () => {},
  };

  const app = await createApp({
    ...FAST_SIGN_UP_OPTIONS,
    ...appOptions,
    repositories,
    photoStore: wrapPhotoStore(createPhotoStore({ directory: photoDirectory })),
    async registerPlugins(instance) {
      await registerCors(instance);
      await appOptions.registerPlugins?.(instance);
      registerHooks(instance);
    },
  });
  const url = await app.listen({ port, host });

  async function closeServer() {
    // A request under the timeout fault never finishes, so requests are not drained.
    app.server.close();
    app.server.closeAllConnections();
    await app.close();
    await fs.rm(photoDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  return { url, faults, repositories, photoDirectory, close: closeServer };
}
