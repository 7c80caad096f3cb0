import { inviteAcceptanceSchema } from "../../domain/account-schemas.js";
import { parseInput } from "../../domain/validation.js";

/** Saves a new project with the user as its admin. Resolves to its id. */
export function createProject(workspace, { name }) {
  const id = workspace.services.random.createId();
  return workspace.saveWrite({ entity: "project", op: "create", payload: { id, name } });
}

/** Saves any of `name`, `archived` and `deletionRequested`. */
export function updateProject(workspace, { id, fields }) {
  return workspace.saveWrite({ entity: "project", op: "update", payload: { ...fields, id } });
}

/** Accepts an invite and starts the project's download. Resolves to the project id. */
export async function joinProject(workspace, input) {
  const { projectId } = await workspace.api.acceptInvite(parseInput(inviteAcceptanceSchema, input));
  workspace.scheduler.resetBackoffAndSync();
  return projectId;
}
