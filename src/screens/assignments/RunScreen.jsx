import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import MapIcon from "lucide-react-native/icons/map";
import { View } from "react-native";

import { listAssetPhotos } from "../../../domain/photos.js";
import { AssetIcon } from "../../components/AssetIcon.jsx";
import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { Chip } from "../../components/Chip.jsx";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { CollapsibleText } from "../../components/CollapsibleText.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { useAnnouncement } from "../../components/use-announcement.js";
import { useNowMs, useProject } from "../../stores/hooks.js";
import { DayTally } from "../activity/DayTally.jsx";
import { getCheckStatus } from "../assets/check-status.js";
import { CheckButtons } from "../events/CheckButtons.jsx";
import { AssetDirection } from "../location/AssetDirection.jsx";
import { LocationBanner } from "../location/LocationBanner.jsx";
import { useLocationWatch } from "../location/use-location-watch.js";
import { getAssetPath } from "../paths.js";
import { PhotoGrid } from "../photos/PhotoGrid.jsx";
import { ArchivedBanner } from "../projects/ArchivedBanner.jsx";
import { formatCount, joinParts } from "../shared/format.js";
import { toOptions } from "../shared/labels.js";
import { goBack, openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssignmentProgress } from "./AssignmentSummary.jsx";
import { useAssignmentRun } from "./use-assignment-run.js";

const ORDER_OPTIONS = toOptions({
  code: "By code",
  codeReversed: "Reversed",
  nearest: "Nearest first",
});

function CurrentAssetCard({ asset, nowMs }) {
  const project = useProject();
  const status = getCheckStatus(asset, nowMs);
  useAnnouncement(asset.code);
  return (
    <Card>
      <View style={commonStyles.row}>
        <AssetIcon asset={asset} isOverdue={status.isOverdue} />
        <Text variant="display" role="heading" style={commonStyles.fill}>
          {asset.code}
        </Text>
      </View>
      <Text variant="caption">{joinParts([asset.label, status.text])}</Text>
      <AssetDirection asset={asset} isLarge />
      <CollapsibleText text={asset.notes} />
      <PhotoGrid photos={listAssetPhotos(project, asset)} size={96} />
      <View style={commonStyles.wrappingRow}>
        <Chip
          label="Show on map"
          icon={MapIcon}
          onPress={() => openPath(getAssetPath(asset, "map"))}
        />
        <Chip label="History" icon={Clock} onPress={() => openPath(getAssetPath(asset))} />
      </View>
    </Card>
  );
}

function RunSummary({ run, nowMs }) {
  const uncheckedCount = run.progress.remainingAssets.length;
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        title={
          uncheckedCount > 0
            ? `End of the line • ${formatCount(uncheckedCount, "asset")} not checked`
            : "All checked"
        }
      >
        {uncheckedCount > 0 && <Chip label="Go back to them" onPress={run.revisitUnchecked} />}
      </EmptyState>
      <DayTally nowMs={nowMs} />
    </>
  );
}

function Run({ assignment }) {
  const nowMs = useNowMs();
  const run = useAssignmentRun(assignment, nowMs);
  const { asset, progress } = run;
  useLocationWatch();

  return (
    <Screen
      title={assignment.title}
      onClose={goBack}
      dock={
        asset ? (
          <CheckButtons
            asset={asset}
            onSkip={run.passAsset}
            onSave={run.passAsset}
            onUndo={run.returnToAsset}
          />
        ) : (
          <Button label="Finish" onPress={goBack} />
        )
      }
    >
      {progress.state === "cancelled" && (
        <Banner message="An admin has cancelled this assignment." />
      )}
      <ArchivedBanner />
      <AssignmentProgress progress={progress} />
      {asset ? (
        <>
          <CurrentAssetCard asset={asset} nowMs={nowMs} />
          <LocationBanner consequence="checks are saved with each asset's position" />
          <ChipGroup
            label="Order"
            options={ORDER_OPTIONS}
            value={run.order}
            onChange={run.setOrder}
          />
        </>
      ) : (
        <RunSummary run={run} nowMs={nowMs} />
      )}
    </Screen>
  );
}

/** Steps through the unchecked assets of an assignment, and ends with the day's tally. */
export const RunScreen = withPermission("assignment.perform", withRecord("assignment", Run));
