import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";

import { MINUTE_MS } from "../../domain/time.js";
import { handleError, HttpError } from "./errors.js";
import { createRateLimiter } from "./rate-limiter.js";
import { registerRoutes } from "./routes/index.js";
import { DEFAULT_PAGE_LIMITS } from "./sync/pull-projects.js";

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
// Longer than the app's timeout for a photo upload.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
// On pulled rows, level 3 takes half the time of the default level, for 8% more bytes. Each output
// chunk is a round trip to the thread pool.
export const GZIP_OPTIONS = { level: 3, chunkSize: 128 * 1024 };

async function prepareRequest(request, reply) {
  reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
  // HTTP clients give a POST without a body a Content-Type, for which Fastify demands a body.
  const { "content-length": byteCount = "0", "transfer-encoding": encoding } = request.headers;
  if (byteCount === "0" && !encoding) delete request.headers["content-type"];
}

/**
 * Builds the HTTP API. The caller listens, and closes `repositories` after the app.
 *
 * @param {object} options
 * @param {object} options.repositories See `createPostgresRepositories`.
 * @param {object} options.photoStore See `createPhotoStore`.
 * @param {string} [options.tileDirectory]
 * @param {string} [options.trustProxy] The addresses whose X-Forwarded-For header is believed.
 * @param {object} [options.logger] Fastify's logger options. No logging by default.
 * @param {{ getNowMs: () => number }} [options.clock]
 * @param {{ maxRows: number, maxBytes: number }} [options.pageLimits]
 * @param {Record<string, number>} [options.rateLimits] See `createRateLimiter`.
 * @param {{ N: number, r: number, p: number }} [options.scryptParameters]
 * @param {(app: object) => Promise<void>} [options.registerPlugins] Runs before routes are added.
 */
export async function createApp({
  trustProxy,
  logger,
  rateLimits,
  registerPlugins,
  clock = { getNowMs: () => Date.now() },
  pageLimits = DEFAULT_PAGE_LIMITS,
  ...dependencies
}) {
  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
    // The default refuses the whole body, which would let one push item fail its batch.
    onProtoPoisoning: "remove",
    onConstructorPoisoning: "remove",
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async (request) => {
    throw new HttpError("not_found", `No route matches ${request.method} ${request.url}`);
  });
  app.addHook("onRequest", prepareRequest);

  await registerPlugins?.(app);
  await app.register(rateLimit, { global: false });
  await app.register(compress, {
    encodings: ["gzip"],
    requestEncodings: ["gzip"],
    zlibOptions: GZIP_OPTIONS,
  });

  const rateLimiter = createRateLimiter({ app, maxCounts: rateLimits });
  registerRoutes(app, { ...dependencies, clock, pageLimits, rateLimiter });
  await app.ready();
  return app;
}
