import sql from "sql-template-tag";
import {
  classifyFailure,
  ERROR_CODE,
  LibraryError,
  logDeferredFailure,
} from "../errors";

const CLEAR_JOURNAL = sql`DELETE FROM pendingExports`;

async function findEntry(exportTarget, directoryUri, fileName) {
  const entries = await exportTarget.listEntries(directoryUri);
  return entries.find(({ name }) => name === fileName);
}

/** Deletes destination files whose copy failed or was interrupted. */
export async function deletePartialExports({ database, exportTarget }) {
  const exports = await database.readRows(sql`SELECT * FROM pendingExports`);
  if (exports.length === 0) return;
  // Cleared first: access to a destination may have been revoked for good.
  await database.runStatement(CLEAR_JOURNAL).catch(logDeferredFailure);
  for (const { directoryUri, fileName, byteCount } of exports) {
    const entry = await findEntry(exportTarget, directoryUri, fileName);
    if (entry && entry.getByteCount() < byteCount) entry.deleteEntry();
  }
}

/** Copies the staged file `fileName` into the directory that the user chose. */
export async function deliverFile(library, stagingUri, directoryUri, fileName) {
  const { database, exportTarget, files } = library;
  // A file created since the name was chosen would be deleted as a partial copy.
  if (await findEntry(exportTarget, directoryUri, fileName)) {
    throw new LibraryError(
      ERROR_CODE.EXPORT_FAILED,
      "fileName already exists in directoryUri",
    );
  }
  const byteCount = await files.getByteCount(stagingUri);
  await database.runStatement(
    sql`INSERT INTO pendingExports VALUES (${directoryUri}, ${fileName}, ${byteCount})`,
  );
  try {
    const copyFile = () =>
      exportTarget.copyIntoDirectory(stagingUri, directoryUri);
    await classifyFailure(files, ERROR_CODE.EXPORT_FAILED, copyFile, byteCount);
  } catch (error) {
    await deletePartialExports(library).catch(logDeferredFailure);
    throw error;
  }
  await database.runStatement(CLEAR_JOURNAL).catch(logDeferredFailure);
}
