import { Text as NativeText, StyleSheet } from "react-native";

import { colors, fonts } from "./theme.js";

/** All text in the app. `variant` is a key of the styles below. */
export function Text({ variant = "body", color, isCentered = false, style, ...props }) {
  return (
    <NativeText
      {...props}
      style={[styles[variant], color && { color }, isCentered && { textAlign: "center" }, style]}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, color: colors.text },
  figure: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, color: colors.text },
  title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26, color: colors.text },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, color: colors.text },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, color: colors.text },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19, color: colors.secondaryText },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, color: colors.secondaryText },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, color: colors.secondaryText },
});
