import { useIsFocused, useNavigation } from "expo-router";
import { useCallback, useEffect, useMemo } from "react";

import { getAssignmentProgress } from "../../../domain/assignments.js";
import { getRun, RUN_KEY, selectCurrentAsset } from "../../stores/assignment-run.js";
import { useAppStores, usePreference, useProject, useWorkspace } from "../../stores/hooks.js";

/** Returns the `progress`, current `asset` and `order` of the run of an assignment, and its actions. */
export function useAssignmentRun(assignment, nowMs) {
  const { preferences } = useWorkspace();
  const { location } = useAppStores();
  const { assets } = useProject();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [storedRun, storeRun] = usePreference(RUN_KEY, null);
  const run = useMemo(() => getRun(storedRun, assignment, nowMs), [storedRun, assignment, nowMs]);
  const progress = useMemo(() => getAssignmentProgress(assignment, assets), [assignment, assets]);
  // Without a fix, the user is taken to be at the asset that was just checked.
  const position = location.getState().fix ?? assets.get(run.currentAssetId);
  const asset = selectCurrentAsset({ run, remainingAssets: progress.remainingAssets, position });
  const currentAssetId = asset?.id ?? null;

  useEffect(() => {
    const isStored = run.isOpen && run.currentAssetId === currentAssetId;
    if (!isStored && isFocused) storeRun({ ...run, currentAssetId, isOpen: true });
  }, [run, currentAssetId, isFocused, storeRun]);

  // It reads the store, because "Undo" on a toast calls a function from an earlier render.
  const updateRun = useCallback(
    (fields) => storeRun({ ...preferences.getState()[RUN_KEY], ...fields }),
    [preferences, storeRun],
  );

  useEffect(
    () => navigation.addListener("beforeRemove", () => updateRun({ isOpen: false })),
    [navigation, updateRun],
  );

  return {
    progress,
    asset,
    order: run.order,
    setOrder: (order) => updateRun({ order, currentAssetId: null }),
    skipAsset: () => updateRun({ skippedIds: [...run.skippedIds, asset.id] }),
    returnToAsset: ({ id }) => updateRun({ currentAssetId: id }),
    revisitSkipped: () => updateRun({ skippedIds: [] }),
  };
}
