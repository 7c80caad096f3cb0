import assert from "node:assert/strict";
import { test } from "node:test";

import { buildEvent, buildMember, buildRecords } from "../../test-support/builders.js";
import { parseCsv } from "../../test-support/csv.js";
import { buildEventCsv } from "./report-actions.js";

process.env.TZ = "Pacific/Auckland";

const REMOVED_MEMBER = buildMember({ role: "editor", removed: true });

function exportEvents(eventFields, options) {
  const project = buildRecords({
    events: eventFields.map(buildEvent),
    memberships: [REMOVED_MEMBER],
  });
  return buildEventCsv({
    project,
    filters: { startDate: "2027-01-01", endDate: "2027-01-31" },
    isFull: false,
    onProgress() {},
    ...options,
  });
}

test("has a row for an event with no asset", async () => {
  assert.deepEqual(
    parseCsv(await exportEvents([{ assetId: null }])).map((row) => row["asset code"]),
    [""],
  );
});

test("has the name of a removed member", async () => {
  assert.equal(
    parseCsv(await exportEvents([{ userId: REMOVED_MEMBER.id }]))[0].user,
    "Field worker A",
  );
});

test("gives dates in the phone's time zone with their offset", async () => {
  assert.equal(parseCsv(await exportEvents([{}]))[0].date, "2027-01-01T22:00:00+13:00");
});

test("leaves a voided event out of the standard export", async () => {
  assert.deepEqual(parseCsv(await exportEvents([{ voided: true }])), []);
});

test("has a voided event and its reason in the full export", async () => {
  const [row] = parseCsv(
    await exportEvents([{ voided: true, voidReason: "Wrong trap" }], { isFull: true }),
  );
  assert.deepEqual([row.voided, row["void reason"]], ["yes", "Wrong trap"]);
});

test("starts with the byte order mark that Excel needs for macrons", async () => {
  assert.match(await exportEvents([]), /^\uFEFFdate,/);
});

test("keeps macrons, quotes and line breaks", async () => {
  const notes = 'Kākā said "hello",\nthen left';
  assert.equal(parseCsv(await exportEvents([{ notes }], { isFull: true }))[0].notes, notes);
});

for (const species of ["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line"]) {
  test(`keeps ${JSON.stringify(species)} from running as a formula`, async () => {
    assert.equal(parseCsv(await exportEvents([{ species }]))[0].species, `'${species}`);
  });
}

test("leaves a negative latitude as a number", async () => {
  assert.match(await exportEvents([{}]), /,-41\.3,174\.8\r\n$/);
});

test("lets other work run during a long export", async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  const text = await exportEvents(Array(1200).fill({}));

  assert.deepEqual([hasTimerRun, parseCsv(text).length], [true, 1200]);
});
