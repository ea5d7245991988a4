import {
  createFolder,
  listFolders,
  updateFolder,
} from "../../app/library/folders";
import { getDefaultAppearance } from "../../app/library/folderAppearance";
import { getPhoto, setNote, toggleStarred } from "../../app/library/photos";
import { createRecognitionQueue } from "../../app/library/recognition/queue";
import { savePhoto } from "../../app/library/saving/savePhoto";
import { getDeviceUtcOffset } from "../../app/utils/dates";
import { getCapturedAt, renderPictureFile } from "./drawPicture";

const PAUSED_QUEUE = { processPending: async () => {} };

/** Creates those of `folders` that do not exist yet. */
export async function addFolders(library, folders) {
  for (const { hidden, ...fields } of folders) {
    const existingFolders = await listFolders(library);
    if (existingFolders.some(({ name }) => name === fields.name)) continue;
    const folder = await createFolder(library, {
      ...getDefaultAppearance(existingFolders),
      ...fields,
    });
    if (hidden) await updateFolder(library, { ...folder, hidden });
  }
}

async function addPicture(library, picture, isRecognized) {
  const id = await library.hashBytes(
    new TextEncoder().encode(JSON.stringify(picture)),
  );
  if (await getPhoto(library, id)) return;

  const { folder: folderName = "Inbox" } = picture;
  await addFolders(library, [{ name: folderName }]);
  const folderId = (await listFolders(library)).find(
    ({ name }) => name === folderName,
  ).id;
  const capturedAt = getCapturedAt(picture);
  const metadata = {
    id,
    folderId,
    source: "camera",
    capturedAt,
    utcOffset: getDeviceUtcOffset(capturedAt),
  };

  const { uri, lines } = await renderPictureFile(picture);
  const recognitionQueue = isRecognized
    ? createRecognitionQueue({ ...library, recognize: async () => lines })
    : PAUSED_QUEUE;
  await savePhoto({ ...library, recognitionQueue }, uri, metadata);
  await recognitionQueue.processPending();
  URL.revokeObjectURL(uri);

  if (picture.note) await setNote(library, id, picture.note);
  if (picture.starred) await toggleStarred(library, [id]);
}

/**
 * Draws and saves `pictures`. With `isRecognized`, the drawn words are stored
 * as their text; otherwise the app recognizes them at its next launch.
 */
export async function addPictures(
  library,
  pictures,
  { isRecognized = true } = {},
) {
  for (const picture of pictures)
    await addPicture(library, picture, isRecognized);
}
