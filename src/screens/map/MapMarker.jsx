import { useMemo } from "react";
import { View } from "react-native";

import { getAssetColor } from "../../components/AssetIcon.jsx";
import { getCheckStatus } from "../assets/check-status.js";
import { ASSET_TYPE_LABELS } from "../shared/labels.js";
import { ClusterShape } from "./ClusterShape.jsx";
import { CLUSTER_SIZE, PIN_SIZE } from "./markers.js";
import { PinShape } from "./PinShape.jsx";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];
const DIMMED_OPACITY = 0.45;

function getBadge({ isOverdue, isCheckedToday }) {
  if (isOverdue) return "overdue";
  return isCheckedToday ? "checked" : null;
}

/**
 * A result of `listMarkers`. The map's tap gesture handles touches, and `onPress` is for screen
 * readers. Without it, the marker is only a backdrop.
 */
export function MapMarker({ marker, nowMs, isDimmed = false, onPress }) {
  const { x, y, asset, assetIds, overdueCount, hasLabel } = marker;
  const status = useMemo(() => asset && getCheckStatus(asset, nowMs), [asset, nowMs]);
  // A cluster is drawn above the pins, so that its count stays readable.
  const placement = asset
    ? { left: x - PIN_SIZE.width / 2, top: y - PIN_SIZE.height }
    : { left: x - CLUSTER_SIZE / 2, top: y - CLUSTER_SIZE / 2, zIndex: 1 };

  return (
    <View
      accessible
      role="button"
      aria-hidden={!onPress}
      aria-label={
        asset
          ? `${asset.code}, ${ASSET_TYPE_LABELS[asset.type]} pin, ${status.text}`
          : `Cluster of ${assetIds.length} assets, ${overdueCount} overdue`
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onPress}
      // On iOS a double tap sends this event, and not the "activate" action.
      onAccessibilityTap={onPress}
      style={[placement, { position: "absolute", opacity: isDimmed ? DIMMED_OPACITY : 1 }]}
    >
      {asset ? (
        <PinShape
          type={asset.type}
          color={getAssetColor(asset, status.isOverdue)}
          badge={getBadge(status)}
          label={hasLabel && asset.code}
        />
      ) : (
        <ClusterShape count={assetIds.length} overdueCount={overdueCount} />
      )}
    </View>
  );
}
