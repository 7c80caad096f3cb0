import { within } from "@testing-library/react-native";
import { processColor } from "react-native";

import { DAY_MS, toTimestamp } from "../../domain/time.js";
import { colors } from "../../src/components/theme.js";
import { renderProject, startTeam } from "../../test-support/app/render-app.jsx";
import { findControl, pressControls } from "../../test-support/app/user-actions.js";
import { parseCsv } from "../../test-support/csv.js";

async function renderOverdueAsset() {
  const { admin } = await startTeam();
  const asset = await admin.addAsset({ checkIntervalDays: 7 });
  await admin.logEvent(asset, { occurredAt: toTimestamp(Date.now() - 9 * DAY_MS) });
  await admin.logEvent(asset, {
    kind: "catch",
    species: "Rat",
    count: 2,
    occurredAt: toTimestamp(Date.now() - 8 * DAY_MS),
  });
  await renderProject(admin);
  return admin;
}

test("acceptance 4: the pin of a 7-day asset last checked 8 days ago is red", async () => {
  await renderOverdueAsset();
  const pin = await findControl("RR-1, Trap pin, 1 day overdue");
  expect(within(pin).getByTestId("pin-shape").props.fill.payload).toBe(
    processColor(colors.overdue),
  );
});

test("acceptance 4: that asset appears in the overdue report", async () => {
  await renderOverdueAsset();
  await pressControls("Reports");
  expect(await findControl(/^RR-1, Trap, 1 day overdue/)).toBeOnTheScreen();
});

test("acceptance 9: Export CSV has one row per event with the eight columns", async () => {
  const { outputs } = (await renderOverdueAsset()).phone;

  await pressControls("Reports", "Export CSV");

  const rows = parseCsv(outputs.sharedFiles[0].text);
  const date = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/);
  expect(Object.keys(rows[0])).toEqual([
    "date",
    "asset code",
    "kind",
    "species",
    "count",
    "user",
    "lat",
    "lng",
  ]);
  expect(rows.map(Object.values)).toEqual([
    [date, "RR-1", "check", "", "", "Manager", "-41.3", "174.8"],
    [date, "RR-1", "catch", "Rat", "2", "Manager", "-41.3", "174.8"],
  ]);
});
