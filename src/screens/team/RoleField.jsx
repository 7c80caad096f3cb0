import { OptionRow } from "../../components/OptionRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Section } from "../../components/Section.jsx";
import { ROLE_LABELS } from "../shared/labels.js";

const ROLE_DESCRIPTIONS = {
  editor: "Adds assets and records checks",
  viewer: "Sees the map, history and reports only",
  admin: "Also manages the team and assigns work",
};

/** The choice of a role, with what each can do. */
export function RoleField({ value, onChange }) {
  return (
    <Section title="Role">
      <RowGroup>
        {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
          <OptionRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={description}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
