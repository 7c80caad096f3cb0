import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Field } from "./Field.jsx";
import { Text } from "./Text.jsx";
import { colors, commonStyles, fonts, radius, spacing, tones } from "./theme.js";

/** A labelled text input. `unit` is a word after the value. Other props go to the TextInput. */
export function TextField({ label, error, leading, trailing, unit, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(unit) && <Text variant="caption">{unit}</Text>}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    ...commonStyles.row,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: tones.red.text, boxShadow: `0 0 0 1px ${tones.red.text}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  // A long text scrolls inside the input, which therefore always fits above the keyboard.
  multiline: { minHeight: 68, maxHeight: 150, textAlignVertical: "top" },
});
