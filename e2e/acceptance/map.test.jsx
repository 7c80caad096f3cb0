import { screen } from "@testing-library/react-native";

import { dragPin, longPressMap, panMap } from "../../test-support/app/gestures.js";
import { renderProject, startTeam } from "../../test-support/app/render-app.jsx";
import {
  expectText,
  pressControls,
  saveForm,
  typeText,
} from "../../test-support/app/user-actions.js";
import { DEFAULT_POSITION } from "../../test-support/fakes/gps.js";

async function renderWorldMap() {
  const { admin } = await startTeam();
  await admin.addAsset({ code: "East", lat: 0, lng: 179.9 });
  await admin.addAsset({ code: "West", lat: 0, lng: -179.9 });
  await renderProject(admin);
  return admin;
}

function listPinCodes() {
  return screen
    .queryAllByLabelText(/ pin, /)
    .map((pin) => pin.props["aria-label"].split(",")[0])
    .sort();
}

test("acceptance 10: each pin appears only once when the zoomed-out map is panned east", async () => {
  await renderWorldMap();

  await panMap(-60, 0);
  expect(listPinCodes()).toEqual(["East", "West"]);
  await panMap(-5000, 0);
  expect(listPinCodes()).toEqual(["East", "West"]);
});

for (const [edge, direction] of [
  ["east", 1],
  ["west", -1],
]) {
  test(`each pin shows once when the map is panned to the ${edge} edge`, async () => {
    await renderWorldMap();
    await panMap(-5000 * direction, 0);
    expect(listPinCodes()).toEqual(["East", "West"]);
  });

  test(`a long press beyond the ${edge} edge gives a longitude within -180 to 180`, async () => {
    const admin = await renderWorldMap();
    await panMap(-5000 * direction, 0);

    await longPressMap(64 * direction, 0);
    await typeText("Code", "Edge");
    await saveForm("Save trap");

    expect(admin.project.assets.listByKey("edge")[0].lng).toBeCloseTo(-95.6 * direction, 0);
  });
}

async function addAssetWithoutLocation() {
  const { admin } = await startTeam();
  await admin.addAsset({ code: "RR-15" });
  admin.phone.gps.access = "denied";
  await renderProject(admin);
  await pressControls("Add asset");
  return admin;
}

test("acceptance 11: a banner explains that location is denied when adding an asset", async () => {
  await addAssetWithoutLocation();
  await expectText(/Location is off for TrapTally, so place the pin by hand/);
});

test("acceptance 11: an asset is placed by pin drag when location is denied", async () => {
  const admin = await addAssetWithoutLocation();

  await dragPin(0, -50);
  await saveForm("Save trap");

  const [asset] = admin.project.assets.listByKey("rr-16");
  expect(asset.lat).toBeCloseTo(DEFAULT_POSITION.lat + 0.0004, 4);
  expect(asset.accuracyM).toBeNull();
});

test("an asset without a position is not saved", async () => {
  await addAssetWithoutLocation();
  await pressControls("Save trap");
  await expectText("Place the pin on the map");
});

test("a pin dropped on the whole-world map is not yet a position", async () => {
  const { admin } = await startTeam();
  admin.phone.gps.access = "denied";
  await renderProject(admin);
  await pressControls("Add asset");

  await dragPin(40, 20);
  await pressControls("Save trap");

  await expectText("Place the pin on the map");
});
