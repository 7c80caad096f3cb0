import assert from "node:assert/strict";
import { test } from "node:test";

import { createTestDatabase, queryDatabase } from "../../../test-support/database.js";
import { migrateDatabase } from "./migrate-database.js";

async function createEmptyDatabase(t) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  t.after(dropDatabase);
  return databaseUrl;
}

test("applies the migrations once when several instances start together", async (t) => {
  const databaseUrl = await createEmptyDatabase(t);

  const appliedVersions = await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  assert.equal(appliedVersions.filter((versions) => versions.length > 0).length, 1);
});

test("applies nothing when a later migration fails", async (t) => {
  const databaseUrl = await createEmptyDatabase(t);
  await queryDatabase(databaseUrl, "CREATE TABLE events ()");

  await assert.rejects(migrateDatabase(databaseUrl), /"events" already exists/);

  await assert.rejects(queryDatabase(databaseUrl, "SELECT FROM users"), /does not exist/);
});

test("refuses to start when an applied migration has been edited", async (t) => {
  const databaseUrl = await createEmptyDatabase(t);
  await migrateDatabase(databaseUrl);
  await queryDatabase(databaseUrl, "UPDATE schema_version SET md5 = 'other' WHERE version = 1");

  await assert.rejects(migrateDatabase(databaseUrl), /checksum/);
});
