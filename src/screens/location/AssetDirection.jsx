import { useFocusEffect } from "expo-router";
import Navigation2 from "lucide-react-native/icons/navigation-2";
import { useCallback, useState } from "react";
import { View } from "react-native";

import { getBearing, getDistanceM } from "../../../domain/geo.js";
import { Text } from "../../components/Text.jsx";
import { colors, commonStyles } from "../../components/theme.js";
import { useLocation, useServices } from "../../stores/hooks.js";
import { formatDirection, formatDistance } from "../shared/format.js";

// The compass reports many times a second. Rounding limits the renders.
const HEADING_STEP_DEGREES = 5;

function CompassArrow({ bearing, size }) {
  const { location } = useServices();
  const [heading, setHeading] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const watch = location.watchHeading((degrees) =>
        setHeading(
          degrees === null
            ? null
            : Math.round(degrees / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES,
        ),
      );
      return () => watch.then((stopWatch) => stopWatch());
    }, [location]),
  );

  if (heading === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Compass arrow"
      style={{ transform: [{ rotate: `${Math.round(bearing - heading)}deg` }] }}
    >
      <Navigation2 size={size} color={colors.position} fill={colors.position} />
    </View>
  );
}

/** The live distance and direction to an asset, with an arrow when the phone has a heading. */
export function AssetDirection({ asset, isLarge = false }) {
  const fix = useLocation((state) => state.fix);
  if (!fix) return <Text variant="caption">Distance shows once there is a GPS fix</Text>;

  const distanceM = getDistanceM(fix, asset);
  const bearing = getBearing(fix, asset);
  // Within the accuracy of the fix, the direction is noise.
  const isDirectionKnown = distanceM > fix.accuracyM;
  return (
    <View style={commonStyles.row}>
      {isDirectionKnown && <CompassArrow bearing={bearing} size={isLarge ? 32 : 20} />}
      <Text
        variant={isLarge ? "figure" : "bodyStrong"}
        color={colors.position}
        style={commonStyles.shrink}
      >
        {isDirectionKnown
          ? `${formatDistance(distanceM)} ${formatDirection(bearing)}`
          : `Within ${formatDistance(Math.ceil(fix.accuracyM))}`}
      </Text>
    </View>
  );
}
