import { formatTimestampSql } from "./tables.js";

/** Creates the repository of registered devices. */
export function createDeviceRepository({ database }) {
  return {
    /** Resolves to the id of the installation's unrevoked device, which is `id` if it had none. */
    async registerDevice({ id, userId, installationId, platform, appVersion, registeredAt }) {
      const { rows } = await database.query(
        `INSERT INTO devices
           (id, user_id, installation_id, platform, app_version, registered_at, last_seen_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6)
         ON CONFLICT (user_id, installation_id) WHERE NOT revoked
         DO UPDATE SET platform = $4, app_version = $5, last_seen_at = $6
         RETURNING id`,
        [id, userId, installationId, platform, appVersion, registeredAt],
      );
      return rows[0].id;
    },

    /** Binds a session that has no device. Resolves to its device id, or undefined if it ended. */
    async bindSession({ tokenHash, deviceId }) {
      const { rows } = await database.query(
        `UPDATE sessions SET device_id = coalesce(device_id, $2) WHERE token_hash = $1
         RETURNING device_id AS "deviceId"`,
        [tokenHash, deviceId],
      );
      return rows[0]?.deviceId;
    },

    async listDevices(userId) {
      const { rows } = await database.query(
        `SELECT id, platform, app_version AS "appVersion",
                ${formatTimestampSql("registered_at")} AS "registeredAt",
                ${formatTimestampSql("last_seen_at")} AS "lastSeenAt", revoked
         FROM devices WHERE user_id = $1 ORDER BY registered_at, id`,
        [userId],
      );
      return rows;
    },

    /** Resolves to false if the user has no such device. */
    async revokeDevice({ userId, deviceId }) {
      const { rowCount } = await database.query(
        "UPDATE devices SET revoked = true WHERE id = $1 AND user_id = $2",
        [deviceId, userId],
      );
      return rowCount === 1;
    },
  };
}
