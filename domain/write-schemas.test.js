import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAsset, buildEvent, buildWrite } from "../test-support/builders.js";
import { parseWrite } from "./write-schemas.js";

function assertFieldError(item, field) {
  assert.throws(
    () => parseWrite(item),
    (error) => Object.keys(error.fieldErrors).join() === field,
  );
}

for (const [description, fields, field] of [
  ["a catch without a species", { kind: "catch", count: 1 }, "species"],
  ["a catch of 1,000", { kind: "catch", species: "Rat", count: 1000 }, "count"],
  ["notes of 2,001 characters", { notes: "x".repeat(2001) }, "notes"],
  ["notes with NUL", { notes: "a\0b" }, "notes"],
  ["notes with an unpaired surrogate", { notes: "a\uD83Db" }, "notes"],
  ["30 February", { occurredAt: "2027-02-30T00:00:00Z" }, "occurredAt"],
  ["latitude 91", { lat: 91 }, "lat"],
  ["a bait weight that is not a number", { baitUsedG: NaN }, "baitUsedG"],
]) {
  test(`refuses ${description}`, () => {
    assertFieldError(buildWrite("event.create", buildEvent(fields)), field);
  });
}

test("refuses a change of latitude without longitude", () => {
  assertFieldError(buildWrite("asset.update", { lat: 1 }), "lat");
});

test("keeps notes in any script, with emoji and line breaks", () => {
  const notes = "Kiore 🐀\nネズミ\nجرذ";
  assert.equal(parseWrite(buildWrite("event.create", buildEvent({ notes }))).payload.notes, notes);
});

test("converts a timestamp with an offset to UTC", () => {
  assert.equal(
    parseWrite(buildWrite("asset.update", {}, "2027-01-02T13:00:00+13:00")).updatedAt,
    "2027-01-02T00:00:00.000Z",
  );
});

test("drops a field that only the server may set", () => {
  assert.equal(
    "lastCheckAt" in parseWrite(buildWrite("asset.create", buildAsset())).payload,
    false,
  );
});
