import sql from "sql-template-tag";
import { getIds } from "../utils/collections";
import { selectValues } from "../utils/sqlValues";
import { serializeTokens } from "./tokens";
import { addToVocabulary, removeFromVocabulary } from "./vocabulary";

// Separates the note's tokens from the image text's in `searchIndex.tokens`.
export const SOURCE_SEPARATOR = "\t";

/** Adds the stored tokens of the photos, unless trashed, to the FTS table. */
export function includeInResults(transaction, photoIds) {
  return transaction.runStatement(sql`
    INSERT INTO searchTerms (rowid, tokens)
    SELECT captureOrder, tokens FROM photos JOIN searchIndex USING (captureOrder)
    WHERE id IN ${selectValues(photoIds)} AND deletedAt IS NULL
    ORDER BY captureOrder`);
}

/** Trashed photos leave the FTS table, so that counting needs no join. */
export function excludeFromResults(transaction, photoIds) {
  return transaction.runStatement(sql`
    DELETE FROM searchTerms WHERE rowid IN (
      SELECT captureOrder FROM photos WHERE id IN ${selectValues(photoIds)})`);
}

/** Indexes the `note` and `ocrText` of photos that are not in the index. */
export async function indexPhotos(transaction, photos) {
  for (const { captureOrder, id, note, ocrText } of photos) {
    const tokens = [note, ocrText].map(serializeTokens).join(SOURCE_SEPARATOR);
    await transaction.runStatement(sql`
      INSERT INTO searchIndex (captureOrder, photoId, tokens)
      VALUES (${captureOrder}, ${id}, ${tokens})`);
  }
  await includeInResults(transaction, getIds(photos));
  await addToVocabulary(transaction, photos);
}

/** Reverses `indexPhotos`; `photos` must hold the text that was indexed. */
export async function unindexPhotos(transaction, photos) {
  const captureOrders = photos.map(({ captureOrder }) => captureOrder);
  await excludeFromResults(transaction, getIds(photos));
  await transaction.runStatement(
    sql`DELETE FROM searchIndex WHERE captureOrder IN ${selectValues(captureOrders)}`,
  );
  await removeFromVocabulary(transaction, photos);
}
