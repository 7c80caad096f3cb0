import { StyleSheet } from "react-native";

import { colors, commonStyles, radius, sizes } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

/** An icon with an accessibility `label`. `isRaised` is for a button that floats over the map. */
export function IconButton({
  icon: Icon,
  color = colors.text,
  isRaised = false,
  onPress,
  style,
  ...props
}) {
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, isRaised && styles.raised, style]}
      {...props}
    >
      <Icon size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...commonStyles.centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
  },
  raised: { ...commonStyles.raised, backgroundColor: colors.surface },
});
