import { createHash, randomBytes } from "node:crypto";

import { DAY_MS, MINUTE_MS, toTimestamp } from "../../domain/time.js";
import { HttpError } from "./errors.js";

const SESSION_LIFETIME_MS = 180 * DAY_MS;
// Recording every use would turn each idle sync and each tile into a database write.
const USE_RECORDING_INTERVAL_MS = MINUTE_MS;
const TOKEN_BYTES = 32;

function hashToken(token) {
  return createHash("sha256").update(token).digest("hex");
}

/** Creates a session and resolves to its token, of which only the hash is stored. */
export async function startSession({ repositories, clock, userId }) {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const lastUsedAt = toTimestamp(clock.getNowMs());
  await repositories.accounts.createSession({ tokenHash: hashToken(token), userId, lastUsedAt });
  return token;
}

/**
 * Resolves to the session that an Authorization header names, and extends its lifetime.
 *
 * @returns {Promise<{ tokenHash: string, user: object, deviceId: string | null }>}
 * @throws {HttpError} `invalid_session` or `device_revoked`.
 */
export async function authenticateSession({ repositories, clock, authorization = "" }) {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const session = token && (await repositories.accounts.findSession(hashToken(token)));
  if (!session)
    throw new HttpError("invalid_session", "Authorization must be a valid Bearer token");
  if (session.isDeviceRevoked) {
    throw new HttpError("device_revoked", `Device ${session.deviceId} was revoked`);
  }

  const nowMs = clock.getNowMs();
  const idleMs = nowMs - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_LIFETIME_MS) throw new HttpError("invalid_session", "The session expired");
  if (idleMs > USE_RECORDING_INTERVAL_MS) {
    const { tokenHash } = session;
    await repositories.accounts.recordSessionUse({ tokenHash, usedAt: toTimestamp(nowMs) });
  }
  return session;
}
