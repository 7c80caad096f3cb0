import moment from "moment";

import { addToDate, toLocalDate } from "../../../domain/dates.js";
import { getFirstEventDate } from "../../../domain/event-queries.js";

function getUnitStart(date, unit) {
  return toLocalDate(moment(date).startOf(unit));
}

const PRESETS = {
  Today: (today) => [today, today],
  "Last 7 days": (today) => [addToDate(today, -6, "day"), today],
  "Last 30 days": (today) => [addToDate(today, -29, "day"), today],
  "This month": (today) => [getUnitStart(today, "month"), today],
  "Last month": (today) => [
    addToDate(getUnitStart(today, "month"), -1, "month"),
    addToDate(getUnitStart(today, "month"), -1, "day"),
  ],
  "This year": (today) => [getUnitStart(today, "year"), today],
  "All time": (today, events) => [getFirstEventDate(events) ?? today, today].sort(),
};

export const PRESET_NAMES = Object.keys(PRESETS);
export const DEFAULT_PRESET_NAME = "Last 30 days";

/** Returns the `{ startDate, endDate }` of a preset on the date `today`. */
export function getPresetRange(name, today, events) {
  const [startDate, endDate] = PRESETS[name](today, events);
  return { startDate, endDate };
}
