import Ban from "lucide-react-native/icons/ban";
import { useState } from "react";

import { canEditEventNotes, canVoidEvent } from "../../../domain/permissions.js";
import { listEventPhotos } from "../../../domain/photos.js";
import { getEventDistanceM, hasGpsFix } from "../../../domain/position.js";
import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { DetailList } from "../../components/DetailList.jsx";
import { ButtonRow } from "../../components/ButtonRow.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { useNowMs, useProject, useRecordSyncState, useWorkspace } from "../../stores/hooks.js";
import { AssetRow } from "../assets/AssetRow.jsx";
import { getChangeLogPath, getEventPath } from "../paths.js";
import { PhotoGrid } from "../photos/PhotoGrid.jsx";
import { formatFullDateTime } from "../shared/format-time.js";
import {
  formatAccuracy,
  formatCoordinates,
  formatDistance,
  formatDuration,
} from "../shared/format.js";
import { EVENT_KIND_LABELS, getMemberName, TRAP_STATE_LABELS } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { describeBait, getEventTitle, SYNC_STATE_LABELS } from "./event-text.js";
import { VoidSheet } from "./VoidSheet.jsx";

function listDetailRows({ project, event, asset, syncState }) {
  const distanceM = getEventDistanceM(event, asset);
  return [
    ["Species", event.species],
    ["Count", event.count],
    ["Found", TRAP_STATE_LABELS[event.trapState]],
    ["Bait", describeBait(event)],
    ["Time spent", event.durationMinutes && formatDuration(event.durationMinutes)],
    ["Who", getMemberName(project, event.userId)],
    ["When", formatFullDateTime(event.occurredAt)],
    ["Where", formatCoordinates(event)],
    ["Accuracy", hasGpsFix(event) ? `GPS ${formatAccuracy(event.accuracyM)}` : "No GPS fix"],
    ["From the asset", distanceM !== null && formatDistance(distanceM)],
    ["Notes edited", event.editedAt && formatFullDateTime(event.editedAt)],
    ["Sync", SYNC_STATE_LABELS[syncState]],
    ["Received", event.receivedAt && formatFullDateTime(event.receivedAt)],
  ];
}

function EventDetail({ event }) {
  const project = useProject();
  const { user } = useWorkspace();
  const nowMs = useNowMs();
  const syncState = useRecordSyncState(event.id);
  const [isVoiding, setIsVoiding] = useState(false);
  const asset = project.assets.get(event.assetId);
  const subject = { event, userId: user.id, role: project.role, nowMs };

  return (
    <Screen
      title={EVENT_KIND_LABELS[event.kind]}
      dock={
        canVoidEvent(subject) && (
          <ButtonRow>
            <Button label="Void" variant="dangerOutline" onPress={() => setIsVoiding(true)} />
            {canEditEventNotes(subject) && (
              <Button label="Fix notes" onPress={() => openPath(getEventPath(event, "notes"))} />
            )}
          </ButtonRow>
        )
      }
    >
      {event.voided && <Banner tone="red" icon={Ban} message={`Voided: ${event.voidReason}`} />}
      <Card>
        <Text variant="heading" style={event.voided && commonStyles.struckThrough}>
          {getEventTitle(event)}
        </Text>
        {event.notes !== "" && <Text selectable>{event.notes}</Text>}
        <PhotoGrid photos={listEventPhotos(project, event)} size={76} />
      </Card>
      <DetailList rows={listDetailRows({ project, event, asset, syncState })} />
      <RowGroup>
        {asset && <AssetRow asset={asset} nowMs={nowMs} trailing={undefined} />}
        <ListRow title="Show on map" onPress={() => openPath(getEventPath(event, "map"))} />
        <ListRow title="Change log" onPress={() => openPath(getChangeLogPath(event))} />
      </RowGroup>
      {isVoiding && <VoidSheet event={event} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}

/** Every field of an event, with note editing and voiding for those who may. */
export const EventDetailScreen = withRecord("event", EventDetail);
