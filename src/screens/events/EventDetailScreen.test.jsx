import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "../../../domain/time.js";
import { renderOfflineAsset } from "../../../test-support/app/render-app.jsx";
import {
  expectNoText,
  expectText,
  findControl,
  pressControls,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";

async function openOwnEvent() {
  const context = await renderOfflineAsset();
  await context.worker.logEvent(context.asset, { trapState: "set", notes: "Lid lose" });
  await pressControls(/^Check • Set/);
  return context;
}

test("shows an event without a fix as having no GPS fix", async () => {
  await openOwnEvent();
  await expectText("No GPS fix");
});

test("marks an event as edited after its author fixes the notes", async () => {
  await openOwnEvent();
  await pressControls("Fix notes");
  await typeText("Notes", "Lid loose");

  await saveForm("Save notes");
  await pressControls("Back");

  await expectText("Lid loose");
  await expectText(/• edited$/);
});

test("does not offer to fix notes after 24 hours", async () => {
  const { phone } = await openOwnEvent();
  await findControl("Fix notes");

  phone.clock.offsetMs = 25 * HOUR_MS;
  phone.appState.emitValue(true);

  await expectNoText("Fix notes");
});

test("requires a reason to void", async () => {
  await openOwnEvent();
  await pressControls("Void", "Void record");
  await expectText("Enter a reason");
});

test("shows a voided event struck through with its reason", async () => {
  await openOwnEvent();
  await pressControls("Void", "Wrong asset");

  await saveForm("Void record");
  await pressControls("Back");

  await expectText("Voided: Wrong asset");
  expect(screen.getByText("Check • Set")).toHaveStyle({ textDecorationLine: "line-through" });
});

test("shows on the map where an event with no asset was recorded", async () => {
  const { worker } = await renderOfflineAsset();
  const fix = { lat: -41.4, lng: 174.9, accuracyM: 5, timestampMs: Date.now() };
  await worker.logEvent(null, { kind: "observation", fix });

  await pressControls("Back", "Activity", /^Observation/, "Show on map");

  await expectText("Recorded here");
});
