import assert from "node:assert/strict";
import { test } from "node:test";

import { startBrowserTeam } from "../../test-support/browser/browser-team.js";
import { createJpeg } from "../../test-support/fakes/camera.js";

test("a catch recorded offline survives a restart and reaches a second member", async (t) => {
  const team = await startBrowserTeam(t);
  const worker = await team.openPhone(await team.addMember("editor"));
  const photo = { name: "photo.jpg", mimeType: "image/jpeg", buffer: await createJpeg() };

  await worker.context.setOffline(true);
  await worker.pressControls("Add asset");
  await worker.typeText("Code", "RR-1");
  await worker.waitForText(/^GPS ±6 m •/);
  await worker.pressControls("Save trap", "Log check", "Catch", "Stoat");
  await worker.attachPhotos([photo, photo]);
  await worker.waitForText("Photos • 2 of 10");
  await worker.pressControls("Save catch");
  await worker.waitForText("Catch • 1 stoat");

  await worker.launchApp();
  await worker.waitForText("No connection • 1 asset, 1 event, 2 photos");
  await worker.context.setOffline(false);
  await worker.waitForText(/^All synced/);

  const manager = await team.openPhone(team.admin);
  await manager.pressControls(/^RR-1,/);
  await manager.waitForText("Catch • 1 stoat");
  assert.equal(await manager.page.getByRole("button", { name: /^Photo \d, Uploaded/ }).count(), 2);
  assert.deepEqual([...worker.errors, ...manager.errors], []);
});
