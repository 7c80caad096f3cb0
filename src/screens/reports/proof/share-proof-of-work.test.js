import assert from "node:assert/strict";
import { test } from "node:test";

import { buildEvent, buildRecords } from "../../../../test-support/builders.js";
import { startTeam } from "../../../../test-support/team.js";
import { shareProofOfWork } from "./share-proof-of-work.js";

const OPTIONS = {
  filters: { startDate: "2020-01-01", endDate: "2099-12-31" },
  coverage: { syncNote: "", caveats: [] },
  onProgress() {},
};

/** Resolves to the HTML that a viewer's phone prints for one event of a teammate. */
async function printEvent(t, eventFields, { code = "RR-1", isOnline = true } = {}) {
  const team = await startTeam(t);
  await team.admin.logEvent(await team.admin.addAsset({ code }), eventFields);
  await team.admin.syncNow();
  const viewer = await team.addMember("viewer");
  if (!isOnline) viewer.goOffline();
  await shareProofOfWork(viewer.workspace, { project: viewer.project, ...OPTIONS });
  return viewer.phone.outputs.sharedFiles[0].text;
}

test("escapes user text", async (t) => {
  const markup = "<script>x</script>";
  const html = await printEvent(
    t,
    { kind: "catch", count: 1, species: markup, notes: markup, rebaited: true, baitType: markup },
    { code: markup },
  );
  assert.deepEqual([html.includes("<script>"), html.includes("&lt;script&gt;")], [false, true]);
});

test("marks a visit with no GPS fix", async (t) => {
  assert.match(await printEvent(t, {}), /"flag">No GPS fix/);
});

test("marks a visit made far from the asset", async (t) => {
  const fix = { lat: -41.31, lng: 174.8, accuracyM: 5, timestampMs: Date.now() };
  assert.match(await printEvent(t, { fix }), /"flag">Far from asset/);
});

test("downloads and embeds a teammate's thumbnail", async (t) => {
  assert.match(await printEvent(t, { photoCount: 1 }), /src="data:image\/jpeg;base64,\/9j\//);
});

test("marks a photo that is not on the phone", async (t) => {
  assert.match(
    await printEvent(t, { photoCount: 1 }, { isOnline: false }),
    /Photo not on this phone/,
  );
});

test("refuses a period with too many records and states the limit", async () => {
  const project = buildRecords({ events: Array.from({ length: 3001 }, () => buildEvent()) });
  await assert.rejects(shareProofOfWork({}, { project, ...OPTIONS }), /3,001 records.*holds 3,000/);
});
