import sql from "sql-template-tag";
import { indexPhotos, unindexPhotos } from "../search/searchIndex";
import { DAY_FORMAT, formatCaptureTime } from "../utils/dates";
import { selectValues } from "../utils/sqlValues";
import { ERROR_CODE, LibraryError } from "./errors";
import { INBOX_ID } from "./schema";

export const MAX_NOTE_LENGTH = 2000;

// The recognition queue takes the highest priority first.
export const OCR_PRIORITY = { RERUN: 0, IMPORT: 1, INTERACTIVE: 2 };

/** Returns a subquery of the first unused captureOrder from `capturedAt` on. */
function selectFreeCaptureOrder(capturedAt) {
  return sql`(
    WITH RECURSIVE candidates (value) AS (
      SELECT ${capturedAt}
      UNION ALL
      SELECT value + 1 FROM candidates JOIN photos ON captureOrder = value)
    SELECT max(value) FROM candidates)`;
}

/** Inserts a photo, into the Inbox if `photo.folderId` does not exist. */
export function insertPhoto(transaction, photo) {
  const { latitude = null, longitude = null, importHash = null } = photo;
  const priority =
    photo.source === "camera" ? OCR_PRIORITY.INTERACTIVE : OCR_PRIORITY.IMPORT;
  return transaction.runStatement(sql`
    INSERT INTO photos (captureOrder, id, folderId, capturedAt, utcOffset, capturedDay,
      addedAt, source, fileUri, thumbUri, byteCount, width, height,
      latitude, longitude, importHash, ocrPriority)
    VALUES (${selectFreeCaptureOrder(photo.capturedAt)}, ${photo.id},
      coalesce((SELECT id FROM folders WHERE id = ${photo.folderId}), ${INBOX_ID}),
      ${photo.capturedAt}, ${photo.utcOffset}, ${formatCaptureTime(photo, DAY_FORMAT)},
      ${Date.now()}, ${photo.source}, ${photo.fileUri}, ${photo.thumbUri},
      ${photo.byteCount}, ${photo.width}, ${photo.height},
      ${latitude}, ${longitude}, ${importHash}, ${priority})`);
}

/** Reads one row through `reader`, which is the database or a transaction. */
export function readPhotoRow(reader, photoId) {
  return reader.readRow(sql`SELECT * FROM photos WHERE id = ${photoId}`);
}

export function getPhoto({ database }, photoId) {
  return readPhotoRow(database, photoId);
}

/** Applies `changes` to the `note` or `ocrText` of `row` and reindexes it. */
export async function updatePhotoText(transaction, row, changes) {
  const updated = { ...row, ...changes };
  if (updated.note === row.note && updated.ocrText === row.ocrText) return;
  await unindexPhotos(transaction, [row]);
  await transaction.runStatement(sql`
    UPDATE photos SET note = ${updated.note}, ocrText = ${updated.ocrText}
    WHERE id = ${row.id}`);
  await indexPhotos(transaction, [updated]);
}

async function writeNote(transaction, photoId, typedNote) {
  // SQLite truncates bound text at a NUL character.
  const note = typedNote.replaceAll("\0", "").replace(/\r\n?/g, "\n").trim();
  if (note.length > MAX_NOTE_LENGTH) {
    throw new LibraryError(
      ERROR_CODE.NOTE_TOO_LONG,
      `note.length is ${note.length}; the maximum is ${MAX_NOTE_LENGTH}`,
    );
  }
  const row = await readPhotoRow(transaction, photoId);
  if (row) await updatePhotoText(transaction, row, { note });
}

export function setNote({ database }, photoId, note) {
  return database.runTransaction((transaction) =>
    writeNote(transaction, photoId, note),
  );
}

/**
 * Moves photos and records `folderId` as last used, in one transaction.
 * `note`, if given, replaces the note of a single photo.
 */
export function filePhotos({ database }, photoIds, folderId, note) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      sql`UPDATE settings SET lastFolderId = ${folderId}`,
    );
    await transaction.runStatement(
      sql`UPDATE photos SET folderId = ${folderId} WHERE id IN ${selectValues(photoIds)}`,
    );
    if (note !== undefined) await writeNote(transaction, photoIds[0], note);
  });
}

/** Stars the photos, or unstars them if all are starred. */
export function toggleStarred({ database }, photoIds) {
  const isSelected = sql`id IN ${selectValues(photoIds)}`;
  return database.runTransaction(async (transaction) => {
    const { starred } = await transaction.readRow(
      sql`SELECT EXISTS (SELECT 1 FROM photos WHERE ${isSelected} AND NOT starred) AS starred`,
    );
    await transaction.runStatement(
      sql`UPDATE photos SET starred = ${starred} WHERE ${isSelected}`,
    );
  });
}

/** `byteCount` includes thumbnails, the Trash and the database. */
export function getStorageUsage({ database }) {
  return database.readRow(sql`
    SELECT (SELECT sum(photoCount) FROM folders) AS photoCount,
      (SELECT total(byteCount) FROM photos) + page_count * page_size AS byteCount
    FROM pragma_page_count, pragma_page_size`);
}
