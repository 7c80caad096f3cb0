/**
 * @typedef {object} WriteOutcome
 * @property {"ok" | "conflict"} result
 * @property {object} changes The changed `project`, and the changed rows of each collection.
 * @property {string} [reason]
 * @property {string} [message]
 * @property {{ code: string, assignedCode: string }} [warning]
 * @property {string[]} [staleFields] With `stale_write`, the fields that a newer value won.
 */

/** @returns {WriteOutcome} */
export function acceptWrite(changes) {
  return { result: "ok", changes };
}

/** @returns {WriteOutcome} */
export function refuseWrite(reason, message) {
  return { result: "conflict", reason, message, changes: {} };
}

/** Returns whether an outcome or push result means that the write took effect and is logged. */
export function isWriteAccepted({ result, reason }) {
  return result === "ok" || reason === "stale_write";
}
