// A date is a YYYY-MM-DD day in the phone's time zone. A range `{ startDate, endDate }` includes
// both ends.

import moment from "moment";

import { MINUTE_MS, toTimestamp } from "./time.js";

/** Returns the date of a timestamp, a time in milliseconds or a moment. */
export function toLocalDate(time) {
  return moment(time).format("YYYY-MM-DD");
}

function formatTwoDigits(number) {
  return String(number).padStart(2, "0");
}

/**
 * Returns a timestamp as local time with its UTC offset: "2027-01-01T22:00:00+13:00". An export
 * calls it for every row, where moment's formatting takes several times as long on Hermes.
 */
export function formatWithOffset(timestamp) {
  const date = new Date(timestamp);
  const offsetMinutes = -Math.round(date.getTimezoneOffset());
  const localTime = toTimestamp(date.getTime() + offsetMinutes * MINUTE_MS).slice(0, 19);
  const hours = formatTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = formatTwoDigits(Math.abs(offsetMinutes) % 60);
  return `${localTime}${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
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
