const STEP_COUNT = 12;
const STEP_DURATION_MS = 16;
const HOLD_DURATION_MS = 800;

/**
 * Moves one finger per `[start, end]` pair of `{ x, y }` points, with real touch events. The
 * fingers rest before they lift, and `onHold` runs while they rest. With `isFling`, they lift while
 * moving.
 */
export async function moveFingers(page, strokes, { onHold, isFling = false } = {}) {
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();

  // A fling's velocity comes from the event times, which must not depend on the machine's speed.
  function getTimestamp(ratio) {
    return isFling ? (startTimeMs + ratio * STEP_COUNT * STEP_DURATION_MS) / 1000 : undefined;
  }

  function sendTouch(type, ratio) {
    const touchPoints = strokes.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    }));
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp: getTimestamp(ratio),
    });
  }

  await sendTouch("touchStart", 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await page.waitForTimeout(STEP_DURATION_MS);
    await sendTouch("touchMove", step / STEP_COUNT);
  }
  if (!isFling) await page.waitForTimeout(HOLD_DURATION_MS);
  await onHold?.();
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: getTimestamp(1),
  });
}

/** Resolves to the screen point on which a pin stands. */
export async function getPinTip(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height };
}
