import { useIsFocused } from "expo-router";
import { useState } from "react";

/**
 * Returns `value` as it was when the screen was last focused. Screens stay mounted under the one
 * in use, and a save must not wait for a hidden map or report to compute again.
 */
export function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
