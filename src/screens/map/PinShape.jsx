import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { ASSET_TYPE_ICONS } from "../../components/AssetIcon.jsx";
import { Text } from "../../components/Text.jsx";
import { colors, spacing } from "../../components/theme.js";
import { LABEL_SIZE, PIN_SIZE } from "./markers.js";

const PIN_PATH = "M18 45C13 37 1.5 29 1.5 18a16.5 16.5 0 0 1 33 0C34.5 29 23 37 18 45Z";
const BADGE_OVERHANG = 8;

const BADGES = {
  overdue: { fill: colors.surface, stroke: colors.overdue, path: "M33 0v5M33 8v.1" },
  checked: { fill: colors.goodFix, stroke: colors.surface, path: "M29 4l3 3 5-6" },
};

/** The drawing of a pin. `badge` is "overdue", "checked" or null, and `label` is shown below it. */
export const PinShape = memo(function PinShape({ type, color, badge, label }) {
  const Icon = ASSET_TYPE_ICONS[type];
  const { fill, stroke, path } = BADGES[badge] ?? {};
  const width = PIN_SIZE.width + BADGE_OVERHANG;
  const height = PIN_SIZE.height + BADGE_OVERHANG;

  return (
    <View style={PIN_SIZE}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 ${-BADGE_OVERHANG} ${width} ${height}`}
        style={styles.shape}
      >
        <Path
          testID="pin-shape"
          d={PIN_PATH}
          fill={color}
          stroke={colors.surface}
          strokeWidth={2}
        />
        {path && <Circle cx={33} cy={4} r={8.5} fill={fill} stroke={stroke} strokeWidth={1.5} />}
        {path && (
          <Path
            d={path}
            fill="none"
            stroke={stroke}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <View style={styles.icon}>
        <Icon size={18} color={colors.inverseText} />
      </View>
      {Boolean(label) && (
        <View style={styles.labelBox}>
          <Text
            variant="small"
            color={colors.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  shape: { position: "absolute", top: -BADGE_OVERHANG },
  icon: { position: "absolute", left: 9, top: 9 },
  labelBox: {
    position: "absolute",
    top: PIN_SIZE.height + 1,
    left: (PIN_SIZE.width - LABEL_SIZE.width) / 2,
    width: LABEL_SIZE.width,
    alignItems: "center",
    pointerEvents: "none",
  },
  label: {
    overflow: "hidden",
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.mapLabel,
  },
});
