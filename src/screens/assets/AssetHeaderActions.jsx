import { useState } from "react";

import { Button } from "../../components/Button.jsx";
import { updateAsset } from "../../stores/asset-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { getAssetPath } from "../paths.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { openPath } from "../shared/navigation.js";
import { useFeedback } from "../shared/use-feedback.js";

/** "Edit", and "Retire" or "Restore". */
export function AssetHeaderActions({ asset }) {
  const workspace = useWorkspace();
  const { showSuccess, showError } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);

  async function changeStatus(status, message) {
    await updateAsset(workspace, { projectId: asset.projectId, id: asset.id, fields: { status } });
    showSuccess(message);
  }

  return (
    <>
      <Button label="Edit" variant="text" onPress={() => openPath(getAssetPath(asset, "edit"))} />
      {asset.status === "active" ? (
        <Button label="Retire" variant="text" onPress={() => setIsConfirming(true)} />
      ) : (
        <Button
          label="Restore"
          variant="text"
          onPress={() => changeStatus("active", `${asset.code} restored`).catch(showError)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Retire ${asset.code}?`}
          message="It leaves the map and stops being due. Its history stays, and you can find it under the Status filter to restore it."
          confirmLabel="Retire it"
          onConfirm={() => changeStatus("retired", `${asset.code} retired`)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
