import assert from "node:assert/strict";

import { applyWrite } from "../../../domain/apply-write.js";
import { COLLECTIONS } from "../../../domain/constants.js";
import { createRecordSet } from "../../../domain/record-set.js";
import { parseWrite } from "../../../domain/write-schemas.js";
import { signUp } from "../../../test-support/api/client.js";
import { assertError, startContractSuite } from "../../../test-support/api/contract.js";
import { buildItem, createProject } from "../../../test-support/api/project.js";

const testContract = await startContractSuite({ pageLimits: { maxRows: 10, maxBytes: 10_000 } });

const countPageRows = (page) => Object.values(page.changes).flat().length;

async function pushEvents(project, eventCount, fields) {
  const items = Array.from({ length: eventCount }, () => project.buildItem("event.create", fields));
  await project.admin.pushItems(items);
  return items.map((item) => item.payload.id);
}

testContract("lists the caller's projects without changes", async (server) => {
  await createProject(server);
  const { admin, projectId } = await createProject(server);

  const projects = await admin.listProjects();

  const [{ createdAt, revision }] = projects;
  assert.ok(Number.isSafeInteger(revision));
  assert.deepEqual(projects, [
    {
      id: projectId,
      name: "Ridge line",
      role: "admin",
      archived: false,
      deletionRequestedAt: null,
      createdBy: admin.user.id,
      createdAt,
      updatedAt: createdAt,
      revision,
    },
  ]);
});

testContract("pulls exactly the records that the domain rules produce", async (server) => {
  const client = await signUp(server);
  const project = buildItem("project.create");
  const projectId = project.payload.id;
  const asset = buildItem("asset.create", { projectId, notes: 'Kākā "🦜"\n\\', lat: 1e-7 });
  const assetId = asset.payload.id;
  const catchFields = { kind: "catch", species: "Rat", count: 2, baitUsedG: 0.1 + 0.2 };
  const items = [
    project,
    asset,
    buildItem("event.create", { projectId, assetId, photoIds: [assetId], ...catchFields }),
    buildItem("assignment.create", { projectId, assetIds: [assetId], assigneeId: client.user.id }),
    buildItem("invite.create", { projectId }),
  ];
  await client.pushItems(items);

  const rows = await client.pullRows(projectId);

  const records = createRecordSet();
  const { receivedAt } = rows.events[0];
  for (const item of items) applyWrite({ ...client, records, write: parseWrite(item), receivedAt });
  for (const collection of COLLECTIONS) {
    const expected = records[collection].list().map(({ fieldUpdatedAt, ...record }) => record);
    assert.deepEqual(rows[collection], expected);
  }
});

testContract("delivers every row once across pages", async (server) => {
  const project = await createProject(server);
  const eventIds = await pushEvents(project, 29);

  const { pages, events } = await project.pullRows();

  assert.deepEqual(pages.map(countPageRows), [10, 10, 10]);
  assert.deepEqual(
    events.map((event) => event.id),
    eventIds,
  );
});

testContract("gives totalRowCount on the first page only", async (server) => {
  const project = await createProject(server);
  await pushEvents(project, 14);

  const { pages } = await project.pullRows();

  assert.deepEqual(
    pages.map((page) => page.totalRowCount),
    [15, undefined],
  );
});

testContract("ends a page with the row that reaches the byte limit", async (server) => {
  const project = await createProject(server);
  const { cursor } = await project.pullRows();
  await pushEvents(project, 5, { notes: "森".repeat(2000) });

  assert.deepEqual((await project.pullRows(cursor)).pages.map(countPageRows), [2, 2, 1]);
});

testContract("ends the last page at the project's revision", async (server) => {
  const { admin, projectId, saveWrite, pullRows } = await createProject(server);
  const { cursor } = await pullRows();
  await saveWrite("project.update", { id: projectId, name: "Renamed" });

  const page = await admin.pullPage(projectId, cursor);

  assert.ok(page.revision > cursor);
  assert.deepEqual([countPageRows(page), page.hasMore, page.nextCursor], [0, false, page.revision]);
});

testContract(
  "delivers a row that is written after the server's clock moved back",
  async (server) => {
    const project = await createProject(server);
    const { cursor } = await project.pullRows();
    server.advanceClock(-60_000);

    await pushEvents(project, 1);

    assert.equal((await project.pullRows(cursor)).events.length, 1);
  },
);

testContract("gives each project a page when projectId is omitted", async (server) => {
  const { admin } = await createProject(server);
  await createProject(server, admin);

  const { body } = await admin.sendRequest("GET /sync/pull?since=0");

  assert.deepEqual(body.projects.map(countPageRows), [1, 1]);
});

testContract("gives nothing to a non-member or a removed member", async (server) => {
  const { projectId, addClient, saveWrite } = await createProject(server);
  const formerMember = await addClient("editor");
  await saveWrite("membership.remove", { id: formerMember.user.id });

  for (const client of [formerMember, await signUp(server)]) {
    assert.deepEqual(await client.listProjects(), []);
    assert.equal(await client.pullPage(projectId), undefined);
  }
});

testContract("withholds invites and email addresses from editors and viewers", async (server) => {
  const { projectId, addClient, saveWrite } = await createProject(server);
  await saveWrite("invite.create");

  for (const role of ["editor", "viewer"]) {
    const page = await (await addClient(role)).pullPage(projectId);

    assert.deepEqual(page.changes.invites, []);
    assert.doesNotMatch(JSON.stringify(page), /@/);
  }
});

testContract("delivers invites and email addresses after a promotion to admin", async (server) => {
  const { admin, projectId, addClient, saveWrite } = await createProject(server);
  const invite = await saveWrite("invite.create");
  const client = await addClient("editor");
  const { cursor } = await client.pullRows(projectId);

  await saveWrite("membership.update", { id: client.user.id, role: "admin" });

  const { invites, memberships } = await client.pullRows(projectId, cursor);
  assert.equal(invites[0].code, invite.code);
  assert.equal(memberships.find(({ id }) => id === admin.user.id).email, admin.user.email);
});

testContract("sends a page compressed and uncacheable", async (server) => {
  const project = await createProject(server);
  await pushEvents(project, 5);

  const { headers } = await project.admin.sendRequest("GET /sync/pull?since=0");

  assert.deepEqual(
    [headers.get("content-encoding"), headers.get("cache-control")],
    ["gzip", "no-store"],
  );
});

testContract("refuses a malformed cursor or project id", async (server) => {
  const client = await signUp(server);

  for (const query of ["since=-1", "since=1e30", "since=", "since=1&since=2", "projectId=%00"]) {
    assertError(await client.sendRequest(`GET /sync/pull?${query}`), 400, "invalid_request");
  }
});
