import { View } from "react-native";

import { getDistanceM } from "../../../domain/geo.js";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { useLocation, useNowMs } from "../../stores/hooks.js";
import { FixDot } from "../location/FixDot.jsx";
import { formatTime } from "../shared/format-time.js";
import { formatAccuracy, formatDistance } from "../shared/format.js";
import { ASSET_TYPE_NOUNS } from "../shared/labels.js";

/** The time and position that an event on `asset` gets if it is saved now. */
export function RecordingDetails({ asset }) {
  const fix = useLocation((state) => state.fix);
  const nowMs = useNowMs();
  const noun = ASSET_TYPE_NOUNS[asset.type];
  const positionText = fix
    ? `GPS ${formatAccuracy(fix.accuracyM)} • ${formatDistance(getDistanceM(fix, asset))} from the ${noun}`
    : `No GPS fix, so the ${noun}'s position is used`;

  return (
    <View style={commonStyles.row}>
      <FixDot fix={fix} />
      <Text
        variant="caption"
        style={commonStyles.fill}
      >{`Today ${formatTime(nowMs)} • ${positionText}`}</Text>
    </View>
  );
}
