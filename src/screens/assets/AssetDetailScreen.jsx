import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import MapIcon from "lucide-react-native/icons/map";
import { useMemo } from "react";
import { View } from "react-native";

import { sortEventsNewestFirst } from "../../../domain/checks.js";
import { Chip } from "../../components/Chip.jsx";
import { ChipBar } from "../../components/ChipBar.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { VirtualList } from "../../components/VirtualList.jsx";
import { useNowMs, usePermission, useProject } from "../../stores/hooks.js";
import { CheckButtons } from "../events/CheckButtons.jsx";
import { EventRow } from "../events/EventRow.jsx";
import { LocationBanner } from "../location/LocationBanner.jsx";
import { useLocationWatch } from "../location/use-location-watch.js";
import { getAssetPath, getChangeLogPath } from "../paths.js";
import { HistoryState } from "../shared/HistoryState.jsx";
import { openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssetHeaderActions } from "./AssetHeaderActions.jsx";
import { AssetSummary } from "./AssetSummary.jsx";

function AssetDetail({ asset }) {
  const project = useProject();
  const nowMs = useNowMs();
  const canEdit = usePermission("asset.update");
  const canLog = usePermission("event.create") && asset.status === "active";
  const events = useMemo(
    () => sortEventsNewestFirst(project.events.listByKey(asset.id)),
    [project.events, asset.id],
  );
  useLocationWatch();

  return (
    <Screen
      title={asset.code}
      isScrollable={false}
      headerRight={canEdit && <AssetHeaderActions asset={asset} />}
      dock={canLog && <CheckButtons asset={asset} />}
    >
      <VirtualList
        data={events}
        renderItem={({ item }) => <EventRow event={item} nowMs={nowMs} />}
        ListHeaderComponent={
          <View style={[commonStyles.listHeader, { paddingBottom: 0 }]}>
            <AssetSummary asset={asset} nowMs={nowMs} />
            {canLog && <LocationBanner consequence="checks are saved with this asset's position" />}
            <ChipBar>
              <Chip
                label="Show on map"
                icon={MapIcon}
                onPress={() => openPath(getAssetPath(asset, "map"))}
              />
              <Chip
                label="Photos"

                onPress={() => openPath(getAssetPath(asset, "gallery"))}
              />
              <Chip label="Change log" onPress={() => openPath(getChangeLogPath(asset))} />
            </ChipBar>
            <Text variant="label" role="heading">
              History
            </Text>
          </View>
        }
        ListFooterComponent={
          <HistoryState>
            {events.length === 0 && (
              <EmptyState
                icon={ClipboardCheck}
                title="Nothing logged yet"
                message="Checks and catches appear here, newest first."
              />
            )}
          </HistoryState>
        }
      />
    </Screen>
  );
}

/** An asset's fields, photos and timeline. */
export const AssetDetailScreen = withRecord("asset", AssetDetail);
