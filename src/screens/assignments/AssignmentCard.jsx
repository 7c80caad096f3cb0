import { useMemo } from "react";
import { View } from "react-native";

import { sortAssets } from "../../../domain/asset-queries.js";
import { getAssignmentProgress } from "../../../domain/assignments.js";
import { Card } from "../../components/Card.jsx";
import { Text } from "../../components/Text.jsx";
import { spacing } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.jsx";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { AssetRow } from "../assets/AssetRow.jsx";
import { getAssignmentPath } from "../paths.js";
import { getMemberName } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import { AssignmentSummary, formatProgress } from "./AssignmentSummary.jsx";
import { StartButton } from "./StartButton.jsx";

const NEXT_ASSET_COUNT = 2;

/**
 * An assignment in the Work list. The user's own open work also shows what is next, and "Start".
 */
export function AssignmentCard({ assignment, nowMs }) {
  const { user } = useWorkspace();
  const project = useProject();
  const progress = useMemo(
    () => getAssignmentProgress(assignment, project.assets),
    [assignment, project.assets],
  );

  return (
    <Card>
      <Touchable
        label={`${assignment.title}, ${formatProgress(progress)}, ${getMemberName(project, assignment.assigneeId)}`}
        onPress={() => openPath(getAssignmentPath(assignment))}
        style={{ gap: spacing.sm }}
      >
        <AssignmentSummary assignment={assignment} progress={progress} nowMs={nowMs} />
      </Touchable>
      {progress.state === "open" && assignment.assigneeId === user.id && (
        <View>
          <Text variant="label">Next</Text>
          {sortAssets(progress.remainingAssets, "code")
            .slice(0, NEXT_ASSET_COUNT)
            .map((asset) => (
              <AssetRow key={asset.id} asset={asset} nowMs={nowMs} />
            ))}
          <StartButton assignment={assignment} />
        </View>
      )}
    </Card>
  );
}
