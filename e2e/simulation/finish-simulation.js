import assert from "node:assert/strict";

import { clearWarning } from "./account-actions.js";
import {
  assertMatchesServer,
  assertNoDuplicates,
  assertSavesKept,
  assertWritesApplied,
} from "./final-checks.js";

// Discarding a refused write gets the next write behind it refused: asset, event, note edit.
const MAX_DEPENDENCY_DEPTH = 3;

async function endFaults(device) {
  const { phone } = device;
  Object.assign(phone.disk, { isFull: false, fullAtCallCount: null });
  phone.clock.offsetMs = 0;
  device.killApp();
  device.requestQueue.stopIntercepting();
  phone.network.setConnected(true);
  await device.relaunchApp();
  await device.session.signOut();
}

/** Signs in each user of each phone in turn, syncs, and calls `onSynced(context)`. */
async function syncEveryUser(simulation, onSynced) {
  for (const device of simulation.devices) {
    for (const { account } of device.users) {
      await device.runTask(() => device.signIn(account));
      await onSynced?.({ ...simulation, device });
      await device.session.signOut();
    }
  }
}

/** Resolves to the server's tables. A role that one phone grants can release another's writes. */
async function syncUntilStable(simulation, previousWriteCount) {
  await syncEveryUser(simulation);
  const tables = await simulation.server.readTables();
  const writeCount = tables.auditLog.size;
  return writeCount === previousWriteCount ? tables : syncUntilStable(simulation, writeCount);
}

async function clearAllWarnings(context) {
  const { device } = context;
  for (let depth = 0; depth < MAX_DEPENDENCY_DEPTH; depth += 1) {
    for (const warning of device.getSyncStatus().warnings) await clearWarning(context, warning);
    await device.syncNow();
  }
}

async function assertDeviceConverges(context, tables) {
  const { device } = context;
  // Refused work stays on screen until its user discards it.
  await clearAllWarnings(context);
  assert.equal(device.getSyncStatus().kind, "synced");
  assertMatchesServer(device, tables);

  device.goOffline();
  await device.runTask(device.relaunchApp);
  assertMatchesServer(device, tables);
  await device.goOnline();
}

/** Ends the faults, syncs every user of every phone, and runs the final checks. */
export async function finishSimulation(simulation) {
  for (const device of simulation.devices) await endFaults(device);
  const tables = await syncUntilStable(simulation);

  assertNoDuplicates(tables);
  assertWritesApplied(tables);
  await syncEveryUser(simulation, async (context) => {
    await assertSavesKept(context, tables);
    await assertDeviceConverges(context, tables);
  });
}
