import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import sharp from "sharp";

import { listEventPhotos } from "../../domain/photos.js";
import { startBrowserTeam } from "../../test-support/browser/browser-team.js";
import { createJpeg } from "../../test-support/fakes/camera.js";
import { FIELD_PHOTOS } from "./field-data.js";

const MAX_MEAN_PIXEL_DIFFERENCE = 5;

async function getMeanPixelDifference(...images) {
  const [first, second] = await Promise.all(
    images.map((image) => image.resize(16, 16, { fit: "fill" }).greyscale().raw().toBuffer()),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

test("photos attached through the form are upright and within 2048 px on a second device", async (t) => {
  const originals = [
    ...FIELD_PHOTOS.map(({ path, size }) => ({ buffer: readFileSync(path), size })),
    { buffer: await createJpeg({ width: 8000, height: 6000 }), size: [2048, 1536] },
  ];
  const team = await startBrowserTeam(t);
  await team.admin.addAsset();
  await team.admin.syncNow();
  const worker = await team.openPhone(await team.addMember("editor"));

  await worker.pressControls(/^RR-1,/, "Log check");
  await worker.attachPhotos(
    originals.map(({ buffer }) => ({ name: "photo.jpg", mimeType: "image/jpeg", buffer })),
  );
  await worker.waitForText("Photos • 4 of 10");
  await worker.pressControls("Save check");
  await worker.getControl("Photo 4, Uploaded").waitFor();
  await team.admin.syncNow();

  const { project, workspace, phone } = team.admin;
  const photos = listEventPhotos(project, project.events.list()[0]);
  assert.deepEqual(
    photos.map(({ width, height }) => [width, height]),
    originals.map(({ size }) => size),
  );
  for (const [index, photo] of photos.entries()) {
    const bytes = phone.fileSystem.readBytes(await workspace.photoCache.fetchPath(photo, "full"));
    assert.ok(
      (await getMeanPixelDifference(sharp(bytes), sharp(originals[index].buffer).rotate())) <
        MAX_MEAN_PIXEL_DIFFERENCE,
    );
  }
});
