import { StyleSheet, View } from "react-native";

import { getWorldLengthM, toWorldPoint } from "../../../domain/mercator.js";
import { colors, commonStyles } from "../../components/theme.js";
import { useLocation } from "../../stores/hooks.js";
import { getWorldSize, toScreenPoint } from "./camera.js";

const DOT_RADIUS = 10;
const MAX_ACCURACY_RADIUS = 1000;

function getCircleStyle({ x, y }, radius) {
  return {
    position: "absolute",
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    pointerEvents: "none",
    zIndex: 2,
  };
}

/** The user's position and its accuracy. It alone renders again when a fix arrives. */
export function PositionDot({ viewport: { camera, size } }) {
  const fix = useLocation((state) => state.fix);
  if (!fix) return null;

  const point = toScreenPoint(toWorldPoint(fix), camera, size);
  if (Math.hypot(point.x, point.y) > 3 * MAX_ACCURACY_RADIUS) return null;
  const accuracyRadius = (fix.accuracyM / getWorldLengthM(fix.lat)) * getWorldSize(camera.zoom);
  return (
    <>
      <View
        style={[
          getCircleStyle(point, Math.min(accuracyRadius, MAX_ACCURACY_RADIUS)),
          styles.accuracy,
        ]}
      />
      <View
        accessible
        role="img"
        aria-label="Your position"
        style={[getCircleStyle(point, DOT_RADIUS), styles.dot]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  accuracy: { backgroundColor: colors.position, opacity: 0.18 },
  dot: {
    ...commonStyles.raised,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.position,
  },
});
