import assert from "node:assert/strict";
import { test } from "node:test";

import { openPhoneStorage } from "../../test-support/storage.js";
import { StorageError } from "./storage-error.js";

test("a batch read does not see a write that was requested after it", async () => {
  const { storage } = openPhoneStorage();
  await storage.writeValue("key", "first");

  const [values] = await Promise.all([
    storage.readValues(["key"]),
    storage.writeValue("key", "second"),
  ]);

  assert.deepEqual(values, ["first"]);
});

test("reports the array with which multiSet rejects as a StorageError", async () => {
  const { phone, storage } = openPhoneStorage();
  phone.disk.isFull = true;
  await assert.rejects(storage.writeValues([["key", 1]]), StorageError);
});

test("reports a damaged value as an error and not as an absent value", async () => {
  const { phone, storage } = openPhoneStorage();
  phone.keyValueStore.values.set("key", "{");
  await assert.rejects(storage.readValue("key"), StorageError);
});

test("a scope lists only its own keys", async () => {
  const { storage } = openPhoneStorage();
  await storage.writeValues([
    ["a/1", 1],
    ["b/2", 2],
  ]);
  assert.deepEqual(await storage.withPrefix("a/").listKeys(""), ["1"]);
});
