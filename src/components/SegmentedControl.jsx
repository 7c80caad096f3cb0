import { StyleSheet, View } from "react-native";

import { colors, commonStyles, radius, sizes, spacing, tones } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

/** A switch between views. Each of `options` is `{ value, label, icon }`. */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Icon size={20} color={isSelected ? colors.inverseText : colors.text} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    marginRight: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: tones.grey.background,
  },
  segment: {
    ...commonStyles.centered,
    width: 52,
    height: sizes.touchTarget,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: tones.grey.background,
  },
  selected: { backgroundColor: colors.primary },
});
