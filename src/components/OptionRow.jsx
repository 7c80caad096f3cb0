import Check from "lucide-react-native/icons/check";

import { ListRow } from "./ListRow.jsx";
import { colors } from "./theme.js";

/** A row of a single-choice list, with a tick when selected. */
export function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Check size={22} color={colors.primary} /> : null}
      {...rowProps}
    />
  );
}
