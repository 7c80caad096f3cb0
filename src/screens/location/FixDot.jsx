import { View } from "react-native";

import { ACCURACY_WARNING_M } from "../../../domain/position.js";
import { colors, radius } from "../../components/theme.js";

function getFixColor(fix) {
  if (!fix) return colors.inputBorder;
  return fix.accuracyM > ACCURACY_WARNING_M ? colors.weakFix : colors.goodFix;
}

/** A dot whose colour repeats the GPS accuracy that the text beside it gives. */
export function FixDot({ fix }) {
  return (
    <View
      style={{
        width: 10,
        height: 10,
        borderRadius: radius.round,
        backgroundColor: getFixColor(fix),
      }}
    />
  );
}
