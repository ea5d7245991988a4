import { classifyFailure, ERROR_CODE, LibraryError } from "../errors";
import { createNameAllocator, getPhotoBaseName } from "./fileNames";
import {
  copyPhotoFile,
  createStagingUri,
  readOutgoingPhotos,
  runWithStagedFile,
} from "./staging";

export const MAX_SHARE_COUNT = 50;

/** The staged copies stay until launch, as the receiving app reads them late. */
export async function sharePhotos(library, photoIds) {
  if (photoIds.length > MAX_SHARE_COUNT) {
    throw new LibraryError(
      ERROR_CODE.SHARE_LIMIT_EXCEEDED,
      `photoIds.length is ${photoIds.length}; the maximum is ${MAX_SHARE_COUNT}`,
    );
  }
  const allocateName = createNameAllocator();
  const uris = [];
  for (const photo of await readOutgoingPhotos(library, photoIds)) {
    const uri = createStagingUri(
      library,
      allocateName(getPhotoBaseName(photo), ".jpg"),
    );
    await copyPhotoFile(library, photo, uri);
    uris.push(uri);
  }
  await library.shareFiles(uris);
}

/** Throws PHOTO_LIBRARY_DENIED unless the user allows adding photos. */
export async function requireAddPermission({ photoLibrary }) {
  if (!(await photoLibrary.requestAddPermission())) {
    throw new LibraryError(
      ERROR_CODE.PHOTO_LIBRARY_DENIED,
      "write-only permission is denied",
    );
  }
}

export async function saveToPhotoLibrary(library, photoId) {
  await requireAddPermission(library);
  for (const photo of await readOutgoingPhotos(library, [photoId])) {
    await runWithStagedFile(
      library,
      `${getPhotoBaseName(photo)}.jpg`,
      async (uri) => {
        await copyPhotoFile(library, photo, uri);
        await classifyFailure(
          library.files,
          ERROR_CODE.PHOTO_LIBRARY_FAILED,
          () => library.photoLibrary.addPhoto(uri),
        );
      },
    );
  }
}
