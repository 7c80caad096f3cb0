// The demo's invented terrain. Offsets are metres east and north of its centre.

const CENTER = { lat: -41.345, lng: 174.965 };
const METRES_PER_DEGREE_LATITUDE = 111_320;
const METRES_PER_DEGREE_LONGITUDE =
  METRES_PER_DEGREE_LATITUDE * Math.cos((CENTER.lat * Math.PI) / 180);

/** Converts an `[east, north]` offset to `{ lat, lng }`. */
export function fromOffset([east, north]) {
  return {
    lat: CENTER.lat + north / METRES_PER_DEGREE_LATITUDE,
    lng: CENTER.lng + east / METRES_PER_DEGREE_LONGITUDE,
  };
}

/** Converts `{ lat, lng }` to an `[east, north]` offset. */
export function toOffset({ lat, lng }) {
  return [
    (lng - CENTER.lng) * METRES_PER_DEGREE_LONGITUDE,
    (lat - CENTER.lat) * METRES_PER_DEGREE_LATITUDE,
  ];
}

/** Returns the offset of the ridge track at `ratio` of its length. */
export function getRidgeOffset(ratio) {
  return [-620 + 900 * ratio + 70 * Math.sin(ratio * 7), -850 + 1750 * ratio];
}

/** Returns the offset of the stream at `ratio` of the trapped part of its length. */
export function getStreamOffset(ratio) {
  return [-80 + 720 * ratio + 60 * Math.sin(ratio * 11), -980 + 1380 * ratio];
}

/** Returns the height of the ground in metres. */
export function getElevationM([east, north]) {
  const ridgeDistance = east - getRidgeOffset((north + 850) / 1750)[0];
  const streamDistance = east - getStreamOffset((north + 980) / 1380)[0];
  const hills =
    34 * Math.sin(east / 290 + Math.sin(north / 370)) * Math.cos(north / 240) +
    9 * Math.sin(east / 83 + north / 127);
  return (
    260 +
    130 * Math.exp(-((ridgeDistance / 300) ** 2)) -
    80 * Math.exp(-((streamDistance / 190) ** 2)) +
    hills
  );
}
