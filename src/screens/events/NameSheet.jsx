import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";

import { getNameKey } from "../../../domain/names.js";
import { toSearchText } from "../../../domain/search-text.js";
import { Chip } from "../../components/Chip.jsx";
import { SearchField } from "../../components/SearchField.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { commonStyles } from "../../components/theme.js";

/** A searchable list of species or baits that also accepts free text. */
export function NameSheet({ title, names, onSelect, onClose }) {
  const [query, setQuery] = useState("");
  const typedName = query.trim();
  const matchingNames = names.filter((name) => toSearchText(name).includes(toSearchText(query)));
  const isNewName =
    typedName !== "" && !names.some((name) => getNameKey(name) === getNameKey(typedName));

  function handleSelect(name) {
    onSelect(name);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        placeholder="Search or type your own"
        autoCapitalize="sentences"
        value={query}
        onChangeText={setQuery}
      />
      <View style={commonStyles.wrappingRow}>
        {matchingNames.map((name) => (
          <Chip key={name} label={name} onPress={() => handleSelect(name)} />
        ))}
        {isNewName && (
          <Chip icon={Plus} label={`Use “${typedName}”`} onPress={() => handleSelect(typedName)} />
        )}
      </View>
    </Sheet>
  );
}
