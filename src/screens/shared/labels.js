// The user's words for each enum value.

export const ROLE_LABELS = { admin: "Admin", editor: "Field worker", viewer: "Viewer" };

export const ASSET_TYPE_LABELS = {
  trap: "Trap",
  bait_station: "Bait station",
  marker: "Marker",
  other: "Other",
};

/** The asset types as they read inside a sentence: "Save trap", "3 m from the asset". */
export const ASSET_TYPE_NOUNS = {
  trap: "trap",
  bait_station: "bait station",
  marker: "marker",
  other: "asset",
};

export const EVENT_KIND_LABELS = {
  check: "Check",
  catch: "Catch",
  bait_refill: "Bait refill",
  maintenance: "Maintenance",
  observation: "Observation",
  activity: "Field work",
  other: "Other",
};

export const TRAP_STATE_LABELS = {
  set: "Set",
  sprung: "Sprung",
  damaged: "Damaged",
  missing: "Missing",
};

export const FIELD_LABELS = {
  type: "type",
  code: "code",
  label: "label",
  lat: "position",
  lng: "position",
  accuracyM: "position",
  checkIntervalDays: "check interval",
  status: "status",
  notes: "notes",
  name: "name",
  archived: "archive setting",
  deletionRequested: "deletion request",
  title: "title",
  assetIds: "assets",
  assigneeId: "assignee",
  dueDate: "due date",
  state: "status",
};

/** Converts a label table to `{ value, label }` options, for all or some of its values. */
export function toOptions(labels, values = Object.keys(labels)) {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** Returns the name of a current or former member. */
export function getMemberName(project, userId) {
  return project.memberships.get(userId)?.displayName ?? "Team member";
}
