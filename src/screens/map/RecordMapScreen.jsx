import { useMemo } from "react";

import { useNowMs, useProject } from "../../stores/hooks.js";
import { getEventTitle } from "../events/event-text.js";
import { useLocationWatch } from "../location/use-location-watch.js";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssetMap } from "./AssetMap.jsx";

function RecordMap({ asset, event }) {
  const assetTable = useProject().assets;
  const nowMs = useNowMs();
  const assetId = event ? event.assetId : asset.id;
  const assets = useMemo(
    () => assetTable.list().filter(({ id, status }) => status === "active" || id === assetId),
    [assetTable, assetId],
  );
  const fittedPositions = useMemo(
    () => [event, assetTable.get(assetId)].filter(Boolean),
    [event, assetTable, assetId],
  );
  useLocationWatch();

  return (
    <Screen title={event ? getEventTitle(event) : `Map • ${asset.code}`} isScrollable={false}>
      <AssetMap
        assets={assets}
        event={event}
        fittedPositions={fittedPositions}
        highlightedIds={new Set([assetId])}
        nowMs={nowMs}
      />
    </Screen>
  );
}

/** One asset on the map, among its dimmed neighbours. */
export const AssetMapScreen = withFocusedProject(withRecord("asset", RecordMap));

/** The position at which an event was recorded, beside its asset if it has one. */
export const EventMapScreen = withFocusedProject(withRecord("event", RecordMap));
