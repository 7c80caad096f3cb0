import { Children, cloneElement } from "react";
import { View } from "react-native";

import { commonStyles, spacing } from "./theme.js";

/** Buttons side by side, equal in width and, when a label wraps, in height. */
export function ButtonRow({ children }) {
  return (
    <View style={{ flexDirection: "row", gap: spacing.sm }}>
      {Children.map(
        children,
        (button) => button && cloneElement(button, { style: commonStyles.fill }),
      )}
    </View>
  );
}
