import sql from "sql-template-tag";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { normalizeWord } from "../search/segments";
import { getCaselessKey } from "../utils/text";
import { ERROR_CODE, LibraryError } from "./errors";
import { INBOX_ID } from "./schema";
import { getSettings } from "./settings";

export const MAX_FOLDER_NAME_LENGTH = 40;
const COVER_PHOTO_COUNT = 4;

function parseFolderRow(row) {
  return { ...row, hidden: Boolean(row.hidden), isInbox: Boolean(row.isInbox) };
}

function assertNotInbox(folderId) {
  if (folderId === INBOX_ID) {
    throw new LibraryError(
      ERROR_CODE.INBOX_IMMUTABLE,
      `folderId must not be "${INBOX_ID}"`,
    );
  }
}

/** Returns the name columns for `typedName`, or throws if it is invalid. */
async function validateName(transaction, folderId, typedName) {
  const name = typedName
    .normalize("NFC")
    .replace(/[\s\p{Cc}\u200b]+/gu, " ")
    .trim();
  if (/^[\p{Cf} ]*$/u.test(name)) {
    throw new LibraryError(ERROR_CODE.FOLDER_NAME_EMPTY, "name is empty");
  }
  if (countGraphemes(name) > MAX_FOLDER_NAME_LENGTH) {
    throw new LibraryError(
      ERROR_CODE.FOLDER_NAME_TOO_LONG,
      `name exceeds ${MAX_FOLDER_NAME_LENGTH} graphemes`,
    );
  }
  const caselessName = getCaselessKey(name);
  const duplicate = await transaction.readRow(
    sql`SELECT id FROM folders WHERE caselessName = ${caselessName} AND id != ${folderId}`,
  );
  if (duplicate) {
    throw new LibraryError(
      ERROR_CODE.FOLDER_NAME_DUPLICATE,
      `name is used by folder ${duplicate.id}`,
    );
  }
  return { name, caselessName, searchName: normalizeWord(name) };
}

export async function listFolders({ database }) {
  const rows = await database.readRows(
    sql`SELECT * FROM folders ORDER BY sortIndex`,
  );
  return rows.map(parseFolderRow);
}

/** Lists the visible folders, each with `coverPaths` of its newest thumbnails. */
export async function listFolderTiles({ database }) {
  const rows = await database.readRows(sql`
    SELECT *, (
      SELECT json_group_array(thumbUri) FROM (
        SELECT thumbUri FROM photos WHERE folderId = folders.id AND deletedAt IS NULL
        ORDER BY captureOrder DESC LIMIT ${COVER_PHOTO_COUNT})
    ) AS coverPaths
    FROM folders WHERE NOT hidden ORDER BY sortIndex`);
  return rows.map((row) => ({
    ...parseFolderRow(row),
    coverPaths: JSON.parse(row.coverPaths),
  }));
}

/**
 * Lists the folders in File Sheet order: the last-used one unless it is
 * hidden, the other visible ones from the Inbox on, then the hidden ones.
 */
export async function listFilingTargets(library) {
  const folders = await listFolders(library);
  const { lastFolderId } = await getSettings(library);
  const targets = folders.map((folder) => ({
    ...folder,
    isLastUsed: folder.id === lastFolderId && !folder.hidden,
  }));
  return [
    ...targets.filter(({ isLastUsed }) => isLastUsed),
    ...targets.filter(({ isLastUsed, hidden }) => !isLastUsed && !hidden),
    ...targets.filter(({ hidden }) => hidden),
  ];
}

export function createFolder({ database, createId }, fields) {
  return database.runTransaction(async (transaction) => {
    const id = createId();
    const { name, caselessName, searchName } = await validateName(
      transaction,
      id,
      fields.name,
    );
    const now = Date.now();
    const row = await transaction.readRow(sql`
      INSERT INTO folders (id, name, caselessName, searchName, icon, color,
        sortIndex, createdAt, updatedAt)
      VALUES (${id}, ${name}, ${caselessName}, ${searchName}, ${fields.icon}, ${fields.color},
        (SELECT max(sortIndex) + 1 FROM folders), ${now}, ${now})
      RETURNING *`);
    return parseFolderRow(row);
  });
}

export function updateFolder({ database }, folder) {
  return database.runTransaction(async (transaction) => {
    assertNotInbox(folder.id);
    const { name, caselessName, searchName } = await validateName(
      transaction,
      folder.id,
      folder.name,
    );
    await transaction.runStatement(sql`
      UPDATE folders SET name = ${name}, caselessName = ${caselessName},
        searchName = ${searchName}, icon = ${folder.icon}, color = ${folder.color},
        hidden = ${folder.hidden}, updatedAt = ${Date.now()}
      WHERE id = ${folder.id}`);
  });
}

/** Stores the order of `folderIds`. The Inbox stays at sortIndex 0. */
export function reorderFolders({ database }, folderIds) {
  return database.runStatement(sql`
    UPDATE folders SET sortIndex = ordered.key + 1, updatedAt = ${Date.now()}
    FROM json_each(${JSON.stringify(folderIds)}) AS ordered
    WHERE folders.id = ordered.value AND NOT isInbox`);
}

/** Deletes a folder and moves its photos to the Inbox. */
export function deleteFolder({ database }, folderId) {
  return database.runTransaction(async (transaction) => {
    assertNotInbox(folderId);
    await transaction.runStatement(
      sql`UPDATE photos SET folderId = ${INBOX_ID} WHERE folderId = ${folderId}`,
    );
    await transaction.runStatement(
      sql`DELETE FROM folders WHERE id = ${folderId}`,
    );
  });
}
