/**
 * Converts an Expo permission response to "granted", "undetermined" or "denied".
 *
 * Android reports an expired "Only this time" grant as denied. So a denial that can be asked again
 * counts only once the user has been asked since the app started.
 */
export function getPermissionStatus({ status, canAskAgain }, { wasRequested }) {
  return status === "denied" && canAskAgain && !wasRequested ? "undetermined" : status;
}
