import * as v from "valibot";

import { DEFAULT_CHECK_INTERVAL_DAYS } from "./constants.js";
import * as fields from "./field-schemas.js";
import { LIMITS } from "./limits.js";
import { parseInput, ValidationError } from "./validation.js";

const recordReference = { id: fields.idSchema, projectId: fields.idSchema };

function buildPhotoIdsSchema(maxLength) {
  return fields.buildIdListSchema(maxLength, `Attach ${maxLength} photos or fewer`);
}

function buildUpdateSchema(entries) {
  return v.object({ ...recordReference, ...v.partial(v.object(entries)).entries });
}

const assetEntries = {
  type: fields.assetTypeSchema,
  code: fields.assetCodeSchema,
  label: fields.labelSchema,
  lat: fields.latitudeSchema,
  lng: fields.longitudeSchema,
  accuracyM: fields.distanceSchema,
  checkIntervalDays: fields.checkIntervalSchema,
  status: fields.assetStatusSchema,
  notes: fields.notesSchema,
  // Recorded in the audit log only. The photos themselves arrive through POST /photos.
  addedPhotoIds: v.optional(buildPhotoIdsSchema(LIMITS.photosPerAsset)),
};

const assetCreateSchema = v.object({
  ...recordReference,
  ...assetEntries,
  label: v.nullish(fields.labelSchema, ""),
  accuracyM: v.optional(fields.distanceSchema, null),
  checkIntervalDays: v.optional(fields.checkIntervalSchema, DEFAULT_CHECK_INTERVAL_DAYS),
  status: v.optional(fields.assetStatusSchema, "active"),
  notes: v.nullish(fields.notesSchema, ""),
});

function hasCompletePosition({ lat, lng, accuracyM }) {
  if (lat === undefined) return lng === undefined && accuracyM === undefined;
  return lng !== undefined;
}

const assetUpdateSchema = v.pipe(
  buildUpdateSchema(assetEntries),
  v.forward(v.check(hasCompletePosition, "lat, lng and accuracyM must change together"), ["lat"]),
);

const eventCreateSchema = v.object({
  ...recordReference,
  assetId: v.nullish(fields.idSchema, null),
  kind: fields.eventKindSchema,
  species: v.nullish(fields.speciesSchema, null),
  count: v.nullish(fields.catchCountSchema, null),
  trapState: v.nullish(fields.trapStateSchema, null),
  rebaited: v.optional(v.boolean(), false),
  baitType: v.nullish(fields.baitTypeSchema, null),
  baitUsedG: v.nullish(fields.baitUsedSchema, null),
  durationMinutes: v.nullish(fields.durationSchema, null),
  notes: v.nullish(fields.notesSchema, ""),
  photoIds: v.optional(buildPhotoIdsSchema(LIMITS.photosPerEvent), []),
  lat: fields.latitudeSchema,
  lng: fields.longitudeSchema,
  accuracyM: v.optional(fields.distanceSchema, null),
  assetDistanceM: v.optional(fields.distanceSchema, null),
  occurredAt: fields.timestampSchema,
});

const catchCreateSchema = v.object({
  ...eventCreateSchema.entries,
  species: fields.speciesSchema,
  count: fields.catchCountSchema,
});

const assignmentEntries = {
  title: fields.titleSchema,
  assetIds: fields.assignedAssetIdsSchema,
  assigneeId: fields.assigneeIdSchema,
  dueDate: fields.dueDateSchema,
};

const PAYLOAD_SCHEMAS = {
  "project.create": v.object({ id: fields.idSchema, name: fields.projectNameSchema }),
  "project.update": v.object({
    id: fields.idSchema,
    name: v.optional(fields.projectNameSchema),
    archived: v.optional(v.boolean()),
    deletionRequested: v.optional(v.boolean()),
  }),
  "asset.create": assetCreateSchema,
  "asset.update": assetUpdateSchema,
  "event.create": v.lazy((payload) =>
    payload?.kind === "catch" ? catchCreateSchema : eventCreateSchema,
  ),
  "event.update": v.object({ ...recordReference, notes: fields.notesSchema }),
  "event.void": v.object({ ...recordReference, voidReason: fields.voidReasonSchema }),
  "photo.remove": v.object(recordReference),
  "assignment.create": v.object({ ...recordReference, ...assignmentEntries }),
  "assignment.update": buildUpdateSchema({ ...assignmentEntries, state: v.literal("cancelled") }),
  "invite.create": v.object({
    ...recordReference,
    email: fields.emailSchema,
    role: fields.roleSchema,
    code: fields.inviteCodeSchema,
  }),
  "invite.remove": v.object(recordReference),
  "membership.update": v.object({ ...recordReference, role: fields.roleSchema }),
  "membership.remove": v.object(recordReference),
};

const envelopeSchema = v.object({
  id: fields.idSchema,
  entity: fields.buildTextSchema(20),
  op: fields.buildTextSchema(20),
  payload: v.unknown(),
  updatedAt: fields.timestampSchema,
});

/** Returns the key of a write in the schema, permission and handler tables: "asset.create". */
export function getWriteAction({ entity, op }) {
  return `${entity}.${op}`;
}

/** Returns the id of the project that a parsed write names. */
export function getWriteProjectId({ entity, payload }) {
  return entity === "project" ? payload.id : payload.projectId;
}

/**
 * Validates a push item. The result has defaults filled in and unknown fields removed.
 *
 * @returns {{ id: string, entity: string, op: string, payload: object, updatedAt: string }}
 * @throws {ValidationError}
 */
export function parseWrite(item) {
  const write = parseInput(envelopeSchema, item);
  const action = getWriteAction(write);
  const schema = PAYLOAD_SCHEMAS[action];
  if (!schema) throw new ValidationError({ op: `Unknown entity and op ${action}` });
  return { ...write, payload: parseInput(schema, write.payload) };
}
