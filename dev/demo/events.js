import moment from "moment";

import { roundPosition } from "../../domain/position.js";
import { DEMO_LINES } from "./assets.js";

export const HISTORY_DAYS = 182;

const MINUTES_PER_ASSET = 8;
const GPS_ERROR_DEGREES = 0.00004;
const SPECIES = [
  "Rat",
  "Rat",
  "Rat",
  "Rat",
  "Rat",
  "Stoat",
  "Stoat",
  "Possum",
  "Mouse",
  "Hedgehog",
];
const CATCH_NOTES = [
  "Adult male. Reset with fresh bait.",
  "Juvenile, caught in the last day or two.",
  "Badly decayed. Scrubbed the plate.",
  "",
];
const CHECK_NOTES = [
  "Bait eaten by slugs.",
  "Cleared leaves from the entrance.",
  "Fresh pig rooting nearby.",
];

function buildResult(random, { type, line: { baitType } }) {
  if (type === "bait_station")
    return {
      kind: "bait_refill",
      rebaited: true,
      baitType,
      baitUsedG: random.getInteger(2, 6) * 50,
    };
  if (random.getBoolean(0.16)) {
    return {
      kind: "catch",
      species: random.pickItem(SPECIES),
      count: 1,
      trapState: "sprung",
      rebaited: true,
      baitType,
      notes: random.pickItem(CATCH_NOTES),
      photoIds: random.getBoolean(0.3) ? [random.createId()] : [],
    };
  }
  const bait = random.getBoolean(0.74) ? { rebaited: true, baitType } : {};
  return {
    kind: "check",
    trapState: random.getBoolean(0.05) ? "sprung" : "set",
    notes: random.getBoolean(0.08) ? random.pickItem(CHECK_NOTES) : "",
    ...bait,
  };
}

function buildWalkEvents(random, { line, assets, daysAgo }) {
  const startTime = moment().subtract(daysAgo, "days").startOf("day").add(8, "hours");

  function buildEvent({ lat, lng }, minutes, fields) {
    const position = {
      lat: lat + random.getNumber(-1, 1) * GPS_ERROR_DEGREES,
      lng: lng + random.getNumber(-1, 1) * GPS_ERROR_DEGREES,
      accuracyM: random.getInteger(3, 12),
    };
    return {
      id: random.createId(),
      worker: line.worker,
      occurredAt: startTime.clone().add(minutes, "minutes").toISOString(),
      ...roundPosition(position),
      ...fields,
    };
  }

  const durationMinutes = Math.ceil((assets.length * MINUTES_PER_ASSET) / 30) * 30;
  return [
    ...assets.map((asset, index) =>
      buildEvent(asset, index * MINUTES_PER_ASSET + random.getInteger(0, 3), {
        assetId: asset.id,
        ...buildResult(random, asset),
      }),
    ),
    buildEvent(assets[0], durationMinutes, {
      kind: "activity",
      durationMinutes,
      notes: `Walked the ${line.name.toLowerCase()}.`,
    }),
  ];
}

/** Returns the fields of six months of events, each with the `worker` who recorded it. */
export function buildDemoEvents(random, allAssets) {
  const events = [];
  for (const line of DEMO_LINES) {
    for (let daysAgo = line.lastWalkDaysAgo; daysAgo < HISTORY_DAYS; daysAgo += line.intervalDays) {
      const skippedNumbers = daysAgo === line.lastWalkDaysAgo ? line.skippedNumbers : [];
      const assets = allAssets.filter(
        (asset) => asset.line === line && !skippedNumbers.includes(asset.number),
      );
      events.push(...buildWalkEvents(random, { line, assets, daysAgo }));
    }
  }
  return events;
}
