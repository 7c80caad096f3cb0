// The backend runs here as its own process, with its heap capped at 256 MB.

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";

import { createJpeg, signIn, TEST_PASSWORD } from "../test-support/api/client.js";
import { assertError, summarizeResults } from "../test-support/api/contract.js";
import { createProject } from "../test-support/api/project.js";
import { blockSaves, sendPartialRequest } from "../test-support/api/timing.js";
import { startTestBackend } from "../test-support/backend.js";
import { spawnBackend } from "../test-support/backend-process.js";

const MB = 1024 * 1024;

const backend = await startTestBackend();
const instance = await spawnBackend(backend);
after(() => instance.stop().then(backend.close));

const { admin, projectId, buildItem, addRecords } = await createProject(backend);
const { asset, event, assignment } = await addRecords();
const client = await signIn(instance, admin.user);

const buildText = (length) => "x".repeat(length);
const buildIds = (length) => Array.from({ length }, () => randomUUID());
const buildItems = (length, action) => Array.from({ length }, () => buildItem(action));
const uploadBytes = (bytes) => client.uploadPhoto({ projectId, parentId: asset.id, bytes });

function pushGzip(body) {
  const headers = { "content-type": "application/json", "content-encoding": "gzip" };
  return client.sendRequest("POST /sync/push", { body, headers });
}

for (const [action, field, limit, buildValue, fields] of [
  ["project.create", "name", 80, buildText],
  ["asset.create", "code", 60, buildText],
  ["asset.create", "label", 80, buildText],
  ["asset.create", "notes", 2000, buildText],
  ["event.create", "notes", 2000, buildText],
  ["event.create", "species", 60, buildText],
  ["event.create", "photoIds", 10, buildIds],
  ["asset.create", "addedPhotoIds", 30, buildIds],
  ["event.void", "voidReason", 200, buildText, { id: event.id }],
  ["assignment.update", "title", 80, buildText, { id: assignment.id }],
]) {
  test(`accepts ${field} of ${action} up to a length of ${limit}`, async () => {
    const results = await client.pushItems(
      [limit + 1, limit].map((length) =>
        buildItem(action, { ...fields, [field]: buildValue(length) }),
      ),
    );

    assert.deepEqual(summarizeResults(results), ["invalid", "ok"]);
    assert.match(results[0].message, new RegExp(`^${field}: .*${limit}`));
  });
}

test("accepts an assignment of up to 2,000 assets", async () => {
  const assetIds = [];
  while (assetIds.length < 2000) {
    const items = buildItems(200, "asset.create");
    await client.pushItems(items);
    assetIds.push(...items.map((item) => item.payload.id));
  }

  const results = await client.pushItems([
    buildItem("assignment.update", { id: assignment.id, assetIds: [...assetIds, asset.id] }),
    buildItem("assignment.update", { id: assignment.id, assetIds }),
  ]);

  assert.deepEqual(summarizeResults(results), ["invalid", "ok"]);
});

test("refuses a sign-up with a password or display name past its limit", async () => {
  const account = { email: "client@example.org", password: TEST_PASSWORD, displayName: "Client" };

  for (const [field, length] of [
    ["password", 9],
    ["password", 201],
    ["displayName", 81],
  ]) {
    const json = { ...account, [field]: buildText(length) };
    const response = await client.sendRequest("POST /auth/signup", { json });

    assertError(response, 400, "invalid_request");
    assert.ok(response.body.message.startsWith(field));
  }
});

test("refuses a push of 201 items", async () => {
  const json = { items: buildItems(201, "event.create") };

  assertError(await client.sendRequest("POST /sync/push", { json }), 413, "payload_too_large");
});

test("refuses a push that declares over 4 MB without waiting for its body", async () => {
  const request = sendPartialRequest({
    url: `${instance.url}/sync/push`,
    headers: {
      authorization: `Bearer ${client.token}`,
      "content-type": "application/json",
      "content-length": 4 * MB + 1,
    },
    body: "{",
  });

  const [response] = await once(request, "response");

  request.destroy();
  assert.equal(response.statusCode, 413);
});

test("accepts a push of up to 4 MB after decompression", async () => {
  const buildBody = (byteCount) => gzipSync('{"items":[]}'.padEnd(byteCount));

  assert.equal((await pushGzip(buildBody(4 * MB))).status, 200);
  assertError(await pushGzip(buildBody(4 * MB + 1)), 413, "payload_too_large");
});

test("refuses a gzip body that decompresses to more than the heap", async () => {
  const body = Buffer.concat(Array(300).fill(gzipSync(Buffer.alloc(MB, " "))));

  assertError(await pushGzip(body), 413, "payload_too_large");
});

test("refuses a body that is not gzip, is cut short or is not JSON", async () => {
  for (const body of ["{}", gzipSync('{"items":[]}').subarray(0, 20), gzipSync("{")]) {
    assertError(await pushGzip(body), 400, "invalid_request");
  }
});

test("survives several 4 MB pushes of nested arrays that wait for the database", async () => {
  const nestedArrays = "[".repeat(2_000_000) + "]".repeat(2_000_000);
  const block = await blockSaves(backend);

  const pushes = buildItems(4, "project.create").map((item) =>
    pushGzip(gzipSync(`{"items":[${nestedArrays},${JSON.stringify(item)}]}`)),
  );
  await block.waitForBlockedQueries(4).finally(block.release);

  for (const { body } of await Promise.all(pushes)) {
    assert.deepEqual(summarizeResults(body.results), ["invalid", "ok"]);
  }
});

test("accepts a photo of up to 10 MB", async () => {
  const jpeg = await createJpeg();

  assert.equal((await uploadBytes(Buffer.concat([jpeg], 10 * MB))).status, 200);
  assertError(await uploadBytes(Buffer.concat([jpeg], 10 * MB + 1)), 413, "payload_too_large");
});

test("refuses a small JPEG that declares a huge image", async () => {
  const jpeg = await createJpeg();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11]));
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 7);

  assertError(await uploadBytes(jpeg), 413, "payload_too_large");
});
