import { TextInput } from "react-native";

/** A date picker that selects the YYYY-MM-DD text typed into it. */
export function FakeDatePicker({ title, value, onSelect }) {
  return <TextInput aria-label={`Date picker: ${title}`} value={value} onChangeText={onSelect} />;
}
