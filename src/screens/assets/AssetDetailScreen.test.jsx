import { screen, waitFor } from "@testing-library/react-native";

import {
  renderOfflineAsset,
  renderProject,
  startTeam,
} from "../../../test-support/app/render-app.jsx";
import { expectText, findControl, pressControls } from "../../../test-support/app/user-actions.js";
import { getAssetPath } from "../paths.js";

async function renderLongTimeline() {
  const team = await startTeam();
  team.admin.goOffline();
  const asset = await team.admin.addAsset();
  for (let index = 0; index < 500; index += 1)
    await team.admin.logEvent(asset, { photoCount: index % 5 < 2 ? 1 : 0 });
  await team.admin.goOnline();
  const viewer = await team.addMember("viewer");
  await renderProject(viewer, getAssetPath(asset));
  return viewer.phone.fileSystem;
}

test("a timeline of 500 events with 200 photos loads only the thumbnails of its visible rows", async () => {
  const fileSystem = await renderLongTimeline();

  expect((await screen.findAllByText("Check")).length).toBeLessThan(30);
  const thumbnailCount = screen.getAllByLabelText(/^Photo 1/).length;
  await waitFor(() => expect(fileSystem.findPaths("/thumbnail/")).toHaveLength(thumbnailCount));
  expect(fileSystem.findPaths("/full/")).toEqual([]);
});

test("a long note expands in the timeline", async () => {
  const { worker, asset } = await renderOfflineAsset();
  const notes = "Long note.".repeat(30);
  await worker.logEvent(asset, { notes });
  expect(await screen.findByText(notes)).toHaveProp("numberOfLines", 3);

  await pressControls(notes);

  expect(screen.getByText(notes).props.numberOfLines).toBeUndefined();
});

test("retires an asset after a confirmation", async () => {
  await renderOfflineAsset();
  await pressControls("Retire", "Retire it");
  await expectText("Retired");
});

test("restores a retired asset", async () => {
  await renderOfflineAsset({ status: "retired" });
  await pressControls("Restore");
  expect(await findControl("Log check")).toBeOnTheScreen();
});

test("moving an asset does not change the distance of its earlier visits", async () => {
  const { worker, asset } = await renderOfflineAsset();
  await pressControls("Empty");

  await worker.editAsset(asset, { lat: asset.lat + 0.002, lng: asset.lng });
  await worker.goOnline();

  expect(await findControl(/• 0 m away • Synced$/)).toBeOnTheScreen();
});
