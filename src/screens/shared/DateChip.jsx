import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";

import { Chip } from "../../components/Chip.jsx";
import { useServices } from "../../stores/hooks.js";
import { formatFullDate } from "./format-time.js";

/** A chip that shows a YYYY-MM-DD `value` and opens the native date picker. */
export function DateChip({ title, value, onChange, isSelected, ...pickerProps }) {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={formatFullDate(value)}
        accessibilityLabel={`${title}: ${formatFullDate(value)}`}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={title}
          value={value}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
