import { StyleSheet, View } from "react-native";

import { Text } from "./Text.jsx";
import { commonStyles, radius, spacing, tones } from "./theme.js";

/** A short status word on a tinted pill. */
export function Badge({ label, tone = "grey" }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Text
        variant="label"
        color={tones[tone].text}
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** Content with a Badge at its right, or below it when both do not fit on one line. */
export function BadgeRow({ children, ...badgeProps }) {
  return (
    <View style={commonStyles.wrappingRow}>
      <View style={styles.rowContent}>{children}</View>
      <Badge {...badgeProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  rowContent: { ...commonStyles.row, flexGrow: 1, maxWidth: "100%" },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { fontSize: 13 },
});
