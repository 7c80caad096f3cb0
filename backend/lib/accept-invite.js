import { randomUUID } from "node:crypto";

import { toTimestamp } from "../../domain/time.js";
import { buildMembership } from "../../domain/writes/project-writes.js";
import { getMemberRole } from "../../domain/writes/team-writes.js";
import { HttpError } from "./errors.js";
import { createChangeSet } from "./sync/change-set.js";
import { loadTeamRecords } from "./sync/load-records.js";

function refuseCode() {
  throw new HttpError("not_found", "code matches no usable invite for this account");
}

async function joinProject({ transaction, session, inviteId, receivedAt }) {
  const { user } = session;
  const stored = await loadTeamRecords(transaction);
  const invite = stored.invites.get(inviteId);
  if (!invite || invite.removed || invite.expiresAt <= receivedAt) refuseCode();

  const changeSet = createChangeSet({ transaction, stored, receivedAt });
  // A second code for the same address would let the member return after being removed.
  for (const ownInvite of stored.invites.listByKey(user.email)) {
    if (!ownInvite.removed) changeSet.records.invites.put({ ...ownInvite, removed: true });
  }

  const { projectId, role, invitedBy } = invite;
  if (getMemberRole(stored, user.id) === null) {
    const membership = buildMembership({ projectId, user, role, invitedBy, joinedAt: receivedAt });
    changeSet.records.memberships.put(membership);
  }
  const payload = { id: inviteId, projectId };
  const write = {
    id: randomUUID(),
    entity: "invite",
    op: "accept",
    payload,
    updatedAt: receivedAt,
  };
  changeSet.logWrite({ write, session });
  await changeSet.saveChanges(user.id);
}

/**
 * Uses the invite with `code` and the caller's email address, and resolves to its project id.
 * A current member's role does not change.
 *
 * @throws {HttpError} `not_found`, whatever makes the code unusable.
 */
export async function acceptInvite({ repositories, clock, session, code }) {
  const invite = await repositories.projects.findInvite({ email: session.user.email, code });
  if (!invite) refuseCode();

  await repositories.projects.runTransaction(invite.projectId, (transaction) => {
    const receivedAt = toTimestamp(clock.getNowMs());
    return joinProject({ transaction, session, inviteId: invite.id, receivedAt });
  });
  return invite.projectId;
}
