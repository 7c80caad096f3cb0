import { createKeyedMutex } from "../keyed-mutex.js";
import { openProjectTransaction, queryRole } from "./project-transaction.js";
import { createPullSnapshot } from "./pull-snapshot.js";
import { buildSelectList } from "./tables.js";

/** Creates the repository of projects and everything in them. */
export function createProjectRepository({ database }) {
  // The row lock is what makes a transaction exclusive. Queueing here first only keeps the requests
  // that wait for one busy project from occupying the whole pool.
  const runExclusively = createKeyedMutex();

  return {
    /**
     * Runs `callback(transaction)` with the project locked. The callback may run more than once.
     */
    runTransaction: (projectId, callback) =>
      runExclusively(projectId, () =>
        database.runTransaction(async (client) =>
          callback(await openProjectTransaction({ client, projectId })),
        ),
      ),

    /** Runs `callback(snapshot)`, whose queries all see the same committed state. */
    readSnapshot: (callback) =>
      database.readSnapshot((client) => callback(createPullSnapshot({ client }))),

    getRole: (membership) => queryRole(database, membership),

    /** Resolves to the unused invite with this address and code that expires last. */
    async findInvite({ email, code }) {
      const { rows } = await database.query(
        `SELECT ${buildSelectList("invites")} FROM invites
         WHERE email = $1 AND code = $2 AND NOT removed ORDER BY expires_at DESC LIMIT 1`,
        [email, code],
      );
      return rows[0];
    },

    async findPhoto(remoteKey) {
      const { rows } = await database.query(
        `SELECT ${buildSelectList("photos")} FROM photos WHERE remote_key = $1`,
        [remoteKey],
      );
      return rows[0];
    },

    /** Resolves to the history of one record, in the order in which it was applied. */
    async listAuditEntries({ projectId, recordId }) {
      const { rows } = await database.query(
        `SELECT ${buildSelectList("audit_log")} FROM audit_log
         WHERE project_id = $1 AND record_id = $2 ORDER BY sequence_number`,
        [projectId, recordId],
      );
      return rows;
    },

    /**
     * Deletes one project whose deletion was requested before `requestedBefore`, and resolves to
     * its `{ id, name }`, or to undefined if there is none. If `removeFiles(projectId)` rejects,
     * the rows stay, so that the next purge tries again.
     */
    purgeNextProject: ({ requestedBefore, removeFiles }) =>
      database.runTransaction(async (client) => {
        const { rows } = await client.query(
          `DELETE FROM projects
           WHERE id = (SELECT id FROM projects WHERE deletion_requested_at < $1 LIMIT 1 FOR UPDATE)
           RETURNING id, name`,
          [requestedBefore],
        );
        if (rows[0]) await removeFiles(rows[0].id);
        return rows[0];
      }),
  };
}
