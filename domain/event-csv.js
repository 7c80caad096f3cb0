import { getEffectiveTime } from "./checks.js";
import { formatBoolean, formatCsvRows } from "./csv.js";
import { formatWithOffset } from "./dates.js";
import { getEventDistanceM, hasGpsFix } from "./position.js";

/** The columns of "Export CSV". Each getter receives `{ event, asset, member }`. */
export const STANDARD_COLUMNS = {
  date: ({ event }) => formatWithOffset(getEffectiveTime(event)),
  "asset code": ({ asset }) => asset?.code,
  kind: ({ event }) => event.kind.replace("_", " "),
  species: ({ event }) => event.species,
  count: ({ event }) => event.count,
  user: ({ member }) => member?.displayName,
  lat: ({ event }) => event.lat,
  lng: ({ event }) => event.lng,
};

/** The columns of the full export. */
export const FULL_COLUMNS = {
  ...STANDARD_COLUMNS,
  "asset type": ({ asset }) => asset?.type.replace("_", " "),
  "asset label": ({ asset }) => asset?.label,
  "trap state": ({ event }) => event.trapState,
  rebaited: ({ event }) => formatBoolean(event.rebaited),
  "bait type": ({ event }) => event.baitType,
  "bait used (g)": ({ event }) => event.baitUsedG,
  "duration (min)": ({ event }) => event.durationMinutes,
  notes: ({ event }) => event.notes,
  "gps fix": ({ event }) => formatBoolean(hasGpsFix(event)),
  "accuracy (m)": ({ event }) => event.accuracyM,
  "distance from asset (m)": ({ event, asset }) => getEventDistanceM(event, asset),
  "photo count": ({ event }) => event.photoIds.length,
  device: ({ event }) => event.deviceId,
  "time on device": ({ event }) => formatWithOffset(event.occurredAt),
  "time received": ({ event }) => event.receivedAt && formatWithOffset(event.receivedAt),
  edited: ({ event }) => event.editedAt && formatWithOffset(event.editedAt),
  voided: ({ event }) => formatBoolean(event.voided),
  "void reason": ({ event }) => event.voidReason,
  "record id": ({ event }) => event.id,
};

/** Returns one CSV line per event, without a header. */
export function formatEventRows({ assets, memberships }, events, columns) {
  const getters = Object.values(columns);
  return formatCsvRows(
    events.map((event) => {
      const subject = {
        event,
        asset: assets.get(event.assetId),
        member: memberships.get(event.userId),
      };
      return getters.map((getValue) => getValue(subject));
    }),
  );
}
