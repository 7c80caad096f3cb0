import Papa from "papaparse";

/** Returns the rows of CSV text, keyed by column name. */
export function parseCsv(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
