const MAX_LISTED_NAMES = 5;
const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

const numberFormat = new Intl.NumberFormat("en", { maximumFractionDigits: 1 });

/** Returns "1,234.5". */
export function formatNumber(number) {
  return numberFormat.format(number);
}

/** Returns "1 photo" or "2 photos". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "60 m", "1.2 km" or "35 km". */
export function formatDistance(metres) {
  if (metres < 999.5) return `${Math.round(metres)} m`;
  return `${formatNumber(metres < 10_000 ? metres / 1000 : Math.round(metres / 1000))} km`;
}

/** Returns "±6 m". */
export function formatAccuracy(accuracyM) {
  return `±${formatDistance(Math.ceil(accuracyM))}`;
}

/** Returns the nearest of eight compass points, such as "north-west". */
export function formatDirection(bearing) {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length];
}

/** Returns decimal degrees to about one metre. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns "45 min", "2 h" or "2 h 15 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** Returns "350 g" or "1.25 kg". */
export function formatWeight(grams) {
  return grams < 1000 ? `${formatNumber(grams)} g` : `${Number((grams / 1000).toFixed(3))} kg`;
}

/** Returns "0.4 MB" or "1.2 GB". */
export function formatBytes(byteCount) {
  return byteCount < 1e9
    ? `${formatNumber(byteCount / 1e6)} MB`
    : `${formatNumber(byteCount / 1e9)} GB`;
}

/** Joins the parts that are present with a bullet. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(" • ");
}

/** Returns the names of the first few `items`, as in "A, B, C and 4 more". */
export function formatNameList(items, getName) {
  const names = items.slice(0, MAX_LISTED_NAMES).map(getName).join(", ");
  return items.length > MAX_LISTED_NAMES
    ? `${names} and ${items.length - MAX_LISTED_NAMES} more`
    : names;
}
