import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderProject, restartApp, startTeam } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  pressWhenEnabled,
} from "../../../test-support/app/user-actions.js";

async function startRun(assetCount) {
  const team = await startTeam();
  const worker = await team.addMember("editor");
  const assets = await team.assignTraps(worker, assetCount);
  worker.goOffline();
  await renderProject(worker);
  await pressControls("Work", "Start");
  return { worker, assets };
}

async function expectCurrentAsset(code) {
  expect(await screen.findByRole("heading", { name: code })).toBeOnTheScreen();
}

test("a 20-trap assignment of empty traps takes 20 taps after Start", async () => {
  await startRun(20);

  for (let tapCount = 0; tapCount < 20; tapCount += 1) await pressWhenEnabled("Empty");

  await expectText("20 of 20 checked");
  expect(screen.getByLabelText("Checks: 20")).toBeOnTheScreen();
});

test("a second tap just after the run advances does not record the next trap", async () => {
  const { worker } = await startRun(2);
  const button = await findControl("Empty");

  await act(async () => fireEvent.press(button));
  expect(worker.getEntries()).toHaveLength(1);
  await act(async () => fireEvent.press(button));

  await expectCurrentAsset("RR-2");
  expect(worker.getEntries()).toHaveLength(1);
});

test("Skip advances and records nothing", async () => {
  const { worker } = await startRun(2);

  await pressControls("Skip");

  await expectCurrentAsset("RR-2");
  expect(worker.getEntries()).toEqual([]);
});

test("the reversed order starts at the last code", async () => {
  await startRun(10);
  await pressControls("Reversed");
  await expectCurrentAsset("RR-10");
});

test("the nearest order starts at the closest trap", async () => {
  const { worker, assets } = await startRun(3);
  const position = { lat: -41.31, lng: 174.8 };
  await worker.editAsset(assets[1], position);
  worker.phone.gps.reportPosition(position);

  await pressControls("Nearest first");

  await expectCurrentAsset("RR-2");
});

test("Undo returns to the trap", async () => {
  await startRun(2);
  await pressControls("Empty", "Undo");
  await expectCurrentAsset("RR-1");
});

test("the run resumes at the same trap after a restart", async () => {
  const { worker } = await startRun(3);
  await pressControls("Skip");
  await expectCurrentAsset("RR-2");

  await restartApp(worker);

  await expectCurrentAsset("RR-2");
});

test("a run that the user closed does not open after a restart", async () => {
  const { worker } = await startRun(3);
  await pressControls("Close");
  await findControl("Start");

  await restartApp(worker);

  await expectText("1 open assignment");
});

test("a save that is not a check also advances", async () => {
  await startRun(2);
  await pressControls("Log check", "Maintenance", "Missing", "Save maintenance");
  await expectCurrentAsset("RR-2");
});

test("a check from a slow clock advances", async () => {
  const { worker } = await startRun(2);
  worker.phone.clock.offsetMs = -3_600_000;

  await pressControls("Empty");

  await expectCurrentAsset("RR-2");
});
