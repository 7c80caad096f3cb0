import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createProject } from "../../test-support/api/project.js";
import { startTestBackend } from "../../test-support/backend.js";
import { connectToDatabase } from "../../test-support/database.js";

const INSUFFICIENT_PRIVILEGE = { code: "42501" };
const RESTRICT_VIOLATION = { code: "23001" };
const RECORD_TABLES = ["assets", "events", "photos", "assignments", "invites"];

const server = await startTestBackend();
const connection = await connectToDatabase(server.databaseUrl);
after(() => connection.end().then(server.close));

const { admin, addClient, addRecords, saveWrite } = await createProject(server);
await addRecords();
const editor = await addClient("editor");
const viewer = await addClient("viewer");
const removedEditor = await addClient("editor");
await saveWrite("membership.remove", { id: removedEditor.user.id });

/** Runs SQL as the user of `client` and rolls it back. */
async function runSqlAs(client, sql) {
  await connection.query("BEGIN");
  try {
    await connection.query("SELECT set_config('traptally.user_id', $1, true)", [client?.user.id]);
    await connection.query(sql);
  } finally {
    await connection.query("ROLLBACK");
  }
}

function buildCopySql(table) {
  const uniqueValues = `jsonb_build_object(
    'id', gen_random_uuid(), 'remote_key', gen_random_uuid(), 'code_key', 'copy', 'revision', 1)`;
  return `INSERT INTO ${table}
    SELECT copy.* FROM ${table} AS original, jsonb_populate_record(original, ${uniqueValues}) AS copy`;
}

for (const table of RECORD_TABLES) {
  for (const sql of [buildCopySql(table), `UPDATE ${table} SET revision = 1`]) {
    test(`refuses a viewer's ${sql.split(" ")[0]} on ${table} that an admin may make`, async () => {
      await runSqlAs(admin, sql);

      await assert.rejects(runSqlAs(viewer, sql), INSUFFICIENT_PRIVILEGE);
    });
  }
}

test("refuses a write by a removed member or by no user", async () => {
  for (const client of [removedEditor, undefined]) {
    await assert.rejects(runSqlAs(client, "UPDATE assets SET label = 'A'"), INSUFFICIENT_PRIVILEGE);
  }
});

test("refuses an editor's write that needs an admin", async () => {
  for (const sql of [
    "UPDATE projects SET name = 'Renamed'",
    "UPDATE memberships SET role = 'admin' WHERE user_id = get_writer_id()",
    "UPDATE invites SET removed = true",
    "UPDATE assignments SET state = 'cancelled'",
  ]) {
    await assert.rejects(runSqlAs(editor, sql), INSUFFICIENT_PRIVILEGE, sql);
  }
});

test("allows an event's notes to change", async () => {
  await assert.doesNotReject(runSqlAs(admin, "UPDATE events SET notes = 'A', edited_at = now()"));
});

test("refuses any other change to an event", async () => {
  for (const change of ["kind = 'other'", "lat = 0", "occurred_at = now()", "asset_id = NULL"]) {
    await assert.rejects(
      runSqlAs(admin, `UPDATE events SET ${change}`),
      RESTRICT_VIOLATION,
      change,
    );
  }
});

test("refuses to restore a voided event", async () => {
  const sql = `UPDATE events SET voided = true, void_reason = 'Wrong trap';
    UPDATE events SET voided = false, void_reason = NULL`;

  await assert.rejects(runSqlAs(admin, sql), /voiding of event .* is final/);
});

test("refuses a change to the audit log", async () => {
  await assert.rejects(runSqlAs(admin, "UPDATE audit_log SET payload = '{}'"), RESTRICT_VIOLATION);
});

for (const table of [...RECORD_TABLES, "memberships", "audit_log", "projects"]) {
  test(`refuses to delete from or truncate ${table}`, async () => {
    await assert.rejects(runSqlAs(admin, `DELETE FROM ${table}`), RESTRICT_VIOLATION);
    await assert.rejects(runSqlAs(admin, `TRUNCATE ${table} CASCADE`), RESTRICT_VIOLATION);
  });
}

test("refuses a partial deletion even after the project's deletion was requested", async () => {
  const sql =
    "UPDATE projects SET archived = true, deletion_requested_at = now(); DELETE FROM events";

  await assert.rejects(runSqlAs(admin, sql), RESTRICT_VIOLATION);
});
