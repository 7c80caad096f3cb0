import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Scan from "lucide-react-native/icons/scan";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../components/IconButton.jsx";
import { colors, sizes, spacing } from "../../components/theme.js";
import { useLocation } from "../../stores/hooks.js";
import { GpsIndicator } from "../location/GpsIndicator.jsx";
import { ScaleBar } from "./ScaleBar.jsx";
import { ZoomButtons } from "./ZoomButtons.jsx";

// A shorter map has no room for a column of four buttons, so they form a square.
const MIN_COLUMN_HEIGHT = 460;

/** The controls that float over a map. `children` go at the top, and the actions at the bottom. */
export function MapControls({
  viewport,
  isFollowing,
  onFollow,
  onFit,
  onZoom,
  mainAction,
  secondaryAction,
  children,
}) {
  const hasFix = useLocation((state) => state.fix !== null);
  return (
    <View style={styles.overlay}>
      <View style={styles.group}>{children}</View>
      <View style={styles.group}>
        <View style={[styles.row, { alignItems: "flex-end" }]}>
          <View style={styles.group}>
            {secondaryAction}
            <ScaleBar camera={viewport.camera} />
          </View>
          <View
            style={[
              styles.group,
              viewport.size.height < MIN_COLUMN_HEIGHT && styles.compactButtons,
            ]}
          >
            <ZoomButtons onZoom={onZoom} />
            <IconButton isRaised icon={Scan} label="Show all assets" onPress={onFit} />
            <IconButton
              isRaised
              role="checkbox"
              aria-checked={isFollowing}
              icon={isFollowing ? LocateFixed : Locate}
              color={isFollowing ? colors.position : colors.text}
              label="Follow my position"
              disabled={!hasFix && !isFollowing}
              onPress={onFollow}
            />
          </View>
        </View>
        <View style={styles.row}>
          <GpsIndicator />
          {mainAction}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: "box-none",
  },
  group: { gap: spacing.sm, pointerEvents: "box-none" },
  compactButtons: {
    flexDirection: "row",
    flexWrap: "wrap",
    width: 2 * sizes.touchTarget + spacing.sm,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
