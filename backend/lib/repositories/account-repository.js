import { formatTimestampSql } from "./tables.js";

/** Creates the repository of users and their sessions. */
export function createAccountRepository({ database }) {
  return {
    /** Resolves to false if the email address is taken. */
    async createUser({ id, email, displayName, passwordHash, createdAt }) {
      const { rowCount } = await database.query(
        `INSERT INTO users (id, email, display_name, password_hash, created_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (email) DO NOTHING`,
        [id, email, displayName, passwordHash, createdAt],
      );
      return rowCount === 1;
    },

    async findUser(email) {
      const { rows } = await database.query(
        `SELECT id, email, display_name AS "displayName", password_hash AS "passwordHash",
                ${formatTimestampSql("created_at")} AS "createdAt"
         FROM users WHERE email = $1`,
        [email],
      );
      return rows[0];
    },

    /**
     * Replaces a password and ends every session but `keptTokenHash`. The sessions of revoked
     * devices stay, so that those devices still learn of their revocation.
     */
    async setPassword({ userId, passwordHash, keptTokenHash = null }) {
      await database.query(
        `WITH changed_user AS (UPDATE users SET password_hash = $2 WHERE id = $1)
         DELETE FROM sessions
         WHERE user_id = $1 AND token_hash IS DISTINCT FROM $3
           AND NOT EXISTS (SELECT FROM devices WHERE id = sessions.device_id AND revoked)`,
        [userId, passwordHash, keptTokenHash],
      );
    },

    async createSession({ tokenHash, userId, lastUsedAt }) {
      await database.query(
        "INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)",
        [tokenHash, userId, lastUsedAt],
      );
    },

    async findSession(tokenHash) {
      const { rows } = await database.query(
        `SELECT token_hash AS "tokenHash", device_id AS "deviceId",
                coalesce(devices.revoked, false) AS "isDeviceRevoked",
                ${formatTimestampSql("last_used_at")} AS "lastUsedAt",
                json_build_object('id', users.id, 'email', email, 'displayName', display_name) AS user
         FROM sessions
         JOIN users ON users.id = sessions.user_id
         LEFT JOIN devices ON devices.id = sessions.device_id
         WHERE token_hash = $1`,
        [tokenHash],
      );
      return rows[0];
    },

    /** Sets the session's `lastUsedAt` and its device's `lastSeenAt`. */
    async recordSessionUse({ tokenHash, usedAt }) {
      await database.query(
        `WITH used_session AS (
           UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1 RETURNING device_id
         )
         UPDATE devices SET last_seen_at = $2 WHERE id = (SELECT device_id FROM used_session)`,
        [tokenHash, usedAt],
      );
    },

    async deleteSession(tokenHash) {
      await database.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
    },
  };
}
