import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import { signUp } from "../../../test-support/api/client.js";
import {
  assertError,
  startContractSuite,
  summarizeResults,
} from "../../../test-support/api/contract.js";
import { buildItem as buildUnboundItem, createProject } from "../../../test-support/api/project.js";

const testContract = await startContractSuite();
const OLD_TIMESTAMP = "2020-01-01T00:00:00.000Z";

testContract("creates a project and its records in one gzip request", async (server) => {
  const client = await signUp(server);
  const [projectId, assetId] = [randomUUID(), randomUUID()];
  const items = [
    buildUnboundItem("project.create", { id: projectId }),
    buildUnboundItem("asset.create", { projectId, id: assetId }),
    buildUnboundItem("event.create", { projectId, assetId }),
    buildUnboundItem("invite.create", { projectId }),
  ];

  const { body } = await client.sendRequest("POST /sync/push", {
    body: gzipSync(JSON.stringify({ items })),
    headers: { "content-type": "application/json", "content-encoding": "gzip" },
  });

  assert.deepEqual(
    body.results,
    items.map(({ id }) => ({ id, result: "ok" })),
  );
});

testContract("answers the items of several projects in request order", async (server) => {
  const first = await createProject(server);
  const second = await createProject(server, first.admin);

  const results = await first.admin.pushItems([
    first.buildItem("asset.create"),
    second.buildItem("event.create", { assetId: randomUUID() }),
    first.buildItem("event.create", { kind: "catch" }),
    buildUnboundItem("asset.create", { projectId: randomUUID() }),
    second.buildItem("asset.create"),
  ]);

  assert.deepEqual(summarizeResults(results), [
    "ok",
    "parent_not_found",
    "invalid",
    "rejected:permission",
    "ok",
  ]);
});

testContract("answers 403 with the results when every item is rejected", async (server) => {
  const { addClient, buildItem } = await createProject(server);
  const json = { items: [buildItem("asset.create")] };

  const response = await (await addClient("viewer")).sendRequest("POST /sync/push", { json });

  assertError(response, 403, "permission_denied");
  assert.deepEqual(summarizeResults(response.body.results), ["rejected:permission"]);
});

testContract("accepts a rejected write once the role returns", async (server) => {
  const { addClient, buildItem } = await createProject(server);
  const client = await addClient("viewer");
  const item = buildItem("event.create");
  await client.pushItem(item);

  await addClient("editor", client);

  assert.equal((await client.pushItem(item)).result, "ok");
});

testContract("applies an admin's own demotion to the rest of the batch", async (server) => {
  const { admin, projectId, addClient, buildItem } = await createProject(server);
  await addClient("admin");

  const results = await admin.pushItems([
    buildItem("asset.create"),
    buildItem("project.update", { id: projectId, name: "Renamed" }),
    buildItem("membership.update", { id: admin.user.id, role: "viewer" }),
    buildItem("asset.create"),
  ]);

  assert.deepEqual(summarizeResults(results), ["ok", "ok", "ok", "rejected:permission"]);
});

testContract("keeps one admin when two remove each other at the same time", async (server) => {
  const { admin, addClient, buildItem } = await createProject(server);
  const otherAdmin = await addClient("admin");

  const results = await Promise.all([
    admin.pushItem(buildItem("membership.remove", { id: otherAdmin.user.id })),
    otherAdmin.pushItem(buildItem("membership.remove", { id: admin.user.id })),
  ]);

  assert.deepEqual(summarizeResults(results).sort(), ["ok", "rejected:permission"]);
});

testContract("stores one record when a push is retried while still running", async (server) => {
  const { admin, buildItem, pullRows } = await createProject(server);
  const item = buildItem("event.create");

  const results = await Promise.all([1, 2, 3].map(() => admin.pushItems([item, item])));

  assert.deepEqual(results.flat(), Array(6).fill({ id: item.id, result: "ok" }));
  assert.equal((await pullRows()).events.length, 1);
});

testContract("does not undo a later edit when a write is repeated", async (server) => {
  const { admin, buildItem, saveWrite, pullRows } = await createProject(server);
  const item = buildItem("event.create", { notes: "First text" });
  await admin.pushItem(item);
  await saveWrite("event.update", { id: item.payload.id, notes: "Second text" });

  await admin.pushItem(item);

  assert.equal((await pullRows()).events[0].notes, "Second text");
});

testContract("repeats the original results after the author was removed", async (server) => {
  const { addClient, buildItem, saveWrite } = await createProject(server);
  const editor = await addClient("editor");
  const { id, code } = await saveWrite("asset.create");
  const items = [
    buildItem("asset.create", { code }),
    buildItem("asset.update", { id, label: "Old" }, OLD_TIMESTAMP),
  ];
  const originalResults = await editor.pushItems(items);
  await saveWrite("membership.remove", { id: editor.user.id });

  const results = await editor.pushItems(items);

  assert.deepEqual(results, originalResults);
  assert.deepEqual(
    [results[0].warning.code, results[1].staleFields],
    ["duplicate_code", ["label"]],
  );
});

testContract("never answers ok to a write id that a different write has used", async (server) => {
  const { admin, addClient, buildItem } = await createProject(server);
  const editor = await addClient("editor");
  const otherProject = await createProject(server, admin);
  const item = buildItem("event.create");
  await admin.pushItem(item);

  const results = [
    await editor.pushItem(item),
    await admin.pushItem({ ...buildItem("event.create"), id: item.id }),
    await admin.pushItem({
      ...otherProject.buildItem("event.create", { id: item.payload.id }),
      id: item.id,
    }),
  ];

  assert.deepEqual(summarizeResults(results), Array(3).fill("duplicate_id"));
});

testContract(
  "answers duplicate_id to a create with another project's record id",
  async (server) => {
    const owner = await createProject(server);
    const { photo, ...records } = await owner.addRecords();
    const rowsBefore = await owner.pullRows();
    const { admin, projectId, buildItem } = await createProject(server);

    const results = await admin.pushItems([
      buildItem("project.create", { id: owner.projectId }),
      ...Object.entries(records).map(([entity, payload]) =>
        buildItem(`${entity}.create`, { ...payload, projectId }),
      ),
    ]);

    assert.deepEqual(summarizeResults(results), Array(5).fill("duplicate_id"));
    assert.deepEqual(await owner.pullRows(), rowsBefore);
  },
);

testContract("gives each id to one project when several create it at once", async (server) => {
  const projects = await Promise.all([1, 2, 3, 4].map(() => createProject(server)));
  const ids = Array.from({ length: 100 }, () => randomUUID());

  const results = await Promise.all(
    projects.map(({ admin, buildItem }) =>
      admin.pushItems(ids.reverse().map((id) => buildItem("asset.create", { id }))),
    ),
  );

  const expected = [...Array(300).fill("duplicate_id"), ...Array(100).fill("ok")];
  assert.deepEqual(summarizeResults(results.flat()).sort(), expected);
});

testContract("refuses a parent asset from another project", async (server) => {
  const asset = await (await createProject(server)).saveWrite("asset.create");
  const { admin, buildItem } = await createProject(server);

  const results = await admin.pushItems([
    buildItem("event.create", { assetId: asset.id }),
    buildItem("assignment.create", { assetIds: [asset.id], assigneeId: admin.user.id }),
  ]);

  assert.deepEqual(summarizeResults(results), ["parent_not_found", "parent_not_found"]);
});
