import assert from "node:assert/strict";
import { test } from "node:test";

import { openPhoneStorage } from "../../test-support/storage.js";
import { createRowLog, MAX_SEGMENT_BYTES } from "./row-log.js";

function buildRows(count, text = "x".repeat(500)) {
  return Array.from({ length: count }, (_, id) => ({ id, text }));
}

async function readAllRows(storage) {
  const rows = [];
  await createRowLog({ storage }).readRows((row) => rows.push(row));
  return rows;
}

test("reads rows newest first across segments", async () => {
  const { storage } = openPhoneStorage();
  const rows = buildRows(6000);
  await createRowLog({ storage }).appendRows(rows);
  assert.deepEqual(await readAllRows(storage), rows.reverse());
});

test("keeps each segment of multi-byte text within 256 KB", async () => {
  const { phone, storage } = openPhoneStorage();
  await createRowLog({ storage }).appendRows(buildRows(300, "ネ".repeat(2000)));

  const byteLengths = [...phone.keyValueStore.values.values()].map((value) =>
    Buffer.byteLength(value),
  );
  assert.ok(Math.max(...byteLengths) <= MAX_SEGMENT_BYTES);
});

test("a small append does not rewrite a long log", async () => {
  const { phone, storage } = openPhoneStorage();
  const log = createRowLog({ storage });
  await log.appendRows(buildRows(6000));
  phone.disk.writtenByteCount = 0;

  await log.appendRows(buildRows(1));

  assert.ok(phone.disk.writtenByteCount < 10_000);
});

test("small appends from separate launches share one segment", async () => {
  const { phone, storage } = openPhoneStorage();
  await createRowLog({ storage }).appendRows([{ id: 1 }]);
  await createRowLog({ storage }).appendRows([{ id: 2 }]);
  assert.deepEqual([...phone.keyValueStore.values.values()], ['[{"id":1},{"id":2}]']);
});

test("compaction leaves only the current rows", async () => {
  const { storage } = openPhoneStorage();
  const log = createRowLog({ storage });
  await log.appendRows(buildRows(2000));

  await log.compactRows([{ id: 1 }]);

  assert.deepEqual(await readAllRows(storage), [{ id: 1 }]);
});

test("keeps the current rows when the app is killed at any call of a compaction", async () => {
  const currentRows = buildRows(20, "y".repeat(500));
  let isCompacted = false;
  for (let callCount = 0; !isCompacted; callCount += 1) {
    const { phone, storage } = openPhoneStorage();
    const log = createRowLog({ storage });
    for (const rows of [buildRows(20), currentRows]) await log.appendRows(rows);

    isCompacted = await Promise.race([
      phone.killApp(callCount).then(() => false),
      log.compactRows(currentRows).then(() => true),
    ]);

    const storedRows = await readAllRows(openPhoneStorage(phone).storage);
    assert.deepEqual(storedRows.slice(0, currentRows.length), currentRows.toReversed());
  }
});
