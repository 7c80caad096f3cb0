import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";

import { IconButton } from "./IconButton.jsx";
import { TextField } from "./TextField.jsx";
import { colors, spacing } from "./theme.js";

/** A search input with a clear button. `placeholder` is also its accessibility label. */
export function SearchField({ placeholder, value, onChangeText, ...props }) {
  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Search size={20} color={colors.secondaryText} />}
      trailing={
        value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChangeText("")}
            style={{ marginRight: -spacing.md }}
          />
        )
      }
      {...props}
    />
  );
}
