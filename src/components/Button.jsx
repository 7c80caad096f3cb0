import { ActivityIndicator, StyleSheet } from "react-native";

import { Text } from "./Text.jsx";
import { colors, commonStyles, radius, sizes, spacing, tones } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

const VARIANTS = {
  primary: {
    color: colors.inverseText,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  outline: { color: colors.primary, backgroundColor: colors.surface, borderColor: colors.primary },
  danger: {
    color: colors.inverseText,
    backgroundColor: tones.red.text,
    borderColor: tones.red.text,
  },
  dangerOutline: {
    color: tones.red.text,
    backgroundColor: colors.surface,
    borderColor: tones.red.text,
  },
  text: {
    color: colors.primary,
    borderColor: "transparent",
    paddingHorizontal: spacing.sm,
    minHeight: sizes.touchTarget,
  },
};

/** A labelled action. While `isBusy`, it shows a spinner and ignores presses. */
export function Button({
  label,
  icon: Icon,
  variant = "primary",
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const { color, ...variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, variantStyle, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {Icon && !isBusy && <Icon size={22} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered style={commonStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...commonStyles.row,
    justifyContent: "center",
    minHeight: sizes.mainAction,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 1.5,
  },
});
