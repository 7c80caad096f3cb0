import { StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

/** A white panel. With `onPress` and `label`, the whole panel is a button. */
export function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
