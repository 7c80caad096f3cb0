import { parseNumberText } from "../../../domain/number-text.js";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { EqualColumns } from "../../components/EqualColumns.jsx";
import { Field } from "../../components/Field.jsx";
import { TextField } from "../../components/TextField.jsx";
import { formatDuration } from "../shared/format.js";

const PRESET_OPTIONS = [30, 60, 120, 240, 480].map((value) => ({
  value,
  label: formatDuration(value),
}));

/** Converts the typed `{ hours, minutes }` to whole minutes, or null when both are empty. */
export function parseDuration({ hours, minutes }) {
  if (hours.trim() === "" && minutes.trim() === "") return null;
  return Math.round((parseNumberText(hours) ?? 0) * 60 + (parseNumberText(minutes) ?? 0));
}

/** Time spent, as presets or typed hours and minutes. `value` is `{ hours, minutes }` as text. */
export function DurationField({ value, error, onChange }) {
  function handlePreset(totalMinutes) {
    onChange({
      hours: String(Math.floor(totalMinutes / 60) || ""),
      minutes: String(totalMinutes % 60 || ""),
    });
  }

  return (
    <Field label="Time spent" error={error}>
      <ChipGroup
        isOptional
        options={PRESET_OPTIONS}
        value={parseDuration(value)}
        onChange={(minutes) => handlePreset(minutes ?? 0)}
      />
      <EqualColumns>
        <TextField
          aria-label="Hours"
          unit="hours"
          inputMode="decimal"
          value={value.hours}
          onChangeText={(hours) => onChange({ ...value, hours })}
        />
        <TextField
          aria-label="Minutes"
          unit="minutes"
          inputMode="numeric"
          value={value.minutes}
          onChangeText={(minutes) => onChange({ ...value, minutes })}
        />
      </EqualColumns>
    </Field>
  );
}
