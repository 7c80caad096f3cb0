// Queries on an events table. They read its day index, so they touch only the days that they need.

import { getEffectiveTime, sortEventsNewestFirst } from "./checks.js";
import { addToDate, getDateStart, toLocalDate } from "./dates.js";

/** Returns the events of a date range as one unsorted array per UTC day, oldest day first. */
export function listEventsByDay(events, { startDate, endDate }) {
  const startAt = getDateStart(startDate);
  const endAt = getDateStart(addToDate(endDate, 1, "day"));
  const [firstDay, lastDay] = [startAt.slice(0, 10), endAt.slice(0, 10)];

  function isInRange(event) {
    return getEffectiveTime(event) >= startAt && getEffectiveTime(event) < endAt;
  }

  return events
    .listDays()
    .filter((day) => day >= firstDay && day <= lastDay)
    .sort()
    .map((day) =>
      day === firstDay || day === lastDay
        ? events.listByDay(day).filter(isInRange)
        : events.listByDay(day),
    );
}

/** Returns the latest `limit` events that satisfy `isIncluded`, newest first. */
export function listLatestEvents(events, { limit, isIncluded = () => true }) {
  const latestEvents = [];
  for (const day of events.listDays().sort().reverse()) {
    for (const event of sortEventsNewestFirst(events.listByDay(day).filter(isIncluded))) {
      latestEvents.push(event);
      if (latestEvents.length === limit) return latestEvents;
    }
  }
  return latestEvents;
}

/** Returns a map from each of `userIds` to that user's latest event that is not voided. */
export function findLatestEventsByUser(events, userIds) {
  const eventsByUserId = new Map();
  const remainingIds = new Set(userIds);
  for (const day of events.listDays().sort().reverse()) {
    const candidates = events
      .listByDay(day)
      .filter((event) => remainingIds.has(event.userId) && !event.voided);
    for (const event of sortEventsNewestFirst(candidates)) {
      if (remainingIds.delete(event.userId)) eventsByUserId.set(event.userId, event);
    }
    if (remainingIds.size === 0) break;
  }
  return eventsByUserId;
}

/** Returns the date of the earliest event, or null. */
export function getFirstEventDate(events) {
  const firstDay = events
    .listDays()
    .sort()
    .find((day) => events.listByDay(day).length > 0);
  return firstDay
    ? toLocalDate(getEffectiveTime(sortEventsNewestFirst(events.listByDay(firstDay)).at(-1)))
    : null;
}
