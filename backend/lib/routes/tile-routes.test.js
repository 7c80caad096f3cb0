import assert from "node:assert/strict";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";

import { startFakeApi } from "../../../dev/fake-api/index.js";
import { signUp } from "../../../test-support/api/client.js";
import { assertError } from "../../../test-support/api/contract.js";

async function startClient(t, tileDirectory) {
  const server = await startFakeApi({ tileDirectory });
  t.after(server.close);
  return signUp(server);
}

/** Each file holds its own relative path. */
async function createTileDirectory(t, relativePaths) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "traptally-tiles-"));
  t.after(() => fs.rm(directory, { recursive: true }));
  for (const relativePath of relativePaths) {
    const filePath = path.join(directory, "tiles", relativePath);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, relativePath);
  }
  return path.join(directory, "tiles");
}

test("serves a tile from the tile directory", async (t) => {
  const client = await startClient(t, await createTileDirectory(t, ["9/504/320.png"]));

  const { body, headers } = await client.sendRequest("GET /tiles/9/504/320.png");

  assert.equal(String(body), "9/504/320.png");
  assert.equal(headers.get("content-type"), "image/png");
});

test("answers 404 for a missing tile and for a path outside the directory", async (t) => {
  const client = await startClient(t, await createTileDirectory(t, ["9/1/1.png", "../1.png"]));

  assertError(await client.sendRequest("GET /tiles/9/1/2.png"), 404, "not_found");
  assertError(await client.sendRequest("GET /tiles/9/..%2F../1.png"), 404, "not_found");
});

test("reports the range of zoom levels", async (t) => {
  const files = ["9/1/1.png", "16/1/1.png", "10/1/1.png", "index.html"];
  const client = await startClient(t, await createTileDirectory(t, files));

  const { body } = await client.sendRequest("GET /tiles");

  assert.deepEqual(body, { available: true, minZoom: 9, maxZoom: 16 });
});

test("has no tiles without a tile directory", async (t) => {
  const client = await startClient(t, undefined);

  assert.equal((await client.sendRequest("GET /tiles")).body.available, false);
  assertError(await client.sendRequest("GET /tiles/0/0/0.png"), 404, "not_found");
});
