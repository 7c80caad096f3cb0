import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Text } from "./Text.jsx";
import { colors, spacing } from "./theme.js";

/** A spinner that says what it is waiting for. */
export function LoadingState({ message }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator color={colors.primary} />
      <Text variant="caption" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.md, padding: spacing.xl },
});
