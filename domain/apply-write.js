import { getTargetRecord, putRows } from "./record-set.js";
import { capAtReceipt } from "./time.js";
import { getWriteAction } from "./write-schemas.js";
import { applyAssetCreate, applyAssetUpdate, applyPhotoRemove } from "./writes/asset-writes.js";
import { applyAssignmentCreate, applyAssignmentUpdate } from "./writes/assignment-writes.js";
import { applyEventCreate, applyEventUpdate, applyEventVoid } from "./writes/event-writes.js";
import { refuseWrite } from "./writes/outcomes.js";
import { applyProjectCreate, applyProjectUpdate } from "./writes/project-writes.js";
import {
  applyInviteCreate,
  applyInviteRemove,
  applyMembershipRemove,
  applyMembershipUpdate,
} from "./writes/team-writes.js";

const HANDLERS = {
  "project.create": applyProjectCreate,
  "project.update": applyProjectUpdate,
  "asset.create": applyAssetCreate,
  "asset.update": applyAssetUpdate,
  "event.create": applyEventCreate,
  "event.update": applyEventUpdate,
  "event.void": applyEventVoid,
  "photo.remove": applyPhotoRemove,
  "assignment.create": applyAssignmentCreate,
  "assignment.update": applyAssignmentUpdate,
  "invite.create": applyInviteCreate,
  "invite.remove": applyInviteRemove,
  "membership.update": applyMembershipUpdate,
  "membership.remove": applyMembershipRemove,
};

/**
 * Computes the outcome of a write without changing `records`.
 *
 * Permission is checked separately, by `isWriteAllowed`, because a phone keeps showing the queued
 * writes of a user whose role was removed.
 *
 * @param {object} options
 * @param {object} options.records The record set of the project that the write names.
 * @param {object} options.write The result of `parseWrite`.
 * @param {{ id: string, email: string, displayName: string }} options.user
 * @param {string} options.deviceId
 * @param {string | null} options.receivedAt The server's clock, or null on a phone.
 * @returns {import("./writes/outcomes.js").WriteOutcome}
 */
export function evaluateWrite({ records, write, user, deviceId, receivedAt }) {
  const { entity, op, payload, updatedAt } = write;
  const target = getTargetRecord(records, write);
  if (op === "create" && target)
    return refuseWrite("duplicate_id", `${entity} ${payload.id} already exists`);
  if (op !== "create" && !target)
    return refuseWrite("record_not_found", `${entity} ${payload.id} is not in this project`);

  const handleWrite = HANDLERS[getWriteAction(write)];
  return handleWrite({
    records,
    target,
    payload,
    user,
    deviceId,
    receivedAt,
    deviceTime: updatedAt,
    writtenAt: capAtReceipt(updatedAt, receivedAt),
  });
}

/** Like `evaluateWrite`, and puts the changed records into `options.records`. */
export function applyWrite(options) {
  const outcome = evaluateWrite(options);
  if (outcome.changes.project) options.records.project = outcome.changes.project;
  putRows(options.records, outcome.changes);
  return outcome;
}
