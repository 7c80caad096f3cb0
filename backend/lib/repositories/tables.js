// The fields of each table and their SQL types. A field's column is its name in snake_case.
// Pulled rows keep this order, in which fields that rarely differ between rows are adjacent: gzip
// then encodes them as one match.
const FIELD_TYPES = {
  projects: {
    id: "uuid",
    name: "text",
    archived: "boolean",
    deletionRequestedAt: "timestamptz",
    createdBy: "uuid",
    createdAt: "timestamptz",
    updatedAt: "timestamptz",
    fieldUpdatedAt: "jsonb",
    revision: "bigint",
  },
  assets: {
    id: "uuid",
    projectId: "uuid",
    createdBy: "uuid",
    deviceId: "uuid",
    status: "asset_status",
    type: "asset_type",
    checkIntervalDays: "integer",
    notes: "text",
    label: "text",
    code: "text",
    lat: "float8",
    lng: "float8",
    accuracyM: "float8",
    createdAt: "timestamptz",
    updatedAt: "timestamptz",
    lastCheckAt: "timestamptz",
    codeKey: "text",
    fieldUpdatedAt: "jsonb",
    revision: "bigint",
  },
  events: {
    id: "uuid",
    projectId: "uuid",
    userId: "uuid",
    deviceId: "uuid",
    receivedAt: "timestamptz",
    assetId: "uuid",
    editedAt: "timestamptz",
    voided: "boolean",
    voidReason: "text",
    durationMinutes: "integer",
    assetDistanceM: "float8",
    photoIds: "uuid[]",
    kind: "event_kind",
    species: "text",
    count: "integer",
    trapState: "trap_state",
    rebaited: "boolean",
    baitType: "text",
    baitUsedG: "float8",
    notes: "text",
    lat: "float8",
    lng: "float8",
    accuracyM: "float8",
    occurredAt: "timestamptz",
    createdAt: "timestamptz",
    revision: "bigint",
  },
  photos: {
    id: "uuid",
    projectId: "uuid",
    userId: "uuid",
    removed: "boolean",
    width: "integer",
    height: "integer",
    parentType: "photo_parent_type",
    parentId: "uuid",
    takenAt: "timestamptz",
    remoteKey: "uuid",
    revision: "bigint",
  },
  assignments: {
    id: "uuid",
    projectId: "uuid",
    createdBy: "uuid",
    state: "assignment_state",
    title: "text",
    assetIds: "uuid[]",
    assigneeId: "uuid",
    dueDate: "date",
    createdAt: "timestamptz",
    updatedAt: "timestamptz",
    fieldUpdatedAt: "jsonb",
    revision: "bigint",
  },
  memberships: {
    projectId: "uuid",
    userId: "uuid",
    displayName: "text",
    email: "text",
    role: "member_role",
    invitedBy: "uuid",
    joinedAt: "timestamptz",
    removed: "boolean",
    revision: "bigint",
  },
  invites: {
    id: "uuid",
    projectId: "uuid",
    email: "text",
    role: "member_role",
    code: "text",
    invitedBy: "uuid",
    createdAt: "timestamptz",
    expiresAt: "timestamptz",
    removed: "boolean",
    revision: "bigint",
  },
  audit_log: {
    id: "uuid",
    projectId: "uuid",
    recordId: "uuid",
    entity: "text",
    op: "text",
    payload: "json",
    outcome: "json",
    userId: "uuid",
    deviceId: "uuid",
    updatedAt: "timestamptz",
    receivedAt: "timestamptz",
  },
};

function getColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns SQL that formats a timestamptz column like `toISOString`, so no Date is ever parsed. */
export function formatTimestampSql(column) {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildColumnSql(column, type) {
  if (type === "timestamptz") return formatTimestampSql(column);
  if (type === "date") return `to_char(${column}, 'YYYY-MM-DD')`;
  // pg returns a bigint as a string. Revisions are far below 2^53.
  if (type === "bigint") return `${column}::float8`;
  return column;
}

/** Returns a select list that gives the rows of `table` the shape of domain records. */
export function buildSelectList(table, omittedFields = []) {
  const columns = Object.entries(FIELD_TYPES[table])
    .filter(([field]) => !omittedFields.includes(field))
    .map(
      ([field, type]) =>
        `${buildColumnSql(`${table}.${getColumnName(field)}`, type)} AS "${field}"`,
    );
  if (table === "memberships") columns.unshift("memberships.user_id AS id");
  return columns.join(", ");
}

/** Returns an INSERT of the records in the JSON array that `parameter` (such as "$1") holds. */
export function buildInsertSql(table, parameter) {
  const fields = Object.entries(FIELD_TYPES[table]);
  const columns = fields.map(([field]) => getColumnName(field));
  const definitions = fields.map(([field, type]) => `"${field}" ${type}`);
  return `INSERT INTO ${table} (${columns.join(", ")})
    SELECT * FROM json_to_recordset(${parameter}) AS record (${definitions.join(", ")})`;
}

const PRIMARY_KEYS = { projects: "id", memberships: "project_id, user_id" };

/** Like `buildInsertSql`, and replaces the rows that exist. */
export function buildUpsertSql(table, parameter) {
  const assignments = Object.keys(FIELD_TYPES[table])
    .map(getColumnName)
    .map((column) => `${column} = excluded.${column}`);
  return `${buildInsertSql(table, parameter)}
    ON CONFLICT (${PRIMARY_KEYS[table] ?? "id, project_id"})
    DO UPDATE SET ${assignments.join(", ")}`;
}
