import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAsset, getJanuaryTime } from "../test-support/builders.js";
import { getOverdueDays, isOverdue } from "./overdue.js";

const WEEKLY_ASSET = buildAsset({ checkIntervalDays: 7, lastCheckAt: getJanuaryTime(10) });
const DUE_TIME_MS = Date.parse(getJanuaryTime(17));

test("is not overdue at exactly the interval", () => {
  assert.equal(isOverdue(WEEKLY_ASSET, DUE_TIME_MS), false);
});

test("is one day overdue as soon as the interval has passed", () => {
  assert.equal(getOverdueDays(WEEKLY_ASSET, DUE_TIME_MS + 1), 1);
});

test("counts from creation for an asset that was never checked", () => {
  assert.equal(getOverdueDays({ ...WEEKLY_ASSET, lastCheckAt: null }, DUE_TIME_MS), 9);
});

test("never reports a retired asset as overdue", () => {
  assert.equal(isOverdue({ ...WEEKLY_ASSET, status: "retired" }, DUE_TIME_MS + 1), false);
});
