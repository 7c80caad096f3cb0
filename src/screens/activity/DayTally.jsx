import { getDayTotals } from "../../../domain/totals.js";
import { Section } from "../../components/Section.jsx";
import { StatRow } from "../../components/StatRow.jsx";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { formatNumber } from "../shared/format.js";
import { HistoryState } from "../shared/HistoryState.jsx";

/** The user's own checks, catches and hours today. */
export function DayTally({ nowMs }) {
  const totals = getDayTotals(useProject().events, { userId: useWorkspace().user.id, nowMs });
  return (
    <HistoryState>
      <Section title="Your tally today">
        <StatRow
          stats={[
            { label: "Checks", value: formatNumber(totals.checkCount) },
            { label: "Catches", value: formatNumber(totals.catchCount) },
            { label: "Hours", value: formatNumber(totals.durationMinutes / 60) },
          ]}
        />
      </Section>
    </HistoryState>
  );
}
