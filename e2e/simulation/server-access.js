import { buffer } from "node:stream/consumers";

import { createPhotoStore } from "../../backend/lib/photo-store.js";
import { buildSelectList } from "../../backend/lib/repositories/tables.js";

export const COMPARED_COLLECTIONS = ["assets", "events", "photos", "assignments", "memberships"];

/**
 * Creates direct access to the backend's database and photo files, for the projects that `userIds`
 * created. The checks do not read through the API, so that a fault in pull cannot hide itself.
 */
export function createServerAccess({ backend, database, userIds }) {
  const photoStore = createPhotoStore({ directory: backend.photoDirectory });

  async function selectRows(table, orderColumn = "revision") {
    const { rows } = await database.query(
      `SELECT ${buildSelectList(table, ["revision", "fieldUpdatedAt", "codeKey", "email"])}
       FROM ${table}
       WHERE ${table === "projects" ? "id" : "project_id"} IN
         (SELECT id FROM projects WHERE created_by = ANY($1))
       ORDER BY ${table}.${orderColumn}`,
      [userIds],
    );
    return new Map(rows.map((row) => [getRowKey(table, row), row]));
  }

  return {
    repositories: backend.repositories,
    deleteSessions: (userId) => database.query("DELETE FROM sessions WHERE user_id = $1", [userId]),
    revokeDevice: (id) => database.query("UPDATE devices SET revoked = true WHERE id = $1", [id]),
    readPhotoBytes: async (photo) => buffer((await photoStore.openPhoto(photo, "full")).stream),

    /** Resolves to `auditLog`, `projects` and each collection, as maps in the order of writing. */
    async readTables(names = ["projects", ...COMPARED_COLLECTIONS]) {
      const tables = { auditLog: await selectRows("audit_log", "sequence_number") };
      for (const name of names) tables[name] = await selectRows(name);
      return tables;
    },

    async listProjectsWithout(userId) {
      const { rows } = await database.query(
        `SELECT id FROM projects WHERE created_by = ANY($1)
         EXCEPT SELECT project_id FROM memberships WHERE user_id = $2 AND NOT removed`,
        [userIds, userId],
      );
      return rows;
    },
  };
}

// A membership's id is its user id, which is the same in every project.
function getRowKey(table, row) {
  return table === "memberships" ? `${row.projectId}/${row.id}` : row.id;
}
