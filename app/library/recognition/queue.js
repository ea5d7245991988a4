import pLimit from "p-limit";
import pTimeout from "p-timeout";
import sql from "sql-template-tag";
import { logDeferredFailure } from "../errors";
import { OCR_PRIORITY, readPhotoRow, updatePhotoText } from "../photos";
import { layOutText, serializeWordBoxes } from "./layout";

export const RECOGNITION_TIMEOUT_MS = 90_000;
const MAX_ATTEMPT_COUNT = 2;

const NEXT_PENDING_ID = sql`
  SELECT id FROM photos WHERE ocrState = 'pending' AND deletedAt IS NULL
  ORDER BY ocrPriority DESC, captureOrder DESC LIMIT 1`;

/** Counts the attempt first, so a photo that crashes the app cannot loop. */
async function claimNextPhoto(database) {
  if (!(await database.readRow(NEXT_PENDING_ID))) return null;
  return database.runTransaction((transaction) =>
    transaction.readRow(sql`
      UPDATE photos SET ocrState = 'processing', ocrAttemptCount = ocrAttemptCount + 1
      WHERE id = (${NEXT_PENDING_ID}) RETURNING id, fileUri`),
  );
}

/** Returns the photo's `text` and `wordBoxes`, or null if recognition fails. */
async function recognizePhoto({ files, recognize }, photo) {
  const uri = files.getUri(photo.fileUri);
  try {
    // ML Kit on iOS does not check that the file exists.
    if (!(await files.getByteCount(uri))) return null;
    return layOutText(
      await pTimeout(recognize(uri), { milliseconds: RECOGNITION_TIMEOUT_MS }),
    );
  } catch {
    return null;
  }
}

async function storeResult(transaction, photoId, result) {
  // The photo may have been edited, purged or requeued in the meantime.
  const row = await readPhotoRow(transaction, photoId);
  if (row?.ocrState !== "processing") return;
  await transaction.runStatement(
    sql`UPDATE photos SET ocrState = ${result ? "done" : "failed"} WHERE id = ${photoId}`,
  );
  if (!result) return;
  await updatePhotoText(transaction, row, { ocrText: result.text });
  await transaction.runStatement(
    sql`INSERT OR REPLACE INTO wordBoxes VALUES (${photoId}, ${serializeWordBoxes(result.wordBoxes)})`,
  );
}

/** `processPending` resolves when no photo is pending; it never rejects. */
export function createRecognitionQueue(library) {
  const { database } = library;
  const runExclusive = pLimit(1);

  async function drainQueue() {
    let photo;
    while ((photo = await claimNextPhoto(database))) {
      const { id } = photo;
      const result = await recognizePhoto(library, photo);
      await database.runTransaction((transaction) =>
        storeResult(transaction, id, result),
      );
    }
  }

  return {
    processPending: () => runExclusive(drainQueue).catch(logDeferredFailure),
  };
}

/** At launch, gives failed and interrupted photos their remaining attempt. */
export function requeueUnfinished({ database }) {
  return database.runStatement(sql`
    UPDATE photos SET ocrState = iif(ocrAttemptCount < ${MAX_ATTEMPT_COUNT}, 'pending', 'failed')
    WHERE ocrState = 'processing'
      OR (ocrState = 'failed' AND ocrAttemptCount < ${MAX_ATTEMPT_COUNT})`);
}

export function enqueuePhoto(transaction, photoId) {
  return transaction.runStatement(sql`
    UPDATE photos
    SET ocrState = 'pending', ocrAttemptCount = 0, ocrPriority = ${OCR_PRIORITY.INTERACTIVE}
    WHERE id = ${photoId}`);
}

export async function retryRecognition(library, photoId) {
  await enqueuePhoto(library.database, photoId);
  library.recognitionQueue.processPending();
}

/** Requeues every photo. Its text stays searchable until it is replaced. */
export async function rerunRecognition(library) {
  await library.database.runStatement(sql`
    UPDATE photos
    SET ocrState = 'pending', ocrAttemptCount = 0, ocrPriority = ${OCR_PRIORITY.RERUN}
    WHERE ocrState IN ('done', 'failed') AND deletedAt IS NULL`);
  library.recognitionQueue.processPending();
}

export function getRecognitionProgress({ database }) {
  return database.readRow(sql`
    SELECT count(*) AS remainingCount, (SELECT sum(photoCount) FROM folders) AS totalCount
    FROM photos WHERE ocrState IN ('pending', 'processing') AND deletedAt IS NULL`);
}
