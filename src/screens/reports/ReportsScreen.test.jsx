import { screen } from "@testing-library/react-native";

import { renderProject, startTeam } from "../../../test-support/app/render-app.jsx";
import { expectText, pressControls, typeText } from "../../../test-support/app/user-actions.js";

async function openReports() {
  const { admin } = await startTeam();
  await admin.logEvent(await admin.addAsset(), { occurredAt: "2020-06-15T12:00:00Z" });
  await admin.syncNow();
  admin.goOffline();
  await admin.logEvent(await admin.addAsset({ code: "B-1", type: "bait_station" }));
  await renderProject(admin);
  await pressControls("Reports");
}

test("says up to when the data is synced", async () => {
  await openReports();
  await expectText(/^Includes data synced up to \d/);
});

test("says when unsynced records are included", async () => {
  await openReports();
  await expectText("Includes 1 record from this phone not synced yet.");
});

test("a date from the picker extends the period", async () => {
  await openReports();
  await pressControls(/^Period/, /^From/);

  await typeText("Date picker: From", "2020-06-01");

  expect(await screen.findByLabelText("Checks: 2")).toBeOnTheScreen();
});

test("the asset type filter narrows the totals", async () => {
  await openReports();
  await pressControls(/^Period/, "All time", /^Asset type/, "Trap");
  expect(await screen.findByLabelText("Checks: 1")).toBeOnTheScreen();
});
