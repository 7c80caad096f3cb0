import moment from "moment";

const EXIF_TIME_FORMAT = "YYYY:MM:DD HH:mm:ss";
const EXIF_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

/**
 * Returns a photo's capture time as an ISO string, or null when `exif` has no valid one.
 *
 * The picker passes OffsetTimeOriginal on iOS only. Without it the time is read in the phone's
 * time zone.
 */
export function getCaptureTime(exif) {
  const { DateTimeOriginal: localTime = "", OffsetTimeOriginal: offset } = exif ?? {};
  const captureTime = EXIF_OFFSET_PATTERN.test(offset)
    ? moment(localTime + offset, `${EXIF_TIME_FORMAT}Z`, true)
    : moment(localTime, EXIF_TIME_FORMAT, true);
  return captureTime.isValid() ? captureTime.toISOString() : null;
}
