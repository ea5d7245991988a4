import { getDeviceDay } from "../../utils/dates";
import { classifyFailure, ERROR_CODE } from "../errors";
import { trackEvent } from "../settings";
import { planArchiveParts } from "./archivePlan";
import { deliverFile } from "./delivery";
import {
  createNameAllocator,
  getPhotoBaseName,
  sanitizeName,
} from "./fileNames";
import {
  copyPhotoFile,
  readOutgoingPhotos,
  runWithStagedFile,
} from "./staging";
import { writeArchive } from "./writeArchive";

export const EXPORT_SCOPE = {
  // A JPEG for one photo, otherwise a ZIP.
  SELECTION: "selection",
  // Always a ZIP.
  FOLDER: "folder",
  // A ZIP with a directory per folder.
  LIBRARY: "library",
};

function getArchiveBaseName(photos, scope) {
  const hasOneFolder = photos.every(
    ({ folderId }) => folderId === photos[0].folderId,
  );
  const title =
    hasOneFolder && scope !== EXPORT_SCOPE.LIBRARY
      ? photos[0].folderName
      : "Tansu";
  return `${sanitizeName(title)} ${getDeviceDay()}`;
}

/** Lists the output files as `{ baseName, extension, writeFile(uri) }`. */
function planOutputs(library, photos, scope, onPhotoStart) {
  if (scope === EXPORT_SCOPE.SELECTION && photos.length === 1) {
    const writeFile = (uri) => copyPhotoFile(library, photos[0], uri);
    return [
      { baseName: getPhotoBaseName(photos[0]), extension: ".jpg", writeFile },
    ];
  }
  const parts = planArchiveParts(photos, scope === EXPORT_SCOPE.LIBRARY);
  return parts.map((part, index) => {
    const suffix =
      parts.length > 1 ? ` part ${index + 1} of ${parts.length}` : "";
    return {
      baseName: getArchiveBaseName(photos, scope) + suffix,
      extension: ".zip",
      writeFile: (uri) => writeArchive(library.files, uri, part, onPhotoStart),
    };
  });
}

/**
 * Exports photos into `directoryUri` and returns the names of the files
 * written. If `signal` aborts, only the parts already complete remain.
 */
export async function exportPhotos(
  library,
  photoIds,
  directoryUri,
  options = {},
) {
  const { scope = EXPORT_SCOPE.SELECTION, signal, onProgress } = options;
  const photos = await readOutgoingPhotos(library, photoIds);
  const fileNames = [];
  let completedCount = 0;

  function assertNotAborted() {
    if (signal?.aborted) throw new Error("signal is aborted");
  }

  function reportPhotoStart() {
    assertNotAborted();
    onProgress?.(completedCount++);
  }

  async function writeOutputs() {
    const entries = await library.exportTarget.listEntries(directoryUri);
    const allocateName = createNameAllocator(entries.map(({ name }) => name));
    for (const output of planOutputs(
      library,
      photos,
      scope,
      reportPhotoStart,
    )) {
      const fileName = allocateName(output.baseName, output.extension);
      await runWithStagedFile(library, fileName, async (uri) => {
        await classifyFailure(library.files, ERROR_CODE.WRITE_FAILED, () =>
          output.writeFile(uri),
        );
        assertNotAborted();
        await deliverFile(library, uri, directoryUri, fileName);
      });
      fileNames.push(fileName);
    }
  }

  try {
    await classifyFailure(
      library.files,
      ERROR_CODE.EXPORT_FAILED,
      writeOutputs,
    );
    await trackEvent(library, "export");
  } catch (error) {
    if (!signal?.aborted) throw error;
  }
  return fileNames;
}
