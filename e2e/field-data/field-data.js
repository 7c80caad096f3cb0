import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

import { getAvailableCode } from "../../domain/asset-codes.js";

const FIELD_DATA_DIRECTORY = process.env.FIELD_DATA_DIRECTORY;
if (!FIELD_DATA_DIRECTORY) {
  throw new Error("FIELD_DATA_DIRECTORY must name the directory described in docs/TESTING.md");
}

/** The photos with EXIF orientations 3, 6 and 8, and their upright sizes. */
export const FIELD_PHOTOS = [
  ["Landscape_3.jpg", [1800, 1200]],
  ["Landscape_6.jpg", [1800, 1200]],
  ["Portrait_8.jpg", [1200, 1800]],
].map(([name, size]) => ({ path: path.join(FIELD_DATA_DIRECTORY, "photos", name), size }));

/** Returns the rows of a CSV file of the field data, keyed by column name. */
export function readFieldRows(fileName) {
  const text = readFileSync(path.join(FIELD_DATA_DIRECTORY, fileName), "utf8");
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Adds a trap, with a suffix if its code is already used. */
export function addFieldTrap(device, { code, lat, lng }) {
  return device.addAsset({
    code: getAvailableCode({ assets: device.project.assets, code: code.trim() }),
    lat: Number(lat),
    lng: Number(lng),
  });
}

/** Records the traps and checks of trapnz-checks.csv through the app's store actions. */
export async function recordFieldChecks(device) {
  const assetsByTrapId = new Map();
  for (const row of readFieldRows("trapnz-checks.csv")) {
    if (!assetsByTrapId.has(row.trap_id))
      assetsByTrapId.set(row.trap_id, await addFieldTrap(device, { ...row, code: row.trap_code }));

    const result =
      row.species_caught === "None"
        ? { kind: "check" }
        : { kind: "catch", species: row.species_caught, count: Number(row.strikes) };
    await device.logEvent(assetsByTrapId.get(row.trap_id), {
      occurredAt: row.record_date,
      rebaited: row.rebaited === "Yes",
      notes: row.trap_status,
      ...result,
    });
  }
}
