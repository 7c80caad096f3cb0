import { act, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { renderOfflineAsset } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  queryControl,
  saveForm,
  takePhoto,
  typeText,
} from "../../../test-support/app/user-actions.js";
import { createJpeg } from "../../../test-support/fakes/camera.js";
import { downloadProject } from "../../../test-support/sync-checks.js";

test("an asset keeps its two photos when an edit adds a third and removes it", async () => {
  const { team, worker } = await renderOfflineAsset({ photoCount: 2 });
  await pressControls("Edit");
  await takePhoto(3);

  await pressControls("Remove photo 3", "Remove photo");
  await saveForm("Save trap");
  await worker.goOnline();

  expect((await downloadProject(team)).photos.list()).toMatchObject([
    { removed: false },
    { removed: false },
  ]);
});

test("adds a photo straight from Asset detail", async () => {
  await renderOfflineAsset();
  await pressControls("Add a photo");
  await takePhoto();

  await saveForm("Save notes and photos");

  expect(await findControl("Photo 1, Saved on this phone, waiting to upload")).toBeOnTheScreen();
});

test("an unreadable image gets its own message and the others are kept", async () => {
  const { phone } = await renderOfflineAsset();
  const bytes = await createJpeg();
  phone.camera.selectPhotos([{ bytes }, { bytes: "not an image" }, { bytes }]);

  await pressControls("Log check", "Library");

  await expectText("Photo 2 couldn't be read.");
  expect(await findControl("Preview photo 3")).toBeOnTheScreen();
});

test("disables the photo buttons at 10 photos", async () => {
  const { phone } = await renderOfflineAsset();
  phone.camera.selectPhotos(Array(10).fill({ bytes: await createJpeg() }));

  await pressControls("Log check", "Library");

  await expectText("Photos • 10 of 10");
  expect(queryControl("Library")).toBeDisabled();
});

async function openFormWithDeniedCamera() {
  const { phone } = await renderOfflineAsset();
  phone.camera.permissions = { camera: "denied", library: "granted" };
  await pressControls("Log check");
  return phone;
}

test("a denied camera disables only its own button", async () => {
  await openFormWithDeniedCamera();
  expect(await findControl("Camera")).toBeDisabled();
  expect(queryControl("Library")).toBeEnabled();
});

test("a denied camera offers a link to the phone's settings", async () => {
  const phone = await openFormWithDeniedCamera();
  await pressControls(/use the camera. Open settings/);
  expect(phone.outputs.systemCalls).toEqual(["openSettings"]);
});

test("checks the camera permission again on return to the app", async () => {
  const phone = await openFormWithDeniedCamera();

  phone.camera.permissions = { camera: "granted", library: "granted" };
  await act(async () => phone.appState.emitValue(true));

  expect(await findControl("Camera")).toBeEnabled();
});

test("warns about low storage before the camera opens", async () => {
  const { phone } = await renderOfflineAsset();
  phone.disk.freeBytes = 50_000_000;

  await pressControls("Log check", "Camera");

  await expectText("This phone is almost full");
  expect(phone.camera.openCount).toBe(0);
});

test("the low storage warning opens the camera from outside a modal", async () => {
  const { phone } = await renderOfflineAsset();
  phone.disk.freeBytes = 50_000_000;
  await pressControls("Log check", "Camera");
  await findControl(/Take photo anyway/);
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);

  await pressControls(/Take photo anyway/);

  expect(await findControl("Preview photo 1")).toBeOnTheScreen();
});

test("shows a counter when the notes approach their limit", async () => {
  await renderOfflineAsset();
  await pressControls("Log check");
  await typeText("Notes", "x".repeat(1900));
  await expectText("1,900 of 2,000");
});

test("refuses notes past the limit and keeps their text", async () => {
  await renderOfflineAsset();
  await pressControls("Log check");
  await typeText("Notes", "x".repeat(2001));

  await pressControls("Save check");

  await expectText("Use 2000 characters or fewer");
  expect(screen.getByDisplayValue("x".repeat(2001))).toBeOnTheScreen();
});
