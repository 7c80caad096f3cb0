import { StyleSheet, View } from "react-native";

import { Text } from "./Text.jsx";
import { spacing } from "./theme.js";

/** Content under a small heading. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
