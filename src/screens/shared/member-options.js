import { hasPermission } from "../../../domain/permissions.js";
import { sortByName } from "./sort-by-name.js";

function toMemberOptions(members) {
  return sortByName(members, "displayName").map(({ id, displayName, removed }) => ({
    value: id,
    label: removed ? `${displayName} (left)` : displayName,
  }));
}

/** Returns the members who can be assigned work, as options. */
export function listAssigneeOptions(project) {
  return toMemberOptions(
    project.memberships
      .list()
      .filter((member) => !member.removed && hasPermission(member.role, "assignment.perform")),
  );
}

/** Returns "Everyone" and each current or former member, as filter options. */
export function listMemberFilterOptions(project) {
  return [{ value: null, label: "Everyone" }, ...toMemberOptions(project.memberships.list())];
}
