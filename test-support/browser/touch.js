const STEP_COUNT = 12;
const STEP_DURATION_MS = 16;
const HOLD_DURATION_MS = 800;

/**
 * Moves one finger per `[start, end]` pair of `{ x, y }` points, with real touch events. The fingers
 * rest before they lift. `onHold` runs while they rest.
 */
export async function moveFingers(page, strokes, { onHold } = {}) {
  const session = await page.context().newCDPSession(page);

  function sendTouch(type, ratio) {
    const touchPoints = strokes.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  await sendTouch("touchStart", 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await page.waitForTimeout(STEP_DURATION_MS);
    await sendTouch("touchMove", step / STEP_COUNT);
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await onHold?.();
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Resolves to the screen point on which a pin stands. */
export async function getPinTip(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height };
}
