import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";

import { ACCURACY_WARNING_M } from "../../../domain/position.js";
import { toTimestamp } from "../../../domain/time.js";
import { hasDraftContent } from "../../stores/draft-store.js";
import { useLocation, useWorkspace } from "../../stores/hooks.js";
import { useLocationWatch } from "../location/use-location-watch.js";

/**
 * Tracks the origin of the form at `path`: when and where it was filled in, as `{ occurredAt, fix
 * }`. A draft that is finished later, somewhere else, has that as its `resumedOrigin`.
 * `getOrigin()` returns it, or else the current time and fix.
 */
export function useDraftOrigin(path) {
  const { drafts, services } = useWorkspace();
  const getFix = useLocationWatch();
  const [resumedOrigin, setResumedOrigin] = useState(() =>
    hasDraftContent(drafts.getDraft(path)) ? drafts.getDraft(path).origin : null,
  );
  const hasDraft = useStore(drafts, (state) => path in state.drafts);
  const hasContent = useStore(drafts, (state) => hasDraftContent(state.drafts[path]));
  const isFixAccurate = useLocation(({ fix }) => fix && fix.accuracyM <= ACCURACY_WARNING_M);

  const getCurrentOrigin = useCallback(
    () => ({ occurredAt: toTimestamp(services.clock.getNowMs()), fix: getFix() }),
    [services, getFix],
  );

  // Stored with the first change, and again when the fix arrives or becomes accurate.
  useEffect(() => {
    const isFixLost = isFixAccurate === null && drafts.getDraft(path)?.origin?.fix && hasContent;
    if (hasDraft && !resumedOrigin && !isFixLost)
      drafts.describeDraft(path, { origin: getCurrentOrigin() });
  }, [drafts, path, hasDraft, hasContent, isFixAccurate, resumedOrigin, getCurrentOrigin]);

  return {
    resumedOrigin,
    getOrigin: () => resumedOrigin ?? getCurrentOrigin(),
    resetOrigin: () => setResumedOrigin(null),
  };
}
