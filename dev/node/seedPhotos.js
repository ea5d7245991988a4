import sql from "sql-template-tag";
import { insertPhoto } from "../../app/library/photos";
import { getPhotoPaths } from "../../app/library/saving/photoFiles";
import { INBOX_ID } from "../../app/library/schema";
import { indexPhotos } from "../../app/search/searchIndex";

const DEFAULT_FIELDS = {
  folderId: INBOX_ID,
  source: "camera",
  utcOffset: 0,
  byteCount: 0,
  width: 900,
  height: 1200,
  starred: false,
  note: "",
  ocrText: "",
};

/** Inserts and indexes recognized photo records, without files. Returns the rows. */
export function seedPhotos(library, photos) {
  return library.database.runTransaction(async (transaction) => {
    const rows = [];
    for (const fields of photos) {
      const id = library.createId();
      const photo = {
        ...DEFAULT_FIELDS,
        ...getPhotoPaths(id),
        id,
        capturedAt: Date.now(),
        ...fields,
      };
      await insertPhoto(transaction, photo);
      rows.push(
        await transaction.readRow(sql`
          UPDATE photos SET ocrState = 'done', ocrText = ${photo.ocrText},
            note = ${photo.note}, starred = ${photo.starred}
          WHERE id = ${photo.id} RETURNING *`),
      );
    }
    await indexPhotos(transaction, rows);
    return rows;
  });
}
