import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useAppStores } from "../../stores/hooks.js";

/** Keeps the GPS receiver running while the screen is focused. Returns a getter of the fix. */
export function useLocationWatch() {
  const { location } = useAppStores();
  useFocusEffect(location.acquireWatch);
  return useCallback(() => location.getState().fix, [location]);
}
