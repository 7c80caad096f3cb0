import { acceptWrite } from "./outcomes.js";

/**
 * Merges changed fields into a record. The last write wins per field, and a tie goes to this write.
 *
 * `fieldUpdatedAt` holds the time of each field's last change. Pulled rows omit it, so on a phone
 * a queued edit always shows.
 *
 * @param {object} options
 * @param {object} options.record
 * @param {object} options.fields Undefined values are ignored.
 * @param {string} options.writtenAt
 * @returns {{ record: object, staleFields: string[] }}
 */
export function mergeFields({ record, fields, writtenAt }) {
  const merged = { ...record, fieldUpdatedAt: { ...record.fieldUpdatedAt } };
  const staleFields = [];
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (writtenAt >= (merged.fieldUpdatedAt[field] ?? record.createdAt)) {
      merged[field] = value;
      merged.fieldUpdatedAt[field] = writtenAt;
    } else if (JSON.stringify(value) !== JSON.stringify(record[field])) {
      staleFields.push(field);
    }
  }
  if (writtenAt > record.updatedAt) merged.updatedAt = writtenAt;
  return { record: merged, staleFields };
}

/** Returns the outcome of a merge: `stale_write` if a newer value won any field. */
export function acceptMerge(changes, staleFields) {
  if (staleFields.length === 0) return acceptWrite(changes);
  return {
    result: "conflict",
    reason: "stale_write",
    message: `A newer write has changed ${staleFields.join(", ")}`,
    staleFields,
    changes,
  };
}
