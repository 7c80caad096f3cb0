import { getMaxByteLength } from "./byte-length.js";

export const MAX_SEGMENT_BYTES = 256 * 1024;

// New rows join a last segment below this size, which keeps the key count low and bounds the
// bytes that a small pull writes again.
const MAX_EXTENDED_SEGMENT_BYTES = 8 * 1024;

function serializeSegments(rows) {
  const segments = [];
  let byteLength = Infinity;
  for (const row of rows) {
    const json = JSON.stringify(row);
    const rowByteLength = getMaxByteLength(json) + 1;
    if (byteLength + rowByteLength >= MAX_SEGMENT_BYTES) {
      segments.push([]);
      byteLength = 0;
    }
    segments.at(-1).push(json);
    byteLength += rowByteLength;
  }
  return segments.map((segment) => `[${segment.join(",")}]`);
}

function getExtendableRows(json) {
  return json.length < MAX_EXTENDED_SEGMENT_BYTES ? JSON.parse(json) : [];
}

/**
 * Creates an append-only log of rows, stored as numbered segments. A later row supersedes an
 * earlier row with the same id, so repeating an interrupted append is harmless.
 *
 * @param {object} options
 * @param {object} options.storage JSON storage whose only keys are this log's segment numbers.
 */
export function createRowLog({ storage }) {
  let tail = null;

  async function listSegmentNumbers() {
    const keys = await storage.listKeys("");
    return keys.map(Number).sort((first, second) => first - second);
  }

  async function readTail() {
    const number = (await listSegmentNumbers()).at(-1) ?? 0;
    const rows = (await storage.readValue(number)) ?? [];
    return { number, extendableRows: getExtendableRows(JSON.stringify(rows)) };
  }

  async function writeSegments(firstNumber, rows) {
    for (const [index, json] of serializeSegments(rows).entries()) {
      await storage.writeText(firstNumber + index, json);
      tail = { number: firstNumber + index, extendableRows: getExtendableRows(json) };
    }
  }

  return {
    async appendRows(rows) {
      if (rows.length === 0) return;
      tail ??= await readTail();
      const { number, extendableRows } = tail;
      await writeSegments(
        extendableRows.length > 0 ? number : number + 1,
        extendableRows.concat(rows),
      );
    },

    /** Calls `onRow` for each stored row, newest first. Resolves to the number of rows. */
    async readRows(onRow) {
      let rowCount = 0;
      for (const number of (await listSegmentNumbers()).reverse()) {
        // iOS still lists the key of a segment whose removal was interrupted.
        const rows = (await storage.readValue(number)) ?? [];
        rows.reverse().forEach(onRow);
        rowCount += rows.length;
      }
      return rowCount;
    },

    /** Replaces the log with `currentRows`. The old segments are removed last. */
    async compactRows(currentRows) {
      const oldNumbers = await listSegmentNumbers();
      await writeSegments(oldNumbers.at(-1) + 1, currentRows);
      await storage.removeValues(oldNumbers);
    },
  };
}
