import { useCallback, useEffect, useState } from "react";

/**
 * Calls `loadValue` when its identity changes, and again on `reloadValue()`.
 *
 * @param {() => Promise<unknown>} loadValue Memoized by the caller.
 * @returns {{ value: unknown, error: Error | undefined, isLoading: boolean, reloadValue: Function
 * }}
 */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState({});
  const [reloadCount, setReloadCount] = useState(0);
  const reloadValue = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    function storeResult(fields) {
      if (isCurrent) setResult({ ...fields, loadValue, reloadCount });
    }
    loadValue().then(
      (value) => storeResult({ value }),
      (error) => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  // A recycled list row must not show the value that it loaded for its previous item.
  const { value, error, reloadCount: loadedCount } = result.loadValue === loadValue ? result : {};
  return { value, error, isLoading: loadedCount !== reloadCount, reloadValue };
}
