import { StyleSheet, View } from "react-native";

import { IconCircle } from "./IconCircle.jsx";
import { Text } from "./Text.jsx";
import { spacing } from "./theme.js";

/** Explains an empty list or a missing record. `children` offer the next step. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={72} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="caption" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  message: { fontSize: 16, lineHeight: 22 },
});
