import sql from "sql-template-tag";
import {
  excludeFromResults,
  includeInResults,
  unindexPhotos,
} from "../search/searchIndex";
import { chunkItems, getIds } from "../utils/collections";
import { DAY_MS } from "../utils/dates";
import { selectValues } from "../utils/sqlValues";
import { flushPendingDeletions, scheduleDeletions } from "./saving/deletions";
import { INBOX_ID } from "./schema";

export const RETENTION_DAYS = 30;
// Small transactions let captures and searches run during a long purge.
const PURGE_BATCH_SIZE = 50;

export function getDaysLeft(deletedAt, now = Date.now()) {
  const elapsedDays = Math.max(0, Math.floor((now - deletedAt) / DAY_MS));
  return Math.max(0, RETENTION_DAYS - elapsedDays);
}

export function trashPhotos({ database }, photoIds) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(sql`
      UPDATE photos SET deletedAt = ${Date.now()}, previousFolderId = folderId
      WHERE id IN ${selectValues(photoIds)} AND deletedAt IS NULL`);
    await excludeFromResults(transaction, photoIds);
  });
}

export async function restorePhotos(library, photoIds) {
  await library.database.runTransaction(async (transaction) => {
    const restored = await transaction.readRows(sql`
      UPDATE photos SET deletedAt = NULL, previousFolderId = NULL,
        folderId = coalesce((SELECT id FROM folders WHERE id = previousFolderId), ${INBOX_ID})
      WHERE id IN ${selectValues(photoIds)} AND deletedAt IS NOT NULL
      RETURNING id`);
    await includeInResults(transaction, getIds(restored));
  });
  library.recognitionQueue.processPending();
}

async function deleteRecords(transaction, photoIds) {
  const isPurged = sql`id IN ${selectValues(photoIds)} AND deletedAt IS NOT NULL`;
  const photos = await transaction.readRows(
    sql`SELECT * FROM photos WHERE ${isPurged}`,
  );
  await unindexPhotos(transaction, photos);
  await scheduleDeletions(transaction, photos);
  await transaction.runStatement(sql`DELETE FROM photos WHERE ${isPurged}`);
}

/** Permanently deletes those of `photoIds` that are in the Trash. */
export async function purgePhotos(library, photoIds) {
  for (const batch of chunkItems(photoIds, PURGE_BATCH_SIZE)) {
    await library.database.runTransaction((transaction) =>
      deleteRecords(transaction, batch),
    );
    await flushPendingDeletions(library);
  }
}

export async function purgeExpiredPhotos(library) {
  const cutoff = Date.now() - RETENTION_DAYS * DAY_MS;
  const expired = await library.database.readRows(
    sql`SELECT id FROM photos WHERE deletedAt <= ${cutoff}`,
  );
  await purgePhotos(library, getIds(expired));
}
