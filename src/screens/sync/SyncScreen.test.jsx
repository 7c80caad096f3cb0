import { HOUR_MS } from "../../../domain/time.js";
import { renderApp, renderOfflineAsset, startTeam } from "../../../test-support/app/render-app.jsx";
import { expectNoText, expectText, pressControls } from "../../../test-support/app/user-actions.js";
import { parseCsv } from "../../../test-support/csv.js";
import { downloadProject } from "../../../test-support/sync-checks.js";

test("an outage shows Server unreachable and not No connection", async () => {
  const { team, worker } = await renderOfflineAsset();
  team.faults.enable("serverError");

  await worker.goOnline();

  await expectText("Server unreachable • nothing waiting");
});

test("399 of 400 writes sync, and the invalid one is listed and can be exported", async () => {
  const team = await startTeam();
  const { admin } = team;
  admin.goOffline();
  const asset = await admin.addAsset();
  for (let number = 2; number <= 400; number += 1)
    await admin.logEvent(asset, { notes: `Write ${number}` });
  team.faults.enable("itemRejection", {
    matchItem: (item) => item.payload.notes === "Write 2",
    outcome: { result: "conflict", reason: "invalid" },
  });
  await admin.goOnline();
  await renderApp(admin);

  await pressControls("Sync status: RR-1 check was not accepted", "Export CSV");

  const { assets, events } = await downloadProject(team);
  expect(assets.list().length + events.list().length).toBe(399);
  expect(parseCsv(admin.phone.outputs.sharedFiles[0].text)).toMatchObject([{ notes: "Write 2" }]);
});

async function loseRoleWhileOffline() {
  const context = await renderOfflineAsset();
  await context.worker.logEvent(context.asset, { notes: "Recorded offline" });
  await context.team.grantRole(context.worker, "viewer");
  await context.worker.goOnline();
  return context;
}

test("work that was rejected for a reduced role exports as CSV", async () => {
  const { phone } = await loseRoleWhileOffline();

  await pressControls("Sync status: Permission revoked for project Rimu Ridge", "Export CSV");

  expect(parseCsv(phone.outputs.sharedFiles[0].text)).toMatchObject([
    { notes: "Recorded offline" },
  ]);
});

test("work that was rejected for a reduced role stays visible and read-only", async () => {
  await loseRoleWhileOffline();
  await expectNoText("Log check");
  await expectText("Recorded offline");
});

test("a renamed code is named, with a way to open the trap", async () => {
  const { team, worker } = await renderOfflineAsset();
  await worker.addAsset({ code: "RR-16", label: "Second to sync" });
  await team.admin.addAsset({ code: "RR-16" });
  await team.admin.syncNow();
  await worker.goOnline();

  await pressControls("Sync status: RR-16 is now RR-16-2", "Open trap");

  await expectText("Second to sync");
});

test("a wrong clock is reported with its size and direction", async () => {
  const { worker, phone } = await renderOfflineAsset();
  phone.clock.offsetMs = -2 * HOUR_MS;

  await worker.goOnline();

  await expectText("This phone's clock is 2 hours slow");
});

test("after a 401, Sign-in says how much work is waiting", async () => {
  const { team, worker, asset } = await renderOfflineAsset();
  await worker.logEvent(asset, { photoCount: 1 });
  team.faults.enable("invalidSession");

  await worker.goOnline();

  await expectText(/^Waiting on this phone: 1 event, 1 photo/);
});

test("the export of a refused asset includes the check that waits behind it", async () => {
  const { team, worker, phone } = await renderOfflineAsset();
  await worker.logEvent(await worker.addAsset({ code: "RR-2" }));
  team.faults.enable("itemRejection", {
    matchItem: (item) => item.entity === "asset",
    outcome: { result: "conflict", reason: "invalid" },
  });
  await worker.goOnline();

  await pressControls(/^Sync status/, "Export CSV");

  expect(parseCsv(phone.outputs.sharedFiles[0].text)).toMatchObject([
    { record: "asset" },
    { record: "event" },
  ]);
});

test("a removed member with nothing queued can export their own records", async () => {
  const { team, worker, asset, phone } = await renderOfflineAsset();
  await worker.logEvent(asset, { notes: "Own record" });
  await team.admin.logEvent(null, { kind: "observation" });
  await team.admin.syncNow();
  await worker.goOnline();
  await team.removeMember(worker);
  await worker.syncNow();

  await pressControls(/Permission revoked/, "Export my records");

  expect(parseCsv(phone.outputs.sharedFiles[0].text)).toMatchObject([{ notes: "Own record" }]);
});
