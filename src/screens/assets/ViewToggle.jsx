import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";

import { SegmentedControl } from "../../components/SegmentedControl.jsx";

const OPTIONS = [
  { value: "map", label: "Map", icon: MapIcon },
  { value: "list", label: "List", icon: List },
];

/** Switches between "map" and "list". */
export function ViewToggle(props) {
  return <SegmentedControl options={OPTIONS} {...props} />;
}
