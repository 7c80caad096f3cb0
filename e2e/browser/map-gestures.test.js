import assert from "node:assert/strict";
import { test } from "node:test";

import { getDistanceM } from "../../domain/geo.js";
import { startBrowserTeam } from "../../test-support/browser/browser-team.js";
import { getPinTip, moveFingers } from "../../test-support/browser/touch.js";
import { waitUntil } from "../../test-support/wait-until.js";

const EMPTY_POINT = { x: 80, y: 400 };

// A gesture starts only after the finger has moved a few pixels.
const TOLERANCE_PX = 16;

/** Opens a map with the pin "North" 111 m above the pin "South". */
async function openMap(t) {
  const team = await startBrowserTeam(t);
  await team.admin.addAsset({ code: "North", lat: -41.299 });
  const southAsset = await team.admin.addAsset({ code: "South" });
  await team.admin.syncNow();
  const phone = await team.openPhone(team.admin);
  const [northPin, southPin] = [phone.getControl(/^North/), phone.getControl(/^South/)];
  await southPin.tap({ trial: true });

  async function saveNewAsset() {
    await phone.typeText("Code", "New");
    await phone.pressControls("Save trap");
    await waitUntil(() =>
      team.admin.syncNow().then(() => team.admin.project.assets.list().length === 3),
    );
    return team.admin.project.assets.listByKey("new")[0];
  }

  async function getPinSpacing() {
    return (await getPinTip(southPin)).y - (await getPinTip(northPin)).y;
  }

  return { ...phone, southAsset, southPin, saveNewAsset, getPinSpacing };
}

function offsetPoint({ x, y }, deltaX, deltaY = 0) {
  return { x: x + deltaX, y: y + deltaY };
}

function assertNear(actual, expected, tolerance = TOLERANCE_PX) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `Expected ${expected} ± ${tolerance}, got ${actual}`,
  );
}

test("a pan moves the pins with the finger and renders nothing while the finger is down", async (t) => {
  const { page, southPin } = await openMap(t);
  const [tipBefore, styleBefore] = [
    await getPinTip(southPin),
    await southPin.getAttribute("style"),
  ];

  await moveFingers(page, [[EMPTY_POINT, offsetPoint(EMPTY_POINT, 80)]], {
    async onHold() {
      assertNear((await getPinTip(southPin)).x, tipBefore.x + 80);
      assert.equal(await southPin.getAttribute("style"), styleBefore);
    },
  });
});

test("a fling carries the map past the point where the finger lifts", async (t) => {
  const { page, southPin } = await openMap(t);
  const tipBefore = await getPinTip(southPin);

  await moveFingers(page, [[EMPTY_POINT, offsetPoint(EMPTY_POINT, 120)]], { isFling: true });

  await waitUntil(async () => (await getPinTip(southPin)).x > tipBefore.x + 120);
  assertNear((await getPinTip(southPin)).y, tipBefore.y, 1);
});

test("a pinch zooms about the fingers", async (t) => {
  const { page, southPin, getPinSpacing } = await openMap(t);
  const [tip, spacing] = [await getPinTip(southPin), await getPinSpacing()];

  await moveFingers(
    page,
    [-1, 1].map((side) => [offsetPoint(tip, 60 * side), offsetPoint(tip, 140 * side)]),
  );

  assert.ok((await getPinSpacing()) > spacing * 1.5);
  assertNear((await getPinTip(southPin)).y, tip.y);
});

test("a double tap zooms in one level", async (t) => {
  const { page, getPinSpacing } = await openMap(t);
  const spacing = await getPinSpacing();

  await page.touchscreen.tap(EMPTY_POINT.x, EMPTY_POINT.y);
  await page.touchscreen.tap(EMPTY_POINT.x, EMPTY_POINT.y);
  await waitUntil(async () => (await getPinSpacing()) > spacing * 1.95);

  assertNear(await getPinSpacing(), spacing * 2);
});

test("the map opens at its last view after a restart", async (t) => {
  const { page, southPin, launchApp, pressControls } = await openMap(t);
  await moveFingers(page, [[EMPTY_POINT, offsetPoint(EMPTY_POINT, 60)]]);
  await page.waitForTimeout(2000);
  const tip = await getPinTip(southPin);

  await launchApp();
  await pressControls(/^Rimu Ridge/);

  assertNear((await getPinTip(southPin)).x, tip.x, 1);
});

test("a long press adds an asset at the pressed point", async (t) => {
  const { page, southPin, southAsset, saveNewAsset } = await openMap(t);
  const point = offsetPoint(await getPinTip(southPin), -100);

  await moveFingers(page, [[point, point]]);

  // One pixel is 0.9 m at this zoom and latitude.
  assertNear(getDistanceM(await saveNewAsset(), southAsset), 90, 3);
});

test("dragging the pin moves a new asset", async (t) => {
  const { page, southAsset, pressControls, waitForText, saveNewAsset } = await openMap(t);
  await waitForText("GPS ±6 m");
  await pressControls("Add asset");
  const start = offsetPoint(await getPinTip(page.getByLabel("Pin to drag into position")), 0, -40);

  await moveFingers(page, [[start, offsetPoint(start, -100)]]);

  assertNear(getDistanceM(await saveNewAsset(), southAsset), 90);
});
