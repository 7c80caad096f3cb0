import { encodeInviteCode, INVITE_CODE_LENGTH } from "../../domain/invite-codes.js";
import { ValidationError } from "../../domain/validation.js";

/** Saves an invite with a new random code, replacing any to that address. Resolves to its id. */
export async function createInvite(workspace, { projectId, email, role }) {
  const { memberships, invites } = workspace.projectStore.getProject(projectId);
  const address = email.trim().toLowerCase();
  if (memberships.list().some((member) => !member.removed && member.email === address)) {
    throw new ValidationError({ email: "That person is already in this project" });
  }
  for (const invite of invites.listByKey(address)) {
    if (!invite.removed) await withdrawInvite(workspace, invite);
  }

  const { random } = workspace.services;
  const code = encodeInviteCode(random.getRandomBytes(INVITE_CODE_LENGTH));
  return workspace.saveWrite({
    entity: "invite",
    op: "create",
    payload: { id: random.createId(), projectId, email, role, code },
  });
}

/** Withdraws an invite, so that its code stops working. */
export function withdrawInvite(workspace, { projectId, id }) {
  return workspace.saveWrite({ entity: "invite", op: "remove", payload: { id, projectId } });
}

/** Changes the role of the member whose user id is `id`. */
export function changeMemberRole(workspace, { projectId, id, role }) {
  return workspace.saveWrite({
    entity: "membership",
    op: "update",
    payload: { id, projectId, role },
  });
}

/** Removes the member whose user id is `id`. */
export function removeMember(workspace, { projectId, id }) {
  return workspace.saveWrite({ entity: "membership", op: "remove", payload: { id, projectId } });
}
