import { waitFor } from "@testing-library/react-native";

import { renderOfflineAsset } from "../../../test-support/app/render-app.jsx";
import {
  findControl,
  pressControls,
  queryControl,
} from "../../../test-support/app/user-actions.js";
import { parseCsv } from "../../../test-support/csv.js";
import { downloadProject } from "../../../test-support/sync-checks.js";

async function revokeDeviceWithUnsentWork() {
  const context = await renderOfflineAsset({ label: "Downloaded label" });
  const { team, worker, asset } = context;
  await worker.logEvent(asset, {
    kind: "catch",
    species: "Stoat",
    count: 2,
    notes: "Unsent note",
    photoCount: 1,
  });
  const otherDevice = await team.addDevice();
  await otherDevice.signIn(worker.account);
  await otherDevice.workspace.api.revokeDevice(worker.workspace.deviceId);
  await worker.goOnline();
  await waitFor(() => expect(queryControl("Share records as CSV")).toBeEnabled());
  return context;
}

async function confirmSignOut() {
  await pressControls("Sign out", "Sign out now");
  await findControl("Sign in");
}

test("a revoked device offers its unsynced records with their fields as CSV", async () => {
  const { phone } = await revokeDeviceWithUnsentWork();

  await pressControls("Share records as CSV");

  expect(parseCsv(phone.outputs.sharedFiles[0].text)).toMatchObject([
    {
      project: "Rimu Ridge",
      "record name": "RR-1",
      species: "Stoat",
      count: "2",
      notes: "Unsent note",
      lat: "-41.3",
    },
  ]);
});

test("a revoked device offers each unsent photo", async () => {
  const { phone } = await revokeDeviceWithUnsentWork();
  await pressControls("Share photo 1");
  expect(phone.outputs.sharedFiles).toMatchObject([{ mimeType: "image/jpeg" }]);
});

test("signing out a revoked device deletes the downloaded project data", async () => {
  const { phone } = await revokeDeviceWithUnsentWork();
  await confirmSignOut();
  expect([...phone.keyValueStore.values.values()].join()).not.toContain("Downloaded label");
});

test("the unsynced work of a revoked device uploads after a new sign-in", async () => {
  const { team, worker } = await revokeDeviceWithUnsentWork();
  await confirmSignOut();

  await worker.signIn();

  const { events, photos } = await downloadProject(team);
  expect([events.list().length, photos.list().length]).toEqual([1, 1]);
});

test("a revoked device offers the photo of an unfinished draft", async () => {
  const { team, worker } = await renderOfflineAsset();
  await pressControls("Log check", "Camera");
  await findControl("Preview photo 1");
  team.faults.enable("deviceRevoked");

  await worker.goOnline();

  expect(await findControl("Share photo 1")).toBeOnTheScreen();
});
