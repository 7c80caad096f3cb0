import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";

import { IconButton } from "../../components/IconButton.jsx";

/** Zooming for gloved hands. `onZoom` receives 1 or -1. */
export function ZoomButtons({ onZoom }) {
  return (
    <>
      <IconButton isRaised icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />
      <IconButton isRaised icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />
    </>
  );
}
