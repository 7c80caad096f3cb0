import { filterAssets } from "./asset-queries.js";
import { getEffectiveTime, isCheck } from "./checks.js";
import { addToDate, getDateStart } from "./dates.js";
import { listEventsByDay } from "./event-queries.js";
import { mergeSpellings } from "./names.js";
import { getDueTimeMs } from "./overdue.js";
import { splitIntoPeriods } from "./report-periods.js";
import { sortByKey } from "./sort-by-key.js";
import { addEventToTotals, createTotals } from "./totals.js";

const UNNAMED_BAIT = "Type not recorded";

/**
 * @typedef {object} ReportFilters
 * @property {string} startDate
 * @property {string} endDate
 * @property {string | null} assetType Leaves out events with no asset.
 * @property {string | null} userId
 */

/** Returns the events that match `filters`, voided ones included, as one array per day. */
export function selectReportEvents({ events, assets }, filters) {
  const { assetType, userId } = filters;
  const eventsByDay = listEventsByDay(events, filters);
  if (!assetType && !userId) return eventsByDay;

  const typedAssets = assets.list().filter((asset) => asset.type === assetType);
  const assetIds = new Set(typedAssets.map((asset) => asset.id));
  return eventsByDay.map((dayEvents) =>
    dayEvents.filter(
      (event) =>
        (!userId || event.userId === userId) && (!assetType || assetIds.has(event.assetId)),
    ),
  );
}

function addToMap(map, key, amount) {
  map.set(key, (map.get(key) ?? 0) + amount);
}

function sumField(rows, field) {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Computes the totals of a report in one pass over the events that match `filters`. */
export function buildReport(records, filters) {
  const { unit: periodUnit, periods } = splitIntoPeriods(filters);
  const totalsByUserId = {};
  const [catchesBySpecies, rebaitsByBait, gramsByBait] = [new Map(), new Map(), new Map()];

  function addEvent(event) {
    if (event.voided) return;
    const totals = (totalsByUserId[event.userId] ??= createTotals());
    addEventToTotals(totals, event);

    if (event.rebaited) addToMap(rebaitsByBait, event.baitType ?? UNNAMED_BAIT, 1);
    if (event.baitUsedG) addToMap(gramsByBait, event.baitType ?? UNNAMED_BAIT, event.baitUsedG);
    if (event.kind === "catch") {
      const time = getEffectiveTime(event);
      addToMap(catchesBySpecies, event.species, event.count);
      periods.findLast((period) => period.startAt <= time).catchCount += event.count;
    }
  }

  for (const dayEvents of selectReportEvents(records, filters)) dayEvents.forEach(addEvent);

  const members = Object.entries(totalsByUserId)
    .map(([userId, totals]) => ({ userId, ...totals }))
    .sort((first, second) => second.checkCount - first.checkCount);
  return {
    checkCount: sumField(members, "checkCount"),
    catchCount: sumField(members, "catchCount"),
    durationMinutes: sumField(members, "durationMinutes"),
    members,
    species: mergeSpellings(catchesBySpecies),
    baitCounts: mergeSpellings(rebaitsByBait),
    baitWeights: mergeSpellings(gramsByBait),
    periodUnit,
    periods,
  };
}

/** Returns the assets that are overdue now, most overdue first. */
export function listOverdueAssets(assets, { assetType, nowMs }) {
  const overdueAssets = filterAssets(assets.list(), { type: assetType, status: "overdue", nowMs });
  return sortByKey(overdueAssets, getDueTimeMs);
}

/**
 * Returns the assets with a check among `events`, and the active ones that existed and have none.
 */
export function splitVisitedAssets(assets, events, { endDate, assetType }) {
  const visitedIds = new Set(events.filter(isCheck).map((event) => event.assetId));
  const endAt = getDateStart(addToDate(endDate, 1, "day"));
  return {
    visitedAssets: assets.list().filter((asset) => visitedIds.has(asset.id)),
    missedAssets: filterAssets(assets.list(), { type: assetType }).filter(
      (asset) => !visitedIds.has(asset.id) && asset.createdAt < endAt,
    ),
  };
}
