import { parseNumberText } from "../../../domain/number-text.js";

const USUAL_TRAP_STATES = { check: "set", catch: "sprung" };

/** Returns the values of the untouched fields of an event on `asset`, for the chosen `kind`. */
export function getEventDefaults({ asset, kind, lastBaitType }) {
  return {
    kind,
    species: null,
    count: "1",
    trapState: (asset.type === "trap" && USUAL_TRAP_STATES[kind]) || null,
    rebaited: kind === "bait_refill",
    baitType: lastBaitType,
    baitUsedG: "",
    notes: "",
  };
}

/** Returns the species and count of a catch, and neither for any other kind. */
export function toCatchFields({ kind, species, count }) {
  return kind === "catch" ? { species, count: parseNumberText(count) } : {};
}

/** Converts form values to the fields of an event, without the values of hidden inputs. */
export function toEventFields(values) {
  const { kind, trapState, rebaited, baitType, baitUsedG, notes } = values;
  return {
    kind,
    trapState,
    rebaited,
    notes,
    ...toCatchFields(values),
    ...(rebaited && { baitType, baitUsedG: parseNumberText(baitUsedG) }),
  };
}
