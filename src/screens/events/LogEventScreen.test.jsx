import { waitFor } from "@testing-library/react-native";

import {
  renderOfflineAsset,
  renderProject,
  startTeam,
} from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  queryControl,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";
import { getAssetPath } from "../paths.js";

test("saves a species that is not in the list", async () => {
  await renderOfflineAsset();
  await pressControls("Log check", "Catch", "Species: more choices");
  await typeText("Search or type your own", "Rainbow skink");

  await pressControls("Use “Rainbow skink”", "Count: one more", "Save catch");

  await expectText("Catch • 2 × rainbow skink");
});

test("offers the project's most used species as a chip", async () => {
  const { admin } = await startTeam();
  const asset = await admin.addAsset();
  await admin.logEvent(asset, { kind: "catch", species: "Mongoose", count: 1 });
  await renderProject(admin, getAssetPath(asset));

  await pressControls("Log check", "Catch");

  expect(await findControl("Mongoose")).toBeOnTheScreen();
});

test("saves a bait refill with a decimal comma in its weight", async () => {
  await renderOfflineAsset({ type: "bait_station" });
  await pressControls("Log check", "Bait refill", "Egg");
  await typeText("Bait used in grams", "12,5");

  await pressControls("Save bait refill");

  await expectText("Rebaited • Egg • 12.5 g");
});

test("does not save the species of a catch that was changed to a check", async () => {
  const { worker } = await renderOfflineAsset();
  await pressControls("Log check", "Catch", "Rat", "Check");

  await saveForm("Save check");

  expect(worker.project.events.list()).toMatchObject([
    { species: null, count: null, trapState: "set" },
  ]);
});

test("a second species on the same visit is saved as a second catch", async () => {
  await renderOfflineAsset();
  await pressControls("Log check", "Catch", "Rat", "Save and add another species");
  await waitFor(() => expect(queryControl("Rat")).not.toBeChecked());

  await pressControls("Stoat", "Save catch");

  await expectText("Catch • 1 rat");
  await expectText("Catch • 1 stoat");
});
