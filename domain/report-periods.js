import moment from "moment";

import { addToDate, getDateStart, toLocalDate } from "./dates.js";

const MAX_PERIOD_COUNT = 13;

// The first unit whose `maxDayCount` covers the range is used.
const UNITS = [
  { unit: "day", maxDayCount: 10 },
  { unit: "week", maxDayCount: 63 },
  { unit: "month", maxDayCount: 366 },
  { unit: "quarter", maxDayCount: 730 },
  { unit: "year", maxDayCount: Infinity },
];

/** Splits a date range into at most 13 periods for a chart. Returns `{ unit, periods }`. */
export function splitIntoPeriods({ startDate, endDate }) {
  const dayCount = moment(endDate).diff(startDate, "days") + 1;
  const { unit } = UNITS.find(({ maxDayCount }) => dayCount <= maxDayCount);
  // Weeks count from the start of the range. Longer units follow the calendar.
  const firstDate = unit === "week" ? startDate : toLocalDate(moment(startDate).startOf(unit));
  const step = Math.ceil((moment(endDate).diff(firstDate, unit) + 1) / MAX_PERIOD_COUNT);

  const periods = [];
  for (let date = firstDate; date <= endDate; date = addToDate(date, step, unit))
    periods.push({ startDate: date, startAt: getDateStart(date), catchCount: 0 });
  return { unit, periods };
}
