import assert from "node:assert/strict";
import { test } from "node:test";

import {
  applyOnServer,
  buildRecords,
  buildWrite,
  getJanuaryTime,
  PROJECT_ID,
} from "../../test-support/builders.js";

function updateProject(records, fields) {
  return applyOnServer(records, buildWrite("project.update", { id: PROJECT_ID, ...fields }));
}

test("refuses a deletion request for a project that is not archived", () => {
  assert.equal(updateProject(buildRecords(), { deletionRequested: true }).reason, "invalid");
});

test("dates a deletion request by the server's clock", () => {
  const records = buildRecords();
  updateProject(records, { archived: true, deletionRequested: true });
  assert.equal(records.project.deletionRequestedAt, getJanuaryTime(20));
});

test("restoring a project cancels its deletion", () => {
  const records = buildRecords();
  updateProject(records, { archived: true, deletionRequested: true });
  updateProject(records, { archived: false });
  assert.equal(records.project.deletionRequestedAt, null);
});
