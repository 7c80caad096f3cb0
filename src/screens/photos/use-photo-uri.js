import { useCallback, useEffect } from "react";

import { useWorkspace } from "../../stores/hooks.js";
import { useAsyncValue } from "../shared/use-async-value.js";

/**
 * Finds or downloads a photo's file. `uri` is absent while loading and if it is not on the phone.
 *
 * @param {object} photo
 * @param {"full" | "thumbnail"} size
 */
export function usePhotoUri({ id, localUri, thumbnailUri, remoteKey }, size) {
  const { photoCache, syncStore, services } = useWorkspace();
  const { value, error, isLoading, reloadValue } = useAsyncValue(
    useCallback(async () => {
      const path = await photoCache.fetchPath({ id, localUri, thumbnailUri, remoteKey }, size);
      return path && services.files.getUri(path);
    }, [photoCache, services, id, localUri, thumbnailUri, remoteKey, size]),
  );

  // A failed download is tried again after the next successful sync.
  useEffect(() => {
    if (!error) return undefined;
    return syncStore.subscribe(
      (state, previous) => state.lastSyncAt !== previous.lastSyncAt && reloadValue(),
    );
  }, [syncStore, error, reloadValue]);

  return { uri: value, isLoading };
}
