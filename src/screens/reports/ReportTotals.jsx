import ChartColumn from "lucide-react-native/icons/chart-column";

import { EmptyState } from "../../components/EmptyState.jsx";
import { StatRow } from "../../components/StatRow.jsx";
import { colors } from "../../components/theme.js";
import { useProject } from "../../stores/hooks.js";
import { formatNumber } from "../shared/format.js";
import { CatchChart } from "./CatchChart.jsx";
import { buildBaitTable, buildMemberTable } from "./report-text.js";
import { ReportTable } from "./ReportTable.jsx";
import { SpeciesChart } from "./SpeciesChart.jsx";

/** The figures, charts and tables of a result of `buildReport`. */
export function ReportTotals({ report, overdueCount }) {
  const project = useProject();
  return (
    <>
      <StatRow
        stats={[
          { label: "Checks", value: formatNumber(report.checkCount) },
          { label: "Catches", value: formatNumber(report.catchCount) },
          {
            label: "Overdue",
            value: formatNumber(overdueCount),
            color: overdueCount > 0 && colors.overdue,
          },
        ]}
      />
      {report.members.length === 0 && (
        <EmptyState
          icon={ChartColumn}
          title="No records in this period"
          message="Try a longer period, or other filters."
        />
      )}
      {report.catchCount > 0 && <SpeciesChart species={report.species} />}
      {report.catchCount > 0 && report.periods.length > 1 && (
        <CatchChart unit={report.periodUnit} periods={report.periods} />
      )}
      <ReportTable title="By member" {...buildMemberTable(project, report)} />
      <ReportTable title="Bait used" {...buildBaitTable(report)} />
    </>
  );
}
