import { ScrollView, StyleSheet } from "react-native";

import { IconText } from "../../components/IconText.jsx";
import { Text } from "../../components/Text.jsx";
import { colors, spacing } from "../../components/theme.js";
import { useProject } from "../../stores/hooks.js";
import { getEventTitle } from "../events/event-text.js";
import { formatFullDateTime } from "../shared/format-time.js";
import { joinParts } from "../shared/format.js";
import { getMemberName } from "../shared/labels.js";
import { useUploadState } from "./use-upload-state.js";

/** The record, note, author, time and upload state of a saved photo. */
export function PhotoCaption({ photo }) {
  const project = useProject();
  const uploadState = useUploadState(photo);
  const event = project.events.get(photo.parentId);
  const asset = project.assets.get(event ? event.assetId : photo.parentId);
  const notes = (event ?? asset)?.notes;

  return (
    <ScrollView style={styles.caption} contentContainerStyle={styles.content}>
      <Text variant="heading" color={colors.inverseText}>
        {joinParts([
          asset?.code,
          event ? getEventTitle(event) : asset?.label,
          event?.voided && "voided",
        ])}
      </Text>
      <Text variant="caption" color={colors.inverseSecondaryText}>
        {joinParts([formatFullDateTime(photo.takenAt), getMemberName(project, photo.userId)])}
      </Text>
      <IconText icon={uploadState.icon} variant="caption" color={colors.inverseSecondaryText}>
        {uploadState.text}
      </IconText>
      {Boolean(notes) && <Text color={colors.inverseText}>{notes}</Text>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the photo from resizing during a swipe.
  caption: { flex: 1, height: 150 },
  content: { gap: spacing.xs, padding: spacing.lg },
});
