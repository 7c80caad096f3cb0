import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, TextInput, View } from "react-native";

import { Field } from "./Field.jsx";
import { IconButton } from "./IconButton.jsx";
import { Text } from "./Text.jsx";
import { colors, commonStyles, fonts, sizes } from "./theme.js";

/** A whole number with minus and plus buttons. `value` is text, because it can also be typed. */
export function Stepper({ label, value, min, max, error, onChangeText }) {
  const number = Math.round(Number(value)) || 0;

  function changeBy(step) {
    onChangeText(String(Math.min(max, Math.max(min, number + step))));
  }

  return (
    <Field error={error}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={commonStyles.fill}>
          {label}
        </Text>
        <IconButton
          icon={Minus}
          label={`${label}: one less`}
          disabled={number <= min}
          onPress={() => changeBy(-1)}
          style={styles.button}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.5}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label={`${label}: one more`}
          disabled={number >= max}
          onPress={() => changeBy(1)}
          style={styles.button}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  button: { borderWidth: 1, borderColor: colors.chipBorder, backgroundColor: colors.surface },
  input: {
    width: 60,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: "center",
    fontFamily: fonts.medium,
    fontSize: 18,
    color: colors.text,
  },
});
