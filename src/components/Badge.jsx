import { StyleSheet, View } from "react-native";

import { Text } from "./Text.jsx";
import { radius, spacing, tones } from "./theme.js";

/** A short status word on a tinted pill. */
export function Badge({ label, tone = "grey" }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Text variant="label" color={tones[tone].text} isCentered style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "50%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { fontSize: 13 },
});
