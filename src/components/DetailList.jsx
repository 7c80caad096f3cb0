import { StyleSheet, View } from "react-native";

import { RowGroup } from "./RowGroup.jsx";
import { Text } from "./Text.jsx";
import { colors, spacing } from "./theme.js";

/** A card of `[label, value]` rows. Rows without a value are left out. */
export function DetailList({ rows }) {
  return (
    <RowGroup>
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <Text color={colors.secondaryText} style={styles.label}>
              {label}
            </Text>
            <Text selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: 10 },
  label: { maxWidth: "45%" },
  value: { flex: 1, textAlign: "right" },
});
