import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getAssignmentState, listOpenAssignments } from "../../../domain/assignments.js";
import { compareTimestamps } from "../../../domain/time.js";
import { Button } from "../../components/Button.jsx";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { Text } from "../../components/Text.jsx";
import { spacing } from "../../components/theme.js";
import { VirtualList } from "../../components/VirtualList.jsx";
import { useNowMs, usePermission, useProject, useWorkspace } from "../../stores/hooks.js";
import { useLocationWatch } from "../location/use-location-watch.js";
import { getProjectPath } from "../paths.js";
import { toOptions } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { AssignmentCard } from "./AssignmentCard.jsx";

const SCOPE_LABELS = { own: "My work", all: "Everyone" };

/** Open work comes first, soonest due on top. Finished work follows, latest on top. */
function buildItems(assignments, assets, openHeading) {
  const groups = { open: [], done: [], cancelled: [] };
  for (const assignment of [...assignments].sort((first, second) =>
    compareTimestamps(first.dueDate, second.dueDate),
  )) {
    groups[getAssignmentState(assignment, assets)].push(assignment);
  }
  return [
    [openHeading, groups.open],
    ["Done", groups.done.reverse()],
    ["Cancelled", groups.cancelled.reverse()],
  ].flatMap(([heading, group]) =>
    group.map((assignment, index) => ({
      id: assignment.id,
      assignment,
      heading: index === 0 ? heading : null,
    })),
  );
}

function Work() {
  const { user } = useWorkspace();
  const project = useProject();
  const { assignments, assets } = project;
  const nowMs = useNowMs();
  const canAssign = usePermission("assignment.create");
  const [scope, setScope] = useState(() =>
    listOpenAssignments(project, user.id).length > 0 ? "own" : "all",
  );
  const items = useMemo(
    () =>
      buildItems(
        canAssign && scope === "all" ? assignments.list() : assignments.listByKey(user.id),
        assets,
        canAssign ? null : SCOPE_LABELS.own,
      ),
    [canAssign, scope, assignments, assets, user.id],
  );
  useLocationWatch();

  function renderItem({ item: { assignment, heading } }) {
    return (
      <View style={styles.item}>
        {heading && (
          <Text variant="label" role="heading">
            {heading}
          </Text>
        )}
        <AssignmentCard assignment={assignment} nowMs={nowMs} />
      </View>
    );
  }

  return (
    <Screen
      title={project.name}
      isScrollable={false}
      headerRight={
        canAssign && (
          <Button
            label="Assign"
            variant="text"
            onPress={() => openPath(getProjectPath(project.id, "assignments/new"))}
          />
        )
      }
    >
      <VirtualList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={
          canAssign && (
            <View style={styles.item}>
              <ChipGroup options={toOptions(SCOPE_LABELS)} value={scope} onChange={setScope} />
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={ClipboardCheck}
            title="No work assigned"
            message={
              canAssign
                ? "Tap Assign to give someone a set of assets to check."
                : "You can still check any asset from the map."
            }
          />
        }
      />
    </Screen>
  );
}

/** "My work", and for admins everyone's. */
export const WorkScreen = withFocusedProject(Work);

const styles = StyleSheet.create({ item: { gap: spacing.sm, paddingTop: spacing.md } });
