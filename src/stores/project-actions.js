import { inviteAcceptanceSchema } from "../../domain/account-schemas.js";
import { parseInput } from "../../domain/validation.js";
import { StorageError } from "../storage/storage-error.js";
import { shareEventCsv } from "./report-actions.js";

const ALL_DATES = { startDate: "1970-01-01", endDate: "2999-12-31" };

/** Saves a new project with the user as its admin. Resolves to its id. */
export function createProject(workspace, { name }) {
  const id = workspace.services.random.createId();
  return workspace.saveWrite({ entity: "project", op: "create", payload: { id, name } });
}

/** Saves any of `name`, `archived` and `deletionRequested`. */
export function updateProject(workspace, { id, fields }) {
  return workspace.saveWrite({ entity: "project", op: "update", payload: { ...fields, id } });
}

/** Accepts an invite and starts the project's download. */
export async function joinProject(workspace, input) {
  const invite = parseInput(inviteAcceptanceSchema, input);
  try {
    await workspace.api.acceptInvite(invite);
  } finally {
    // Also after a failure: if only the response was lost, the code is used and the user has
    // joined.
    workspace.scheduler.resetBackoffAndSync();
  }
}

/** Shares the full CSV of the user's own events, for a user who is no longer in the project. */
export async function shareOwnEvents(workspace, projectId) {
  await workspace.projectStore.loadHistory(projectId);
  const project = workspace.projectStore.getProject(projectId);
  if (project.historyState !== "loaded")
    throw new StorageError(`read the history of project ${projectId}`);
  await shareEventCsv(workspace, {
    project,
    filters: { ...ALL_DATES, userId: workspace.user.id },
    isFull: true,
    onProgress() {},
  });
}
