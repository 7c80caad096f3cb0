import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";

import { Chip } from "./Chip.jsx";
import { OptionRow } from "./OptionRow.jsx";
import { RowGroup } from "./RowGroup.jsx";
import { Sheet } from "./Sheet.jsx";

/**
 * A chip that opens a sheet of `options` of `{ value, label }`. The value null means "no filter",
 * for which the chip shows `placeholder` if there is one.
 */
export function SelectChip({ title, placeholder, options, value, onChange, isRaised }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? title;

  function handleSelect(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Chip
        label={value === null && placeholder ? placeholder : selectedLabel}
        accessibilityLabel={`${title}: ${selectedLabel}`}
        trailingIcon={ChevronDown}
        isSelected={value !== null}
        isRaised={isRaised}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={String(option.value)}
                title={option.label}
                isSelected={option.value === value}
                onPress={() => handleSelect(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
