import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { findLatestAsset } from "../../../domain/asset-queries.js";
import { toCoordinates, toWorldPoint } from "../../../domain/mercator.js";
import { hasGpsFix, roundPosition } from "../../../domain/position.js";
import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, radius, spacing } from "../../components/theme.js";
import { useNowMs, useProject, useWorkspace } from "../../stores/hooks.js";
import { FIELD_ZOOM, fromScreenPoint, panCamera, WORLD_CAMERA } from "./camera.js";
import { DraggablePin } from "./DraggablePin.jsx";
import { MapMarker } from "./MapMarker.jsx";
import { MapSurface } from "./MapSurface.jsx";
import { ScaleBar } from "./ScaleBar.jsx";
import { useMap } from "./use-map.js";
import { useMarkers } from "./use-markers.js";
import { ZoomButtons } from "./ZoomButtons.jsx";

const HEIGHT = 210;
const NEIGHBOUR_OFFSET = 70;
const MIN_PLACEMENT_ZOOM = 12;
const COARSE_DROP_ZOOM_STEP = 3;

// Without a position, the pin starts beside the asset that was added last.
function getStartCamera(position, latestAsset) {
  if (position) return { ...toWorldPoint(position), zoom: FIELD_ZOOM };
  return latestAsset
    ? panCamera({ ...toWorldPoint(latestAsset), zoom: FIELD_ZOOM }, -NEIGHBOUR_OFFSET, 0)
    : WORLD_CAMERA;
}

/**
 * A small map on which the user drags a pin, or presses and holds, to set `position`. The project's
 * assets are shown dimmed, except `assetId`, which the pin stands for.
 */
export function PositionPicker({ position, assetId, pinType, pinLabel, onChange }) {
  const { user } = useWorkspace();
  const assetTable = useProject().assets;
  const nowMs = useNowMs();
  const assets = useMemo(
    () => assetTable.list().filter((asset) => asset.status === "active" && asset.id !== assetId),
    [assetTable, assetId],
  );
  const [startCamera] = useState(() => getStartCamera(position, findLatestAsset(assets, user.id)));
  const map = useMap({ getInitialCamera: () => startCamera, estimatedHeight: HEIGHT });
  const { viewport, liveCamera, moveToCamera } = map;
  const markers = useMarkers({ assets, viewport, nowMs });
  const [isPanned, setIsPanned] = useState(false);

  const { x, y } = position ? toWorldPoint(position) : startCamera;

  const isCentredOnPin = Boolean(position) && hasGpsFix(position) && !isPanned;

  useEffect(() => {
    if (!isCentredOnPin) return;
    const { zoom } = liveCamera.get();
    moveToCamera({ x, y, zoom: zoom === WORLD_CAMERA.zoom ? FIELD_ZOOM : zoom });
  }, [isCentredOnPin, liveCamera, moveToCamera, x, y]);

  function handleDrop(point) {
    setIsPanned(false);
    const { zoom } = liveCamera.get();
    const droppedPosition = roundPosition(toCoordinates(point));
    // A drop from far out is kilometres wide. It zooms in there, and is not yet a first position.
    const isCoarse = zoom < MIN_PLACEMENT_ZOOM;
    if (isCoarse)
      moveToCamera({ ...toWorldPoint(droppedPosition), zoom: zoom + COARSE_DROP_ZOOM_STEP });
    if (position || !isCoarse) onChange(droppedPosition);
  }

  return (
    <View style={styles.picker}>
      <MapSurface
        map={map}
        onLongPress={(point) => handleDrop(fromScreenPoint(point, liveCamera.get(), viewport.size))}
        onDoubleTap={(point) => map.changeZoom(1, point)}
        onDragStart={() => setIsPanned(true)}
      >
        {markers.map((marker) => (
          <MapMarker key={marker.assetIds[0]} marker={marker} nowMs={nowMs} isDimmed />
        ))}
      </MapSurface>
      <View style={styles.controls}>
        <ScaleBar camera={viewport.camera} />
        <View style={styles.buttons}>
          <ZoomButtons onZoom={map.changeZoom} />
          <Text variant="small" style={styles.hint}>
            {viewport.camera.zoom < MIN_PLACEMENT_ZOOM
              ? "Drag the pin to zoom in there"
              : "Drag the pin to place it"}
          </Text>
        </View>
      </View>
      <DraggablePin
        map={map}
        point={position ? { x, y } : viewport.camera}
        type={pinType}
        label={pinLabel}
        onDrop={handleDrop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    height: HEIGHT,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  controls: {
    position: "absolute",
    inset: spacing.sm,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  buttons: { alignItems: "flex-end", gap: spacing.sm, pointerEvents: "box-none" },
  hint: {
    ...commonStyles.raised,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
});
