import assert from "node:assert/strict";
import { test } from "node:test";

import { buildWrite } from "../../test-support/builders.js";
import { openPhoneStorage } from "../../test-support/storage.js";
import { StorageError } from "./storage-error.js";
import { openWriteQueue } from "./write-queue.js";

async function openQueue(existingPhone) {
  const { phone, storage, files } = openPhoneStorage(existingPhone);
  return { phone, queue: await openWriteQueue({ userStorage: storage, files, directory: "user" }) };
}

async function openFilledQueue(entryCount) {
  const { phone, queue } = await openQueue();
  for (let index = 0; index < entryCount; index += 1)
    await queue.appendEntry({ write: buildWrite("asset.update"), photos: [] });
  return { phone, queue };
}

async function readAfterRestart(phone) {
  return (await openQueue(phone)).queue.getEntries();
}

test("keeps its entries in order across a restart", async () => {
  const { phone, queue } = await openFilledQueue(250);
  assert.deepEqual(await readAfterRestart(phone), queue.getEntries());
});

test("restores its entries from files after AsyncStorage is reset", async () => {
  const { phone, queue } = await openFilledQueue(3);
  phone.keyValueStore.values.clear();
  assert.deepEqual(await readAfterRestart(phone), queue.getEntries());
});

test("restores the other entries when one mirror file is damaged", async () => {
  const { phone, queue } = await openFilledQueue(3);
  const [damagedEntry, ...otherEntries] = queue.getEntries();
  phone.keyValueStore.values.clear();
  phone.fileSystem.documents.get(`user/queue/${damagedEntry.write.id}.json`).bytes =
    Buffer.from("");

  assert.deepEqual(await readAfterRestart(phone), otherEntries);
});

test("does not restore a removed entry", async () => {
  const { phone, queue } = await openFilledQueue(1);
  await queue.removeEntries(queue.getEntries());
  assert.deepEqual(await readAfterRestart(phone), []);
});

test("does not list an entry that could not be stored", async () => {
  const { phone, queue } = await openQueue();
  phone.disk.isFull = true;

  await assert.rejects(
    queue.appendEntry({ write: buildWrite("asset.update"), photos: [] }),
    StorageError,
  );

  assert.deepEqual(queue.getEntries(), []);
});

test("restores its entries from files on a full disk", async () => {
  const { phone, queue } = await openFilledQueue(3);
  phone.keyValueStore.values.clear();
  phone.disk.isFull = true;
  assert.deepEqual(await readAfterRestart(phone), queue.getEntries());
});

test("does not restore an entry that was updated during its removal", async () => {
  const { phone, queue } = await openFilledQueue(1);

  await Promise.all([
    queue.removeEntries(queue.getEntries()),
    queue.updateEntries((entry) => ({ ...entry, photos: [] })),
  ]);

  assert.deepEqual(await readAfterRestart(phone), []);
});

test("opens when the app was killed after iOS deleted a value but not its key", async () => {
  const { phone, queue } = await openFilledQueue(1);
  phone.keyValueStore.values.set("queue/removed", null);
  assert.deepEqual(await readAfterRestart(phone), queue.getEntries());
});
