import { useLocalSearchParams } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useCallback } from "react";
import { View } from "react-native";

import { Banner } from "../../components/Banner.jsx";
import { Card } from "../../components/Card.jsx";
import { Chip } from "../../components/Chip.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { LoadingState } from "../../components/LoadingState.jsx";
import { Text } from "../../components/Text.jsx";
import { spacing } from "../../components/theme.js";
import { VirtualList } from "../../components/VirtualList.jsx";
import { useProject, useRecordSyncState, useWorkspace } from "../../stores/hooks.js";
import { formatFullDateTime } from "../shared/format-time.js";
import { getMemberName } from "../shared/labels.js";
import { Screen, ScreenContent } from "../shared/Screen.jsx";
import { useAsyncValue } from "../shared/use-async-value.js";
import { describeAuditLog } from "./audit-text.js";

function ChangeCard({ entry }) {
  const [madeAt, receivedAt] = [entry.updatedAt, entry.receivedAt].map(formatFullDateTime);
  return (
    <Card style={{ marginTop: spacing.md }}>
      <View>
        <Text variant="bodyStrong">{getMemberName(useProject(), entry.userId)}</Text>
        <Text variant="caption">
          {madeAt === receivedAt ? madeAt : `${madeAt} • synced ${receivedAt}`}
        </Text>
      </View>
      {entry.lines.map((line) => (
        <Text key={line} selectable>
          {line}
        </Text>
      ))}
    </Card>
  );
}

function LoadFailure({ error, onRetry }) {
  const isUnknown = error.code === "not_found";
  return (
    <EmptyState
      icon={CloudOff}
      title={isUnknown ? "The change log isn't available" : "The change log needs a connection"}
      message={
        isUnknown
          ? "It shows synced records, to current members of the project."
          : "It is kept on the server, where it can't be altered."
      }
    >
      <Chip label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

/** Who changed an asset or an event, what they changed and when, from the server's audit log. */
export function ChangeLogScreen() {
  const { recordId } = useLocalSearchParams();
  const { api } = useWorkspace();
  const projectId = useProject().id;
  const isSynced = useRecordSyncState(recordId) === "synced";
  const {
    value: entries,
    error,
    isLoading,
    reloadValue,
  } = useAsyncValue(
    useCallback(
      async () => describeAuditLog((await api.getAuditLog({ projectId, recordId })).entries),
      [api, projectId, recordId],
    ),
  );

  return (
    <Screen title="Change log" isScrollable={false}>
      {!isSynced && (
        <ScreenContent>
          <Banner
            tone="blue"
            icon={CloudUpload}
            message="Changes on this phone appear here once they have synced."
          />
        </ScreenContent>
      )}
      <VirtualList
        data={entries ?? []}
        renderItem={({ item }) => <ChangeCard entry={item} />}
        ListEmptyComponent={
          isLoading ? (
            <LoadingState message="Loading changes…" />
          ) : (
            error && <LoadFailure error={error} onRetry={reloadValue} />
          )
        }
      />
    </Screen>
  );
}
