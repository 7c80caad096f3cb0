import { acceptMerge, mergeFields } from "./merge-fields.js";
import { acceptWrite, refuseWrite } from "./outcomes.js";

/** Days for which a deletion request can be cancelled before the project may be purged. */
export const DELETION_DELAY_DAYS = 30;

/** Returns the membership row of a user who joins a project. */
export function buildMembership({ projectId, user, role, invitedBy, joinedAt }) {
  return {
    id: user.id,
    projectId,
    userId: user.id,
    displayName: user.displayName,
    email: user.email,
    role,
    invitedBy,
    joinedAt,
    removed: false,
  };
}

/** Creates a project with its creator as admin. */
export function applyProjectCreate({ payload, user, writtenAt }) {
  return acceptWrite({
    project: {
      ...payload,
      archived: false,
      deletionRequestedAt: null,
      createdBy: user.id,
      createdAt: writtenAt,
      updatedAt: writtenAt,
      fieldUpdatedAt: {},
    },
    memberships: [
      buildMembership({
        projectId: payload.id,
        user,
        role: "admin",
        invitedBy: user.id,
        joinedAt: writtenAt,
      }),
    ],
  });
}

/** Renames, archives or restores a project, and requests or cancels its deletion. */
export function applyProjectUpdate({ target, payload, writtenAt, receivedAt }) {
  const { name, archived, deletionRequested } = payload;
  const { record, staleFields } = mergeFields({
    record: { ...target, deletionRequested: target.deletionRequestedAt !== null },
    fields: { name, archived, deletionRequested },
    writtenAt,
  });
  if (deletionRequested && !record.archived) {
    return refuseWrite("invalid", "deletionRequested must be false unless archived is true");
  }

  // The delay counts from receipt, so a slow device clock cannot shorten it. Restoring cancels it.
  const { deletionRequested: isRequested, ...project } = record;
  project.deletionRequestedAt =
    isRequested && project.archived
      ? (target.deletionRequestedAt ?? receivedAt ?? writtenAt)
      : null;
  return acceptMerge({ project }, staleFields);
}
