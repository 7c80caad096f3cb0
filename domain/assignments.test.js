import assert from "node:assert/strict";
import { test } from "node:test";

import {
  applyOnServer,
  buildAsset,
  buildEvent,
  buildRecords,
  buildWrite,
  getJanuaryTime,
} from "../test-support/builders.js";
import { getAssignmentProgress, getCompletionTime } from "./assignments.js";

/** Builds an assignment of 10 January with one asset per list of check days. */
function buildAssignment(checkDaysByAsset) {
  const assets = checkDaysByAsset.map((days, index) => buildAsset({ code: `A${index}` }));
  const records = buildRecords({ assets });
  for (const [index, days] of checkDaysByAsset.entries()) {
    for (const day of days)
      applyOnServer(
        records,
        buildWrite(
          "event.create",
          buildEvent({ assetId: assets[index].id, occurredAt: getJanuaryTime(day) }),
        ),
      );
  }
  const assignment = {
    state: "open",
    createdAt: getJanuaryTime(10),
    assetIds: assets.map((asset) => asset.id),
  };
  return {
    records,
    assignment,
    getProgress: () => getAssignmentProgress(assignment, records.assets),
  };
}

test("counts only checks made after the assignment was created", () => {
  assert.equal(buildAssignment([[9], [11]]).getProgress().checkedCount, 1);
});

test("is done when its only unchecked asset is retired", () => {
  const { records, assignment, getProgress } = buildAssignment([[], [11]]);
  applyOnServer(
    records,
    buildWrite("asset.update", { id: assignment.assetIds[0], status: "retired" }),
  );
  assert.equal(getProgress().state, "done");
});

test("reopens when the only check on an asset is voided", () => {
  const { records, getProgress } = buildAssignment([[11]]);
  applyOnServer(
    records,
    buildWrite("event.void", { id: records.events.list()[0].id, voidReason: "Wrong trap" }),
  );
  assert.equal(getProgress().state, "open");
});

test("later checks do not move the time of completion", () => {
  const { records, assignment } = buildAssignment([
    [11, 18],
    [9, 12],
  ]);
  assert.equal(getCompletionTime(assignment, records), getJanuaryTime(12));
});
