import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../components/Button.jsx";
import { Sheet } from "../components/Sheet.jsx";
import { colors } from "../components/theme.js";
import { formatPickerDate, getPickerDates } from "./picker-dates.js";

/** Shows the iOS calendar in a sheet while mounted. Dates are "YYYY-MM-DD". */
export function IosDatePicker({ value, minimumDate, maximumDate, title, onSelect, onDismiss }) {
  // The calendar also reports a change of month or year, so the choice waits for "Done".
  const [selectedDay, setSelectedDay] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onSelect(selectedDay)} />}
    >
      <DateTimePicker
        {...getPickerDates({ value: selectedDay, minimumDate, maximumDate })}
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.calendar}
        onValueChange={(_event, date) => setSelectedDay(formatPickerDate(date))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
