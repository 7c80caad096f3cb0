import moment from "moment";

import { getNameKey, removeDuplicateNames } from "../../../domain/names.js";
import { createRecordSet, putRows } from "../../../domain/record-set.js";
import { selectReportEvents } from "../../../domain/report.js";
import { isUnsent } from "../../sync/queue-entries.js";
import { formatFullDate, formatFullDateTime } from "../shared/format-time.js";
import { formatCount, formatNumber, formatWeight } from "../shared/format.js";
import { getMemberName } from "../shared/labels.js";

/** Returns "1–31 Dec 2026" or "20 Dec 2026 – 8 Jan 2027". */
export function formatDateRange({ startDate, endDate }) {
  if (startDate === endDate) return formatFullDate(endDate);
  const start = moment(startDate);
  return start.isSame(endDate, "month")
    ? `${start.date()}–${formatFullDate(endDate)}`
    : `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
}

/** Returns hours to two decimals, as an invoice needs them. */
export function formatHours(durationMinutes) {
  return String(Number((durationMinutes / 60).toFixed(2)));
}

/** Returns the `{ columns, rows }` of a report's totals by member. */
export function buildMemberTable(project, report) {
  return {
    columns: ["Member", "Checks", "Catches", "Hours"],
    rows: report.members.map((member) => [
      getMemberName(project, member.userId),
      formatNumber(member.checkCount),
      formatNumber(member.catchCount),
      formatHours(member.durationMinutes),
    ]),
  };
}

/** Returns the `{ columns, rows }` of a report's bait use. */
export function buildBaitTable({ baitCounts, baitWeights }) {
  function findTotal(rows, name) {
    return rows.find((row) => getNameKey(row.name) === getNameKey(name))?.total ?? 0;
  }

  const names = removeDuplicateNames([...baitCounts, ...baitWeights].map(({ name }) => name));
  return {
    columns: ["Bait", "Times", "Weight"],
    rows: names.map((name) => [
      name,
      formatNumber(findTotal(baitCounts, name)),
      findTotal(baitWeights, name) > 0 ? formatWeight(findTotal(baitWeights, name)) : "–",
    ]),
  };
}

/** Returns `{ syncNote, caveats }`: how current and how complete the data of a report is. */
export function describeCoverage({ project, entries, lastSyncAt, filters }) {
  const syncedAt = project.finalSyncAt ?? lastSyncAt;
  const unsentRecords = createRecordSet();
  const unsentEvents = entries
    .filter(isUnsent)
    .map((entry) => project.events.get(entry.write.payload.id));
  putRows(unsentRecords, { events: unsentEvents.filter(Boolean) });
  const unsentCount = selectReportEvents(
    { events: unsentRecords.events, assets: project.assets },
    filters,
  ).flat().length;

  return {
    syncNote: syncedAt
      ? `Includes data synced up to ${formatFullDateTime(syncedAt)}`
      : "This phone has not synced yet",
    caveats: [
      !project.isDownloaded &&
        "The project's history has not finished downloading, so these totals are incomplete.",
      unsentCount > 0 &&
        `Includes ${formatCount(unsentCount, "record")} from this phone not synced yet.`,
    ].filter(Boolean),
  };
}
