import { hasPermission } from "../../../domain/permissions.js";
import { addDuration, DAY_MS } from "../../../domain/time.js";
import { DELETION_DELAY_DAYS } from "../../../domain/writes/project-writes.js";
import { removeProjectCopy } from "../../stores/local-data-actions.js";
import { updateProject } from "../../stores/project-actions.js";
import { formatFullDate } from "../shared/format-time.js";

/** Returns whether a project is in use, archived, due for deletion, or only a copy. */
export function describeProjectState({ role, archived, deletionRequestedAt }) {
  if (role === null) return "Read-only copy";
  if (deletionRequestedAt)
    return `Will be deleted after ${formatFullDate(addDuration(deletionRequestedAt, DELETION_DELAY_DAYS * DAY_MS))}`;
  return archived ? "Archived" : "In use";
}

/** Returns what the user can do with a project, as `{ label, description, isDestructive, runAction }`. */
export function listProjectOptions(workspace, { id, role, archived, deletionRequestedAt }) {
  function buildUpdate(fields, option) {
    return { ...option, runAction: () => updateProject(workspace, { id, fields }) };
  }

  if (role === null) {
    return [
      {
        label: "Remove from this phone",
        description: "Deletes this phone's copy. Unsynced work is kept.",
        isDestructive: true,
        runAction: () => removeProjectCopy(workspace, id),
      },
    ];
  }
  if (!hasPermission(role, "project.update")) return [];
  if (!archived) {
    return [
      buildUpdate(
        { archived: true },
        {
          label: "Archive project",
          description:
            "Hides it for the whole team. Nothing is deleted, and you can restore it here.",
          isDestructive: true,
        },
      ),
    ];
  }
  return [
    buildUpdate(
      { archived: false },
      {
        label: "Restore project",
        description: "Shows it to the whole team again.",
        isDestructive: false,
      },
    ),
    deletionRequestedAt
      ? buildUpdate(
          { deletionRequested: false },
          {
            label: "Cancel deletion",
            description: "Keeps the project in the archive.",
            isDestructive: false,
          },
        )
      : buildUpdate(
          { deletionRequested: true },
          {
            label: "Request permanent deletion",
            description: `Every record and photo is deleted for good after ${DELETION_DELAY_DAYS} days. You can cancel until then.`,
            isDestructive: true,
          },
        ),
  ];
}
