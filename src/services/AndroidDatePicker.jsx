import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import { formatPickerDate, getPickerDates } from "./picker-dates.js";

/** Shows Android's date dialog while mounted. Dates are "YYYY-MM-DD". */
export function AndroidDatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }) {
  const handleValueChange = useEffectEvent((date) => onSelect(formatPickerDate(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getDates = useEffectEvent(() => getPickerDates({ value, minimumDate, maximumDate }));

  // Opened once: opening it again on a render would reset the user's selection.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: "date",
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss("date");
    };
  }, []);

  return null;
}
