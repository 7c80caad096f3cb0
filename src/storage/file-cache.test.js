import assert from "node:assert/strict";
import { test } from "node:test";

import { openPhoneStorage } from "../../test-support/storage.js";
import { createFileCache } from "./file-cache.js";

test("removes the oldest files when the limit is passed", async () => {
  const cache = createFileCache({
    files: openPhoneStorage().files,
    directory: "cache",
    maxBytes: 30,
  });
  for (const name of ["a", "b", "c", "d"]) await cache.writeFile(name, new Uint8Array(10));
  assert.deepEqual(await cache.listNames(), ["b", "c", "d"]);
});

test("counts the files of an earlier launch toward the limit", async () => {
  const options = { files: openPhoneStorage().files, directory: "cache", maxBytes: 30 };
  await createFileCache(options).writeFile("old", new Uint8Array(30));

  await createFileCache(options).writeFile("new", new Uint8Array(5));

  assert.deepEqual(await createFileCache(options).listNames(), ["new"]);
});
