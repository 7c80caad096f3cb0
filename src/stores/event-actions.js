import { getLastBaitType } from "../../domain/checks.js";
import { getEventDistanceM, getEventPosition } from "../../domain/position.js";
import { toTimestamp } from "../../domain/time.js";
import { rememberRecentNames } from "./name-suggestions.js";

/**
 * Saves a new event with the photos of `draft`. Resolves to its id.
 *
 * The event occurs now unless `fields.occurredAt` is given. Its position is `fix` if that was fresh
 * then, otherwise its asset's, otherwise `fields.lat` and `fields.lng`.
 */
export async function createEvent(workspace, { projectId, fields, fix = null, draft }) {
  const { clock, random } = workspace.services;
  const { occurredAt = toTimestamp(clock.getNowMs()) } = fields;
  const asset = workspace.projectStore.getProject(projectId).assets.get(fields.assetId);
  const position = getEventPosition({
    fix,
    fallback: asset ?? fields,
    nowMs: Date.parse(occurredAt),
  });
  const payload = {
    ...fields,
    ...position,
    occurredAt,
    assetDistanceM: getEventDistanceM(position, asset),
    id: random.createId(),
    projectId,
    photoIds: draft?.photos.map((photo) => photo.id),
  };
  await workspace.saveWrite({ entity: "event", op: "create", payload, draft });
  if (draft) rememberRecentNames(workspace, projectId, fields);
  return payload.id;
}

/** Replaces the notes of the user's own event, within 24 hours of saving it. */
export function editEventNotes(workspace, { projectId, id, notes, draft }) {
  return workspace.saveWrite({
    entity: "event",
    op: "update",
    payload: { id, projectId, notes },
    draft,
  });
}

/** Voids an event. Voiding is final. */
export function voidEvent(workspace, { projectId, id, voidReason }) {
  return workspace.saveWrite({
    entity: "event",
    op: "void",
    payload: { id, projectId, voidReason },
  });
}

/** Saves a one-tap check on `asset`. Rebaiting records the asset's last bait type. */
export async function createQuickCheck(workspace, { asset, rebaited, fix }) {
  const { projectId } = asset;
  const fields = {
    assetId: asset.id,
    kind: "check",
    trapState: asset.type === "trap" ? "set" : null,
    rebaited,
  };
  if (rebaited) {
    await workspace.projectStore.loadHistory(projectId);
    fields.baitType = getLastBaitType(
      workspace.projectStore.getProject(projectId).events.listByKey(asset.id),
    );
  }
  return createEvent(workspace, { projectId, fields, fix });
}
