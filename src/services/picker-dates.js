import moment from "moment";

const DAY_FORMAT = "YYYY-MM-DD";

const parseDay = (day) => moment(day, DAY_FORMAT, true);

/** Converts "YYYY-MM-DD" days to the native picker's dates, with both limits included. */
export function getPickerDates({ value, minimumDate, maximumDate }) {
  return {
    // Midday exists on every day. Midnight does not where daylight saving starts at 00:00.
    value: parseDay(value).hour(12).toDate(),
    minimumDate: minimumDate ? parseDay(minimumDate).startOf("day").toDate() : undefined,
    maximumDate: maximumDate ? parseDay(maximumDate).endOf("day").toDate() : undefined,
  };
}

/** Returns the "YYYY-MM-DD" day of `date` in the phone's time zone. */
export function formatPickerDate(date) {
  return moment(date).format(DAY_FORMAT);
}
