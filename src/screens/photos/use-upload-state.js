import Clock from "lucide-react-native/icons/clock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useStore } from "zustand";

import { colors } from "../../components/theme.js";
import { useWorkspace } from "../../stores/hooks.js";

const UPLOAD_STATES = {
  pending: {
    icon: CloudUpload,
    badgeColor: colors.text,
    text: "Saved on this phone, waiting to upload",
  },
  uploading: { icon: RefreshCw, badgeColor: colors.position, text: "Uploading…" },
  failed: {
    icon: TriangleAlert,
    badgeColor: colors.overdue,
    text: "Upload failed. See Sync to retry.",
  },
  awaited: { icon: Clock, text: "Still to come from the phone that took it" },
  done: { icon: CloudCheck, text: "Uploaded" },
};

/** Returns the `{ icon, text, badgeColor }` that describe the upload state of a saved photo. */
export function useUploadState(photo) {
  const isUploading = useStore(
    useWorkspace().syncStore,
    (state) => state.uploadingPhotoId === photo.id,
  );
  if (photo.isAwaited) return UPLOAD_STATES.awaited;
  return UPLOAD_STATES[isUploading ? "uploading" : (photo.uploadState ?? "done")];
}
