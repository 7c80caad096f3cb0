import { useMemo, useState } from "react";

import { useProject } from "../../stores/hooks.js";
import { createIndexCache } from "./cluster-index.js";
import { collectOverdueIds, listMarkers } from "./markers.js";

/** Returns the markers of `assets` in a viewport. */
export function useMarkers({ assets, viewport, nowMs }) {
  const assetTable = useProject().assets;
  const [getIndex] = useState(createIndexCache);
  const index = useMemo(() => getIndex(assets), [getIndex, assets]);
  const overdueIds = useMemo(() => collectOverdueIds(assets, nowMs), [assets, nowMs]);
  return useMemo(
    () => listMarkers({ index, viewport, getAsset: assetTable.get, overdueIds }),
    [index, viewport, assetTable, overdueIds],
  );
}
