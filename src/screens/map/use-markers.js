import { useMemo, useState } from "react";

import { isOverdue } from "../../../domain/overdue.js";
import { useProject } from "../../stores/hooks.js";
import { createClusterIndex } from "./cluster-index.js";
import { listMarkers } from "./markers.js";

function createIndexCache() {
  let index = null;
  return function getIndex(assets) {
    if (!index?.isValidFor(assets)) index = createClusterIndex(assets);
    return index;
  };
}

/** Returns the markers of `assets` in a viewport. It clusters again only when one is added, removed or moved. */
export function useMarkers({ assets, viewport, nowMs }) {
  const assetTable = useProject().assets;
  const [getIndex] = useState(createIndexCache);
  const index = useMemo(() => getIndex(assets), [getIndex, assets]);
  const overdueIds = useMemo(
    () => new Set(assets.filter((asset) => isOverdue(asset, nowMs)).map((asset) => asset.id)),
    [assets, nowMs],
  );
  return useMemo(
    () => listMarkers({ index, viewport, getAsset: assetTable.get, overdueIds }),
    [index, viewport, assetTable, overdueIds],
  );
}
