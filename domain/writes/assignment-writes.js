import { hasPermission } from "../permissions.js";
import { acceptMerge, mergeFields } from "./merge-fields.js";
import { acceptWrite, refuseWrite } from "./outcomes.js";
import { getMemberRole } from "./team-writes.js";

function findReferenceRefusal(records, { projectId, assigneeId, assetIds = [] }) {
  if (assigneeId && !hasPermission(getMemberRole(records, assigneeId), "assignment.perform")) {
    return refuseWrite(
      "invalid",
      `assigneeId must be an admin or editor of project ${projectId}, got ${assigneeId}`,
    );
  }
  const unknownAssetId = assetIds.find((assetId) => !records.assets.get(assetId));
  if (unknownAssetId) {
    return refuseWrite(
      "parent_not_found",
      `Asset ${unknownAssetId} is not in project ${projectId}`,
    );
  }
  return null;
}

/** Creates an open assignment. Its `done` state is derived from checks and never stored. */
export function applyAssignmentCreate({ records, payload, user, writtenAt }) {
  const assignment = {
    ...payload,
    state: "open",
    createdBy: user.id,
    createdAt: writtenAt,
    updatedAt: writtenAt,
    fieldUpdatedAt: {},
  };
  return findReferenceRefusal(records, payload) ?? acceptWrite({ assignments: [assignment] });
}

/** Edits or cancels an assignment. */
export function applyAssignmentUpdate({ records, target, payload, writtenAt }) {
  const { id, projectId, ...fields } = payload;
  const { record, staleFields } = mergeFields({ record: target, fields, writtenAt });
  return (
    findReferenceRefusal(records, payload) ?? acceptMerge({ assignments: [record] }, staleFields)
  );
}
