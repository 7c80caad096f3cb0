import { createChangeSet } from "../../backend/lib/sync/change-set.js";
import { loadTeamRecords } from "../../backend/lib/sync/load-records.js";
import { toTimestamp } from "../../domain/time.js";
import { buildMembership } from "../../domain/writes/project-writes.js";

/**
 * Gives a user a role in a project without an invite, on either set of repositories.
 *
 * @param {object} options
 * @param {object} options.repositories
 * @param {string} options.projectId
 * @param {{ id: string, email: string, displayName: string }} options.user
 * @param {string} options.role
 */
export function addMember({ repositories, projectId, user, role }) {
  return repositories.projects.runTransaction(projectId, async (transaction) => {
    if (!transaction.project) throw new Error(`projectId ${projectId} is not on the server`);
    const stored = await loadTeamRecords(transaction);
    const invitedBy = stored.memberships.listByKey("admin").find((admin) => !admin.removed).id;
    const joinedAt = toTimestamp(Date.now());

    const { records, saveChanges } = createChangeSet({ transaction, stored, receivedAt: joinedAt });
    records.memberships.put(buildMembership({ projectId, user, role, invitedBy, joinedAt }));
    await saveChanges(invitedBy);
  });
}
