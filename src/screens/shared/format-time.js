import moment from "moment";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../domain/time.js";
import { formatCount } from "./format.js";

/** Returns the number of local midnights between `time` and `nowMs`. */
export function countCalendarDays(time, nowMs) {
  return moment(nowMs).startOf("day").diff(moment(time).startOf("day"), "days");
}

/** Returns "22 Dec 2026". `time` is a timestamp or a local YYYY-MM-DD date. */
export function formatFullDate(time) {
  return moment(time).format("D MMM YYYY");
}

/** Returns "22 Dec", with the year once the date is over six months from `nowMs`. */
export function formatDate(time, nowMs) {
  return Math.abs(moment(time).diff(nowMs)) > 183 * DAY_MS
    ? formatFullDate(time)
    : moment(time).format("D MMM");
}

/** Returns "9:41 am". */
export function formatTime(time) {
  return moment(time).format("h:mm a");
}

/** Returns "22 Dec, 9:41 am". */
export function formatDateTime(time, nowMs) {
  return `${formatDate(time, nowMs)}, ${formatTime(time)}`;
}

/** Returns "22 Dec 2026, 9:41 am". */
export function formatFullDateTime(time) {
  return `${formatFullDate(time)}, ${formatTime(time)}`;
}

/** Returns "Today", "Yesterday" or "Tuesday 22 Dec". */
export function formatDayHeading(time, nowMs) {
  return (
    ["Today", "Yesterday"][countCalendarDays(time, nowMs)] ??
    `${moment(time).format("dddd")} ${formatDate(time, nowMs)}`
  );
}

/** Returns "today", "yesterday" or "6 days ago". */
export function formatDaysAgo(time, nowMs) {
  const dayCount = Math.max(0, countCalendarDays(time, nowMs));
  return ["today", "yesterday"][dayCount] ?? `${formatCount(dayCount, "day")} ago`;
}

/** Returns "just now", "10 min ago", "3 h ago", or the result of `formatDaysAgo`. */
export function formatTimeAgo(time, nowMs) {
  const ageMs = nowMs - Date.parse(time);
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatDaysAgo(time, nowMs);
}
