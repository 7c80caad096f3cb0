import { advanceLastCheckAt, getLastCheckAt } from "../checks.js";
import { isWithinEditWindow } from "../permissions.js";
import { getEventDistanceM } from "../position.js";
import { acceptMerge } from "./merge-fields.js";
import { acceptWrite, refuseWrite } from "./outcomes.js";

function listAssetChanges(asset, lastCheckAt) {
  return lastCheckAt === asset.lastCheckAt ? [] : [{ ...asset, lastCheckAt }];
}

/** Appends an event and advances the `lastCheckAt` of its asset. */
export function applyEventCreate({ records, payload, user, deviceId, deviceTime, receivedAt }) {
  const event = {
    userId: user.id,
    deviceId,
    // Not capped: the edit window compares two readings of the same device clock.
    createdAt: deviceTime,
    receivedAt,
    editedAt: null,
    voided: false,
    voidReason: null,
    // Last, because V8 builds an object many times slower when keys follow a spread.
    ...payload,
  };
  if (event.assetId === null) return acceptWrite({ events: [event] });

  const asset = records.assets.get(event.assetId);
  if (!asset) {
    return refuseWrite(
      "parent_not_found",
      `assetId ${event.assetId} is not in project ${event.projectId}`,
    );
  }
  // Filled in if the payload omits it, so that a later move of the asset cannot change it.
  event.assetDistanceM = getEventDistanceM(event, asset);
  return acceptWrite({
    events: [event],
    assets: listAssetChanges(asset, advanceLastCheckAt(asset.lastCheckAt, event)),
  });
}

/** Replaces the notes of an event within its edit window. */
export function applyEventUpdate({ target, payload, deviceTime }) {
  if (!isWithinEditWindow(target, Date.parse(deviceTime))) {
    return refuseWrite(
      "edit_window_expired",
      `updatedAt must be within 24 hours of createdAt ${target.createdAt}, got ${deviceTime}`,
    );
  }
  if (target.editedAt !== null && deviceTime < target.editedAt) return acceptMerge({}, ["notes"]);
  return acceptWrite({ events: [{ ...target, notes: payload.notes, editedAt: deviceTime }] });
}

/** Voids an event and recomputes the `lastCheckAt` of its asset from the remaining events. */
export function applyEventVoid({ records, target, payload }) {
  if (target.voided) return acceptWrite({});

  const events = [{ ...target, voided: true, voidReason: payload.voidReason }];
  const asset = records.assets.get(target.assetId);
  if (!asset) return acceptWrite({ events });

  const remainingEvents = records.events
    .listByKey(asset.id)
    .filter((event) => event.id !== target.id);
  return acceptWrite({ events, assets: listAssetChanges(asset, getLastCheckAt(remainingEvents)) });
}
