import Papa from "papaparse";

// Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns CSV lines. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows) {
  return rows.length === 0 ? "" : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns the start of a CSV file. */
export function formatCsvHeader(columns) {
  return BYTE_ORDER_MARK + formatCsvRows([columns]);
}

/** Returns the cell for a boolean. */
export function formatBoolean(value) {
  return value ? "yes" : "no";
}
