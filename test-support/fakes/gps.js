import { createEmitter } from "./emitter.js";

export const DEFAULT_POSITION = { lat: -41.3, lng: 174.8, accuracyM: 6 };

/** Creates a GPS receiver. A new watch receives `position` at once, unless that is null. */
export function createFakeGps(clock) {
  const fixes = createEmitter();
  const headings = createEmitter();
  const state = { access: "granted", position: DEFAULT_POSITION, requestCount: 0 };

  function getFix() {
    return {
      accuracyM: DEFAULT_POSITION.accuracyM,
      timestampMs: clock.getNowMs(),
      ...state.position,
    };
  }

  return Object.assign(state, {
    getWatchCount: () => fixes.listeners.size,
    reportHeading: headings.emitValue,

    reportPosition(position) {
      state.position = position;
      fixes.emitValue(getFix());
    },

    service: {
      getAccess: async () => state.access,
      watchHeading: async (onHeading) => headings.subscribe(onHeading),

      async requestAccess() {
        state.requestCount += 1;
        return state.access;
      },

      async watchPosition({ onFix }) {
        if (state.position) onFix(getFix());
        return fixes.subscribe(onFix);
      },
    },
  });
}
