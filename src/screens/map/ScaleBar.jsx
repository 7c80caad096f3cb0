import { StyleSheet, View } from "react-native";

import { getWorldLengthM, toCoordinates } from "../../../domain/mercator.js";
import { Text } from "../../components/Text.jsx";
import { colors, spacing } from "../../components/theme.js";
import { formatDistance } from "../shared/format.js";
import { getWorldSize } from "./camera.js";

const MAX_WIDTH = 110;

/** A bar of a round distance at the centre of the map. */
export function ScaleBar({ camera }) {
  const metresPerDp = getWorldLengthM(toCoordinates(camera).lat) / getWorldSize(camera.zoom);
  const maxMetres = MAX_WIDTH * metresPerDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMetres) ?? 1);

  return (
    <View accessible aria-label={`Map scale: ${formatDistance(metres)}`} style={styles.container}>
      <Text variant="small" color={colors.text} style={styles.label}>
        {formatDistance(metres)}
      </Text>
      <View style={[styles.bar, { width: metres / metresPerDp }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  label: { marginLeft: spacing.xs },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});
