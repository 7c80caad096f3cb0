// A push loads only part of a project. These tests check that each rule still sees what it needs.

import assert from "node:assert/strict";

import { startContractSuite } from "../../../test-support/api/contract.js";
import { createProject } from "../../../test-support/api/project.js";

const testContract = await startContractSuite();
const getTimestamp = (day) => `2026-01-0${day}T00:00:00.000Z`;

async function createCheckedAsset(server, days) {
  const project = await createProject(server);
  const { id: assetId } = await project.saveWrite("asset.create");
  const checks = [];
  for (const day of days) {
    checks.push(
      await project.saveWrite("event.create", { assetId, occurredAt: getTimestamp(day) }),
    );
  }
  const getLastCheckAt = async () => (await project.pullRows()).assets[0].lastCheckAt;
  return { ...project, assetId, checks, getLastCheckAt };
}

testContract("gives a duplicate code the first free suffix", async (server) => {
  const { admin, buildItem, saveWrite } = await createProject(server);
  for (const code of ["RR-1", "rr-1-2", "RR-1-3"]) await saveWrite("asset.create", { code });

  const { warning } = await admin.pushItem(buildItem("asset.create", { code: " rr-1 " }));

  assert.deepEqual(warning, { code: "duplicate_code", assignedCode: "rr-1-4" });
});

testContract("lets one batch exchange two codes", async (server) => {
  const { admin, buildItem, saveWrite, pullRows } = await createProject(server);
  const first = await saveWrite("asset.create", { code: "A" });
  const second = await saveWrite("asset.create", { code: "B" });

  await admin.pushItems([
    buildItem("asset.update", { id: first.id, code: "C" }),
    buildItem("asset.update", { id: second.id, code: "A" }),
    buildItem("asset.update", { id: first.id, code: "B" }),
  ]);

  const idsByCode = Object.fromEntries((await pullRows()).assets.map(({ code, id }) => [code, id]));
  assert.deepEqual(idsByCode, { A: second.id, B: first.id });
});

testContract("merges edits from separate pushes per field", async (server) => {
  const { admin, buildItem, saveWrite, pullRows } = await createProject(server);
  const { id } = await saveWrite("asset.create", {}, { updatedAt: getTimestamp(1) });
  await saveWrite("asset.update", { id, label: "Newer" }, { updatedAt: getTimestamp(3) });

  const { reason, staleFields } = await admin.pushItem(
    buildItem("asset.update", { id, label: "Older", notes: "Older" }, getTimestamp(2)),
  );

  const [{ label, notes }] = (await pullRows()).assets;
  assert.deepEqual([reason, staleFields], ["stale_write", ["label"]]);
  assert.deepEqual({ label, notes }, { label: "Newer", notes: "Older" });
});

testContract("lets a later edit replace one that was dated in the future", async (server) => {
  const { saveWrite, pullRows } = await createProject(server);
  const { id } = await saveWrite("asset.create");
  await saveWrite("asset.update", { id, label: "Future" }, { updatedAt: "2999-01-01T00:00:00Z" });

  await saveWrite("asset.update", { id, label: "Later" });

  assert.equal((await pullRows()).assets[0].label, "Later");
});

testContract("keeps lastCheckAt when an older check arrives", async (server) => {
  const { getLastCheckAt } = await createCheckedAsset(server, [5, 2]);

  assert.equal(await getLastCheckAt(), getTimestamp(5));
});

testContract("moves lastCheckAt to the latest check that is not voided", async (server) => {
  const project = await createCheckedAsset(server, [5, 4, 3, 2, 1]);
  const { admin, assetId, checks, buildItem, saveWrite } = project;
  await saveWrite("event.create", { assetId, kind: "maintenance", occurredAt: getTimestamp(6) });
  await saveWrite("event.void", { id: checks[0].id });

  await admin.pushItems(checks.slice(1, 3).map(({ id }) => buildItem("event.void", { id })));

  assert.equal(await project.getLastCheckAt(), getTimestamp(2));
});

testContract("restores lastCheckAt when one batch creates and voids a check", async (server) => {
  const { admin, assetId, buildItem, getLastCheckAt } = await createCheckedAsset(server, [1]);
  const check = buildItem("event.create", { assetId, occurredAt: getTimestamp(2) });

  await admin.pushItems([check, buildItem("event.void", { id: check.payload.id })]);

  assert.equal(await getLastCheckAt(), getTimestamp(1));
});

testContract("refuses to remove the last admin", async (server) => {
  const { admin, buildItem } = await createProject(server);

  const { reason } = await admin.pushItem(buildItem("membership.remove", { id: admin.user.id }));

  assert.equal(reason, "last_admin_required");
});
