/**
 * Compiles a photo query to SQL. Every list in the app is one such query, with
 * these optional fields:
 *
 *   text        typed search text
 *   folderIds   photos in any of these folders
 *   dateRange   { firstDay, lastDay } of capture, inclusive
 *   starred     only starred photos
 *   source      "camera" or "import"
 *   skipHidden  no photos of hidden folders
 *   trashed     the Trash instead of the library
 *   sortBy      "addedAt" or "deletedAt"; capture order by default and with text
 */
import sql, { empty, join, raw } from "sql-template-tag";
import { DAY_MS, parseDay } from "../utils/dates";
import { castInteger } from "../utils/sqlValues";
import { parseTextQuery } from "./textQuery";

/** Bounds `captureOrder` widely enough to contain the days at any UTC offset. */
function compileOrderBounds({ firstDay, lastDay }) {
  const earliest = parseDay(firstDay).valueOf() - DAY_MS;
  const latest = parseDay(lastDay).valueOf() + 2 * DAY_MS;
  return sql`captureOrder BETWEEN ${castInteger(earliest)} AND ${castInteger(latest)}`;
}

function compileFilters({ folderIds, dateRange, starred, source, skipHidden }) {
  return [
    folderIds?.length > 0 && sql`folderId IN (${join(folderIds)})`,
    dateRange && compileOrderBounds(dateRange),
    dateRange &&
      sql`capturedDay BETWEEN ${dateRange.firstDay} AND ${dateRange.lastDay}`,
    starred && sql`starred = 1`,
    source && sql`source = ${source}`,
    skipHidden && sql`folderId NOT IN (SELECT id FROM folders WHERE hidden)`,
  ].filter(Boolean);
}

function selectFilteredKeys(query, keyColumns) {
  const trashCondition = query.trashed
    ? sql`deletedAt IS NOT NULL`
    : sql`deletedAt IS NULL`;
  const conditions = join([trashCondition, ...compileFilters(query)], " AND ");
  return sql`SELECT ${raw(keyColumns.join())} FROM photos WHERE ${conditions}`;
}

function selectMatchingKeys(query, expression) {
  // The unary plus stops SQLite from repeating the FTS query for each rowid.
  const filterCondition = hasFilters(query)
    ? sql`AND +rowid IN (${selectFilteredKeys(query, ["captureOrder"])})`
    : empty;
  const orderBounds = query.dateRange
    ? sql`AND ${compileOrderBounds(query.dateRange)}`
    : empty;
  return sql`
    SELECT rowid AS captureOrder FROM searchTerms
    WHERE searchTerms MATCH ${expression} ${orderBounds} ${filterCondition}`;
}

export function hasFilters(query) {
  return compileFilters(query).length > 0;
}

/**
 * Returns `keys`, a SELECT of the matching photos' `keyColumns`, which are
 * unique and sort the list when descending; and the text's `prefixes`.
 */
export function compilePhotoQuery(query) {
  const { expression, prefixes } = parseTextQuery(query.text);
  const keyColumns =
    query.sortBy && !expression
      ? [query.sortBy, "captureOrder"]
      : ["captureOrder"];
  const keys = expression
    ? selectMatchingKeys(query, expression)
    : selectFilteredKeys(query, keyColumns);
  return { keys, keyColumns, prefixes };
}

/** Returns the first `limit` of `texts` that match a photo under the filters. */
export async function filterMatchingTexts(database, query, texts, limit) {
  if (texts.length === 0) return [];
  const expressions = texts.map((text) => parseTextQuery(text).expression);
  const rows = await database.readRows(sql`
    SELECT candidate.key AS textIndex
    FROM json_each(${JSON.stringify(expressions)}) AS candidate
    WHERE EXISTS (${selectMatchingKeys(query, raw("candidate.value"))})
    LIMIT ${limit}`);
  return rows.map(({ textIndex }) => texts[textIndex]);
}
