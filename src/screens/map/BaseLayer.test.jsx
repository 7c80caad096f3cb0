import { screen } from "@testing-library/react-native";

import { renderProject, restartApp, startTeam } from "../../../test-support/app/render-app.jsx";
import { findControl, pressControls, saveForm } from "../../../test-support/app/user-actions.js";
import { startTileServer } from "../../../test-support/tile-server.js";

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

async function startWithTiles() {
  const { admin } = await startTeam({ backend: await startTileServer() });
  await admin.addAsset();
  return admin;
}

test("draws the grid under the pins when no tile is on the phone", async () => {
  const admin = await startWithTiles();
  admin.goOffline();

  await renderProject(admin);

  expect(await findControl(/^RR-1, Trap pin/)).toBeOnTheScreen();
  expect(screen.getByTestId("map-grid", HIDDEN_ELEMENTS)).toBeTruthy();
});

test("draws a missing zoom level offline from parent tiles that were viewed before", async () => {
  const admin = await startWithTiles();
  await renderProject(admin);
  await screen.findAllByTestId("map-tile-16", HIDDEN_ELEMENTS);

  admin.goOffline();
  await restartApp(admin);
  await pressControls(/^Rimu Ridge/);

  expect(await screen.findAllByTestId("map-tile-16", HIDDEN_ELEMENTS)).not.toHaveLength(0);
});

test("deletes a map that was saved for offline use", async () => {
  const admin = await startWithTiles();
  await renderProject(admin);
  await pressControls("Save map for offline", "Download map");
  await screen.findByText(/^Map saved on this phone/);

  await pressControls("Delete saved map");
  await saveForm("Delete map");

  expect(await admin.workspace.tileCache.getSavedByteCount(admin.project.id)).toBe(0);
});
