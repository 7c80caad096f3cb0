export const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

let lastTap = null;

/**
 * Returns whether a press is the second half of a double tap whose first half went to a different
 * control. Main actions share one position on every screen, so that press would save or skip
 * something that the user has not seen yet.
 *
 * @param {object} event The press event. One from a screen reader has no position and is accepted.
 * @param {string} controlId
 */
export function isStraySecondTap(event, controlId) {
  const { pageX, pageY, timestamp = event?.timeStamp } = event?.nativeEvent ?? {};
  const isStray =
    lastTap !== null &&
    lastTap.controlId !== controlId &&
    timestamp - lastTap.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_DISTANCE;
  if (!isStray) lastTap = { controlId, pageX, pageY, timestamp };
  return isStray;
}
