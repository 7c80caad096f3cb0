import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo } from "react";

import { filterAssets } from "../../../domain/asset-queries.js";
import { listOpenAssignments } from "../../../domain/assignments.js";
import { BadgeRow } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { IconText } from "../../components/IconText.jsx";
import { Text } from "../../components/Text.jsx";
import { colors, commonStyles } from "../../components/theme.js";
import { useWorkspace } from "../../stores/hooks.js";
import { getProjectPath } from "../paths.js";
import { formatCount, formatNumber } from "../shared/format.js";
import { ROLE_LABELS } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import { DownloadProgress } from "./DownloadProgress.jsx";

/** One project in the list: the user's role, and what needs doing. */
export function ProjectCard({ project, nowMs }) {
  const { user } = useWorkspace();
  const { assets, assignments } = project;
  // A field worker's count is of their own work, as in the Work tab.
  const assigneeId = project.role === "editor" ? user.id : null;
  const counts = useMemo(
    () => ({
      active: filterAssets(assets.list(), { nowMs }).length,
      overdue: filterAssets(assets.list(), { status: "overdue", nowMs }).length,
      openAssignments: listOpenAssignments({ assets, assignments }, assigneeId).length,
    }),
    [assets, assignments, assigneeId, nowMs],
  );
  const assignmentText =
    counts.openAssignments > 0
      ? formatCount(counts.openAssignments, "open assignment")
      : "No open assignments";
  const roleLabel = ROLE_LABELS[project.role] ?? "Read-only copy";

  return (
    <Card
      label={`${project.name}, ${roleLabel}, ${counts.overdue} overdue, ${assignmentText}`}
      onPress={() => openPath(getProjectPath(project.id))}
    >
      <BadgeRow label={roleLabel} tone={project.role ? "grey" : "amber"}>
        <Text variant="heading" style={commonStyles.shrink}>
          {project.name}
        </Text>
      </BadgeRow>
      <IconText icon={MapPin}>
        {formatCount(counts.active, "asset")}
        {counts.overdue > 0 && (
          <Text
            variant="bodyStrong"
            color={colors.overdue}
          >{`  ${formatNumber(counts.overdue)} overdue`}</Text>
        )}
      </IconText>
      <IconText icon={ClipboardCheck}>{assignmentText}</IconText>
      <DownloadProgress project={project} />
    </Card>
  );
}
