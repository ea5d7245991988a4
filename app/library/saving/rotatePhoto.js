import sql from "sql-template-tag";
import { logDeferredFailure } from "../errors";
import { readPhotoRow } from "../photos";
import { enqueuePhoto } from "../recognition/queue";
import {
  cancelDeletions,
  flushPendingDeletions,
  scheduleDeletions,
} from "./deletions";
import {
  encodePhoto,
  getPhotoPaths,
  writeThumbnail,
  writeWholeFile,
} from "./photoFiles";

async function writeRotatedFiles(library, photo, rotation) {
  const { database, files } = library;
  const paths = getPhotoPaths(library.createId());
  await scheduleDeletions(database, [paths]);
  const { bytes, width, height } = await encodePhoto(
    library,
    files.getUri(photo.fileUri),
    photo,
    {
      rotation,
    },
  );
  const rotated = { ...paths, width, height };
  const uri = files.getUri(paths.fileUri);
  await writeWholeFile(library, uri, bytes);
  const thumbnailByteCount = await writeThumbnail(library, uri, rotated);
  return { ...rotated, byteCount: bytes.length + thumbnailByteCount };
}

async function swapFiles(transaction, photo, rotated) {
  await transaction.runStatement(sql`
    UPDATE photos SET fileUri = ${rotated.fileUri}, thumbUri = ${rotated.thumbUri},
      width = ${rotated.width}, height = ${rotated.height}, byteCount = ${rotated.byteCount}
    WHERE id = ${photo.id}`);
  await transaction.runStatement(
    sql`DELETE FROM wordBoxes WHERE photoId = ${photo.id}`,
  );
  await enqueuePhoto(transaction, photo.id);
  await cancelDeletions(transaction, [rotated]);
  await scheduleDeletions(transaction, [photo]);
}

/**
 * Rotates a photo clockwise by `rotation` degrees. The new files are journaled
 * for deletion until one transaction swaps them with the old ones.
 */
export async function rotatePhoto(library, photoId, rotation) {
  const { database } = library;
  try {
    await library.runFileTask(async () => {
      const photo = await readPhotoRow(database, photoId);
      const rotated = await writeRotatedFiles(library, photo, rotation);
      await database.runTransaction((transaction) =>
        swapFiles(transaction, photo, rotated),
      );
    });
    library.recognitionQueue.processPending();
  } finally {
    await flushPendingDeletions(library).catch(logDeferredFailure);
  }
}
