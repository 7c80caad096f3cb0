import { createLocation as createDeviceLocation } from "../../src/services/location.js";

const FIX_INTERVAL_MS = 1000;

/**
 * A phone reports a fix every second. A browser reports one only when the position changes, so
 * this watch repeats the last position to keep it fresh.
 */
async function watchPosition({ onFix, onError }) {
  let coords = null;

  function reportFix() {
    if (!coords) return;
    const { latitude, longitude, accuracy } = coords;
    onFix({ lat: latitude, lng: longitude, accuracyM: accuracy || null, timestampMs: Date.now() });
  }

  function handlePosition(position) {
    coords = position.coords;
    reportFix();
  }

  function handleError(error) {
    coords = null;
    // The watch continues after the other errors, as it does on a phone that has lost its fix.
    if (error.code === error.PERMISSION_DENIED) onError(new Error(error.message));
  }

  const watchId = navigator.geolocation.watchPosition(handlePosition, handleError);
  const intervalId = setInterval(reportFix, FIX_INTERVAL_MS);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(intervalId);
  };
}

/** A desktop browser has no compass. */
async function watchHeading(onHeading) {
  onHeading(null);
  return () => {};
}

/** Creates the location service, with the real adapter's permission handling. */
export function createLocation() {
  return { ...createDeviceLocation(), watchPosition, watchHeading };
}
