import { removeAssetPhoto } from "../../stores/asset-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";

/** Confirms the removal of an asset's saved photo. */
export function RemovePhotoSheet({ photo, onClose }) {
  const workspace = useWorkspace();
  return (
    <ConfirmSheet
      title="Remove this photo?"
      message={
        photo.remoteKey
          ? "It will be hidden for the whole team. The change log keeps a note of it."
          : "It hasn't uploaded yet, so it will be deleted for good."
      }
      confirmLabel="Remove photo"
      onConfirm={() => removeAssetPhoto(workspace, photo)}
      onClose={onClose}
    />
  );
}
