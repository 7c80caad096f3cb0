import assert from "node:assert/strict";
import { test } from "node:test";

import { buildEvent, buildRecords, getJanuaryTime } from "../test-support/builders.js";
import { findLatestEventsByUser, listLatestEvents } from "./event-queries.js";

const EVENTS = [3, 9, 5].map((day) =>
  buildEvent({ userId: "a", occurredAt: getJanuaryTime(day), voided: day === 9 }),
);
const TABLE = buildRecords({ events: EVENTS }).events;

test("lists the latest events newest first, up to the limit", () => {
  assert.deepEqual(listLatestEvents(TABLE, { limit: 2 }), [EVENTS[1], EVENTS[2]]);
});

test("a user's latest event is the latest one that is not voided", () => {
  assert.deepEqual(findLatestEventsByUser(TABLE, ["a", "b"]), new Map([["a", EVENTS[2]]]));
});
