import { useMemo } from "react";

import { useNowMs, useProject } from "../../stores/hooks.js";
import { useLocationWatch } from "../location/use-location-watch.js";
import { AssetMap } from "../map/AssetMap.jsx";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { withRecord } from "../shared/with-record.jsx";

function AssetOnMap({ asset }) {
  const assetTable = useProject().assets;
  const nowMs = useNowMs();
  const assets = useMemo(
    () => assetTable.list().filter(({ id, status }) => status === "active" || id === asset.id),
    [assetTable, asset.id],
  );
  const fittedAssets = useMemo(() => [asset], [asset]);
  useLocationWatch();

  return (
    <Screen title={`Map • ${asset.code}`} isScrollable={false}>
      <AssetMap
        assets={assets}
        fittedAssets={fittedAssets}
        highlightedIds={new Set([asset.id])}
        nowMs={nowMs}
      />
    </Screen>
  );
}

/** One asset on the map, among its dimmed neighbours. */
export const AssetOnMapScreen = withFocusedProject(withRecord("asset", AssetOnMap));
