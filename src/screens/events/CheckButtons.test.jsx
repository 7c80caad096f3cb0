import { renderOfflineAsset } from "../../../test-support/app/render-app.jsx";
import { expectText, pressControls } from "../../../test-support/app/user-actions.js";
import { DEFAULT_POSITION } from "../../../test-support/fakes/gps.js";

const POSITION_100_M_AWAY = { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + 0.0009 };

test("Empty saves a complete check in one tap", async () => {
  const { worker } = await renderOfflineAsset();
  await pressControls("Empty");
  expect(worker.project.events.list()).toMatchObject([
    { kind: "check", trapState: "set", rebaited: false, accuracyM: 6 },
  ]);
});

test("a one-tap check gives a haptic", async () => {
  const { phone } = await renderOfflineAsset({ type: "bait_station" });
  await pressControls("Bait OK");
  expect(phone.outputs.haptics).toEqual(["success"]);
});

test("Empty, rebaited records the trap's last bait type", async () => {
  const { worker, asset } = await renderOfflineAsset();
  await worker.logEvent(asset, { rebaited: true, baitType: "Dried rabbit" });

  await pressControls("Empty, rebaited");

  expect(worker.project.events.list()[1]).toMatchObject({
    rebaited: true,
    baitType: "Dried rabbit",
  });
});

test("Undo voids the check", async () => {
  await renderOfflineAsset();
  await pressControls("Empty", "Undo");
  await expectText("Voided: Undone straight after saving");
});

test("asks before saving a check more than 50 m from the asset", async () => {
  const { worker, phone } = await renderOfflineAsset();
  phone.gps.reportPosition(POSITION_100_M_AWAY);

  await pressControls("Empty");

  await expectText("You are 100 m from RR-1");
  expect(worker.getEntries()).toEqual([]);
});

test("does not ask when the accuracy of the fix explains the distance", async () => {
  const { phone } = await renderOfflineAsset();
  phone.gps.reportPosition({ ...POSITION_100_M_AWAY, accuracyM: 60 });

  await pressControls("Empty");

  await expectText("RR-1 checked");
});

test("a catch of a recent species takes four taps", async () => {
  const { worker, asset } = await renderOfflineAsset();
  await worker.logEvent(asset, { kind: "catch", species: "Ferret", count: 2, photoCount: 1 });

  await pressControls("Log check", "Catch", "Ferret", "Save catch");

  await expectText("Catch • 1 ferret");
});
