import { useState } from "react";

import { getNameKey, removeDuplicateNames } from "../../../domain/names.js";
import { Chip } from "../../components/Chip.jsx";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { getNameSuggestions } from "../../stores/name-suggestions.js";
import { NameSheet } from "./NameSheet.jsx";

/** Chips for the most used and recent values of `field` ("species" or "baitType"), and "More…". */
export function NameField({ form, field, label }) {
  const workspace = useWorkspace();
  const project = useProject();
  const [{ chipNames, allNames }] = useState(() =>
    getNameSuggestions(workspace, project.id, field),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, error, onChange } = form.getChoiceProps(field);
  const names = value ? removeDuplicateNames([...chipNames, value]) : chipNames;

  return (
    <ChipGroup
      isOptional
      label={label}
      error={error}
      options={names.map((name) => ({ value: name, label: name }))}
      value={value && names.find((name) => getNameKey(name) === getNameKey(value))}
      onChange={onChange}
    >
      <Chip
        label="More…"
        accessibilityLabel={`${label}: more choices`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NameSheet
          title={label}
          names={allNames}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
