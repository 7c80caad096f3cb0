import { listLatestEvents } from "../../domain/event-queries.js";
import {
  COMMON_BAITS,
  COMMON_SPECIES,
  listMostUsedNames,
  removeDuplicateNames,
} from "../../domain/names.js";

const COMMON_NAMES = { species: COMMON_SPECIES, baitType: COMMON_BAITS };
const SAMPLED_EVENT_COUNT = 2000;
const MOST_USED_COUNT = 30;
const MOST_USED_CHIP_COUNT = 3;
const RECENT_COUNT = 2;

/** Remembers the project's most used names, so that opening a form never reads the history. */
export function refreshMostUsedNames({ projectStore, preferences }, projectId) {
  const events = listLatestEvents(projectStore.getProject(projectId).events, {
    limit: SAMPLED_EVENT_COUNT,
  });
  for (const field of Object.keys(COMMON_NAMES)) {
    preferences.setPreference(
      `${projectId}/mostUsed/${field}`,
      listMostUsedNames(events, field).slice(0, MOST_USED_COUNT),
    );
  }
}

function getRecentNames(preferences, projectId, field) {
  return preferences.getState()[`${projectId}/recent/${field}`] ?? [];
}

/** Remembers the species and bait of an event that the user saved. */
export function rememberRecentNames({ preferences }, projectId, fields) {
  for (const field of Object.keys(COMMON_NAMES).filter((name) => fields[name])) {
    const names = removeDuplicateNames([
      fields[field],
      ...getRecentNames(preferences, projectId, field),
    ]);
    preferences.setPreference(`${projectId}/recent/${field}`, names.slice(0, RECENT_COUNT));
  }
}

/**
 * @param {"species" | "baitType"} field
 * @returns {{ chipNames: string[], allNames: string[] }}
 */
export function getNameSuggestions({ preferences }, projectId, field) {
  const recentNames = getRecentNames(preferences, projectId, field);
  const rankedNames = removeDuplicateNames([
    ...(preferences.getState()[`${projectId}/mostUsed/${field}`] ?? []),
    ...COMMON_NAMES[field],
  ]);
  return {
    chipNames: removeDuplicateNames([
      ...rankedNames.slice(0, MOST_USED_CHIP_COUNT),
      ...recentNames,
    ]),
    allNames: removeDuplicateNames([...rankedNames, ...recentNames]),
  };
}
