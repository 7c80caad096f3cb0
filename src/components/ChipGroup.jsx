import { View } from "react-native";

import { Chip } from "./Chip.jsx";
import { Field } from "./Field.jsx";
import { commonStyles } from "./theme.js";

/**
 * A single choice among `options` of `{ value, label }`. With `isOptional`, pressing the selected
 * chip changes the value to null. `children` follow the options.
 */
export function ChipGroup({
  label,
  error,
  options,
  value,
  onChange,
  isOptional = false,
  children,
}) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" style={commonStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(isOptional && option.value === value ? null : option.value)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}
