import { useState } from "react";
import { View } from "react-native";

import { toCoordinates, toWorldPoint } from "../../../domain/mercator.js";
import { roundPosition } from "../../../domain/position.js";
import { commonStyles } from "../../components/theme.js";
import { useProject } from "../../stores/hooks.js";
import { getAssetPath } from "../paths.js";
import { openPath } from "../shared/navigation.js";
import { AssetChooser } from "./AssetChooser.jsx";
import { fromScreenPoint, toScreenPoint } from "./camera.js";
import { getExpansionCamera } from "./cluster-index.js";
import { EventPin } from "./EventPin.jsx";
import { MapControls } from "./MapControls.jsx";
import { MapMarker } from "./MapMarker.jsx";
import { MapSurface } from "./MapSurface.jsx";
import { findMarkerAt } from "./markers.js";
import { useAssetCamera } from "./use-asset-camera.js";
import { useMarkers } from "./use-markers.js";

function openAsset(asset) {
  openPath(getAssetPath(asset));
}

/**
 * The map of `assets` with its controls. Other props go to `MapControls`.
 *
 * @param {object} props
 * @param {object[]} [props.fittedPositions] The positions that the map opens on.
 * @param {object} [props.event] An event whose position gets a pin of its own.
 * @param {Set<string>} [props.highlightedIds] If given, every other asset is dimmed.
 * @param {(position: object) => void} [props.onLongPress]
 */
export function AssetMap({
  assets,
  fittedPositions = assets,
  highlightedIds,
  viewKey,
  nowMs,
  onAssetPress = openAsset,
  onLongPress,
  event,
  ...controlProps
}) {
  const getAsset = useProject().assets.get;
  const { map, mode, setMode } = useAssetCamera({ fittedPositions, viewKey });
  const { viewport } = map;
  const markers = useMarkers({ assets, viewport, nowMs });
  const [chooserAssets, setChooserAssets] = useState(null);

  function getTouchedWorldPoint(point) {
    return fromScreenPoint(point, map.liveCamera.get(), viewport.size);
  }

  function findTouchedMarker(point) {
    return findMarkerAt(
      markers,
      toScreenPoint(getTouchedWorldPoint(point), viewport.camera, viewport.size),
    );
  }

  function handleMarkerPress({ asset, assetIds }) {
    if (asset) return onAssetPress(asset);

    const clusterAssets = assetIds.map(getAsset);
    const camera = getExpansionCamera(clusterAssets.map(toWorldPoint), viewport);
    if (!camera) return setChooserAssets(clusterAssets);
    setMode("free");
    return map.moveToCamera(camera);
  }

  function handleTap(point) {
    const marker = findTouchedMarker(point);
    if (marker) handleMarkerPress(marker);
  }

  function handleZoom(zoomChange, focus) {
    if (mode === "fit" || focus) setMode("free");
    map.changeZoom(zoomChange, focus);
  }

  return (
    <View style={commonStyles.fill}>
      <MapSurface
        map={map}
        onTap={handleTap}
        onDoubleTap={(point) => handleZoom(1, point)}
        onLongPress={
          onLongPress &&
          ((point) => onLongPress(roundPosition(toCoordinates(getTouchedWorldPoint(point)))))
        }
        onDragStart={() => setMode("free")}
      >
        {markers.map((marker) => (
          <MapMarker
            key={marker.assetIds[0]}
            marker={marker}
            nowMs={nowMs}
            isDimmed={highlightedIds && !marker.assetIds.some((id) => highlightedIds.has(id))}
            onPress={() => handleMarkerPress(marker)}
          />
        ))}
        {event && <EventPin event={event} viewport={viewport} />}
      </MapSurface>
      <MapControls
        viewport={viewport}
        isFollowing={mode === "follow"}

        onFollow={() => setMode(mode === "follow" ? "free" : "follow")}
        onFit={() => setMode("fit")}
        onZoom={handleZoom}
        {...controlProps}
      />
      {chooserAssets && (
        <AssetChooser
          assets={chooserAssets}
          nowMs={nowMs}
          onSelect={onAssetPress}
          onClose={() => setChooserAssets(null)}
        />
      )}
    </View>
  );
}
