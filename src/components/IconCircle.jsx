import { View } from "react-native";

import { colors, commonStyles, radius } from "./theme.js";

/** An icon, or other short content, on a coloured circle. */
export function IconCircle({
  icon: Icon,
  size = 40,
  color = colors.primary,
  backgroundColor = colors.primaryTint,
  children,
}) {
  return (
    <View
      aria-hidden
      style={[
        commonStyles.centered,
        { width: size, height: size, borderRadius: radius.round, backgroundColor },
      ]}
    >
      {Icon ? <Icon size={size / 2} color={color} /> : children}
    </View>
  );
}
