import sql, { raw } from "sql-template-tag";
import { describeSaveError } from "../../app/library/errorMessages";
import { importAssets } from "../../app/library/importing/importAssets";
import { openLibrary } from "../../app/library/openLibrary";
import { INBOX_ID } from "../../app/library/schema";
import { replaceDatabase } from "../browser/connection";
import { createAsset } from "../browser/picker";
import { SERVICES } from "../browser/services";
import { renderPictureFile } from "../samples/drawPicture";
import { addFolders, addPictures } from "../samples/loadPictures";
import { SAMPLE_FOLDERS, SAMPLE_PICTURES } from "../samples/pictures";
import { classifySearchOutcome } from "../score/searchOutcome";

/** Returns what tests, benchmarks and scoring call through `window.automation`. */
export async function openAutomation() {
  const library = await openLibrary(SERVICES);
  return {
    library,
    replaceDatabase,
    renderPictureFile,
    runSql: (statement) => library.database.readRows(raw(statement)),
    addFolders: (folders) => addFolders(library, folders),
    addPictures: (pictures, options) => addPictures(library, pictures, options),
    classifySearchOutcome: (text, photoId) =>
      classifySearchOutcome(library, text, photoId),

    async loadSampleLibrary(options) {
      await addFolders(library, SAMPLE_FOLDERS);
      await addPictures(library, SAMPLE_PICTURES, options);
    },

    /** Imports the file at `url`, and returns its `photo` or an `errorMessage`. */
    async importFile(url, fileName) {
      const file = new File([await (await fetch(url)).blob()], fileName);
      const { failures } = await importAssets(
        library,
        [await createAsset(file)],
        INBOX_ID,
      );
      if (failures.length > 0)
        return { errorMessage: describeSaveError(failures[0].error) };
      const importHash = await library.hashBytes(await file.arrayBuffer());
      const photo = await library.database.readRow(
        sql`SELECT * FROM photos WHERE importHash = ${importHash}`,
      );
      return { photo };
    },
  };
}
