// The fixture is what a phone holds under format version 1. Never regenerate it: a change that
// fails these tests needs a migration.

import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { COLLECTIONS } from "../../domain/constants.js";
import { startDevice } from "../../test-support/device.js";
import { listWarningCodes } from "../../test-support/sync-checks.js";

const FIXTURE_URL = new URL("../../test-support/fixtures/version-1-store.json", import.meta.url);
const { values, jsonFiles, base64Files } = JSON.parse(readFileSync(FIXTURE_URL));

/** Launches the app offline on the fixture's files and those of its values that have `keys`. */
async function openFixture(t, keys = Object.keys(values)) {
  const device = await startDevice({});
  t.after(device.killApp);
  device.goOffline();
  const { keyValueStore, files } = device.stores.services;
  for (const key of keys) await keyValueStore.setItem(key, JSON.stringify(values[key]));
  for (const [path, value] of Object.entries(jsonFiles))
    await files.writeText(path, JSON.stringify(value));
  for (const [path, base64] of Object.entries(base64Files))
    await files.writeBytes(path, Buffer.from(base64, "base64"));

  await device.restartApp();
  const [projectId] = Object.keys(device.workspace.projectStore.getState().projects);
  await device.workspace.projectStore.loadHistory(projectId);
  return { device, workspace: device.workspace, project: device.getProject(projectId) };
}

test("a version 1 store opens its user's project", async (t) => {
  const { workspace, project } = await openFixture(t);
  assert.deepEqual(
    [workspace.user.displayName, project.name, project.role, project.isDownloaded],
    ["Manager", "Rimu Ridge", "admin", true],
  );
});

test("a version 1 store has the records of every collection", async (t) => {
  const { project } = await openFixture(t);
  assert.deepEqual(
    Object.fromEntries(COLLECTIONS.map((name) => [name, project[name].list().length])),
    { assets: 3, events: 3, photos: 4, assignments: 1, memberships: 2, invites: 1 },
  );
});

for (const [source, keys] of [
  ["AsyncStorage", Object.keys(values)],
  ["its mirror files alone", Object.keys(values).filter((key) => !key.includes("/queue/"))],
]) {
  test(`a version 1 store has its unsent work from ${source}`, async (t) => {
    const { device, project } = await openFixture(t, keys);
    assert.deepEqual(device.getSyncStatus().counts, {
      assets: 1,
      events: 1,
      photos: 2,
      changes: 0,
    });
    assert.ok(project.events.list().some(({ notes }) => notes === "Unsent check by the kōwhai"));
  });
}

test("a version 1 store has the file and thumbnail of every photo", async (t) => {
  const { workspace, project } = await openFixture(t);
  for (const photo of project.photos.list()) {
    assert.ok(await workspace.photoCache.findPath(photo, "full"));
    assert.ok(await workspace.photoCache.findPath(photo, "thumbnail"));
  }
});

test("a version 1 store has its warnings", async (t) => {
  const { device } = await openFixture(t);
  assert.deepEqual(listWarningCodes(device), ["write_refused", "photos_failed", "duplicate_code"]);
});

test("a version 1 store has its draft with the photo", async (t) => {
  const { workspace } = await openFixture(t);
  const [draft] = Object.values(workspace.drafts.getState().drafts);
  assert.deepEqual(draft.values, { code: "RR-3" });
  assert.ok(await workspace.photoCache.findPath(draft.photos[0], "full"));
});

test("a version 1 store has its preferences", async (t) => {
  const { workspace } = await openFixture(t);
  assert.equal(workspace.preferences.getState().photoQuality, "high");
});
