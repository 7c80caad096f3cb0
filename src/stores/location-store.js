import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { getFreshFix, MAX_FIX_AGE_MS } from "../../domain/position.js";

// Access is polled because Android reports nothing when location is switched off from the quick
// settings. The same poll stops an unused watch, so the receiver keeps running between screens.
const POLL_INTERVAL_MS = 5_000;
const MIN_LIVE_INTERVAL_MS = 500;
const MAX_LIVE_DRIFT_MS = 2_000;

/**
 * A fix can be dated by satellite time, which a wrong phone clock does not match. Two fixes that
 * arrive as far apart as their timestamps are live, whereas a cached fix arrives at once.
 */
function isLiveReading(reading, previous) {
  if (!previous) return false;
  const fixIntervalMs = reading.timestampMs - previous.timestampMs;
  const arrivalIntervalMs = reading.receivedAtMs - previous.receivedAtMs;
  return (
    Math.min(fixIntervalMs, arrivalIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(fixIntervalMs - arrivalIntervalMs) <= MAX_LIVE_DRIFT_MS
  );
}

/** Creates the store of `{ access, fix }`. `fix` is null unless it is from the last 60 seconds. */
export function createLocationStore({ services }) {
  const { location, clock } = services;
  const store = createStore(() => ({ access: "undetermined", fix: null }));
  const runExclusive = pLimit(1);
  let userCount = 0;
  let stopWatch = null;
  let previousReading = null;
  let expiryTimer = null;
  let pollTimer = null;
  let hasRequestedAccess = false;

  function dropExpiredFix() {
    store.setState(({ fix }) => ({ fix: getFreshFix(fix, clock.getNowMs()) }));
  }

  function handleFix(rawFix) {
    const nowMs = clock.getNowMs();
    const reading = { timestampMs: rawFix.timestampMs, receivedAtMs: nowMs };
    const fix = isLiveReading(reading, previousReading)
      ? { ...rawFix, timestampMs: nowMs }
      : getFreshFix(rawFix, nowMs);
    previousReading = reading;
    // A null accuracy is how records say that they have no GPS fix.
    if (!fix || fix.accuracyM === null) return;

    store.setState({ fix });
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(
      () => store.setState({ fix: null }),
      fix.timestampMs + MAX_FIX_AGE_MS - nowMs,
    );
  }

  function endWatch() {
    stopWatch?.();
    stopWatch = null;
    previousReading = null;
  }

  async function updateWatch() {
    if (userCount === 0) return endWatch();

    let access = await location.getAccess();
    // A dismissed prompt is not repeated: Android's dialog itself causes a return to the
    // foreground.
    if (access === "undetermined" && !hasRequestedAccess) {
      hasRequestedAccess = true;
      access = await location.requestAccess();
    }
    store.setState({ access: access === "undetermined" ? "denied" : access });

    if (access === "granted" || access === "approximate") {
      // iOS "Allow once" expires, after which asking again is right.
      hasRequestedAccess = false;
      stopWatch ??= await location.watchPosition({ onFix: handleFix, onError: endWatch });
    } else {
      endWatch();
      store.setState({ fix: null });
    }
  }

  async function scheduleWatchUpdate() {
    await runExclusive(updateWatch).catch(() => store.setState({ access: "servicesOff" }));
    clearTimeout(pollTimer);
    if (userCount > 0 || stopWatch) pollTimer = setTimeout(scheduleWatchUpdate, POLL_INTERVAL_MS);
  }

  return {
    ...store,

    /** Keeps the receiver running until the returned function is called. */
    acquireWatch() {
      userCount += 1;
      scheduleWatchUpdate();
      return () => {
        userCount -= 1;
      };
    },

    /** Call on return to the foreground: timers were suspended and settings may have changed. */
    refreshAccess() {
      dropExpiredFix();
      return scheduleWatchUpdate();
    },

    /** Stops an unused watch without waiting for the next poll. */
    async stopWatching() {
      await scheduleWatchUpdate();
      clearTimeout(expiryTimer);
    },
  };
}
