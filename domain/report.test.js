import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { buildAsset, buildEvent, buildRecords, getJanuaryTime } from "../test-support/builders.js";
import { addToDate } from "./dates.js";
import { buildReport, splitVisitedAssets } from "./report.js";

process.env.TZ = "Pacific/Auckland";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

// Daylight saving began on 27 September 2026.
const SEPTEMBER = { startDate: "2026-09-01", endDate: "2026-09-30" };

function buildReportOf(eventFields, filters = JANUARY) {
  return buildReport(buildRecords({ events: eventFields.map(buildEvent) }), filters);
}

test("counts events at 00:10 on the first day and 23:50 on the last, across daylight saving", () => {
  assert.equal(
    buildReportOf(
      [{ occurredAt: "2026-08-31T12:10:00.000Z" }, { occurredAt: "2026-09-30T10:50:00.000Z" }],
      SEPTEMBER,
    ).checkCount,
    2,
  );
});

test("does not count events just outside the range", () => {
  assert.equal(
    buildReportOf(
      [{ occurredAt: "2026-08-31T11:59:59.999Z" }, { occurredAt: "2026-09-30T11:00:00.000Z" }],
      SEPTEMBER,
    ).checkCount,
    0,
  );
});

test("counts a hunter's catch as a catch and not as a check", () => {
  const { checkCount, catchCount } = buildReportOf([
    { assetId: null, kind: "catch", species: "Pig", count: 2 },
  ]);
  assert.deepEqual([checkCount, catchCount], [0, 2]);
});

test("leaves voided events out of the totals", () => {
  assert.deepEqual(
    buildReportOf([{ kind: "catch", species: "Rat", count: 1, voided: true }]).members,
    [],
  );
});

test("adds up the spellings of one species", () => {
  const { species } = buildReportOf(
    ["rat", " Rat "].map((name) => ({ kind: "catch", species: name, count: 2 })),
  );
  assert.deepEqual(species, [{ name: "Rat", total: 4 }]);
});

test("adds up one member's hours under the member filter", () => {
  const events = ["a", "a", "b"].map((userId) => ({
    userId,
    kind: "activity",
    durationMinutes: 90,
  }));
  assert.equal(buildReportOf(events, { ...JANUARY, userId: "a" }).durationMinutes, 180);
});

test("adds up the weight of each bait", () => {
  const { baitWeights } = buildReportOf(
    [100, 50].map((baitUsedG) => ({ baitType: "Pindone", baitUsedG })),
  );
  assert.deepEqual(baitWeights, [{ name: "Pindone", total: 150 }]);
});

test("the chart of any range has at most 13 periods that hold every catch", () => {
  const property = fc.property(fc.nat(20_000), fc.nat(800), (daysBefore, daysAfter) => {
    const range = {
      startDate: addToDate("2027-01-01", -daysBefore, "day"),
      endDate: addToDate("2027-01-01", daysAfter, "day"),
    };
    const { periods } = buildReportOf([{ kind: "catch", species: "Rat", count: 3 }], range);
    return periods.length <= 13 && periods.some((period) => period.catchCount === 3);
  });
  fc.assert(property, { seed: 1 });
});

test("an asset that was added after the period is not missed", () => {
  const assets = [
    buildAsset({ code: "Earlier" }),
    buildAsset({ code: "Later", createdAt: getJanuaryTime(40) }),
  ];
  assert.deepEqual(splitVisitedAssets(buildRecords({ assets }).assets, [], JANUARY).missedAssets, [
    assets[0],
  ]);
});
