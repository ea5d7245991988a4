import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";
import utc from "dayjs/plugin/utc";

dayjs.extend(customParseFormat);
dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// A "day" is a calendar date without a time zone, in this format.
export const DAY_FORMAT = "YYYY-MM-DD";

/** Returns the device's UTC offset in minutes at `timestamp`. */
export function getDeviceUtcOffset(timestamp) {
  return 0 - new Date(timestamp).getTimezoneOffset();
}

export function getDeviceDay(timestamp = Date.now()) {
  return dayjs(timestamp).format(DAY_FORMAT);
}

/** Returns the capture time for `capturedAt` in the device's time zone. */
export function getDeviceCaptureTime(capturedAt = Date.now()) {
  return { capturedAt, utcOffset: getDeviceUtcOffset(capturedAt) };
}

/** Returns a timestamp whose UTC fields are the time at the location of capture. */
export function getWallClockTimestamp({ capturedAt, utcOffset }) {
  return capturedAt + utcOffset * MINUTE_MS;
}

export function formatCaptureTime(captureTime, format) {
  return dayjs.utc(getWallClockTimestamp(captureTime)).format(format);
}

/** Parses in UTC, so that date arithmetic never crosses a DST change. */
export function parseDay(day) {
  return dayjs.utc(day);
}

/** Returns a UTC dayjs value, or null unless `text` is valid in `format`. */
export function parseStrictDate(text, format) {
  const date = dayjs.utc(text, format, true);
  return date.isValid() ? date : null;
}

/** Returns the inclusive day range of the `unit` that contains `date`. */
export function getPeriodRange(date, unit) {
  return {
    firstDay: date.startOf(unit).format(DAY_FORMAT),
    lastDay: date.endOf(unit).format(DAY_FORMAT),
  };
}

export function isSameRange(left, right) {
  return left?.firstDay === right?.firstDay && left?.lastDay === right?.lastDay;
}

/** A second day extends a one-day `range`; any other day starts a new range. */
export function extendDayRange(range, day) {
  if (!range || range.firstDay !== range.lastDay)
    return { firstDay: day, lastDay: day };
  const [firstDay, lastDay] = [range.firstDay, day].sort();
  return { firstDay, lastDay };
}

export function formatDay(day) {
  return parseDay(day).format("D MMMM YYYY");
}

export function formatShortDay(day, today = getDeviceDay()) {
  const isThisYear = parseDay(day).isSame(parseDay(today), "year");
  return parseDay(day).format(isThisYear ? "D MMM" : "D MMM YYYY");
}

export function formatSectionTitle(day, today = getDeviceDay()) {
  const date = parseDay(day);
  const ageInDays = parseDay(today).diff(date, "day");
  return ["Today", "Yesterday"][ageInDays] ?? date.format("MMMM YYYY");
}

export function formatDayRange(range) {
  const first = parseDay(range.firstDay);
  const isPeriod = (unit) => isSameRange(range, getPeriodRange(first, unit));
  if (isPeriod("day")) return formatDay(range.firstDay);
  if (isPeriod("month")) return first.format("MMMM YYYY");
  if (isPeriod("year")) return first.format("YYYY");
  const last = parseDay(range.lastDay);
  const firstFormat = first.isSame(last, "year") ? "D MMM" : "D MMM YYYY";
  return `${first.format(firstFormat)} – ${last.format("D MMM YYYY")}`;
}
