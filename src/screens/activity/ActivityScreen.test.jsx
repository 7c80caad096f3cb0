import { screen } from "@testing-library/react-native";

import { DAY_MS, toTimestamp } from "../../../domain/time.js";
import { renderProject, startTeam } from "../../../test-support/app/render-app.jsx";
import {
  expectNoText,
  expectText,
  pressControls,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";
import { DEFAULT_POSITION } from "../../../test-support/fakes/gps.js";

async function openActivityTab() {
  const team = await startTeam();
  await team.admin.logEvent(await team.admin.addAsset(), {
    occurredAt: toTimestamp(Date.now() - 3 * DAY_MS),
  });
  await team.admin.syncNow();
  const worker = await team.addMember("editor");
  await worker.logEvent(null, { kind: "observation" });
  await renderProject(worker);
  await pressControls("Activity");
  return worker;
}

test("logged hours count in today's tally", async () => {
  await openActivityTab();
  await pressControls("Log activity", "2 h");
  await typeText("Minutes", "30");

  await pressControls("Save field work");

  expect(await screen.findByLabelText("Hours: 2.5")).toBeOnTheScreen();
});

test("a hunter's catch is saved at the current fix with no asset", async () => {
  const worker = await openActivityTab();
  await pressControls("Log activity", "Hunter's catch", "Possum");

  await saveForm("Save catch");

  expect(worker.project.events.list().at(-1)).toMatchObject({
    kind: "catch",
    assetId: null,
    species: "Possum",
    ...DEFAULT_POSITION,
  });
});

test("filters the events by member", async () => {
  await openActivityTab();

  await pressControls(/^Member/, "Manager");

  await expectText("RR-1 • Check");
  await expectNoText("Observation");
});

test("filters the events by kind", async () => {
  await openActivityTab();

  await pressControls(/^Kind/, "Maintenance");

  await expectText("No activity to show");
});

test("an untouched form is not saved", async () => {
  await openActivityTab();
  await pressControls("Log activity", "Save field work");
  await expectText("Add a note, a photo or the time spent");
});
