import { useMemo, useState } from "react";
import { View } from "react-native";

import { sortAssets } from "../../../domain/asset-queries.js";
import { getAssignmentProgress } from "../../../domain/assignments.js";
import { Badge } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { commonStyles } from "../../components/theme.js";
import { useNowMs, usePermission, useProject } from "../../stores/hooks.js";
import { AssetRowList } from "../assets/AssetRowList.jsx";
import { ViewToggle } from "../assets/ViewToggle.jsx";
import { useLocationWatch } from "../location/use-location-watch.js";
import { AssetMap } from "../map/AssetMap.jsx";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssignmentActions } from "./AssignmentActions.jsx";
import { AssignmentProgress, AssignmentSummary } from "./AssignmentSummary.jsx";
import { StartButton } from "./StartButton.jsx";

function Assignment({ assignment }) {
  const assetTable = useProject().assets;
  const nowMs = useNowMs();
  const canManage = usePermission("assignment.update");
  const [view, setView] = useState("list");
  const progress = useMemo(
    () => getAssignmentProgress(assignment, assetTable),
    [assignment, assetTable],
  );
  const remainingIds = new Set(progress.remainingAssets.map((asset) => asset.id));
  const checkedAssets = progress.assets.filter((asset) => !remainingIds.has(asset.id));
  const isOpen = progress.state === "open";
  useLocationWatch();

  return (
    <Screen
      title="Assignment"
      isScrollable={false}
      headerRight={<ViewToggle value={view} onChange={setView} />}
      dock={isOpen && <StartButton assignment={assignment} />}
    >
      {view === "map" ? (
        <AssetMap
          assets={progress.assets}
          highlightedIds={isOpen ? remainingIds : undefined}
          nowMs={nowMs}
        >
          <Card>
            <AssignmentProgress progress={progress} />
          </Card>
        </AssetMap>
      ) : (
        <AssetRowList
          assets={[
            ...sortAssets(progress.remainingAssets, "code"),
            ...sortAssets(checkedAssets, "code"),
          ]}
          nowMs={nowMs}
          getRowProps={(asset) =>
            !remainingIds.has(asset.id) && { trailing: <Badge label="Done" tone="green" /> }
          }
          ListHeaderComponent={
            <View style={commonStyles.listHeader}>
              <Card>
                <AssignmentSummary assignment={assignment} progress={progress} nowMs={nowMs} />
              </Card>
              {canManage && <AssignmentActions assignment={assignment} isOpen={isOpen} />}
            </View>
          }
        />
      )}
    </Screen>
  );
}

/** One assignment: its progress, and its assets in a list or on the map, unchecked ones first. */
export const AssignmentScreen = withFocusedProject(
  withPermission("assignment.perform", withRecord("assignment", Assignment)),
);
