import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { View } from "react-native";

import { ACCURACY_WARNING_M, hasGpsFix } from "../../../domain/position.js";
import { Banner } from "../../components/Banner.jsx";
import { Chip } from "../../components/Chip.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { formatAccuracy, formatCoordinates } from "../shared/format.js";
import { FixDot } from "./FixDot.jsx";
import { LocationBanner } from "./LocationBanner.jsx";

function describePosition(position) {
  if (!position) return "No position yet";
  return `${hasGpsFix(position) ? `GPS ${formatAccuracy(position.accuracyM)}` : "Placed by hand"} • ${formatCoordinates(position)}`;
}

/** The position that a form will save, its accuracy, and a way back to the GPS position. */
export function PositionStatus({ position, onUseFix }) {
  return (
    <>
      <LocationBanner consequence="place the pin by hand" />
      <View style={commonStyles.row}>
        <FixDot fix={position && hasGpsFix(position) ? position : null} />
        <Text variant="caption" style={commonStyles.fill}>
          {describePosition(position)}
        </Text>
        {onUseFix && <Chip label="Use my position" icon={LocateFixed} onPress={onUseFix} />}
      </View>
      {position?.accuracyM > ACCURACY_WARNING_M && (
        <Banner
          message={`GPS accuracy is worse than ${ACCURACY_WARNING_M} m. Wait for a better fix, or drag the pin.`}
        />
      )}
    </>
  );
}
