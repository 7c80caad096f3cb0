import { screen } from "@testing-library/react-native";

import { openLink, renderOfflineAsset } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  pressControls,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";
import { DEFAULT_POSITION } from "../../../test-support/fakes/gps.js";
import { getNewAssetPath } from "../paths.js";

async function openNewAssetForm() {
  const context = await renderOfflineAsset({ code: "RR-15" });
  await openLink(getNewAssetPath(context.team.projectId));
  return context;
}

test("suggests the next code", async () => {
  await openNewAssetForm();
  expect(await screen.findByLabelText("Code")).toHaveDisplayValue("RR-16");
});

test("saves a new asset at the latest fix", async () => {
  const { worker, phone } = await openNewAssetForm();
  const position = { lat: -41.31, lng: 174.81, accuracyM: 4 };
  phone.gps.reportPosition(position);

  await saveForm("Save trap");

  expect(worker.project.assets.listByKey("rr-16")).toMatchObject([position]);
});

test("blocks a duplicate code", async () => {
  await openNewAssetForm();
  await typeText("Code", "rr-15 ");
  await pressControls("Save trap");
  await expectText("Code already used");
});

test("blocks a check interval of 0 days", async () => {
  await openNewAssetForm();
  await typeText("Check every", "0");
  await pressControls("Save trap");
  await expectText("Enter a number of days from 1 to 365");
});

test("warns when the accuracy is worse than 30 m", async () => {
  const { phone } = await openNewAssetForm();
  phone.gps.reportPosition({ ...DEFAULT_POSITION, accuracyM: 31 });
  await expectText(/GPS accuracy is worse than 30 m/);
});

test("editing the label 30 km from the asset does not move it", async () => {
  const { worker, phone, asset } = await renderOfflineAsset();
  phone.gps.reportPosition({ lat: asset.lat + 0.27, lng: asset.lng });

  await pressControls("Edit");
  await typeText("Label", "Saddle");
  await saveForm("Save trap");

  expect(worker.getEntries()[0].write.payload).toEqual({
    id: asset.id,
    projectId: asset.projectId,
    label: "Saddle",
  });
});
