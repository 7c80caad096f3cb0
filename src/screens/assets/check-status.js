import { getOverdueDays } from "../../../domain/overdue.js";
import { countCalendarDays, formatDaysAgo } from "../shared/format-time.js";
import { formatCount } from "../shared/format.js";

/** Returns how an asset's checks stand, as `{ text, tone, isOverdue, isCheckedToday }`. */
export function getCheckStatus(asset, nowMs) {
  const overdueDays = getOverdueDays(asset, nowMs);
  if (overdueDays > 0)
    return { text: `${formatCount(overdueDays, "day")} overdue`, tone: "red", isOverdue: true };
  if (asset.status === "retired") return { text: "Retired", tone: "grey", isOverdue: false };
  if (!asset.lastCheckAt) return { text: "Not checked yet", tone: "grey", isOverdue: false };
  return {
    text: `Checked ${formatDaysAgo(asset.lastCheckAt, nowMs)}`,
    tone: "green",
    isOverdue: false,
    isCheckedToday: countCalendarDays(asset.lastCheckAt, nowMs) <= 0,
  };
}
