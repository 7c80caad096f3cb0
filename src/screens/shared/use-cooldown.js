import { useRef, useState } from "react";

// Longer than the gap between the two taps of a double tap.
const COOLDOWN_MS = 700;

/**
 * Returns `[isBlocked, runGuarded]`. `runGuarded(action)` ignores calls during and just after an
 * action.
 */
export function useCooldown() {
  const [isBlocked, setIsBlocked] = useState(false);
  const isBlockedRef = useRef(false);

  function updateBlocked(value) {
    isBlockedRef.current = value;
    setIsBlocked(value);
  }

  async function runGuarded(action) {
    if (isBlockedRef.current) return;
    updateBlocked(true);
    try {
      await action();
    } finally {
      setTimeout(() => updateBlocked(false), COOLDOWN_MS);
    }
  }

  return [isBlocked, runGuarded];
}
