import sql from "sql-template-tag";
import { createFolder } from "../../app/library/folders";
import { openLibrary, runLaunchTasks } from "../../app/library/openLibrary";
import { getPhoto } from "../../app/library/photos";
import { savePhoto } from "../../app/library/saving/savePhoto";
import { INBOX_ID } from "../../app/library/schema";
import { searchPhotos } from "../../app/library/searching";
import { getIds } from "../../app/utils/collections";
import { openMemoryConnection } from "../../dev/node/connection";
import { createNodeServices } from "../../dev/node/services";
import { createTemporaryDirectory, listFiles } from "./directories";
import { createImageCodec, PICTURE } from "./images";
import { createEventRecorder, createFixedRecognizer } from "./stubs";

export { seedPhotos } from "../../dev/node/seedPhotos";

export { getIds };

/** Returns services on real SQLite and a temporary `rootDirectory`. */
export async function createTestServices(overrides) {
  const rootDirectory = createTemporaryDirectory();
  const connection = await openMemoryConnection();
  const services = createNodeServices(rootDirectory, connection);
  return {
    ...services,
    ...createEventRecorder(),
    rootDirectory,
    connection,
    images: createImageCodec(services.files),
    recognize: createFixedRecognizer("FURNACE FILTER"),
    ...overrides,
  };
}

/** Launches on `services`. Passing a library relaunches on its storage. */
export async function launchLibrary(services) {
  const library = await openLibrary(services);
  await runLaunchTasks(library);
  await library.recognitionQueue.processPending();
  return library;
}

export async function createTestLibrary(overrides) {
  return launchLibrary(await createTestServices(overrides));
}

export function addFolder(library, name) {
  return createFolder(library, { name, icon: "folder", color: "#ff8a5c" });
}

/** Saves a photo with its files, without waiting for recognition. */
export async function addPhoto(library, fields, picture = PICTURE) {
  const id = library.createId();
  const defaults = {
    id,
    folderId: INBOX_ID,
    source: "camera",
    capturedAt: Date.now(),
    utcOffset: 0,
  };
  await savePhoto(library, picture, { ...defaults, ...fields });
  return getPhoto(library, id);
}

export async function addRecognizedPhoto(library, fields) {
  const { id } = await addPhoto(library, fields);
  await library.recognitionQueue.processPending();
  return getPhoto(library, id);
}

export function listPhotoRows({ database }) {
  return database.readRows(sql`SELECT * FROM photos ORDER BY captureOrder`);
}

export function readStoredFile({ files }, relativePath) {
  return files.readBytes(files.getUri(relativePath));
}

export async function searchIds(library, text, filters) {
  return getIds((await searchPhotos(library, { text, ...filters })).photos);
}

/** Asserts that every record has its files and that no other file exists. */
export async function expectFilesToMatchRecords(library) {
  const expectedPaths = (await listPhotoRows(library))
    .flatMap(({ fileUri, thumbUri }) => [
      `library/${fileUri}`,
      `library/${thumbUri}`,
    ])
    .sort();
  expect(listFiles(library.rootDirectory)).toEqual(expectedPaths);
}
