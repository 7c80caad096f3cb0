import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ServerOff from "lucide-react-native/icons/server-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { formatTimeAgo } from "../shared/format-time.js";
import { formatCount, joinParts } from "../shared/format.js";
import { describeWarning } from "./warning-text.js";

const CONNECTION_LABELS = { offline: "No connection", unreachable: "Server unreachable" };
const COUNT_NOUNS = {
  assets: "asset",
  events: "event",
  photos: "photo",
  changes: "change",
  drafts: "draft",
};
const SAFE_MESSAGE = "Everything is still saved on this phone.";

/** The look of each `kind` of sync status, and its explanation in Sync detail. */
export const STATUS_STYLES = {
  synced: {
    tone: "green",
    icon: CloudCheck,
    explanation: "Your team has everything from this phone.",
  },
  syncing: {
    tone: "blue",
    icon: RefreshCw,
    explanation: "Keep TrapTally open until this finishes.",
  },
  offline: {
    tone: "grey",
    icon: CloudOff,
    explanation: "Keep working. Records upload when you have signal.",
  },
  unreachable: {
    tone: "grey",
    icon: ServerOff,
    explanation: "Keep working. TrapTally will keep trying.",
  },
  warning: { tone: "amber", icon: TriangleAlert, explanation: SAFE_MESSAGE },
  error: { tone: "red", icon: CircleAlert, explanation: SAFE_MESSAGE },
};

/** Returns "1 asset, 1 event, 2 photos", or "" when nothing is waiting. */
export function formatUnsentCounts(counts) {
  return Object.entries(COUNT_NOUNS)
    .filter(([key]) => counts[key] > 0)
    .map(([key, noun]) => formatCount(counts[key], noun))
    .join(", ");
}

/** Returns the one-line summary of a result of `getSyncStatus`. */
export function getStatusText(
  { kind, connection, counts, warnings, photoProgress, lastSyncAt, clockOffsetMs },
  nowMs,
) {
  const unsentText = formatUnsentCounts(counts);
  const warningText = warnings.length > 0 && formatCount(warnings.length, "warning");

  if (connection !== "online")
    return joinParts([CONNECTION_LABELS[connection], unsentText || "nothing waiting", warningText]);
  if (warnings.length > 0)
    return joinParts([
      describeWarning(warnings[0]).title,
      warnings.length > 1 && `${warnings.length - 1} more`,
    ]);
  if (kind === "synced")
    return joinParts(["All synced", formatTimeAgo(lastSyncAt, nowMs - clockOffsetMs)]);
  if (photoProgress)
    return `Uploading • ${photoProgress.uploadedCount + 1} of ${formatCount(photoProgress.totalCount, "photo")}`;
  return unsentText ? `Uploading • ${unsentText}` : "Syncing…";
}
