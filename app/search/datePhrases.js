import { getPeriodRange, parseDay, parseStrictDate } from "../utils/dates";

const MONTH_NAMES = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
];
const MIN_MONTH_PREFIX_LENGTH = 3;
const MIN_YEAR = 1900;
// 29 February recurs within this many years.
const MAX_YEARS_BACK = 8;

const RELATIVE_PERIODS = new Map([
  ["today", { unit: "day", age: 0 }],
  ["yesterday", { unit: "day", age: 1 }],
  ...["week", "month", "year"].flatMap((unit) => [
    [`this ${unit}`, { unit, age: 0 }],
    [`last ${unit}`, { unit, age: 1 }],
  ]),
]);

const DAY = "(\\d{1,2})(?:st|nd|rd|th|\\.)?";
const MONTH_NAME = "([a-z]+)\\.?";
const NUMBER = "(\\d{1,2})";
const YEAR = "(\\d{4})";

// 03/05/2021 matches twice, so that the user is offered both dates.
const DATE_PATTERNS = [
  [YEAR, "year"],
  [`${MONTH_NAME}(?:,? ${YEAR})?`, "month year"],
  [`${DAY} (?:of )?${MONTH_NAME}(?:,? ${YEAR})?`, "day month year"],
  [`${MONTH_NAME} ${DAY}(?:,? ${YEAR})?`, "month day year"],
  [`${YEAR}[-/]${NUMBER}(?:[-/]${NUMBER})?`, "year month day"],
  [`${NUMBER}[-/.]${NUMBER}[-/.]${YEAR}`, "day month year"],
  [`${NUMBER}[-/]${NUMBER}[-/]${YEAR}`, "month day year"],
].map(([source, fields]) => ({
  pattern: new RegExp(`^${source},?$`),
  fieldNames: fields.split(" "),
}));

/** Returns 1 to 12, or 0 if `text` is not a month. */
function parseMonth(text) {
  if (/^\d/.test(text)) return Number(text);
  if (text.length < MIN_MONTH_PREFIX_LENGTH) return 0;
  return MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

/** Without a `year`, resolves to the latest occurrence that has begun. */
function resolveRange({ year, month, day }, today) {
  const monthNumber = parseMonth(month ?? "1");
  if (monthNumber === 0) return null;
  const years = year
    ? [Number(year)]
    : Array.from({ length: MAX_YEARS_BACK }, (_, age) => today.year() - age);
  const monthAndDay = `${monthNumber}-${Number(day ?? 1)}`;
  const start = years
    .map((candidate) =>
      parseStrictDate(`${candidate}-${monthAndDay}`, "YYYY-M-D"),
    )
    .find((date) => date && date.year() >= MIN_YEAR && !date.isAfter(today));
  if (!start) return null;
  if (day) return getPeriodRange(start, "day");
  return getPeriodRange(start, month ? "month" : "year");
}

/** Returns every day range that the folded `phrase` can denote. */
export function parseDatePhrase(phrase, todayDay) {
  const today = parseDay(todayDay);
  if (RELATIVE_PERIODS.has(phrase)) {
    const { unit, age } = RELATIVE_PERIODS.get(phrase);
    return [getPeriodRange(today.subtract(age, unit), unit)];
  }
  return DATE_PATTERNS.flatMap(({ pattern, fieldNames }) => {
    const match = pattern.exec(phrase);
    if (!match) return [];
    const fields = fieldNames.map((name, index) => [name, match[index + 1]]);
    return resolveRange(Object.fromEntries(fields), today) ?? [];
  });
}
