import { useRef } from "react";

import { Button } from "../../src/components/Button.jsx";
import { Sheet } from "../../src/components/Sheet.jsx";
import { colors, fonts, radius, spacing } from "../../src/components/theme.js";

const INPUT_STYLE = {
  padding: spacing.lg,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.input,
  font: `16px ${fonts.regular}`,
};

/** Stands in for the native date pickers with the browser's date input. */
export function BrowserDatePicker({ value, minimumDate, maximumDate, title, onSelect, onDismiss }) {
  const inputRef = useRef(null);

  function handleDone() {
    if (inputRef.current.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <Sheet title={title} onClose={onDismiss} footer={<Button label="Done" onPress={handleDone} />}>
      <input
        ref={inputRef}
        type="date"
        required
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
