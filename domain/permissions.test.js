import assert from "node:assert/strict";
import { test } from "node:test";

import { buildEvent, USER } from "../test-support/builders.js";
import { canEditEventNotes, canVoidEvent, hasPermission } from "./permissions.js";
import { DAY_MS } from "./time.js";

const EVENT = buildEvent();
const AUTHOR = {
  event: EVENT,
  userId: USER.id,
  role: "editor",
  nowMs: Date.parse(EVENT.createdAt),
};

test("lets the author edit notes for 24 hours", () => {
  assert.equal(canEditEventNotes({ ...AUTHOR, nowMs: AUTHOR.nowMs + DAY_MS }), true);
});

test("does not let the author edit notes after 24 hours", () => {
  assert.equal(canEditEventNotes({ ...AUTHOR, nowMs: AUTHOR.nowMs + DAY_MS + 1 }), false);
});

test("does not let an admin edit another member's notes", () => {
  assert.equal(canEditEventNotes({ ...AUTHOR, userId: "other", role: "admin" }), false);
});

test("lets an admin void another member's event", () => {
  assert.equal(canVoidEvent({ ...AUTHOR, userId: "other", role: "admin" }), true);
});

test("does not let an editor void another member's event", () => {
  assert.equal(canVoidEvent({ ...AUTHOR, userId: "other" }), false);
});

test("does not let an author who is now a viewer void the event", () => {
  assert.equal(canVoidEvent({ ...AUTHOR, role: "viewer" }), false);
});

test("throws for an action that is not in the table", () => {
  assert.throws(() => hasPermission("admin", "asset.delete"), /got asset\.delete/);
});
