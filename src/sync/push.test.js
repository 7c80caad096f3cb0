import assert from "node:assert/strict";
import { test } from "node:test";

import { LIMITS } from "../../domain/limits.js";
import { getWriteAction } from "../../domain/write-schemas.js";
import { downloadProject, listWarningCodes } from "../../test-support/sync-checks.js";
import { startTeam } from "../../test-support/team.js";
import { waitUntil } from "../../test-support/wait-until.js";
import { editEventNotes } from "../stores/event-actions.js";
import { discardEntries, retryEntries } from "../stores/sync-actions.js";

const INVALID_OUTCOME = { result: "conflict", reason: "invalid" };

async function logEventWithLostResponse({ admin, faults }) {
  const asset = await admin.addAsset();
  await admin.syncNow();
  faults.enable("lostResponse", { route: "POST /sync/push" });
  const event = await admin.logEvent(asset, { notes: "First note" });
  await admin.syncNow();
  return event;
}

/** Queues the assets "Bad" and "Good" with one check each. The server refuses "Bad". */
async function syncWithRefusedAsset({ admin, faults }) {
  admin.goOffline();
  for (const code of ["Bad", "Good"]) await admin.logEvent(await admin.addAsset({ code }));
  faults.enable("itemRejection", {
    matchItem: (item) => item.payload.code === "Bad",
    outcome: INVALID_OUTCOME,
  });
  await admin.goOnline();
}

/** Starts a team with one synced asset and a worker who has gone offline. */
async function startOfflineWorker(t) {
  const team = await startTeam(t);
  const asset = await team.admin.addAsset();
  await team.admin.syncNow();
  const worker = await team.addMember("editor");
  worker.goOffline();
  return { team, admin: team.admin, worker, asset };
}

async function reconnectForOneCycle(device) {
  device.phone.network.setConnected(true);
  await waitUntil(() => !device.workspace.syncStore.getState().isRunning);
}

test("one record exists after a push commits and its response is lost", async (t) => {
  const team = await startTeam(t);
  await logEventWithLostResponse(team);

  team.faults.reset();
  await team.admin.syncNow();

  assert.equal((await downloadProject(team)).events.list().length, 1);
  assert.equal(team.admin.getSyncStatus().kind, "synced");
});

test("one event has the new note when it is edited after a lost push response", async (t) => {
  const team = await startTeam(t);
  const event = await logEventWithLostResponse(team);

  await editEventNotes(team.admin.workspace, { ...event, notes: "Second note" });
  team.faults.reset();
  await team.admin.syncNow();

  assert.deepEqual(
    (await downloadProject(team)).events.list().map(({ notes }) => notes),
    ["Second note"],
  );
});

test("a refused write holds back only the writes that depend on it", async (t) => {
  const team = await startTeam(t);
  await syncWithRefusedAsset(team);

  const remaining = team.admin
    .getEntries()
    .map(({ labels, write, state }) => [labels.recordName, write.entity, state]);
  assert.deepEqual(remaining, [
    ["Bad", "asset", "refused"],
    ["Bad", "event", "pending"],
  ]);
});

test("the warning of a refused write lists the writes that are held behind it", async (t) => {
  const team = await startTeam(t);
  await syncWithRefusedAsset(team);
  const heldEvent = team.admin.getEntries()[1].write.payload;

  await editEventNotes(team.admin.workspace, { ...heldEvent, notes: "Edited" });

  assert.deepEqual(
    team.admin.getSyncStatus().warnings[0].heldEntries.map(({ write }) => getWriteAction(write)),
    ["event.create", "event.update"],
  );
});

test("retrying a refused write also sends the writes behind it", async (t) => {
  const team = await startTeam(t);
  await syncWithRefusedAsset(team);
  team.faults.reset();

  await retryEntries(team.admin.workspace, team.admin.getSyncStatus().warnings[0].entries);

  assert.equal((await downloadProject(team)).events.list().length, 2);
});

test("discarding a refused write lists its dependent write instead of discarding it", async (t) => {
  const team = await startTeam(t);
  await syncWithRefusedAsset(team);

  await discardEntries(team.admin.workspace, team.admin.getSyncStatus().warnings[0].entries);
  await team.admin.syncNow();

  assert.deepEqual(
    team.admin.getEntries().map((entry) => entry.refusalReason),
    ["parent_not_found"],
  );
});

test("keeps a check that was logged offline while another member retired the asset", async (t) => {
  const { team, admin, worker, asset } = await startOfflineWorker(t);
  const event = await worker.logEvent(asset);
  await admin.editAsset(asset, { status: "retired" });
  await admin.syncNow();

  await worker.goOnline();

  assert.ok((await downloadProject(team)).events.get(event.id));
  assert.deepEqual(worker.getEntries(), []);
});

test("warns that a duplicate code received a suffix", async (t) => {
  const { admin, worker } = await startOfflineWorker(t);
  const asset = await worker.addAsset({ code: "RR-16" });
  await admin.addAsset({ code: "RR-16" });
  await admin.syncNow();

  await worker.goOnline();

  assert.equal(worker.project.assets.get(asset.id).code, "RR-16-2");
  assert.deepEqual(listWarningCodes(worker), ["duplicate_code"]);
});

test("warns that an edit lost to a newer one", async (t) => {
  const { admin, worker, asset } = await startOfflineWorker(t);
  worker.phone.clock.offsetMs = -1000;
  await worker.editAsset(asset, { label: "Older" });
  await admin.editAsset(asset, { label: "Newer" });
  await admin.syncNow();

  await worker.goOnline();

  assert.equal(worker.project.assets.get(asset.id).label, "Newer");
  assert.deepEqual(listWarningCodes(worker), ["stale_write"]);
});

test("sends every batch in one cycle on a full disk", async (t) => {
  const { team, worker, asset } = await startOfflineWorker(t);
  const eventCount = LIMITS.pushItems + 1;
  for (let index = 0; index < eventCount; index += 1) await worker.logEvent(asset);
  worker.phone.disk.isFull = true;

  await reconnectForOneCycle(worker);

  assert.equal((await downloadProject(team)).events.list().length, eventCount);
});

test("warns about a renamed code on a full disk", async (t) => {
  const { admin, worker } = await startOfflineWorker(t);
  await Promise.all([worker, admin].map((device) => device.addAsset({ code: "RR-16" })));
  await admin.syncNow();
  worker.phone.disk.isFull = true;

  await worker.goOnline();

  assert.deepEqual(listWarningCodes(worker), ["storage_failed", "duplicate_code"]);
});

async function syncAfterRemoval(t) {
  const { team, worker, asset } = await startOfflineWorker(t);
  const event = await worker.logEvent(asset, { photoCount: 1 });
  await team.removeMember(worker);
  await worker.goOnline();
  return { team, worker, event };
}

test("keeps the queued work of a removed member readable across a restart", async (t) => {
  const { worker, event } = await syncAfterRemoval(t);

  await worker.restartApp();

  assert.ok(worker.project.events.get(event.id));
  assert.deepEqual(listWarningCodes(worker), ["permission_revoked"]);
});

test("refuses a new write from a removed member on the phone", async (t) => {
  const { worker } = await syncAfterRemoval(t);
  await assert.rejects(worker.addAsset({ code: "RR-2" }), { reason: "permission" });
});

test("sends rejected writes and their photos when the role returns", async (t) => {
  const { team, worker, event } = await syncAfterRemoval(t);

  await team.grantRole(worker, "editor");
  await worker.syncNow();

  assert.equal((await downloadProject(team)).photos.listByKey(event.id).length, 1);
  assert.equal(worker.getSyncStatus().kind, "synced");
});
