import {
  DAY_MS,
  getDeviceCaptureTime,
  getDeviceUtcOffset,
  MINUTE_MS,
  parseStrictDate,
} from "../../utils/dates";
import { EXIF_DATE_FORMAT } from "../saving/jpeg";

const MIN_TIMESTAMP = Date.UTC(1826, 0, 1);
const MAX_UTC_OFFSET = 14 * 60;

const EXIF_DATE =
  /^\s*(\d{4})[-:/](\d\d)[-:/](\d\d)(?:[ T](\d\d):(\d\d)(?::(\d\d))?)?/;
// Matches IMG-20220314-WA0003, Screenshot_20240102-093000 and
// "Screenshot 2024-01-02 at 9.30.00 PM".
const FILE_NAME_DATE =
  /(?<!\d)((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)(?:(?:[-_ T]| at )?(\d\d?)[-_.:]?(\d\d)[-_.:]?(\d\d)(?:\d{3})?(?:\s?([AP])M)?)?(?!\d)/gi;

function parseUtcOffset(text) {
  const match = /^([+-])(\d\d):?([0-5]\d)/.exec(text);
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  if (minutes > MAX_UTC_OFFSET) return null;
  return match[1] === "-" ? 0 - minutes : minutes;
}

/**
 * Converts wall-clock `fields` to a capture time. Without `utcOffset` the
 * device's time zone is assumed; the wall-clock time is preserved either way.
 */
function convertWallClock(fields, utcOffset = null) {
  const [year, month, day, hour = "12", minute = "00", second = "00"] = fields;
  const wallClock = parseStrictDate(
    `${year}:${month}:${day} ${hour}:${minute}:${second}`,
    EXIF_DATE_FORMAT,
  );
  // A device whose clock was never set writes the Unix epoch.
  if (!wallClock?.valueOf()) return null;
  const localTimestamp = new Date(
    year,
    month - 1,
    day,
    hour,
    minute,
    second,
  ).getTime();
  const offset = utcOffset ?? getDeviceUtcOffset(localTimestamp);
  return {
    capturedAt: wallClock.valueOf() - offset * MINUTE_MS,
    utcOffset: offset,
  };
}

/** `suffix` selects the tags: "Original" or "Digitized". */
function parseExifTime(exif, suffix) {
  const match = EXIF_DATE.exec(exif?.[`DateTime${suffix}`]);
  return (
    match &&
    convertWallClock(
      match.slice(1),
      parseUtcOffset(exif[`OffsetTime${suffix}`]),
    )
  );
}

function parseFileNameTimes(fileName) {
  return [...(fileName ?? "").matchAll(FILE_NAME_DATE)].map((match) => {
    const [, year, , month, day, hour, minute, second, meridiem] = match;
    const date = [year, month, day];
    if (!hour) return convertWallClock(date);
    const hour24 = meridiem
      ? (hour % 12) + (/p/i.test(meridiem) ? 12 : 0)
      : hour;
    const time = [String(hour24).padStart(2, "0"), minute, second];
    return convertWallClock([...date, ...time]) ?? convertWallClock(date);
  });
}

function parseExifTimes(exif) {
  return [parseExifTime(exif, "Original"), parseExifTime(exif, "Digitized")];
}

/** Allows for a wall clock in a time zone ahead of the device's. */
function isPlausible(time) {
  return (
    time?.capturedAt >= MIN_TIMESTAMP &&
    time.capturedAt <= Date.now() + 2 * DAY_MS
  );
}

export function hasExifTime(exif) {
  return parseExifTimes(exif).some(isPlausible);
}

/** Returns `{ capturedAt, utcOffset }` from the first valid source of a date. */
export function resolveCaptureTime({ exif, creationTime, fileName }) {
  const candidates = [
    ...parseExifTimes(exif),
    creationTime ? getDeviceCaptureTime(Math.round(creationTime)) : null,
    ...parseFileNameTimes(fileName),
  ];
  return candidates.find(isPlausible) ?? getDeviceCaptureTime();
}

/** iOS reports unsigned degrees and Android signed ones, both with a reference. */
function parseCoordinate(value, reference, maxDegrees) {
  const degrees = Number.parseFloat(value);
  if (!(Math.abs(degrees) <= maxDegrees)) return null;
  if (!reference) return degrees;
  return /^[SW]/i.test(reference) ? 0 - Math.abs(degrees) : Math.abs(degrees);
}

export function resolvePosition(exif) {
  const latitude = parseCoordinate(exif?.GPSLatitude, exif?.GPSLatitudeRef, 90);
  const longitude = parseCoordinate(
    exif?.GPSLongitude,
    exif?.GPSLongitudeRef,
    180,
  );
  const isMissing =
    latitude === null ||
    longitude === null ||
    (latitude === 0 && longitude === 0);
  return isMissing
    ? { latitude: null, longitude: null }
    : { latitude, longitude };
}
