import { getEventDistanceM, hasGpsFix } from "../../../domain/position.js";
import { formatDistance, formatDuration, formatWeight, joinParts } from "../shared/format.js";
import { EVENT_KIND_LABELS, TRAP_STATE_LABELS } from "../shared/labels.js";

/** Returns "1 stoat" or "3 × mouse". Species are free text, so they are not pluralized. */
function formatCatch({ count, species }) {
  return `${count === 1 ? "1" : `${count} ×`} ${species.toLowerCase()}`;
}

/** Returns "Catch • 1 stoat", "Check • Set" or "Field work • 2 h". */
export function getEventTitle(event) {
  const result = event.kind === "catch" ? formatCatch(event) : TRAP_STATE_LABELS[event.trapState];
  return joinParts([
    EVENT_KIND_LABELS[event.kind],
    result,
    event.durationMinutes && formatDuration(event.durationMinutes),
  ]);
}

/** Returns "Rebaited • Egg • 20 g", or "" for an event without bait. */
export function describeBait({ rebaited, baitType, baitUsedG }) {
  return joinParts([
    rebaited && "Rebaited",
    baitType,
    baitUsedG !== null && formatWeight(baitUsedG),
  ]);
}

/** Returns "3 m away", "no GPS fix", or null for a GPS position with no asset. */
export function describeEventDistance(event, asset) {
  if (!hasGpsFix(event)) return "no GPS fix";
  return asset ? `${formatDistance(getEventDistanceM(event, asset))} away` : null;
}

/** The result of `useRecordSyncState`, in the user's words. */
export const SYNC_STATE_LABELS = {
  synced: "Synced",
  waiting: "Saved on this phone, waiting to upload",
  refused: "Not accepted. See Sync for details.",
};

/** Returns "Save catch". */
export function getSaveLabel(kind) {
  return kind === "other" ? "Save record" : `Save ${EVENT_KIND_LABELS[kind].toLowerCase()}`;
}
