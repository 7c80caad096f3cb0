import { createAccountRepository } from "./account-repository.js";
import { createDatabase } from "./database.js";
import { createDeviceRepository } from "./device-repository.js";
import { createProjectRepository } from "./project-repository.js";

/** Creates the PostgreSQL repositories on one pool. `options` are those of `createDatabase`. */
export function createPostgresRepositories(options) {
  const database = createDatabase(options);
  return {
    accounts: createAccountRepository({ database }),
    devices: createDeviceRepository({ database }),
    projects: createProjectRepository({ database }),
    checkHealth: () => database.query("SELECT 1"),
    close: database.close,
  };
}
