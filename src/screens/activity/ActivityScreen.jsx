import Footprints from "lucide-react-native/icons/footprints";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { getEffectiveTime } from "../../../domain/checks.js";
import { toLocalDate } from "../../../domain/dates.js";
import { listLatestEvents } from "../../../domain/event-queries.js";
import { Button } from "../../components/Button.jsx";
import { ChipBar } from "../../components/ChipBar.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { SelectChip } from "../../components/SelectChip.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles, spacing } from "../../components/theme.js";
import { VirtualList } from "../../components/VirtualList.jsx";
import { useNowMs, usePermission, useProject } from "../../stores/hooks.js";
import { EventRow } from "../events/EventRow.jsx";
import { getProjectPath } from "../paths.js";
import { formatDayHeading } from "../shared/format-time.js";
import { HistoryState } from "../shared/HistoryState.jsx";
import { EVENT_KIND_LABELS, toOptions } from "../shared/labels.js";
import { listMemberFilterOptions } from "../shared/member-options.js";
import { openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { DayTally } from "./DayTally.jsx";

const PAGE_SIZE = 200;
const KIND_OPTIONS = [{ value: null, label: "All kinds" }, ...toOptions(EVENT_KIND_LABELS)];

function getEventDate(event) {
  return event && toLocalDate(getEffectiveTime(event));
}

function Activity() {
  const project = useProject();
  const nowMs = useNowMs();
  const canLog = usePermission("event.create");
  const [userId, setUserId] = useState(null);
  const [kind, setKind] = useState(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const events = useMemo(
    () =>
      listLatestEvents(project.events, {
        limit,
        isIncluded: (event) =>
          (!userId || event.userId === userId) && (!kind || event.kind === kind),
      }),
    [project.events, limit, userId, kind],
  );

  function renderEvent({ item: event, index }) {
    const date = getEventDate(event);
    return (
      <>
        {date !== getEventDate(events[index - 1]) && (
          <Text variant="label" role="heading" style={{ paddingVertical: spacing.xs }}>
            {formatDayHeading(date, nowMs)}
          </Text>
        )}
        <EventRow event={event} nowMs={nowMs} isInDayList />
      </>
    );
  }

  return (
    <Screen
      title={project.name}
      isScrollable={false}
      dock={
        canLog && (
          <Button
            label="Log activity"
            icon={Plus}
            onPress={() => openPath(getProjectPath(project.id, "events/new"))}
          />
        )
      }
    >
      <VirtualList
        data={events}
        renderItem={renderEvent}
        onEndReached={() => events.length === limit && setLimit(limit * 2)}
        ListHeaderComponent={
          <View style={commonStyles.listHeader}>
            {canLog ? <DayTally nowMs={nowMs} /> : <HistoryState />}
            <ChipBar>
              <SelectChip
                title="Member"
                options={listMemberFilterOptions(project)}
                value={userId}
                onChange={setUserId}
              />
              <SelectChip title="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
            </ChipBar>
          </View>
        }
        ListEmptyComponent={
          project.historyState === "loaded" && (
            <EmptyState
              icon={Footprints}
              title="No activity to show"
              message={
                userId || kind
                  ? "Change the filters to see more."
                  : "The team's checks, catches and field work appear here."
              }
            />
          )
        }
      />
    </Screen>
  );
}

/** The project's events by day, newest first. */
export const ActivityScreen = withFocusedProject(Activity);
