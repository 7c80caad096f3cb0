import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, radius, sizes } from "../../components/theme.js";
import { useLocation } from "../../stores/hooks.js";
import { formatAccuracy } from "../shared/format.js";
import { FixDot } from "./FixDot.jsx";

function getGpsText({ access, fix }) {
  if (fix) return `GPS ${formatAccuracy(fix.accuracyM)}`;
  return access === "denied" || access === "servicesOff" ? "GPS off" : "No GPS fix";
}

/** The current GPS accuracy, floating over the map. */
export function GpsIndicator() {
  const location = useLocation();
  return (
    <View style={styles.indicator}>
      <FixDot fix={location.fix} />
      <Text variant="label" color={colors.text} maxFontSizeMultiplier={1.2}>
        {getGpsText(location)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    ...commonStyles.row,
    ...commonStyles.raised,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
