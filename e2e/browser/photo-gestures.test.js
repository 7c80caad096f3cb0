import assert from "node:assert/strict";
import { test } from "node:test";

import { PHONE_VIEWPORT } from "../../test-support/browser/browser-phone.js";
import { startBrowserTeam } from "../../test-support/browser/browser-team.js";
import { moveFingers } from "../../test-support/browser/touch.js";
import { waitUntil } from "../../test-support/wait-until.js";

const CENTRE = { x: PHONE_VIEWPORT.width / 2, y: 375 };

/** Opens the viewer on the first of two photos. */
async function openViewer(t) {
  const team = await startBrowserTeam(t);
  await team.admin.addAsset({ code: "RR-1", photoCount: 2 });
  await team.admin.syncNow();
  const phone = await team.openPhone(team.admin);
  await phone.pressControls(/^RR-1,/, /^Photo 1/);
  const images = phone.page.getByRole("dialog").locator("img");
  await images.nth(1).waitFor();
  await phone.getControl("Next photo").tap({ trial: true });

  return { ...phone, getPhotoBox: (index) => images.nth(index).boundingBox() };
}

/** Returns a horizontal stroke between two offsets from the centre of the photo. */
function buildStroke(startOffset, endOffset) {
  return [startOffset, endOffset].map((offset) => ({ x: CENTRE.x + offset, y: CENTRE.y }));
}

function pinchOut(page) {
  return moveFingers(page, [buildStroke(-40, -140), buildStroke(40, 140)]);
}

test("a swipe shows the next photo", async (t) => {
  const { page, waitForText, getPhotoBox } = await openViewer(t);

  await moveFingers(page, [buildStroke(150, -150)]);
  await waitForText("2 of 2");

  assert.equal(Math.round((await getPhotoBox(1)).x), 0);
});

test("a pinch enlarges the photo", async (t) => {
  const { page, getPhotoBox } = await openViewer(t);

  await pinchOut(page);

  assert.ok((await getPhotoBox(0)).width > 2 * PHONE_VIEWPORT.width);
});

test("a double tap enlarges the photo about the tapped point", async (t) => {
  const { page, getPhotoBox } = await openViewer(t);

  await page.touchscreen.tap(CENTRE.x, CENTRE.y);
  await page.touchscreen.tap(CENTRE.x, CENTRE.y);
  await waitUntil(async () => (await getPhotoBox(0)).width > 2 * PHONE_VIEWPORT.width);

  const { x, width } = await getPhotoBox(0);
  assert.equal(Math.round(x + width / 2), CENTRE.x);
});

test("a drag moves an enlarged photo and does not show the next one", async (t) => {
  const { page, getPhotoBox } = await openViewer(t);
  await pinchOut(page);
  const boxBefore = await getPhotoBox(0);

  // The viewer ignores a drag until the pinch's closing animation has ended.
  await waitUntil(async () => {
    await moveFingers(page, [buildStroke(125, -125)]);
    return (await getPhotoBox(0)).x < boxBefore.x - 100;
  });

  assert.ok((await getPhotoBox(1)).x >= PHONE_VIEWPORT.width);
});
