import { StyleSheet } from "react-native";

import { Text } from "./Text.jsx";
import { colors, commonStyles, radius, sizes, spacing } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

/** A pill for a choice or a secondary action. `role` is "button", "radio" or "checkbox". */
export function Chip({
  label,
  accessibilityLabel = label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected = false,
  isRaised = false,
  role = "button",
  onPress,
  ...props
}) {
  const color = isSelected ? colors.inverseText : colors.text;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        TrailingIcon && styles.withTrailingIcon,
        isRaised && styles.raised,
        isSelected && styles.selected,
      ]}
      {...props}
    >
      {Icon && <Icon size={18} color={color} />}
      <Text variant="bodyStrong" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...commonStyles.row,
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.surface,
  },
  withTrailingIcon: { gap: 2, paddingRight: spacing.sm },
  raised: { ...commonStyles.raised, borderColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 15 },
});
