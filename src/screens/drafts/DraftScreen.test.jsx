import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { openLink, renderOfflineAsset, restartApp } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  queryControl,
  saveForm,
  takePhoto,
  typeText,
} from "../../../test-support/app/user-actions.js";
import { downloadProject } from "../../../test-support/sync-checks.js";
import { getAssetPath } from "../paths.js";

async function startCheckDraft() {
  const context = await renderOfflineAsset();
  await pressControls("Log check");
  await typeText("Notes", "Lid was loose");
  await takePhoto();
  return context;
}

test("the form returns whole and saves after the app is killed while the camera is open", async () => {
  const { worker, phone } = await startCheckDraft();
  phone.camera.isKeptOpen = true;
  await pressControls("Camera");
  await waitFor(() => expect(phone.camera.openCount).toBe(2));

  await restartApp(worker);
  await saveForm("Save check");

  await expectText("Lid was loose");
  expect(worker.project.events.list()[0].photoIds).toHaveLength(2);
});

test("going back from a restored form leads through the project to Projects", async () => {
  const { worker } = await startCheckDraft();
  await restartApp(worker);

  await pressControls("Close", "Discard");
  await findControl("Add asset");
  await pressControls("Back");

  await expectText("Projects");
});

test("nothing carries over from a discarded draft to a check at another trap", async () => {
  const { worker } = await startCheckDraft();
  await pressControls("Close", "Discard");
  await findControl("Log check");

  await openLink(getAssetPath(await worker.addAsset({ code: "RR-2" }), "log"));
  await saveForm("Save check");

  expect(worker.project.events.list()).toMatchObject([{ notes: "", photoIds: [] }]);
});

test("discarding a draft deletes its photo files", async () => {
  const { phone } = await startCheckDraft();

  await pressControls("Close", "Discard");
  await findControl("Log check");

  expect(phone.fileSystem.findPaths("/photos/")).toEqual([]);
});

test("a kept draft is offered on the Assets tab", async () => {
  await startCheckDraft();

  await pressControls("Close", "Keep draft", "Back", "Unfinished: Log • RR-1. Continue");

  expect(await screen.findByDisplayValue("Lid was loose")).toBeOnTheScreen();
});

test("an unchanged form closes without a question", async () => {
  await renderOfflineAsset();
  await pressControls("Log check", "Close");
  expect(await findControl("Log check")).toBeOnTheScreen();
});

test("one event and one photo exist after Save is tapped twice and two photo responses are lost", async () => {
  const { team, worker } = await startCheckDraft();
  const saveButton = await findControl("Save check");
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await findControl("Log check");

  team.faults.enable("lostResponse", { route: "POST /photos", count: 2 });
  for (let attempt = 0; attempt < 3; attempt += 1) await worker.goOnline();

  const { events, photos } = await downloadProject(team);
  expect([events.list().length, photos.list().length]).toEqual([1, 1]);
});

test("a save on full storage shows an error and leaves the form filled", async () => {
  const { phone } = await startCheckDraft();
  phone.disk.isFull = true;

  await pressControls("Save check");

  await expectText(/Couldn't save on this phone/);
  expect(screen.getByDisplayValue("Lid was loose")).toBeOnTheScreen();
  expect(queryControl("Preview photo 1")).toBeOnTheScreen();
});
