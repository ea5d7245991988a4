import sql, { empty, join, raw } from "sql-template-tag";
import { compilePhotoQuery } from "../search/photoQuery";
import { createSnippet } from "../search/snippets";
import { castInteger } from "../utils/sqlValues";
import { parseWordBoxes } from "./recognition/layout";

export const PAGE_SIZE = 60;

// `maxCount` truncates a list to its first photos.
export const RECENT_QUERY = { skipHidden: true, maxCount: 12 };
export const CAPTURES_QUERY = { source: "camera", skipHidden: true };
export const STARRED_QUERY = { starred: true };
export const TRASH_QUERY = { trashed: true, sortBy: "deletedAt" };

const FORWARD = { comparison: "<", order: "DESC" };
const BACKWARD = { comparison: ">", order: "ASC" };

const LIST_COLUMNS = raw(
  [
    "captureOrder",
    "id",
    "fileUri",
    "thumbUri",
    "capturedDay",
    "addedAt",
    "deletedAt",
    "starred",
    "note",
    "ocrText",
  ]
    .map((column) => `photos.${column}`)
    .join(),
);

const FOLDER_NAME = sql`(SELECT name FROM folders WHERE folders.id = folderId) AS folderName`;

/** Returns a FROM clause of the keys beyond the photo `cursor`, if given. */
function compileKeyRange({ keys, keyColumns }, cursor, { comparison }) {
  if (!cursor) return sql`(${keys})`;
  const cursorKey = join(
    keyColumns.map((column) => castInteger(cursor[column])),
  );
  return sql`(${keys}) WHERE (${raw(keyColumns.join())}) ${raw(comparison)} (${cursorKey})`;
}

function compilePage(
  compiled,
  { cursor, direction = FORWARD, limit, columns },
) {
  const orderBy = (prefix) =>
    raw(
      compiled.keyColumns
        .map((column) => `${prefix}${column} ${direction.order}`)
        .join(),
    );
  const tokenJoin =
    compiled.prefixes.length > 0
      ? sql`CROSS JOIN searchIndex USING (captureOrder)`
      : empty;
  return sql`
    SELECT ${columns}, ${FOLDER_NAME} FROM (
      SELECT * FROM ${compileKeyRange(compiled, cursor, direction)}
      ORDER BY ${orderBy("")} LIMIT ${limit}
    ) AS page CROSS JOIN photos USING (captureOrder) ${tokenJoin}
    ORDER BY ${orderBy("page.")}`;
}

async function countKeys(reader, keyRange, maxCount) {
  const keys = maxCount
    ? sql`(SELECT 1 FROM ${keyRange} LIMIT ${maxCount})`
    : keyRange;
  const { keyCount } = await reader.readRow(
    sql`SELECT count(*) AS keyCount FROM ${keys}`,
  );
  return keyCount;
}

export function countPhotos({ database }, query) {
  return countKeys(
    database,
    sql`(${compilePhotoQuery(query).keys})`,
    query.maxCount,
  );
}

/**
 * Returns the page of `photos` after the photo `cursor`. The first page, which
 * has no cursor, also has `totalCount`. With text, each photo has a `snippet`.
 */
export function listPhotoPage({ database }, query, cursor) {
  const compiled = compilePhotoQuery(query);
  const hasText = compiled.prefixes.length > 0;
  const columns = hasText ? sql`${LIST_COLUMNS}, tokens` : LIST_COLUMNS;
  return database.readSnapshot(async (reader) => {
    const limit = query.maxCount ?? PAGE_SIZE;
    const photos = await reader.readRows(
      compilePage(compiled, { cursor, limit, columns }),
    );
    if (hasText) {
      for (const photo of photos)
        photo.snippet = createSnippet(photo, compiled.prefixes);
    }
    if (cursor) return { query, photos };
    const totalCount =
      photos.length < PAGE_SIZE
        ? photos.length
        : await countKeys(reader, sql`(${compiled.keys})`);
    return { query, photos, totalCount };
  });
}

export async function getLastCapture(library) {
  const { photos } = await listPhotoPage(library, {
    ...CAPTURES_QUERY,
    maxCount: 1,
  });
  return photos[0] ?? null;
}

/** Returns the id of every photo that matches `query`, in list order. */
export async function listPhotoIds({ database }, query) {
  const limit = query.maxCount ?? -1;
  const page = compilePage(compilePhotoQuery(query), {
    limit,
    columns: raw("id"),
  });
  // One JSON value crosses the native boundary faster than 50,000 rows.
  const { ids } = await database.readRow(
    sql`SELECT json_group_array(id) AS ids FROM (${page})`,
  );
  return JSON.parse(ids);
}

/**
 * Returns a `photo` with its word boxes, its `previous` and `next` photos in
 * the list of `query`, and its 1-based `position` (null if it no longer
 * matches). Returns null if the photo does not exist.
 */
export function getPhotoInList({ database }, query, photoId) {
  const compiled = compilePhotoQuery(query);
  return database.readSnapshot(async (reader) => {
    const row = await reader.readRow(sql`
      SELECT photos.*, boxes, ${FOLDER_NAME}
      FROM photos LEFT JOIN wordBoxes ON photoId = id WHERE id = ${photoId}`);
    if (!row) return null;

    const readNeighbor = (direction) =>
      reader.readRow(
        compilePage(compiled, {
          cursor: row,
          direction,
          limit: 1,
          columns: raw("photos.*"),
        }),
      );
    const precedingCount = await countKeys(
      reader,
      compileKeyRange(compiled, row, BACKWARD),
    );
    const ownCount = await countKeys(
      reader,
      sql`(${compiled.keys}) WHERE captureOrder = ${castInteger(row.captureOrder)}`,
    );
    const totalCount = await countKeys(
      reader,
      sql`(${compiled.keys})`,
      query.maxCount,
    );
    const { boxes, ...photo } = row;
    return {
      photo: { ...photo, wordBoxes: parseWordBoxes(boxes) },
      previous: await readNeighbor(BACKWARD),
      next:
        precedingCount + ownCount < totalCount
          ? await readNeighbor(FORWARD)
          : null,
      position: ownCount > 0 ? precedingCount + 1 : null,
      totalCount,
    };
  });
}
