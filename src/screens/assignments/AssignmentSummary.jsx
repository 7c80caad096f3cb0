import { useMemo } from "react";
import { View } from "react-native";

import { getCompletionTime } from "../../../domain/assignments.js";
import { hasPermission } from "../../../domain/permissions.js";
import { getMemberRole } from "../../../domain/writes/team-writes.js";
import { BadgeRow } from "../../components/Badge.jsx";
import { ProgressBar } from "../../components/ProgressBar.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { countCalendarDays, formatDate } from "../shared/format-time.js";
import { formatCount } from "../shared/format.js";
import { getMemberName } from "../shared/labels.js";

function getBadgeProps({ project, assignment, state, completedAt, nowMs }) {
  if (state === "cancelled") return { label: "Cancelled", tone: "grey" };
  if (state === "done")
    return {
      label: completedAt ? `Done ${formatDate(completedAt, nowMs)}` : "Done",
      tone: "green",
    };

  if (!hasPermission(getMemberRole(project, assignment.assigneeId), "assignment.perform"))
    return { label: "Needs reassigning", tone: "red" };

  const lateDays = countCalendarDays(assignment.dueDate, nowMs);
  if (lateDays > 0) return { label: `${formatCount(lateDays, "day")} late`, tone: "red" };
  return lateDays === 0
    ? { label: "Due today", tone: "amber" }
    : { label: `Due ${formatDate(assignment.dueDate, nowMs)}`, tone: "grey" };
}

/** Returns "12 of 20 checked". */
export function formatProgress({ checkedCount, assets }) {
  return `${checkedCount} of ${assets.length} checked`;
}

/** The bar of a result of `getAssignmentProgress`, with its count and an optional `remark`. */
export function AssignmentProgress({ progress, remark }) {
  return (
    <>
      <ProgressBar
        label="Progress"
        ratio={progress.assets.length > 0 ? progress.checkedCount / progress.assets.length : 1}
      />
      <View style={[commonStyles.wrappingRow, { justifyContent: "space-between", rowGap: 0 }]}>
        <Text variant="caption">{formatProgress(progress)}</Text>
        <Text variant="caption">{remark}</Text>
      </View>
    </>
  );
}

/** The title, due date, progress and assignee of an assignment, for use inside a card. */
export function AssignmentSummary({ assignment, progress, nowMs }) {
  const { user } = useWorkspace();
  const project = useProject();
  const { state } = progress;
  const { assets, events } = project;
  const completedAt = useMemo(
    () => state === "done" && getCompletionTime(assignment, { assets, events }),
    [state, assignment, assets, events],
  );

  return (
    <>
      <BadgeRow {...getBadgeProps({ project, assignment, state, completedAt, nowMs })}>
        <Text variant="heading" style={commonStyles.shrink}>
          {assignment.title}
        </Text>
      </BadgeRow>
      <AssignmentProgress
        progress={progress}
        remark={assignment.assigneeId !== user.id && getMemberName(project, assignment.assigneeId)}
      />
    </>
  );
}
