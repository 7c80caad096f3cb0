import assert from "node:assert/strict";
import { test } from "node:test";

import { downloadProject } from "../../test-support/sync-checks.js";
import { startTeam } from "../../test-support/team.js";
import { waitUntil } from "../../test-support/wait-until.js";

/** Starts a team whose admin has one asset with a photo that the server could not take. */
async function queueUnsentWork(t) {
  const team = await startTeam(t);
  team.faults.enable("serverError", { route: "POST /sync/push" });
  await team.admin.addAsset({ photoCount: 1 });
  await team.admin.syncNow();
  team.faults.reset();
  return team;
}

async function syncUntilStatus(device, status) {
  await device.syncNow();
  await waitUntil(() => device.session.getState().status === status);
}

async function countServerRecords(team) {
  const { assets, photos } = await downloadProject(team);
  return { assets: assets.list().length, photos: photos.list().length };
}

test("opens the cached session with no connection", async (t) => {
  const { admin } = await startTeam(t);
  admin.goOffline();

  await admin.restartApp();

  assert.equal(admin.project.name, "Rimu Ridge");
});

test("writes that were queued at a 401 upload after the next sign-in", async (t) => {
  const team = await queueUnsentWork(t);
  team.faults.enable("invalidSession", { count: 1 });
  await syncUntilStatus(team.admin, "signedOut");

  await team.admin.signIn();

  assert.deepEqual(await countServerRecords(team), { assets: 1, photos: 1 });
});

test("unsynced writes and photos upload after AsyncStorage is reset and the user signs in", async (t) => {
  const team = await queueUnsentWork(t);
  team.admin.phone.keyValueStore.values.clear();
  await team.admin.restartApp();

  await team.admin.signIn();

  assert.deepEqual(await countServerRecords(team), { assets: 1, photos: 1 });
});

test("a second user of the phone neither sees nor sends the first user's writes", async (t) => {
  const team = await queueUnsentWork(t);
  await team.admin.session.signOut();

  await team.admin.signUp("Field worker B");

  assert.deepEqual(team.admin.workspace.projectStore.getState().projects, {});
  assert.deepEqual(await countServerRecords(team), { assets: 0, photos: 0 });
});

test("the first user's writes upload when that user returns after a second user", async (t) => {
  const team = await queueUnsentWork(t);
  const firstAccount = team.admin.account;
  await team.admin.session.signOut();
  await team.admin.signUp("Field worker B");
  await team.admin.session.signOut();

  await team.admin.signIn(firstAccount);

  assert.deepEqual(await countServerRecords(team), { assets: 1, photos: 1 });
});

test("a revoked device stays locked after a restart with no connection", async (t) => {
  const { admin } = await startTeam(t);
  await admin.workspace.api.revokeDevice(admin.workspace.deviceId);
  await syncUntilStatus(admin, "revoked");

  admin.goOffline();
  await admin.restartApp();

  assert.equal(admin.session.getState().status, "revoked");
});

test("refuses to open a store that a later release wrote", async (t) => {
  const { admin } = await startTeam(t);
  admin.phone.keyValueStore.values.set("formatVersion", "2");

  await admin.restartApp();

  assert.equal(admin.session.getState().loadError.name, "FormatVersionError");
});

test("does not treat an unreadable session as signed out", async (t) => {
  const { admin } = await startTeam(t);
  admin.phone.keyValueStore.values.set("session", "{");

  await admin.restartApp();

  assert.equal(admin.session.getState().status, "failed");
});

test("opens an empty store on a full disk", async (t) => {
  const { admin } = await startTeam(t);
  admin.phone.keyValueStore.values.clear();
  admin.phone.disk.isFull = true;

  await admin.restartApp();

  assert.equal(admin.session.getState().status, "signedOut");
});

test("records the format version at sign-in", async (t) => {
  const { admin } = await startTeam(t);
  assert.equal(admin.phone.keyValueStore.values.get("formatVersion"), "1");
});

test("a 401 ends the session on a full disk", async (t) => {
  const { admin, faults } = await startTeam(t);
  admin.phone.disk.isFull = true;
  faults.enable("invalidSession");

  await syncUntilStatus(admin, "signedOut");

  assert.equal(admin.workspace, null);
});
