import { View } from "react-native";

import { LIMITS } from "../../../domain/limits.js";
import { Text } from "../../components/Text.jsx";
import { TextField } from "../../components/TextField.jsx";
import { tones } from "../../components/theme.js";
import { formatNumber } from "../shared/format.js";

const COUNTER_THRESHOLD = LIMITS.notesLength * 0.9;

/** The `notes` field of a form. Text past the limit is refused on save, never cut off. */
export function NotesField({ form, ...inputProps }) {
  const { length } = form.values.notes;
  return (
    <View>
      <TextField label="Notes" multiline {...form.getTextProps("notes")} {...inputProps} />
      {length >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={length > LIMITS.notesLength && tones.red.text}
          style={{ position: "absolute", right: 0 }}
        >
          {`${formatNumber(length)} of ${formatNumber(LIMITS.notesLength)}`}
        </Text>
      )}
    </View>
  );
}
