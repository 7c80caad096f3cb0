import { formatBoolean, formatCsvHeader, formatCsvRows } from "../../domain/csv.js";
import { formatWithOffset } from "../../domain/dates.js";
import { createCsvFile } from "./export-files.js";

const FIXED_COLUMNS = [
  "project",
  "record",
  "record name",
  "change",
  "saved at",
  "user",
  "photo count",
];
const CHANGE_NAMES = { create: "added", update: "edited", void: "voided", remove: "removed" };

/** Converts "baitUsedG" to "bait used g". */
function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function toCell(field, value) {
  if (field === "occurredAt") return value && formatWithOffset(value);
  return typeof value === "boolean" ? formatBoolean(value) : value;
}

/** Writes queue entries to a CSV file, with one column for each field that any of them has. */
export function createQueueExport(workspace, entries) {
  const fields = [...new Set(entries.flatMap((entry) => Object.keys(entry.write.payload)))];
  const rows = entries.map(({ labels, write, photos }) => [
    labels.projectName,
    write.entity,
    labels.recordName,
    CHANGE_NAMES[write.op],
    formatWithOffset(write.updatedAt),
    workspace.user.displayName,
    photos.length,
    ...fields.map((field) => toCell(field, write.payload[field])),
  ]);
  return createCsvFile(workspace, {
    title: "TrapTally unsynced records",
    text: formatCsvHeader([...FIXED_COLUMNS, ...fields.map(toColumnName)]) + formatCsvRows(rows),
  });
}

/** Opens the share sheet with the result of `createQueueExport`. */
export async function shareQueueExport(workspace, entries) {
  await workspace.services.sharing.shareFile(await createQueueExport(workspace, entries));
}
