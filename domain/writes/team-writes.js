import { addDuration, DAY_MS } from "../time.js";
import { acceptWrite, refuseWrite } from "./outcomes.js";

const INVITE_LIFETIME_DAYS = 14;

/** Returns the role of `userId` in the project, or null if the user is not a current member. */
export function getMemberRole(records, userId) {
  const membership = records.memberships.get(userId);
  return membership && !membership.removed ? membership.role : null;
}

function withdrawInvites(invites) {
  return invites
    .filter((invite) => !invite.removed)
    .map((invite) => ({ ...invite, removed: true }));
}

/** Creates an invite that expires 14 days after the server receives it. */
export function applyInviteCreate({ payload, user, writtenAt, receivedAt }) {
  const expiresAt = addDuration(receivedAt ?? writtenAt, INVITE_LIFETIME_DAYS * DAY_MS);
  return acceptWrite({
    invites: [{ ...payload, invitedBy: user.id, createdAt: writtenAt, expiresAt, removed: false }],
  });
}

/** Withdraws an invite. */
export function applyInviteRemove({ target }) {
  return acceptWrite({ invites: withdrawInvites([target]) });
}

function changeMembership({ records, target, fields }) {
  const membership = { ...target, ...fields };
  const isAdminAfterwards = membership.role === "admin" && !membership.removed;
  if (target.role !== "admin" || isAdminAfterwards)
    return acceptWrite({ memberships: [membership] });

  const hasOtherAdmin = records.memberships
    .listByKey("admin")
    .some((admin) => !admin.removed && admin.id !== target.id);
  if (!hasOtherAdmin) {
    return refuseWrite(
      "last_admin_required",
      `User ${target.id} is the only admin of project ${target.projectId}`,
    );
  }
  // The former admin knows the code of every pending invite.
  return acceptWrite({
    memberships: [membership],
    invites: withdrawInvites(records.invites.list()),
  });
}

/** Changes the role of a current member. */
export function applyMembershipUpdate({ records, target, payload }) {
  if (target.removed) {
    return refuseWrite(
      "record_not_found",
      `User ${target.id} is not a member of project ${target.projectId}`,
    );
  }
  return changeMembership({ records, target, fields: { role: payload.role } });
}

/** Removes a member. The row stays, so that the member's name stays on their records. */
export function applyMembershipRemove({ records, target }) {
  if (target.removed) return acceptWrite({});
  return changeMembership({ records, target, fields: { removed: true } });
}
