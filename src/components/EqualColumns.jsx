import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { commonStyles, spacing } from "./theme.js";

/** Lays its children out side by side in equal widths. */
export function EqualColumns({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={commonStyles.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: spacing.sm } });
