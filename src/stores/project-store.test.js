import assert from "node:assert/strict";
import { test } from "node:test";

import { startTeam } from "../../test-support/team.js";
import { StorageError } from "../storage/storage-error.js";

test("a returning member gets the whole project after the removal of its copy failed", async (t) => {
  const team = await startTeam(t);
  const asset = await team.admin.addAsset();
  await team.admin.syncNow();
  const worker = await team.addMember("editor");
  await team.removeMember(worker);
  await worker.syncNow();
  // Three calls remove the cursor, list the segments and remove the segment of the assets.
  worker.phone.disk.fullAtCallCount = worker.phone.callCount + 4;
  await assert.rejects(worker.workspace.projectStore.removeProject(team.projectId), StorageError);
  worker.phone.disk.isFull = false;

  await team.grantRole(worker, "editor");
  await worker.syncNow();
  await worker.restartApp();

  assert.ok(worker.project.assets.get(asset.id));
});
