import assert from "node:assert/strict";
import { test } from "node:test";

import { isOverdue } from "../../domain/overdue.js";
import { DAY_MS } from "../../domain/time.js";
import { downloadProject, listWarningCodes } from "../../test-support/sync-checks.js";
import { startTeam } from "../../test-support/team.js";

const YEAR_MS = 365 * DAY_MS;

/** A worker whose clock is off by `offsetMs` logs a check, edits the label and syncs. */
async function recordWithWrongClock(t, offsetMs) {
  const team = await startTeam(t);
  const asset = await team.admin.addAsset({ label: "Seen by the worker" });
  await team.admin.syncNow();
  const worker = await team.addMember("editor");
  worker.phone.clock.offsetMs = offsetMs;
  await worker.logEvent(asset);
  await worker.editAsset(asset, { label: "From the wrong clock" });
  await worker.syncNow();
  return { team, worker, asset };
}

test("warns about a clock that is two years slow", async (t) => {
  const { worker } = await recordWithWrongClock(t, -2 * YEAR_MS);
  assert.deepEqual(listWarningCodes(worker), ["wrong_clock"]);
});

test("keeps an event from a clock that is two years slow", async (t) => {
  const { team } = await recordWithWrongClock(t, -2 * YEAR_MS);
  assert.equal((await downloadProject(team)).events.list().length, 1);
});

test("an edit from a clock that is two years slow replaces the value that its author saw", async (t) => {
  const { team, asset } = await recordWithWrongClock(t, -2 * YEAR_MS);
  assert.equal((await downloadProject(team)).assets.get(asset.id).label, "From the wrong clock");
});

test("a trap still becomes overdue after a check dated a year ahead", async (t) => {
  const { worker, asset } = await recordWithWrongClock(t, YEAR_MS);
  assert.equal(isOverdue(worker.project.assets.get(asset.id), Date.now() + 15 * DAY_MS), true);
});

test("a later edit wins over an edit dated a year ahead", async (t) => {
  const { team, asset } = await recordWithWrongClock(t, YEAR_MS);

  await team.admin.editAsset(asset, { label: "Later edit" });
  await team.admin.syncNow();

  assert.equal((await downloadProject(team)).assets.get(asset.id).label, "Later edit");
});

for (const [description, fault, options] of [
  ["a captive portal's 200", "captivePortal", { status: 200 }],
  ["a captive portal's 401", "captivePortal", { status: 401 }],
  ["a 503", "serverError", {}],
]) {
  test(`treats ${description} as an unreachable server and keeps the session and queue`, async (t) => {
    const { admin, faults } = await startTeam(t);
    faults.enable(fault, options);
    await admin.addAsset();
    const entries = admin.getEntries();

    await admin.syncNow();

    assert.equal(admin.getSyncStatus().kind, "unreachable");
    assert.deepEqual(admin.getEntries(), entries);
  });
}
