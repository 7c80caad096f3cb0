import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../components/Button.jsx";
import { Chip } from "../../components/Chip.jsx";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { Field } from "../../components/Field.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { commonStyles } from "../../components/theme.js";
import { DateChip } from "../shared/DateChip.jsx";
import { PRESET_NAMES } from "./range-presets.js";
import { formatDateRange } from "./report-text.js";

const PRESET_OPTIONS = PRESET_NAMES.map((name) => ({ value: name, label: name }));

/** Chooses a report's period. `onChange` receives `{ presetName }` or `{ startDate, endDate }`. */
export function DateRangeChip({ presetName, range, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate } = range;

  function handlePreset(name) {
    onChange({ presetName: name });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={presetName ?? formatDateRange(range)}
        accessibilityLabel={`Period: ${formatDateRange(range)}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Period"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Show report" onPress={() => setIsOpen(false)} />}
        >
          <ChipGroup options={PRESET_OPTIONS} value={presetName} onChange={handlePreset} />
          <View style={commonStyles.wrappingRow}>
            <Field label="From">
              <DateChip
                title="From"
                value={startDate}
                onChange={(date) =>
                  onChange({ startDate: date, endDate: date > endDate ? date : endDate })
                }
              />
            </Field>
            <Field label="To">
              <DateChip
                title="To"
                value={endDate}
                onChange={(date) =>
                  onChange({ startDate: date < startDate ? date : startDate, endDate: date })
                }
              />
            </Field>
          </View>
        </Sheet>
      )}
    </>
  );
}
