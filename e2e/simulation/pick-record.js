import { hasPermission } from "../../domain/permissions.js";

/** Returns one of `records`, whatever their order, or undefined if there are none. */
export function pickRecord(random, records) {
  return random.pickItem(records.toSorted((first, second) => (first.id < second.id ? -1 : 1)));
}

/** Returns a project in which the device's screens offer `action`, or undefined. */
export function pickProject({ random, device }, action) {
  const projects = device.listProjects().filter(({ role }) => hasPermission(role, action));
  return pickRecord(random, projects);
}
