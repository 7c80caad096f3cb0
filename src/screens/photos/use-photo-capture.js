import { useEffect, useState } from "react";

import { useWorkspace } from "../../stores/hooks.js";
import { useAsyncValue } from "../shared/use-async-value.js";
import { useSubmit } from "../shared/use-submit.js";

const LOW_STORAGE_BYTES = 200_000_000;

/**
 * Adds photos to the draft at `path`. `lowFreeBytes` is set when the camera was not opened because
 * storage is low; `openPicker("camera")` opens it regardless.
 */
export function usePhotoCapture({ path, limit }) {
  const { drafts, services } = useWorkspace();
  const { value: permissions = {}, reloadValue: reloadPermissions } = useAsyncValue(
    services.camera.getPermissions,
  );
  const [lowFreeBytes, setLowFreeBytes] = useState(null);

  useEffect(() => services.appState.subscribe(reloadPermissions), [services, reloadPermissions]);

  const picking = useSubmit(async (source, { checksStorage = false } = {}) => {
    const freeBytes = checksStorage ? await services.files.getFreeBytes() : Infinity;
    if (freeBytes < LOW_STORAGE_BYTES) return setLowFreeBytes(freeBytes);
    setLowFreeBytes(null);
    await drafts.addPhotos(path, { source, limit }).finally(reloadPermissions);
  });

  return {
    deniedSources: ["camera", "library"].filter((source) => permissions[source] === "denied"),
    errorMessage: picking.errorMessage,
    lowFreeBytes,
    openPicker: picking.submit,
  };
}
