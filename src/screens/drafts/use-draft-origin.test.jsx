import { act } from "@testing-library/react-native";

import { HOUR_MS } from "../../../domain/time.js";
import { openLink, renderOfflineAsset, restartApp } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  pressControls,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";
import { DEFAULT_POSITION } from "../../../test-support/fakes/gps.js";
import { getAssetPath, getNewAssetPath, getProjectPath } from "../paths.js";

const DISTANT_POSITION = { lat: -41.03, lng: 174.8, accuracyM: 6 };

/** Fills in notes at the default position. The app then restarts 30 km away, five hours later. */
async function resumeDraftElsewhere(getPath) {
  const { team, worker, asset, phone } = await renderOfflineAsset();
  await openLink(getPath({ asset, projectId: team.projectId }));
  await typeText("Notes", "Written on the spot");
  await expectText("Draft saved");
  await act(async () => {});

  phone.clock.offsetMs = 5 * HOUR_MS;
  phone.gps.position = DISTANT_POSITION;
  await restartApp(worker);
  return worker;
}

test("a new asset that is finished elsewhere stays where it was filled in", async () => {
  const worker = await resumeDraftElsewhere(({ projectId }) => getNewAssetPath(projectId));
  await saveForm("Save trap");
  expect(worker.project.assets.listByKey("rr-2")).toMatchObject([DEFAULT_POSITION]);
});

test("an activity that is finished elsewhere stays where it was filled in", async () => {
  const worker = await resumeDraftElsewhere(({ projectId }) =>
    getProjectPath(projectId, "events/new"),
  );
  await saveForm("Save field work");
  expect(worker.project.events.list()).toMatchObject([DEFAULT_POSITION]);
});

test("a check that is finished later keeps the time and position of the visit", async () => {
  const worker = await resumeDraftElsewhere(({ asset }) => getAssetPath(asset, "log"));

  await saveForm("Save check");

  const [event] = worker.project.events.list();
  expect(event).toMatchObject(DEFAULT_POSITION);
  expect(Date.parse(event.occurredAt)).toBeLessThanOrEqual(Date.now());
});

test("the user can move a resumed draft to the current position", async () => {
  const worker = await resumeDraftElsewhere(({ projectId }) => getNewAssetPath(projectId));

  await pressControls(/^Draft from .* Use here and now$/);
  await saveForm("Save trap");

  expect(worker.project.assets.listByKey("rr-2")).toMatchObject([DISTANT_POSITION]);
});
