import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import { useCallback, useEffect, useState } from "react";

import { OFFLINE_MARGIN_M } from "../../../domain/tiles.js";
import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { LoadingState } from "../../components/LoadingState.jsx";
import { ProgressBar } from "../../components/ProgressBar.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { usePreference, useProject, useWorkspace } from "../../stores/hooks.js";
import {
  getOfflineMapKey,
  planOfflineMap,
  removeOfflineMap,
  saveOfflineMap,
} from "../../stores/offline-map-actions.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { formatBytes } from "../shared/format.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useAsyncValue } from "../shared/use-async-value.js";
import { useSubmit } from "../shared/use-submit.js";

function DownloadControls({ projectId, label, onEnd }) {
  const workspace = useWorkspace();
  const {
    value: plan,
    isLoading,
    reloadValue,
  } = useAsyncValue(
    useCallback(() => planOfflineMap(workspace, projectId), [workspace, projectId]),
  );
  const [abortController, setAbortController] = useState(null);
  const [progress, setProgress] = useState(0);
  const download = useSubmit(() => {
    const controller = new AbortController();
    setAbortController(controller);
    return saveOfflineMap(workspace, {
      projectId,
      tiles: plan.tiles,
      signal: controller.signal,
      onProgress: setProgress,
    }).finally(onEnd);
  });

  useEffect(() => () => abortController?.abort(), [abortController]);

  if (isLoading) return <LoadingState message="Working out the size…" />;
  if (!plan)
    return (
      <Banner
        tone="grey"
        icon={CloudOff}
        message="Saving the map needs a connection."
        actionLabel="Try again"
        onAction={reloadValue}
      />
    );
  if (!plan.isAvailable)
    return (
      <Text>
        Your organisation has not added detailed maps to its server. Your pins, position and the
        grid already work with no signal.
      </Text>
    );
  if (plan.tiles.length === 0)
    return <Text>Add an asset first. The saved map covers the area around your assets.</Text>;
  if (download.isSubmitting) {
    return (
      <>
        <ProgressBar label="Map download" ratio={progress} />
        <Text variant="caption">{`${Math.round(progress * 100)}% saved. Keep this open until it finishes.`}</Text>
        <Button label="Cancel download" variant="outline" onPress={() => abortController.abort()} />
      </>
    );
  }
  return (
    <>
      <Text>{`Saves the map within ${OFFLINE_MARGIN_M} m of every asset. About ${formatBytes(plan.estimatedByteCount)}.`}</Text>
      <SubmitButton submission={download} label={label} icon={Download} />
    </>
  );
}

/** Downloads or deletes the detailed map around the project's assets. */
export function OfflineMapSheet({ onClose }) {
  const workspace = useWorkspace();
  const projectId = useProject().id;
  const [isComplete] = usePreference(getOfflineMapKey(projectId), false);
  const { value: savedByteCount, reloadValue: reloadSavedSize } = useAsyncValue(
    useCallback(() => workspace.tileCache.getSavedByteCount(projectId), [workspace, projectId]),
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const isSaved = savedByteCount > 0;

  return (
    <Sheet title="Save map for offline" onClose={onClose}>
      {isSaved && isComplete && (
        <Banner
          tone="green"
          icon={CircleCheck}
          message={`Map saved on this phone • ${formatBytes(savedByteCount)}`}
        />
      )}
      {isSaved && !isComplete && <Banner message="Only part of the map is saved." />}
      {savedByteCount === 0 && isComplete && (
        <Banner message="The server has no detailed map of this area." />
      )}
      <DownloadControls
        projectId={projectId}
        label={isSaved && isComplete ? "Add new areas" : "Download map"}
        onEnd={reloadSavedSize}
      />
      {isSaved && (
        <Button
          label="Delete saved map"
          variant="dangerOutline"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <ConfirmSheet
          title="Delete the saved map?"
          message="You will need signal to download it again."
          confirmLabel="Delete map"
          onConfirm={() => removeOfflineMap(workspace, projectId).then(reloadSavedSize)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
