import assert from "node:assert/strict";
import { test } from "node:test";

import { assertError, summarizeResults } from "../../test-support/api/contract.js";
import { createProject } from "../../test-support/api/project.js";
import { startFakeApi } from "./index.js";

async function startProject(t) {
  const server = await startFakeApi();
  t.after(server.close);
  return { faults: server.faults, ...(await createProject(server)) };
}

for (const [name, status, code] of [
  ["serverError", 503, "service_unavailable"],
  ["invalidSession", 401, "invalid_session"],
  ["deviceRevoked", 403, "device_revoked"],
]) {
  test(`${name} answers ${status} until it is disabled`, async (t) => {
    const { faults, admin } = await startProject(t);

    faults.enable(name);
    assertError(await admin.sendRequest("GET /sync/pull"), status, code);
    faults.disable(name);

    assert.equal((await admin.sendRequest("GET /sync/pull")).status, 200);
  });
}

test("applies a fault only to the given route and count", async (t) => {
  const { faults, admin } = await startProject(t);
  faults.enable("serverError", { route: "GET /sync/pull", count: 2 });
  const statuses = [];

  for (const path of ["/devices", "/sync/pull", "/sync/pull?since=0", "/sync/pull"]) {
    statuses.push((await admin.sendRequest(`GET ${path}`)).status);
  }

  assert.deepEqual(statuses, [200, 503, 503, 200]);
});

test("timeout leaves a request unanswered", async (t) => {
  const { faults, admin } = await startProject(t);
  faults.enable("timeout");

  const response = admin.sendRequest("GET /health", { signal: AbortSignal.timeout(100) });

  await assert.rejects(response, { name: "TimeoutError" });
});

for (const [name, eventCount] of [
  ["lostRequest", 0],
  ["lostResponse", 1],
]) {
  test(`${name} destroys the socket with ${eventCount} of 1 events stored`, async (t) => {
    const { faults, saveWrite, pullRows } = await startProject(t);
    faults.enable(name, { route: "POST /sync/push" });

    await assert.rejects(saveWrite("event.create"), /fetch failed/);

    assert.equal((await pullRows()).events.length, eventCount);
  });
}

test("captivePortal answers with HTML and the given status", async (t) => {
  const { faults, admin } = await startProject(t);
  faults.enable("captivePortal", { status: 401 });

  const { status, body } = await admin.sendRequest("GET /sync/pull");

  assert.equal(status, 401);
  assert.match(String(body), /^<!doctype html>/);
});

test("itemRejection withholds the matching items and applies the others", async (t) => {
  const { faults, admin, buildItem, pullRows } = await startProject(t);
  faults.enable("itemRejection", { matchItem: (item) => item.entity === "asset" });

  const results = await admin.pushItems([buildItem("asset.create"), buildItem("event.create")]);

  const { assets, events } = await pullRows();
  assert.deepEqual(summarizeResults(results), ["rejected:permission", "ok"]);
  assert.deepEqual([assets.length, events.length], [0, 1]);
});

test("photoStoreError fails photos while records still sync", async (t) => {
  const { faults, admin, projectId, saveWrite } = await startProject(t);
  faults.enable("photoStoreError");

  const asset = await saveWrite("asset.create");

  assertError(
    await admin.uploadPhoto({ projectId, parentId: asset.id }),
    503,
    "service_unavailable",
  );
});

test("allows a browser on another origin to read a fault's response", async (t) => {
  const { faults, admin } = await startProject(t);
  faults.enable("invalidSession");

  const { headers } = await admin.sendRequest("GET /devices", {
    headers: { origin: "http://localhost:8081" },
  });

  assert.equal(headers.get("access-control-allow-origin"), "*");
});

test("refuses an unknown fault name", async (t) => {
  const { faults } = await startProject(t);

  assert.throws(() => faults.enable("typo"), /name must be one of .*, got typo/);
});
