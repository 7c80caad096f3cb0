import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text.jsx";
import { colors, spacing } from "../../components/theme.js";
import { formatDistance } from "../shared/format.js";
import { getScale } from "./camera.js";

/** A bar of a round distance at the centre of the map. */
export function ScaleBar({ camera }) {
  const { metres, width } = getScale(camera);

  return (
    <View accessible aria-label={`Map scale: ${formatDistance(metres)}`} style={styles.container}>
      <Text variant="small" color={colors.text} style={styles.label}>
        {formatDistance(metres)}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  label: { marginLeft: spacing.xs },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});
