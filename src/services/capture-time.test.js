import assert from "node:assert/strict";
import { test } from "node:test";

import { getCaptureTime } from "./capture-time.js";

process.env.TZ = "Pacific/Auckland";

test("applies the photo's own UTC offset", () => {
  const exif = { DateTimeOriginal: "2027:01:05 09:30:00", OffsetTimeOriginal: "+10:00" };

  assert.equal(getCaptureTime(exif), "2027-01-04T23:30:00.000Z");
});

test("reads a time without an offset in the phone's time zone", () => {
  const exif = { DateTimeOriginal: "2027:01:05 09:30:00" };

  assert.equal(getCaptureTime(exif), "2027-01-04T20:30:00.000Z");
});

test("ignores the blank offset that marks an unknown one", () => {
  const exif = { DateTimeOriginal: "2027:01:05 09:30:00", OffsetTimeOriginal: "   :  " };

  assert.equal(getCaptureTime(exif), "2027-01-04T20:30:00.000Z");
});

for (const exif of [null, {}, { DateTimeOriginal: "0000:00:00 00:00:00" }]) {
  test(`has no capture time for ${JSON.stringify(exif)}`, () => {
    assert.equal(getCaptureTime(exif), null);
  });
}
