import { normalizeIP } from "@fastify/rate-limit";

import { MINUTE_MS } from "../../domain/time.js";
import { HttpError } from "./errors.js";

const GUESS_WINDOW_MS = 15 * MINUTE_MS;

const getAddressKey = (request) => normalizeIP(request.ip);
const getSessionKey = (request) => request.session.tokenHash;

const RATE_LIMITS = {
  requestsPerSession: { max: 3000, timeWindow: MINUTE_MS, keyGenerator: getSessionKey },
  tilesPerSession: { max: 30_000, timeWindow: MINUTE_MS, keyGenerator: getSessionKey },
  signUpsPerAddress: { max: 300, timeWindow: GUESS_WINDOW_MS, keyGenerator: getAddressKey },
  guessesPerAddress: { max: 300, timeWindow: GUESS_WINDOW_MS, keyGenerator: getAddressKey },
  guessesPerSecretAndAddress: {
    max: 10,
    timeWindow: GUESS_WINDOW_MS,
    keyGenerator: (request) => `${request.secretName} ${getAddressKey(request)}`,
  },
  guessesPerSecret: {
    max: 50,
    timeWindow: GUESS_WINDOW_MS,
    keyGenerator: (request) => request.secretName,
  },
};

// An attempt that one limit refuses does not count against the later ones, so a single address
// cannot lock the owner out of an account, and a single user cannot lock out their crew.
const GUESS_LIMIT_NAMES = ["guessesPerSecretAndAddress", "guessesPerAddress", "guessesPerSecret"];

/**
 * Creates the rate limits of one instance.
 *
 * @param {object} options
 * @param {import("fastify").FastifyInstance} options.app With @fastify/rate-limit registered.
 * @param {Record<string, number>} [options.maxCounts] Replaces the `max` of the named limits.
 */
export function createRateLimiter({ app, maxCounts = {} }) {
  app.decorateRequest("secretName", "");
  const counters = {};
  for (const [name, limit] of Object.entries(RATE_LIMITS)) {
    counters[name] = app.createRateLimit({ ...limit, max: maxCounts[name] ?? limit.max });
  }

  /** Counts a request against the limit `name`, and throws `rate_limited` past it. */
  async function countRequest(name, request, reply) {
    const { isExceeded, max, ttlInSeconds } = await counters[name](request);
    if (!isExceeded) return;
    reply.header("retry-after", ttlInSeconds);
    throw new HttpError("rate_limited", `${name} exceeded ${max}; retry in ${ttlInSeconds} s`);
  }

  /**
   * Runs `checkGuess`, which rejects if a password or invite code is wrong. The attempt is counted
   * first and refunded on success, so parallel guesses cannot exceed a limit.
   */
  async function limitGuesses({ request, reply, secretName }, checkGuess) {
    request.secretName = secretName;
    for (const name of GUESS_LIMIT_NAMES) await countRequest(name, request, reply);

    let isWrongGuess = false;
    try {
      return await checkGuess();
    } catch (error) {
      isWrongGuess = error instanceof HttpError;
      throw error;
    } finally {
      if (!isWrongGuess) {
        for (const name of GUESS_LIMIT_NAMES) await counters[name](request, { refund: true });
      }
    }
  }

  return { countRequest, limitGuesses };
}
