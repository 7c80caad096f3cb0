import { Pressable, StyleSheet } from "react-native";

/** A Pressable with an accessibility role, and the app's pressed and disabled looks. */
export function Touchable({ label, role = "button", disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
