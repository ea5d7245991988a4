import sql from "sql-template-tag";
import { selectValues } from "../../utils/sqlValues";
import { classifyFailure, ERROR_CODE } from "../errors";

/** Reads the fields that naming and copying need, oldest photo first. */
export function readOutgoingPhotos({ database }, photoIds) {
  return database.readRows(sql`
    SELECT fileUri, byteCount, capturedAt, utcOffset, note, folderId, name AS folderName
    FROM photos CROSS JOIN folders ON folders.id = folderId
    WHERE photos.id IN ${selectValues(photoIds)} AND deletedAt IS NULL
    ORDER BY captureOrder`);
}

/** Returns an unused cache URI that ends in `fileName`. Launch deletes it. */
export function createStagingUri({ files, createId }, fileName) {
  return files.getStagingUri(`${createId()}/${fileName}`);
}

export function copyPhotoFile({ files }, photo, destinationUri) {
  return classifyFailure(files, ERROR_CODE.WRITE_FAILED, () =>
    files.copyFile(files.getUri(photo.fileUri), destinationUri),
  );
}

/** Runs `task(stagingUri)`, then deletes the staged file. */
export async function runWithStagedFile(library, fileName, task) {
  const stagingUri = createStagingUri(library, fileName);
  try {
    return await task(stagingUri);
  } finally {
    await library.files.deleteFile(stagingUri);
  }
}
