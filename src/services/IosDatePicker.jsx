import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Button, Modal, Text } from "react-native";

import { formatPickerDate, getPickerDates } from "./picker-dates.js";

/** Shows the iOS calendar in a sheet while mounted. Dates are "YYYY-MM-DD". */
export function IosDatePicker({ value, minimumDate, maximumDate, title, onSelect, onDismiss }) {
  // The calendar also reports a change of month or year, so the choice waits for "Done".
  const [selectedDay, setSelectedDay] = useState(value);

  return (
    <Modal presentationStyle="formSheet" animationType="slide" onRequestClose={onDismiss}>
      <Text accessibilityRole="header">{title}</Text>
      <DateTimePicker
        {...getPickerDates({ value: selectedDay, minimumDate, maximumDate })}
        mode="date"
        display="inline"
        themeVariant="light"
        onValueChange={(_event, date) => setSelectedDay(formatPickerDate(date))}
      />
      <Button title="Done" onPress={() => onSelect(selectedDay)} />
      <Button title="Close" onPress={onDismiss} />
    </Modal>
  );
}
