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
 *   maxCount    truncates the list to its first photos
 *   sortBy      "addedAt" or "deletedAt"; capture order by default and with text
 */
import sql, { join, raw } from "sql-template-tag";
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

function compileCursor(keyColumns, cursor, isReversed) {
  const cursorKey = join(
    keyColumns.map((column) => castInteger(cursor[column])),
  );
  return sql`(${raw(keyColumns.join())}) ${raw(isReversed ? ">" : "<")} (${cursorKey})`;
}

function selectFilteredKeys(query, keyColumns, keyConditions) {
  const trashCondition = query.trashed
    ? sql`deletedAt IS NOT NULL`
    : sql`deletedAt IS NULL`;
  const conditions = [
    trashCondition,
    ...compileFilters(query),
    ...keyConditions,
  ];
  return sql`SELECT ${raw(keyColumns.join())} FROM photos WHERE ${join(conditions, " AND ")}`;
}

function selectMatchingKeys({ dateRange }, expression, keyConditions) {
  const conditions = [sql`searchTerms MATCH ${expression}`, ...keyConditions];
  if (dateRange) conditions.push(compileOrderBounds(dateRange));
  return sql`SELECT rowid AS captureOrder FROM searchTerms WHERE ${join(conditions, " AND ")}`;
}

export function hasFilters(query) {
  return compileFilters(query).length > 0;
}

/**
 * Returns the text's `prefixes`, and `selectKeys`, which builds a SELECT of the
 * matching photos' `keyColumns` in list order. Its options restrict that to
 * the `onlyPhoto`, or to `limit` photos after (if `isReversed`, before) `cursor`.
 */
export function compilePhotoQuery(query) {
  const { expression, prefixes } = parseTextQuery(query.text);
  const keyColumns =
    query.sortBy && !expression
      ? [query.sortBy, "captureOrder"]
      : ["captureOrder"];

  function selectKeys({ onlyPhoto, cursor, isReversed, limit } = {}) {
    const conditions = [
      onlyPhoto && sql`captureOrder = ${castInteger(onlyPhoto.captureOrder)}`,
      cursor && compileCursor(keyColumns, cursor, isReversed),
    ].filter(Boolean);
    const selects = [
      expression && selectMatchingKeys(query, expression, conditions),
      (!expression || hasFilters(query)) &&
        selectFilteredKeys(query, keyColumns, conditions),
    ].filter(Boolean);
    const order = keyColumns.map(
      (column) => `${column} ${isReversed ? "ASC" : "DESC"}`,
    );
    const keys = sql`${join(selects, " INTERSECT ")} ORDER BY ${raw(order.join())}`;
    // A subquery keeps its ORDER BY only if it has a LIMIT, and INTERSECT needs
    // the order to merge its two indexes.
    return limit || selects.length > 1
      ? sql`${keys} LIMIT ${limit ?? -1}`
      : keys;
  }

  return { prefixes, keyColumns, selectKeys };
}

/** Returns the first `limit` of `texts` that match a photo under the filters. */
export async function filterMatchingTexts(database, query, texts, limit) {
  if (texts.length === 0) return [];
  const expressions = texts.map((text) => parseTextQuery(text).expression);
  // The unary plus stops SQLite from repeating the FTS query for each rowid.
  const conditions = hasFilters(query)
    ? [sql`+rowid IN (${selectFilteredKeys(query, ["captureOrder"], [])})`]
    : [];
  const rows = await database.readRows(sql`
    SELECT candidate.key AS textIndex
    FROM json_each(${JSON.stringify(expressions)}) AS candidate
    WHERE EXISTS (${selectMatchingKeys(query, raw("candidate.value"), conditions)})
    LIMIT ${limit}`);
  return rows.map(({ textIndex }) => texts[textIndex]);
}
