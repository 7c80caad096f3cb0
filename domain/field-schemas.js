// One schema per input field, shared by the app's forms and the backend. Messages that a form can
// show are in the user's words.

import * as v from "valibot";

import { ASSET_STATUSES, ASSET_TYPES, EVENT_KINDS, ROLES, TRAP_STATES } from "./constants.js";
import { INVITE_CODE_PATTERN, normalizeInviteCode } from "./invite-codes.js";
import { LIMITS } from "./limits.js";
import { toTimestamp } from "./time.js";

// PostgreSQL text and jsonb cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const NORMALIZED_TIMESTAMP_PATTERN = /\.\d{3}Z$/;
const TIMESTAMP_PATTERN =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// Date.parse rolls 30 February over to March, so the day of the month is compared afterwards.
function isCalendarDate(date) {
  return DATE_PATTERN.test(date) && new Date(date).getUTCDate() === Number(date.slice(8));
}

function normalizeTimestamp(text) {
  return NORMALIZED_TIMESTAMP_PATTERN.test(text) ? text : toTimestamp(Date.parse(text));
}

/** Builds a schema for trimmed text that may be empty. */
export function buildTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, `Use ${maxLength} characters or fewer`),
    v.check(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      "Remove the unreadable character from this text",
    ),
  );
}

function buildRequiredTextSchema(maxLength, emptyMessage) {
  return v.pipe(v.string(emptyMessage), buildTextSchema(maxLength), v.nonEmpty(emptyMessage));
}

function buildNumberSchema(min, max, message) {
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

function buildIntegerSchema(min, max, message) {
  return v.pipe(buildNumberSchema(min, max, message), v.integer(message));
}

export const idSchema = v.pipe(v.string(), v.maxLength(36), v.uuid(), v.toLowerCase());

/** Builds a schema for distinct ids. The length is checked first, so a huge array fails quickly. */
export function buildIdListSchema(maxLength, message) {
  return v.pipe(
    v.custom(Array.isArray, "Expected an array of ids"),
    v.maxLength(maxLength, message),
    v.array(idSchema),
    v.transform((ids) => [...new Set(ids)]),
  );
}

export const timestampSchema = v.pipe(
  v.string(),
  v.check(
    (text) => TIMESTAMP_PATTERN.test(text) && isCalendarDate(text.slice(0, 10)),
    "Expected an ISO 8601 timestamp with a valid date and a UTC offset",
  ),
  v.transform(normalizeTimestamp),
);

export const latitudeSchema = buildNumberSchema(-90, 90, "Place the pin on the map");
export const longitudeSchema = buildNumberSchema(-180, 180, "Place the pin on the map");
export const distanceSchema = v.nullable(buildNumberSchema(0, LIMITS.distanceM));
export const notesSchema = buildTextSchema(LIMITS.notesLength);

export const emailSchema = v.pipe(
  buildRequiredTextSchema(LIMITS.emailLength, "Enter an email address"),
  v.toLowerCase(),
  v.rfcEmail("Enter an email address like name@example.org"),
);
export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters`),
  v.maxLength(LIMITS.passwordLength, `Use ${LIMITS.passwordLength} characters or fewer`),
);
export const currentPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty("Enter your password"),
  v.maxLength(LIMITS.passwordLength, `Use ${LIMITS.passwordLength} characters or fewer`),
);
export const displayNameSchema = buildRequiredTextSchema(LIMITS.nameLength, "Enter your name");
export const projectNameSchema = buildRequiredTextSchema(LIMITS.nameLength, "Enter a project name");
export const roleSchema = v.picklist(ROLES, "Choose a role");
export const inviteCodeSchema = v.pipe(
  buildRequiredTextSchema(LIMITS.codeLength, "Enter the code from your invite"),
  v.transform(normalizeInviteCode),
  v.regex(INVITE_CODE_PATTERN, "A code has 10 letters and numbers"),
);

export const assetTypeSchema = v.picklist(ASSET_TYPES, "Choose a type");
export const assetStatusSchema = v.picklist(ASSET_STATUSES, "Choose a status");
export const assetCodeSchema = buildRequiredTextSchema(LIMITS.codeLength, "Enter a code");
export const labelSchema = buildTextSchema(LIMITS.nameLength);
export const checkIntervalSchema = buildIntegerSchema(
  1,
  LIMITS.checkIntervalDays,
  `Enter a number of days from 1 to ${LIMITS.checkIntervalDays}`,
);

export const eventKindSchema = v.picklist(EVENT_KINDS, "Choose what you did");
export const speciesSchema = buildRequiredTextSchema(LIMITS.speciesLength, "Choose a species");
export const catchCountSchema = buildIntegerSchema(
  1,
  LIMITS.catchCount,
  `Enter a count from 1 to ${LIMITS.catchCount}`,
);
export const trapStateSchema = v.picklist(TRAP_STATES, "Choose how you found the trap");
export const baitTypeSchema = buildRequiredTextSchema(LIMITS.baitTypeLength, "Choose a bait");
export const baitUsedSchema = buildNumberSchema(
  0,
  LIMITS.baitUsedG,
  `Enter grams from 0 to ${LIMITS.baitUsedG}`,
);
export const durationSchema = buildIntegerSchema(
  1,
  LIMITS.durationMinutes,
  "Enter a time from 1 minute to 24 hours",
);
export const voidReasonSchema = buildRequiredTextSchema(LIMITS.voidReasonLength, "Enter a reason");

export const titleSchema = buildRequiredTextSchema(LIMITS.nameLength, "Enter a title");
export const assigneeIdSchema = v.pipe(v.string("Choose who will do this work"), idSchema);
export const assignedAssetIdsSchema = v.pipe(
  buildIdListSchema(
    LIMITS.assetsPerAssignment,
    `Choose ${LIMITS.assetsPerAssignment} assets or fewer`,
  ),
  v.minLength(1, "Choose at least one asset"),
);
export const dueDateSchema = v.pipe(
  v.string("Choose a due date"),
  v.check(isCalendarDate, "Choose a due date"),
);
