import { StyleSheet, View } from "react-native";

import { colors, radius, tones } from "./theme.js";

/** A horizontal bar filled to `ratio`, from 0 to 1. */
export function ProgressBar({ ratio, label }) {
  const percentage = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      {ratio > 0 && <View style={[styles.fill, { width: `${percentage}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    height: 10,
    borderRadius: radius.round,
    backgroundColor: tones.grey.background,
  },
  fill: { height: 10, minWidth: 10, borderRadius: radius.round, backgroundColor: colors.primary },
});
