import { DAY_MS } from "./time.js";
import { getWriteAction } from "./write-schemas.js";

const ADMIN_ROLES = ["admin"];
const EDITOR_ROLES = ["admin", "editor"];

/** The roles that may perform each action. Screens and the backend both read this table. */
const ROLES_BY_ACTION = {
  "project.update": ADMIN_ROLES,
  "asset.create": EDITOR_ROLES,
  "asset.update": EDITOR_ROLES,
  "event.create": EDITOR_ROLES,
  "event.update": EDITOR_ROLES,
  "event.void": EDITOR_ROLES,
  "event.voidAny": ADMIN_ROLES,
  "photo.create": EDITOR_ROLES,
  "photo.remove": EDITOR_ROLES,
  "assignment.create": ADMIN_ROLES,
  "assignment.update": ADMIN_ROLES,
  "assignment.perform": EDITOR_ROLES,
  "invite.create": ADMIN_ROLES,
  "invite.remove": ADMIN_ROLES,
  "membership.update": ADMIN_ROLES,
  "membership.remove": ADMIN_ROLES,
  "team.view": ADMIN_ROLES,
  "report.view": ["admin", "viewer"],
};

/**
 * @param {string | null} role Null for a user who is not a member.
 * @param {string} action A key of `ROLES_BY_ACTION`.
 */
export function hasPermission(role, action) {
  const roles = ROLES_BY_ACTION[action];
  if (!roles) throw new Error(`action must be a key of ROLES_BY_ACTION, got ${action}`);
  return roles.includes(role);
}

function isEventChangeAllowed({ action, event, userId, role }) {
  if (!hasPermission(role, action)) return false;
  return (
    event.userId === userId || (action === "event.void" && hasPermission(role, "event.voidAny"))
  );
}

/** Returns whether a user with `role` in the project of `records` may make a parsed write. */
export function isWriteAllowed({ write, records, userId, role }) {
  const action = getWriteAction(write);
  if (action === "project.create") return true;

  const isEventChange = write.entity === "event" && write.op !== "create";
  const event = isEventChange ? records.events.get(write.payload.id) : undefined;
  return event
    ? isEventChangeAllowed({ action, event, userId, role })
    : hasPermission(role, action);
}

/**
 * Returns whether device time `timeMs` is within 24 hours of the event's creation. The distance is
 * absolute, so an event from a clock that was a year fast does not stay editable for that year.
 */
export function isWithinEditWindow(event, timeMs) {
  return Math.abs(timeMs - Date.parse(event.createdAt)) <= DAY_MS;
}

/** Returns whether a screen offers the user to edit the notes of `event`. */
export function canEditEventNotes({ event, userId, role, nowMs }) {
  return (
    !event.voided &&
    isWithinEditWindow(event, nowMs) &&
    isEventChangeAllowed({ action: "event.update", event, userId, role })
  );
}

/** Returns whether a screen offers the user to void `event`. */
export function canVoidEvent({ event, userId, role }) {
  return !event.voided && isEventChangeAllowed({ action: "event.void", event, userId, role });
}
