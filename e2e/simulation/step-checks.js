// What must hold on a device after every step.

import assert from "node:assert/strict";

import { isCancelledUpload } from "./ledger.js";

function assertRecordsShown({ ledger, device }) {
  for (const { write, isCopyRemoved } of ledger.listKeptSaves(device)) {
    if (write.op !== "create" || !["asset", "event"].includes(write.entity) || isCopyRemoved)
      continue;
    const { id, projectId, assetId } = write.payload;
    const project = device.getProject(projectId);
    // The event of a discarded asset appears only in Sync detail.
    if (assetId && !project.assets.get(assetId)) continue;
    assert.ok(project[`${write.entity}s`].get(id), `Saved ${write.entity} ${id} is not shown`);
  }
}

async function assertNothingWaits({ ledger, server, device }) {
  const tables = await server.readTables(["photos"]);
  for (const { write, photos } of ledger.listKeptSaves(device)) {
    const isSynced = tables.auditLog.has(write.id) || isCancelledUpload(write, tables);
    assert.ok(isSynced, `The status is green while write ${write.id} waits`);
    for (const { id } of photos.filter((photo) => !ledger.discardedIds.has(photo.id)))
      assert.ok(tables.photos.has(id), `The status is green while photo ${id} waits`);
  }
}

/** Asserts that a device shows its user's records, and is green only if the server has them all. */
export async function assertDeviceConsistent(context) {
  const { device } = context;
  if (!device.workspace) return;
  assert.notEqual(device.workspace.syncStore.getState().cycleResult, "unexpected");
  assertRecordsShown(context);
  if (device.getSyncStatus().kind === "synced") await assertNothingWaits(context);
}
