import { isCheck } from "./checks.js";
import { getDayRange } from "./dates.js";
import { listEventsByDay } from "./event-queries.js";

/** Returns totals of zero. */
export function createTotals() {
  return { checkCount: 0, catchCount: 0, durationMinutes: 0 };
}

/** Adds an event that is not voided to `totals`. */
export function addEventToTotals(totals, event) {
  if (isCheck(event)) totals.checkCount += 1;
  if (event.kind === "catch") totals.catchCount += event.count;
  totals.durationMinutes += event.durationMinutes ?? 0;
}

/** Returns one user's totals for the day that contains `nowMs`. */
export function getDayTotals(events, { userId, nowMs }) {
  const totals = createTotals();
  for (const event of listEventsByDay(events, getDayRange(nowMs)).flat()) {
    if (event.userId === userId && !event.voided) addEventToTotals(totals, event);
  }
  return totals;
}
