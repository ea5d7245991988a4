import sql, { raw } from "sql-template-tag";
import { compilePhotoQuery } from "../search/photoQuery";
import { createSnippet } from "../search/snippets";
import { parseWordBoxes } from "./recognition/layout";

export const PAGE_SIZE = 60;

export const RECENT_QUERY = { skipHidden: true, maxCount: 12 };
export const CAPTURES_QUERY = { source: "camera", skipHidden: true };
export const STARRED_QUERY = { starred: true };
export const TRASH_QUERY = { trashed: true, sortBy: "deletedAt" };

const FOLDER_NAME = sql`(SELECT name FROM folders WHERE folders.id = folderId) AS folderName`;
const TILE_COLUMNS = sql`captureOrder, id, thumbUri, capturedDay, starred, note, ocrText, ${FOLDER_NAME}`;
const LIST_COLUMNS = sql`${TILE_COLUMNS}, fileUri, photos.addedAt, photos.deletedAt`;
const RESULT_COLUMNS = sql`${TILE_COLUMNS},
  (SELECT tokens FROM searchIndex WHERE captureOrder = page.captureOrder) AS tokens`;

function selectPhotos({ selectKeys, keyColumns }, columns, range) {
  const order = keyColumns.map((column) => `page.${column} DESC`);
  return sql`
    SELECT ${columns}
    FROM (${selectKeys(range)}) AS page CROSS JOIN photos USING (captureOrder)
    ORDER BY ${raw(order.join())}`;
}

/** Counts the photos of a list, or only those before `range.cursor`. */
async function countKeys(reader, { selectKeys }, range) {
  const { keyCount } = await reader.readRow(
    sql`SELECT count(*) AS keyCount FROM (${selectKeys({ ...range, isReversed: true })})`,
  );
  return keyCount;
}

export function countPhotos({ database }, query) {
  return countKeys(database, compilePhotoQuery(query), {
    limit: query.maxCount,
  });
}

/**
 * Returns the page of `photos` after the photo `cursor`. The first page, which
 * has no cursor, also has `totalCount`. With text, each photo has a `snippet`.
 */
export function listPhotoPage({ database }, query, cursor) {
  const compiled = compilePhotoQuery(query);
  const hasText = compiled.prefixes.length > 0;
  const range = { cursor, limit: query.maxCount ?? PAGE_SIZE };
  return database.readSnapshot(async (reader) => {
    const photos = await reader.readRows(
      selectPhotos(compiled, hasText ? RESULT_COLUMNS : LIST_COLUMNS, range),
    );
    if (hasText) {
      for (const photo of photos) {
        photo.snippet = createSnippet(photo, compiled.prefixes);
      }
    }
    if (cursor) return { query, photos };
    const totalCount =
      photos.length < PAGE_SIZE
        ? photos.length
        : await countKeys(reader, compiled);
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
  const rows = selectPhotos(compilePhotoQuery(query), sql`id`, {
    limit: query.maxCount,
  });
  // One JSON value crosses the native boundary faster than 50,000 rows.
  const { ids } = await database.readRow(
    sql`SELECT json_group_array(id) AS ids FROM (${rows})`,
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

    const readNeighbor = (isReversed) =>
      reader.readRow(
        selectPhotos(compiled, sql`id, fileUri, thumbUri, width, height`, {
          cursor: row,
          isReversed,
          limit: 1,
        }),
      );
    const precedingCount = await countKeys(reader, compiled, { cursor: row });
    const ownCount = await countKeys(reader, compiled, { onlyPhoto: row });
    const totalCount = await countKeys(reader, compiled, {
      limit: query.maxCount,
    });
    const { boxes, ...photo } = row;
    return {
      photo: { ...photo, wordBoxes: parseWordBoxes(boxes) },
      previous: await readNeighbor(true),
      next:
        precedingCount + ownCount < totalCount
          ? await readNeighbor(false)
          : null,
      position: ownCount > 0 ? precedingCount + 1 : null,
      totalCount,
    };
  });
}
