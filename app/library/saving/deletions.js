import sql from "sql-template-tag";
import { selectValues } from "../../utils/sqlValues";

const selectPaths = (photos) =>
  selectValues(photos.flatMap(({ fileUri, thumbUri }) => [fileUri, thumbUri]));

/** Journals the files of `photos` for `flushPendingDeletions`. */
export function scheduleDeletions(transaction, photos) {
  return transaction.runStatement(
    sql`INSERT OR IGNORE INTO pendingDeletions SELECT value FROM ${selectPaths(photos)}`,
  );
}

export function cancelDeletions(transaction, photos) {
  return transaction.runStatement(
    sql`DELETE FROM pendingDeletions WHERE path IN ${selectPaths(photos)}`,
  );
}

/** Deletes the journaled files. Idempotent, so an interruption loses nothing. */
export function flushPendingDeletions({ database, files, runFileTask }) {
  return runFileTask(async () => {
    const rows = await database.readRows(
      sql`SELECT path FROM pendingDeletions`,
    );
    const paths = rows.map(({ path }) => path);
    if (paths.length === 0) return;
    for (const path of paths) await files.deleteFile(files.getUri(path));
    await database.runStatement(
      sql`DELETE FROM pendingDeletions WHERE path IN ${selectValues(paths)}`,
    );
  });
}
