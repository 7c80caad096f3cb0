import { View } from "react-native";

import { toWorldPoint } from "../../../domain/mercator.js";
import { hasGpsFix } from "../../../domain/position.js";
import { colors } from "../../components/theme.js";
import { toScreenPoint } from "./camera.js";
import { PIN_SIZE } from "./markers.js";
import { PinShape } from "./PinShape.jsx";

/** Marks where an event was recorded. */
export function EventPin({ event, viewport: { camera, size } }) {
  const { x, y } = toScreenPoint(toWorldPoint(event), camera, size);
  return (
    <View
      accessible
      style={{
        position: "absolute",
        left: x - PIN_SIZE.width / 2,
        top: y - PIN_SIZE.height,
        zIndex: 3,
      }}
    >
      <PinShape
        type="other"
        color={colors.primary}
        label={hasGpsFix(event) ? "Recorded here" : "No GPS fix"}
      />
    </View>
  );
}
