// Builders of valid records and writes for unit tests.

import { randomUUID } from "node:crypto";

import { applyWrite } from "../domain/apply-write.js";
import { createRecordSet, putRows } from "../domain/record-set.js";
import { parseWrite } from "../domain/write-schemas.js";
import { buildMembership } from "../domain/writes/project-writes.js";

export const PROJECT_ID = randomUUID();
const DEVICE_ID = randomUUID();
export const USER = { id: randomUUID(), email: "manager@example.org", displayName: "Manager" };

/** Returns 09:00 UTC on a day of January 2027. */
export function getJanuaryTime(day) {
  return new Date(Date.UTC(2027, 0, day, 9)).toISOString();
}

const CREATED_AT = getJanuaryTime(1);
const COMMON_FIELDS = {
  projectId: PROJECT_ID,
  lat: -41.3,
  lng: 174.8,
  accuracyM: 5,
  notes: "",
  deviceId: DEVICE_ID,
  createdAt: CREATED_AT,
};

export function buildAsset(fields) {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    type: "trap",
    code: "RR-1",
    label: "",
    checkIntervalDays: 14,
    status: "active",
    lastCheckAt: null,
    createdBy: USER.id,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildEvent(fields) {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    assetId: randomUUID(),
    kind: "check",
    species: null,
    count: null,
    trapState: null,
    rebaited: false,
    baitType: null,
    baitUsedG: null,
    durationMinutes: null,
    photoIds: [],
    occurredAt: CREATED_AT,
    userId: USER.id,
    receivedAt: null,
    editedAt: null,
    voided: false,
    voidReason: null,
    ...fields,
  };
}

export function buildMember({ role, ...fields }) {
  const user = {
    id: randomUUID(),
    email: "crew@example.org",
    displayName: "Field worker A",
    ...fields,
  };
  return {
    ...buildMembership({
      projectId: PROJECT_ID,
      user,
      role,
      invitedBy: USER.id,
      joinedAt: CREATED_AT,
    }),
    ...fields,
  };
}

/** Returns the record set of a project whose admin is `USER`. */
export function buildRecords(rows = {}) {
  const records = createRecordSet({
    id: PROJECT_ID,
    name: "Rimu Ridge",
    archived: false,
    deletionRequestedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  });
  records.memberships.put(buildMember({ ...USER, role: "admin" }));
  putRows(records, rows);
  return records;
}

/** Returns a push item for an action such as "asset.update". */
export function buildWrite(action, payload, updatedAt = getJanuaryTime(2)) {
  const [entity, op] = action.split(".");
  return {
    id: randomUUID(),
    entity,
    op,
    payload: { id: randomUUID(), projectId: PROJECT_ID, ...payload },
    updatedAt,
  };
}

/** Applies a push item as the server does on 20 January 2027, and returns the outcome. */
export function applyOnServer(records, item, receivedAt = getJanuaryTime(20)) {
  return applyWrite({
    records,
    write: parseWrite(item),
    user: USER,
    deviceId: DEVICE_ID,
    receivedAt,
  });
}
