import Check from "lucide-react-native/icons/check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Footprints from "lucide-react-native/icons/footprints";
import Rat from "lucide-react-native/icons/rat";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Wrench from "lucide-react-native/icons/wrench";
import { StyleSheet, View } from "react-native";

import { getEffectiveTime } from "../../../domain/checks.js";
import { listEventPhotos } from "../../../domain/photos.js";
import { CollapsibleText } from "../../components/CollapsibleText.jsx";
import { IconCircle } from "../../components/IconCircle.jsx";
import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, sizes, spacing } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.jsx";
import { useProject, useRecordSyncState } from "../../stores/hooks.js";
import { getEventPath } from "../paths.js";
import { PhotoGrid } from "../photos/PhotoGrid.jsx";
import { formatDateTime, formatTime } from "../shared/format-time.js";
import { joinParts } from "../shared/format.js";
import { getMemberName } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import {
  describeBait,
  describeEventDistance,
  getEventTitle,
  SYNC_STATE_LABELS,
} from "./event-text.js";

const KIND_ICONS = {
  check: Check,
  catch: Rat,
  bait_refill: FlaskConical,
  maintenance: Wrench,
  observation: Eye,
  activity: Footprints,
  other: Ellipsis,
};
const SYNC_ICONS = { waiting: CloudUpload, refused: TriangleAlert };

/** An event in a timeline. With `isInDayList`, it names its asset and leaves the date out. */
export function EventRow({ event, nowMs, isInDayList = false }) {
  const project = useProject();
  const syncState = useRecordSyncState(event.id);
  const SyncIcon = SYNC_ICONS[syncState];
  const asset = project.assets.get(event.assetId);
  const time = getEffectiveTime(event);
  const title = joinParts([isInDayList && asset?.code, getEventTitle(event)]);
  const details = joinParts([
    isInDayList ? formatTime(time) : formatDateTime(time, nowMs),
    getMemberName(project, event.userId),
    describeEventDistance(event, asset),
    event.editedAt && "edited",
  ]);
  const remark = event.voided ? `Voided: ${event.voidReason}` : describeBait(event);

  return (
    <View style={styles.row}>
      <Touchable
        label={joinParts([title, details, remark, SYNC_STATE_LABELS[syncState]])}
        onPress={() => openPath(getEventPath(event))}
        style={styles.summary}
      >
        <IconCircle icon={KIND_ICONS[event.kind]} />
        <View style={commonStyles.fill}>
          <View style={commonStyles.row}>
            <Text
              variant="bodyStrong"
              style={[commonStyles.fill, event.voided && commonStyles.struckThrough]}
            >
              {title}
            </Text>
            {SyncIcon && <SyncIcon size={18} color={colors.secondaryText} />}
          </View>
          <Text variant="caption">{details}</Text>
          {remark !== "" && <Text variant="caption">{remark}</Text>}
        </View>
      </Touchable>
      {!event.voided && (
        <View style={styles.attachments}>
          <CollapsibleText text={event.notes} />
          {event.photoIds.length > 0 && (
            <PhotoGrid photos={listEventPhotos(project, event)} size={56} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  summary: {
    flexDirection: "row",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  attachments: { gap: 6, marginLeft: 52 },
});
