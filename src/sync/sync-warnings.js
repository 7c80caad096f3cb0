import { hasPermission } from "../../domain/permissions.js";
import { MINUTE_MS } from "../../domain/time.js";
import { groupHeldEntries, hasUnsentPart, isRefusedForPermission } from "./queue-entries.js";

const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

function listPermissionWarnings({ entries, projects, syncState }) {
  function isBlockedByRole(entry) {
    if (isRefusedForPermission(entry)) return true;
    // Before the first successful cycle, an unknown project may only be waiting for its download.
    const project = projects[entry.projectId];
    const isRoleKnown = project !== undefined || syncState.cycleResult === "ok";
    return isRoleKnown && !hasPermission(project?.role, "photo.create") && hasUnsentPart(entry);
  }

  const projectIds = new Set(entries.filter(isBlockedByRole).map((entry) => entry.projectId));
  return [...projectIds].map((projectId) => {
    const projectEntries = entries.filter(
      (entry) => entry.projectId === projectId && isBlockedByRole(entry),
    );
    const projectName = projects[projectId]?.name ?? projectEntries[0].labels.projectName;
    return {
      id: projectId,
      code: "permission_revoked",
      isError: true,
      projectId,
      projectName,
      entries: projectEntries,
    };
  });
}

function listRefusalWarnings(entries) {
  return entries
    .filter((entry) => entry.state === "refused" && !isRefusedForPermission(entry))
    .map((entry) => ({
      id: entry.write.id,
      code: "write_refused",
      isError: true,
      entries: [entry],
    }));
}

/** Adds `heldEntries`: the other writes that cannot be sent before those of the warning. */
function addHeldEntries(warnings, entries) {
  if (warnings.length === 0) return warnings;
  const heldEntriesByRefusal = groupHeldEntries(entries);
  return warnings.map((warning) => {
    const listedEntries = new Set(warning.entries);
    const heldEntries = warning.entries
      .flatMap((entry) => heldEntriesByRefusal.get(entry) ?? [])
      .filter((entry) => !listedEntries.has(entry));
    return { ...warning, heldEntries };
  });
}

function listPhotoWarnings(entries) {
  const warningsByCode = new Map();
  for (const entry of entries) {
    for (const photo of entry.photos.filter(({ failureCode }) => failureCode)) {
      const { failureCode } = photo;
      const warning = warningsByCode.get(failureCode) ?? {
        id: failureCode,
        code: "photos_failed",
        failureCode,
        photos: [],
        entries: [],
      };
      warning.photos.push(photo);
      if (warning.entries.at(-1) !== entry) warning.entries.push(entry);
      warningsByCode.set(failureCode, warning);
    }
  }
  return [...warningsByCode.values()];
}

function listDeviceWarnings({ cycleResult, clockOffsetMs }) {
  const warnings = [];
  if (cycleResult === "storage")
    warnings.push({ id: "storage", code: "storage_failed", isError: true });
  if (cycleResult === "unexpected")
    warnings.push({ id: "cycle", code: "sync_failed", isError: true });
  if (Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS)
    warnings.push({ id: "clock", code: "wrong_clock", clockOffsetMs });
  return warnings;
}

/**
 * Lists everything about sync that needs the user's attention, as `{ id, code, isError, ... }`.
 *
 * @param {{ entries: object[], projects: object, syncState: object }} inputs
 */
export function listSyncWarnings(inputs) {
  const { entries, syncState } = inputs;
  const permissionWarnings = listPermissionWarnings(inputs);
  // An `access_removed` notice has the id of its project, as does the warning that replaces it.
  const notices = syncState.notices.filter(
    (notice) => !permissionWarnings.some(({ id }) => id === notice.id),
  );
  return [
    ...addHeldEntries([...permissionWarnings, ...listRefusalWarnings(entries)], entries),
    ...notices.filter(({ code }) => code === "access_removed"),
    ...listDeviceWarnings(syncState),
    ...listPhotoWarnings(entries),
    ...notices.filter(({ code }) => code !== "access_removed"),
  ];
}
