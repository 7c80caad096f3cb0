// A date is a YYYY-MM-DD day in the phone's time zone. A range `{ startDate, endDate }` includes both ends.

import moment from "moment";

/** Returns the date of a timestamp, a time in milliseconds or a moment. */
export function toLocalDate(time) {
  return moment(time).format("YYYY-MM-DD");
}

/** Returns the date `amount` of `unit` ("day", "week", "month" or "year") after `date`. */
export function addToDate(date, amount, unit) {
  return toLocalDate(moment(date).add(amount, unit));
}

/** Returns the timestamp at which `date` begins. */
export function getDateStart(date) {
  return moment(date).startOf("day").toISOString();
}

/** Returns the range of the single day that contains `timeMs`. */
export function getDayRange(timeMs) {
  return { startDate: toLocalDate(timeMs), endDate: toLocalDate(timeMs) };
}
