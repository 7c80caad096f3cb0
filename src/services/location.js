import * as Location from "expo-location";

import { getPermissionStatus } from "./permission-status.js";

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  // Android's default is 25 m, so the fix would go stale while the user stands at a trap.
  distanceInterval: 0,
  // Android would ask to turn on network positioning, and fail the watch if the user declined.
  mayShowUserSettingsDialog: false,
};

const UNKNOWN_HEADING = -1;

/**
 * Reports `{ lat, lng, accuracyM, timestampMs }` and resolves to a function that stops the watch.
 * The first fix may be an old, cached one. No fix follows an error.
 */
async function watchPosition({ onFix, onError }) {
  function handlePosition({ coords, timestamp }) {
    // iOS marks an invalid coordinate with a negative accuracy. Android gives 0 for an unknown one.
    if (coords.accuracy < 0) return;
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy || null,
      timestampMs: timestamp,
    });
  }

  let subscription;
  try {
    subscription = await Location.watchPositionAsync(WATCH_OPTIONS, handlePosition, (reason) =>
      onError(new Error(reason)),
    );
  } catch (error) {
    onError(error);
  }
  return () => subscription?.remove();
}

/**
 * Reports degrees clockwise from true north, or null while unknown, and resolves to a function that
 * stops the watch. Android serves only the newest heading watch.
 */
async function watchHeading(onHeading) {
  function handleHeading({ trueHeading }) {
    // Android adds the magnetic declination without wrapping a negative sum.
    onHeading(trueHeading === UNKNOWN_HEADING ? null : (trueHeading + 360) % 360);
  }

  let subscription;
  try {
    subscription = await Location.watchHeadingAsync(handleHeading);
  } catch {
    // iOS refuses the watch without location permission.
    onHeading(null);
  }
  return () => subscription?.remove();
}

/**
 * Creates the location service. Access is "granted", "approximate", "denied", "servicesOff" or
 * "undetermined".
 */
export function createLocation() {
  let wasRequested = false;

  async function deriveAccess(permission) {
    // Checked first because iOS reports the permission as denied while services are off.
    if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";

    const status = getPermissionStatus(permission, { wasRequested });
    const isApproximate =
      permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
    return status === "granted" && isApproximate ? "approximate" : status;
  }

  return {
    getAccess: async () => deriveAccess(await Location.getForegroundPermissionsAsync()),

    async requestAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      wasRequested = true;
      return deriveAccess(permission);
    },

    watchPosition,
    watchHeading,
  };
}
