import assert from "node:assert/strict";
import { test } from "node:test";

import { formatPickerDate, getPickerDates } from "./picker-dates.js";

process.env.TZ = "Pacific/Auckland";

test("formats the local day when the UTC day is earlier", () => {
  assert.equal(formatPickerDate(new Date("2027-01-05T00:10:00+13:00")), "2027-01-05");
});

test("includes the whole of both limit days", () => {
  const day = "2027-01-05";

  assert.deepEqual(getPickerDates({ value: day, minimumDate: day, maximumDate: day }), {
    value: new Date("2027-01-05T12:00:00+13:00"),
    minimumDate: new Date("2027-01-05T00:00:00+13:00"),
    maximumDate: new Date("2027-01-05T23:59:59.999+13:00"),
  });
});

test("sets no limits when none are given", () => {
  const { minimumDate, maximumDate } = getPickerDates({ value: "2027-01-05" });

  assert.deepEqual([minimumDate, maximumDate], [undefined, undefined]);
});
