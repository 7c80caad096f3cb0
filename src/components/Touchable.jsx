import { useId } from "react";
import { Pressable, StyleSheet } from "react-native";

import { isStraySecondTap } from "./double-tap.js";

/**
 * A Pressable with an accessibility role, and the app's pressed and disabled looks. `onPress` gets
 * no event.
 */
export function Touchable({ label, role = "button", disabled = false, style, onPress, ...props }) {
  const id = useId();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        if (!isStraySecondTap(event, id)) onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
