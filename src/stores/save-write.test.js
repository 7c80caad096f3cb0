import assert from "node:assert/strict";
import { test } from "node:test";

import { startTeam } from "../../test-support/team.js";

test("refuses the second of two simultaneous saves of one code", async (t) => {
  const { admin } = await startTeam(t);
  const results = await Promise.allSettled([
    admin.addAsset({ code: "A" }),
    admin.addAsset({ code: "a" }),
  ]);
  assert.deepEqual(
    results.map((result) => result.reason?.fieldErrors),
    [undefined, { code: "Code already used" }],
  );
});

test("shows a queued check as the asset's last check", async (t) => {
  const { admin } = await startTeam(t);
  admin.goOffline();
  const asset = await admin.addAsset();

  const event = await admin.logEvent(asset);

  assert.equal(admin.project.assets.get(asset.id).lastCheckAt, event.occurredAt);
});

test("keeps the identity of a table that a save does not change", async (t) => {
  const { admin } = await startTeam(t);
  admin.goOffline();
  const asset = await admin.addAsset();
  const { assets } = admin.project;

  await admin.logEvent(asset, { kind: "observation" });

  assert.equal(admin.project.assets, assets);
});
