import { getDistanceM } from "../../../domain/geo.js";
import { getWriteAction } from "../../../domain/write-schemas.js";
import { getEventTitle } from "../events/event-text.js";
import { formatCoordinates, formatCount, formatDistance } from "../shared/format.js";
import { ASSET_TYPE_LABELS, FIELD_LABELS } from "../shared/labels.js";

function quoteText(text) {
  return text ? `“${text}”` : "nothing";
}

const VALUE_FORMATTERS = {
  code: quoteText,
  type: (type) => ASSET_TYPE_LABELS[type].toLowerCase(),
  label: quoteText,
  checkIntervalDays: (days) => formatCount(days, "day"),
  notes: quoteText,
};

function describeCreation(record) {
  return Object.entries(VALUE_FORMATTERS)
    .filter(([field]) => record[field])
    .map(
      ([field, formatValue]) => `Set the ${FIELD_LABELS[field]} to ${formatValue(record[field])}`,
    );
}

function describeUpdate(before, after) {
  const lines = Object.entries(VALUE_FORMATTERS)
    .filter(([field]) => before[field] !== after[field])
    .map(
      ([field, formatValue]) =>
        `Changed the ${FIELD_LABELS[field]} from ${formatValue(before[field])} to ${formatValue(after[field])}`,
    );
  if (before.lat !== after.lat || before.lng !== after.lng) {
    lines.push(
      `Moved it ${formatDistance(getDistanceM(before, after))}, from ${formatCoordinates(before)} to ${formatCoordinates(after)}`,
    );
  }
  if (before.status !== after.status)
    lines.push(after.status === "retired" ? "Retired it" : "Restored it");
  return lines;
}

const DESCRIBERS = {
  "asset.create": (before, asset) => [
    `Added it at ${formatCoordinates(asset)}`,
    ...describeCreation(asset),
  ],
  "asset.update": describeUpdate,
  "event.create": (before, event) => [
    `Recorded ${getEventTitle(event)}`,
    ...describeCreation(event),
  ],
  "event.update": describeUpdate,
  "event.void": (before, event) => [`Voided it: ${event.voidReason}`],
  "photo.create": () => ["Added a photo"],
  "photo.remove": () => ["Removed a photo"],
};

function getAppliedFields({ payload, staleFields = [], warning }) {
  const fields = Object.fromEntries(
    Object.entries(payload).filter(([field]) => !staleFields.includes(field)),
  );
  return warning ? { ...fields, code: warning.assignedCode } : fields;
}

/**
 * Replays the audit log of one record, oldest first. Returns its entries newest first, each with
 * the `lines` that say what changed.
 */
export function describeAuditLog(entries) {
  const describedEntries = [];
  let record = {};
  for (const entry of entries) {
    const before = record;
    if (entry.entity !== "photo") record = { ...before, ...getAppliedFields(entry) };

    const staleLabels = [...new Set(entry.staleFields?.map((field) => FIELD_LABELS[field]))];
    const lines = [
      ...DESCRIBERS[getWriteAction(entry)](before, record),
      ...staleLabels.map((label) => `Edited the ${label}, but a newer edit was kept`),
    ];
    if (lines.length > 0) describedEntries.push({ ...entry, lines });
  }
  return describedEntries.reverse();
}
