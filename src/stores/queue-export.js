import { formatCsvHeader, formatCsvRows } from "../../domain/csv.js";
import { createCsvFile } from "./export-files.js";

const FIXED_COLUMNS = ["project", "record", "name", "change", "saved at", "user", "photo count"];

/** Writes queue entries to a CSV file, with one column for each field that any of them has. */
export function createQueueExport(workspace, entries) {
  const fields = [...new Set(entries.flatMap((entry) => Object.keys(entry.write.payload)))];
  const rows = entries.map(({ labels, write, photos }) => [
    labels.projectName,
    write.entity,
    labels.recordName,
    write.op,
    write.updatedAt,
    workspace.user.displayName,
    photos.length,
    ...fields.map((field) => write.payload[field]),
  ]);
  return createCsvFile(workspace, {
    title: "TrapTally unsynced records",
    text: formatCsvHeader([...FIXED_COLUMNS, ...fields]) + formatCsvRows(rows),
  });
}

/** Opens the share sheet with the result of `createQueueExport`. */
export async function shareQueueExport(workspace, entries) {
  await workspace.services.sharing.shareFile(await createQueueExport(workspace, entries));
}
