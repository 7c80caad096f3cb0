import { useMemo, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { toLocalDate } from "../../../domain/dates.js";
import { buildReport, listOverdueAssets } from "../../../domain/report.js";
import { Banner, ErrorBanner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { ChipBar } from "../../components/ChipBar.jsx";
import { ButtonRow } from "../../components/ButtonRow.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { ProgressBar } from "../../components/ProgressBar.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { SelectChip } from "../../components/SelectChip.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { useNowMs, useProject, useWorkspace } from "../../stores/hooks.js";
import { AssetRowList } from "../assets/AssetRowList.jsx";
import { TYPE_FILTER_OPTIONS } from "../assets/use-asset-filters.jsx";
import { HistoryState } from "../shared/HistoryState.jsx";
import { listMemberFilterOptions } from "../shared/member-options.js";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { DateRangeChip } from "./DateRangeChip.jsx";
import { DEFAULT_PRESET_NAME, getPresetRange } from "./range-presets.js";
import { describeCoverage } from "./report-text.js";
import { ReportTotals } from "./ReportTotals.jsx";
import { useReportExport } from "./use-report-export.js";

function ExportButtons({ exporter }) {
  if (exporter.progress !== null) {
    return (
      <>
        <Text variant="bodyStrong">Preparing your file…</Text>
        <ProgressBar label="Export" ratio={exporter.progress} />
      </>
    );
  }
  return (
    <>
      <ErrorBanner message={exporter.errorMessage} />
      <ButtonRow>
        <Button label="Proof of work" variant="outline" onPress={exporter.shareProof} />
        <Button label="Export CSV" onPress={exporter.shareCsv} />
      </ButtonRow>
    </>
  );
}

function Reports() {
  const project = useProject();
  const { events, assets } = project;
  const { queue, syncStore } = useWorkspace();
  const nowMs = useNowMs();
  const [period, setPeriod] = useState({ presetName: DEFAULT_PRESET_NAME });
  const [assetType, setAssetType] = useState(null);
  const [userId, setUserId] = useState(null);

  const { startDate, endDate } = period.presetName
    ? getPresetRange(period.presetName, toLocalDate(nowMs), events)
    : period;
  const filters = useMemo(
    () => ({ startDate, endDate, assetType, userId }),
    [startDate, endDate, assetType, userId],
  );
  const report = useMemo(() => buildReport({ events, assets }, filters), [events, assets, filters]);
  const overdueAssets = useMemo(
    () => listOverdueAssets(assets, { assetType, nowMs }),
    [assets, assetType, nowMs],
  );
  const coverage = describeCoverage({
    project,
    filters,
    entries: useStore(queue, (state) => state.entries),
    lastSyncAt: useStore(syncStore, (state) => state.lastSyncAt),
  });
  const exporter = useReportExport({ filters, coverage });

  return (
    <Screen
      title={project.name}
      isScrollable={false}
      dock={project.historyState === "loaded" && <ExportButtons exporter={exporter} />}
    >
      <AssetRowList
        assets={overdueAssets}
        nowMs={nowMs}
        ListHeaderComponent={
          <View style={commonStyles.listHeader}>
            <ChipBar>
              <DateRangeChip presetName={period.presetName} range={filters} onChange={setPeriod} />
              <SelectChip
                title="Asset type"
                options={TYPE_FILTER_OPTIONS}
                value={assetType}
                onChange={setAssetType}
              />
              <SelectChip
                title="Member"
                options={listMemberFilterOptions(project)}
                value={userId}
                onChange={setUserId}
              />
            </ChipBar>
            <HistoryState>
              <Text variant="caption">{coverage.syncNote}</Text>
              {coverage.caveats.map((caveat) => (
                <Banner key={caveat} message={caveat} />
              ))}
              <ReportTotals report={report} overdueCount={overdueAssets.length} />
              <RowGroup>
                <ListRow
                  title="Full export"
                  subtitle="A CSV with every field, and voided records too"
                  onPress={exporter.shareFullCsv}
                />
              </RowGroup>
            </HistoryState>
            <Text variant="label" role="heading">
              {overdueAssets.length > 0 ? "Overdue now" : "Nothing is overdue"}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}

/** Totals and exports for a period, built from the records on this phone. */
export const ReportsScreen = withFocusedProject(Reports);
