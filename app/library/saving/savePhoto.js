import sql from "sql-template-tag";
import { logDeferredFailure } from "../errors";
import { insertPhoto } from "../photos";
import {
  encodePhoto,
  getPhotoPaths,
  writeThumbnail,
  writeWholeFile,
} from "./photoFiles";

const deleteJournalEntry = (photoId) =>
  sql`DELETE FROM pendingSaves WHERE photoId = ${photoId}`;

async function completeSave(library, image, draft) {
  const thumbnailByteCount = await writeThumbnail(library, image, draft);
  const byteCount = draft.fileByteCount + thumbnailByteCount;
  await library.database.runTransaction(async (transaction) => {
    await insertPhoto(transaction, { ...draft, byteCount });
    await transaction.runStatement(deleteJournalEntry(draft.id));
  });
}

async function rollBackSave({ database, files }, photoId) {
  for (const path of Object.values(getPhotoPaths(photoId))) {
    await files.deleteFile(files.getUri(path));
  }
  await database.runStatement(deleteJournalEntry(photoId));
}

/**
 * Stores `image` as a new photo, resized to `size` if given. `metadata` has
 * the record's id, folderId, source, capturedAt and utcOffset.
 *
 * The journal entry precedes the JPEG, so a complete JPEG is recovered after a
 * crash or failure at any later step. Calling again with the same id retries.
 */
export async function savePhoto(library, image, metadata, size) {
  const { database, files } = library;
  await library.runFileTask(async () => {
    const { bytes, width, height } = await encodePhoto(
      library,
      image,
      metadata,
      { size },
    );
    const paths = getPhotoPaths(metadata.id);
    const draft = {
      ...metadata,
      ...paths,
      width,
      height,
      fileByteCount: bytes.length,
    };
    await database.runStatement(
      sql`INSERT OR REPLACE INTO pendingSaves VALUES (${draft.id}, ${JSON.stringify(draft)})`,
    );
    // A retry must not truncate a JPEG that the first attempt completed.
    if (!(await hasCompleteFile(library, draft))) {
      await writeWholeFile(library, files.getUri(draft.fileUri), bytes);
    }
    await completeSave(library, image, draft);
  });
  library.recognitionQueue.processPending();
}

async function hasCompleteFile({ files }, { fileUri, fileByteCount }) {
  return (await files.getByteCount(files.getUri(fileUri))) === fileByteCount;
}

/** Deletes whatever a failed `savePhoto` left for recovery. */
export function abandonSave(library, photoId) {
  return library
    .runFileTask(rollBackSave, library, photoId)
    .catch(logDeferredFailure);
}

/** Completes each journaled save whose JPEG is whole; rolls back the others. */
export function recoverPendingSaves(library) {
  return library.runFileTask(async () => {
    const rows = await library.database.readRows(
      sql`SELECT draft FROM pendingSaves`,
    );
    for (const draft of rows.map((row) => JSON.parse(row.draft))) {
      const recovery = (await hasCompleteFile(library, draft))
        ? completeSave(library, library.files.getUri(draft.fileUri), draft)
        : rollBackSave(library, draft.id);
      await recovery.catch(logDeferredFailure);
    }
  });
}
