import Download from "lucide-react-native/icons/download";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { ChipBar } from "../../components/ChipBar.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { IconButton } from "../../components/IconButton.jsx";
import { commonStyles } from "../../components/theme.js";
import { useNowMs, usePermission, useProject, useServices } from "../../stores/hooks.js";
import { DraftReminder } from "../drafts/DraftReminder.jsx";
import { LocationBanner } from "../location/LocationBanner.jsx";
import { useLocationWatch } from "../location/use-location-watch.js";
import { AssetMap } from "../map/AssetMap.jsx";
import { OfflineMapSheet } from "../map/OfflineMapSheet.jsx";
import { getNewAssetPath } from "../paths.js";
import { ArchivedBanner } from "../projects/ArchivedBanner.jsx";
import { DownloadProgress } from "../projects/DownloadProgress.jsx";
import { openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { AssetList } from "./AssetList.jsx";
import { useAssetFilters } from "./use-asset-filters.jsx";
import { ViewToggle } from "./ViewToggle.jsx";

// From the bottom of the map to the top of the download button.
const MAP_CONTROLS_HEIGHT = 156;

function getEmptyText(project, canAdd) {
  if (project.assets.list().length > 0)
    return { title: "No assets match", message: "Change the filters to see more." };
  return {
    title: "No assets yet",
    message: canAdd
      ? "Tap Add asset where you stand, or press and hold the map."
      : "They appear here when the team adds them.",
  };
}

function Assets() {
  const project = useProject();
  const { haptics } = useServices();
  const nowMs = useNowMs();
  const canAdd = usePermission("asset.create");
  const [view, setView] = useState("map");
  const [isOfflineSheetOpen, setIsOfflineSheetOpen] = useState(false);
  const isMap = view === "map";
  const { assets, filterChips } = useAssetFilters({ nowMs, isRaised: isMap });
  const emptyText = getEmptyText(project, canAdd);
  useLocationWatch();

  function renderAddButton(style) {
    return (
      canAdd && (
        <Button
          label="Add asset"
          icon={Plus}
          style={style}
          onPress={() => openPath(getNewAssetPath(project.id))}
        />
      )
    );
  }

  function renderListControls() {
    return (
      <>
        <ChipBar>{filterChips}</ChipBar>
        <DraftReminder />
        <DownloadProgress project={project} />
      </>
    );
  }

  function handleLongPress(position) {
    haptics.notifySelection();
    openPath(getNewAssetPath(project.id, position));
  }

  return (
    <Screen
      title={project.name}
      isScrollable={false}
      headerRight={<ViewToggle value={view} onChange={setView} />}
      floatingControlsHeight={isMap ? MAP_CONTROLS_HEIGHT : 0}
      dock={!isMap && renderAddButton()}
    >
      {isMap ? (
        <AssetMap
          assets={assets}
          viewKey={`${project.id}/mapView`}
          nowMs={nowMs}
          onLongPress={canAdd && handleLongPress}
          secondaryAction={
            <IconButton
              isRaised
              icon={Download}
              label="Save map for offline"
              onPress={() => setIsOfflineSheetOpen(true)}
            />
          }
          mainAction={renderAddButton(styles.floatingButton)}
        >
          <ChipBar>{filterChips}</ChipBar>
          <ArchivedBanner />
          <LocationBanner consequence="the map can't show where you are" />
          <DraftReminder />
          {!project.isDownloaded && project.role && (
            <Card>
              <DownloadProgress project={project} />
            </Card>
          )}
          {project.isDownloaded && assets.length === 0 && (
            <Banner tone="green" icon={MapPin} {...emptyText} />
          )}
        </AssetMap>
      ) : (
        <AssetList
          assets={assets}
          nowMs={nowMs}
          emptyState={<EmptyState icon={MapPin} {...emptyText} />}
          renderControls={renderListControls}
        />
      )}
      {isOfflineSheetOpen && <OfflineMapSheet onClose={() => setIsOfflineSheetOpen(false)} />}
    </Screen>
  );
}

/** The home screen of a project: its assets on the map or in a list, with shared filters. */
export const AssetsScreen = withFocusedProject(Assets);

const styles = StyleSheet.create({
  floatingButton: { ...commonStyles.raised, flexShrink: 1, paddingHorizontal: 20 },
});
