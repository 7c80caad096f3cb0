export const ROLES = ["admin", "editor", "viewer"];
export const ASSET_TYPES = ["trap", "bait_station", "marker", "other"];
export const ASSET_STATUSES = ["active", "retired"];
export const EVENT_KINDS = [
  "check",
  "catch",
  "bait_refill",
  "maintenance",
  "observation",
  "activity",
  "other",
];
export const TRAP_STATES = ["set", "sprung", "damaged", "missing"];

/** Event kinds that count as a visit to an asset. */
export const CHECK_KINDS = ["check", "catch", "bait_refill"];

/** The record collections of a project, as named in a pull response. */
export const COLLECTIONS = ["assets", "events", "photos", "assignments", "memberships", "invites"];

export const DEFAULT_CHECK_INTERVAL_DAYS = 14;
