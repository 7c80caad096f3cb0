import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useAppStores, useLocation } from "../../stores/hooks.js";

/**
 * Returns `[position, refreshPosition]` for sorting by distance. The position is taken at the first
 * fix, when the screen gains focus and on `refreshPosition()`, so that rows do not reorder under
 * the user's finger.
 */
export function useSortPosition() {
  const { location } = useAppStores();
  const [position, setPosition] = useState(null);
  const firstFix = useLocation(({ fix }) => (position ? null : fix));
  if (firstFix) setPosition(firstFix);

  const refreshPosition = useCallback(
    () => setPosition((current) => location.getState().fix ?? current),
    [location],
  );
  useFocusEffect(refreshPosition);
  return [position ?? firstFix, refreshPosition];
}
