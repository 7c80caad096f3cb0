import path from "node:path";

function getRequiredValue(environment, name) {
  if (!environment[name]) throw new Error(`${name} must be set in the environment or in .env`);
  return environment[name];
}

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new Error(`PORT must be an integer from 0 to 65535, got ${text}`);
  }
  return Number(text);
}

/**
 * Reads the server's settings from environment variables. An empty value counts as unset.
 *
 * @throws {Error} Naming the variable that is missing or invalid.
 */
export function readConfig(environment) {
  return {
    databaseUrl: getRequiredValue(environment, "DATABASE_URL"),
    photoDirectory: path.resolve(getRequiredValue(environment, "PHOTO_DIRECTORY")),
    tileDirectory: environment.TILE_DIRECTORY
      ? path.resolve(environment.TILE_DIRECTORY)
      : undefined,
    host: environment.HOST || "127.0.0.1",
    port: parsePort(environment.PORT || "3000"),
    trustProxy: environment.TRUST_PROXY || "loopback",
    logLevel: environment.LOG_LEVEL || "info",
  };
}
