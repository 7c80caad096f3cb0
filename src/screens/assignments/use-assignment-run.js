import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useMemo } from "react";

import { getAssignmentProgress } from "../../../domain/assignments.js";
import {
  getRun,
  passAsset,
  RUN_KEY,
  selectCurrentAsset,
  updateRun,
} from "../../stores/assignment-run.js";
import { useAppStores, usePreference, useProject, useWorkspace } from "../../stores/hooks.js";

/**
 * Returns the `progress`, current `asset` and `order` of the run of an assignment, and its actions.
 */
export function useAssignmentRun(assignment, nowMs) {
  const workspace = useWorkspace();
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

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => updateRun(workspace, () => ({ isOpen: false }))),
    [navigation, workspace],
  );

  return {
    progress,
    asset,
    order: run.order,
    setOrder: (order) => updateRun(workspace, () => ({ order, currentAssetId: null })),
    passAsset: (passedAsset = asset) => passAsset(workspace, passedAsset),
    returnToAsset: ({ id }) =>
      updateRun(workspace, ({ passedIds }) => ({
        currentAssetId: id,
        passedIds: passedIds.filter((passedId) => passedId !== id),
      })),
    revisitUnchecked: () => updateRun(workspace, () => ({ passedIds: [] })),
  };
}
