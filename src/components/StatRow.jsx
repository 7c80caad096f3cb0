import { StyleSheet, View } from "react-native";

import { Card } from "./Card.jsx";
import { Text } from "./Text.jsx";
import { spacing } from "./theme.js";

/** Headline figures side by side. Each of `stats` is `{ label, value, color }`. */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="figure" color={color}>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stat: { flexGrow: 1, minWidth: "30%", gap: 0, paddingVertical: spacing.md },
});
