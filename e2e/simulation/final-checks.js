// What must hold once the faults have ended and every device has synced.

import assert from "node:assert/strict";

import { createQueueExport } from "../../src/stores/queue-export.js";
import { findUniqueText, isCancelledUpload } from "./ledger.js";
import { COMPARED_COLLECTIONS } from "./server-access.js";

const MERGED_FIELDS = ["name", "title", "notes", "status", "lat", "lng"];

function assertHasFields(record, expectedFields) {
  const fields = Object.keys(expectedFields).map((field) => [field, record?.[field]]);
  assert.deepEqual(Object.fromEntries(fields), expectedFields);
}

/** Asserts that no form reached the server twice, even under two write ids. */
export function assertNoDuplicates({ auditLog }) {
  const texts = [...auditLog.values()].map(({ payload }) => findUniqueText(payload));
  const duplicateTexts = texts.filter((text, index) => text && texts.indexOf(text) !== index);
  assert.deepEqual(duplicateTexts, []);
}

/** Asserts that each row has the values of the last logged writes that were not stale. */
export function assertWritesApplied(tables) {
  const expectedRows = new Map();
  for (const { entity, op, payload, outcome } of tables.auditLog.values()) {
    if (entity === "membership") continue;
    const row = tables[`${entity}s`].get(payload.id);
    assert.ok(row, `Logged ${entity} ${payload.id} has no row`);

    const expected = expectedRows.get(row) ?? {};
    for (const field of MERGED_FIELDS) {
      if (field in payload && !outcome.staleFields?.includes(field))
        expected[field] = payload[field];
    }
    if (op === "void") expected.voided = true;
    if (op === "remove") expected.removed = true;
    expectedRows.set(row, expected);
  }
  for (const [row, expected] of expectedRows) assertHasFields(row, expected);
}

async function assertWriteKept({ device, incrementCount }, { tables, save, listedEntry }) {
  const { write, fields, userId } = save;
  const logEntry = tables.auditLog.get(write.id);
  if (logEntry) {
    assert.equal(logEntry.userId, userId);
    assertHasFields(logEntry.payload, fields);
    incrementCount("savesOnServer");
  } else if (listedEntry) {
    assertHasFields(listedEntry.write.payload, fields);
    const { path } = await createQueueExport(device.workspace, [listedEntry]);
    const csv = device.phone.fileSystem.readBytes(path).toString();
    assert.ok(csv.includes(findUniqueText(fields) ?? write.payload.id));
    incrementCount(listedEntry.state === "refused" ? "savesListedAsRefused" : "savesListedAsHeld");
  } else {
    const message = `Write is neither on the server nor listed: ${JSON.stringify(write)}`;
    assert.ok(isCancelledUpload(write, tables), message);
    incrementCount("savesThatCancelledUploads");
  }
}

async function assertPhotoKept({ server, device, incrementCount }, { tables, photo, listedEntry }) {
  const row = tables.photos.get(photo.id);
  const listedPhoto = listedEntry?.photos.find(({ id }) => id === photo.id);
  assert.ok(row || listedPhoto, `Photo ${photo.id} is neither on the server nor listed`);
  const bytes = row
    ? await server.readPhotoBytes(row)
    : device.phone.fileSystem.readBytes(listedPhoto.localUri);
  assert.ok(bytes.equals(photo.bytes), `The bytes of photo ${photo.id} have changed`);
  incrementCount(row ? "photosOnServer" : "photosListed");
}

/** Asserts that each save and photo of the current user is on the server or in a sync warning. */
export async function assertSavesKept(context, tables) {
  const { ledger, device } = context;
  const listedEntries = device
    .getSyncStatus()
    .warnings.flatMap(({ entries = [], heldEntries = [] }) => [...entries, ...heldEntries]);

  for (const save of ledger.listKeptSaves(device)) {
    const listedEntry = listedEntries.find(({ write }) => write.id === save.write.id);
    await assertWriteKept(context, { tables, save, listedEntry });
    for (const photo of save.photos.filter(({ id }) => !ledger.discardedIds.has(id)))
      await assertPhotoKept(context, { tables, photo, listedEntry });
  }
}

/** Asserts that a device shows exactly the server's rows of each project that its user is in. */
export function assertMatchesServer(device, tables) {
  const memberships = [...tables.memberships.values()].filter(
    ({ userId, removed }) => userId === device.workspace.user.id && !removed,
  );
  assert.equal(device.listProjects().filter(({ role }) => role).length, memberships.length);

  for (const { projectId, role } of memberships) {
    const project = device.getProject(projectId);
    assertHasFields(project, { ...tables.projects.get(projectId), role });
    for (const collection of COMPARED_COLLECTIONS) {
      const rows = [...tables[collection].values()].filter((row) => row.projectId === projectId);
      for (const row of rows) assertHasFields(project[collection].get(row.id), row);
      assert.equal(project[collection].list().length, rows.length, `Extra ${collection} are shown`);
    }
  }
}
