import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAsset, buildEvent, PROJECT_ID } from "../../test-support/builders.js";
import { openPhoneStorage } from "../../test-support/storage.js";
import { createProjectStorage } from "./project-storage.js";

function openProject(storage) {
  return createProjectStorage({ userStorage: storage, projectId: PROJECT_ID });
}

test("loads assets without reading events", async () => {
  const { storage } = openPhoneStorage();
  await openProject(storage).appendChanges({ assets: [buildAsset()], events: [buildEvent()] });

  const project = openProject(storage);
  await project.loadCurrentRecords();

  assert.deepEqual([project.records.assets.getCount(), project.records.events.getCount()], [1, 0]);
});

test("a pull during the loading of history keeps the newer row", async () => {
  const { storage } = openPhoneStorage();
  const event = buildEvent({ notes: "x".repeat(9000) });
  await openProject(storage).appendChanges({ events: [event] });

  const project = openProject(storage);
  await Promise.all([
    project.loadHistory(),
    project.appendChanges({ events: [{ ...event, voided: true }] }),
  ]);

  assert.equal(project.records.events.get(event.id).voided, true);
});

test("compacts an asset log that many checks have superseded", async () => {
  const { phone, storage } = openPhoneStorage();
  const project = openProject(storage);
  const asset = buildAsset();
  await project.appendChanges({ assets: Array(1000).fill(asset) });

  await project.compactAssets();

  assert.deepEqual([...phone.keyValueStore.values.values()], [JSON.stringify([asset])]);
});
