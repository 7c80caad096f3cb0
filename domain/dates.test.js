import assert from "node:assert/strict";
import { test } from "node:test";

import { formatWithOffset } from "./dates.js";

for (const [timeZone, timestamp, expected] of [
  ["UTC", "2027-01-01T00:00:59.999Z", "2027-01-01T00:00:59+00:00"],
  ["Pacific/Auckland", "2027-04-03T13:30:00.000Z", "2027-04-04T02:30:00+13:00"],
  ["Pacific/Auckland", "2027-04-03T14:30:00.000Z", "2027-04-04T02:30:00+12:00"],
  ["Pacific/Chatham", "2027-01-01T00:00:00.000Z", "2027-01-01T13:45:00+13:45"],
  ["America/St_Johns", "2027-01-01T00:00:00.000Z", "2026-12-31T20:30:00-03:30"],
]) {
  test(`formats ${timestamp} in ${timeZone} as ${expected}`, () => {
    process.env.TZ = timeZone;
    assert.equal(formatWithOffset(timestamp), expected);
  });
}
