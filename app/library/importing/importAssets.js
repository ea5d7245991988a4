import sql from "sql-template-tag";
import { classifyFailure, ERROR_CODE, logDeferredFailure } from "../errors";
import { abandonSave } from "../saving/savePhoto";
import { trackEvent } from "../settings";
import {
  hasExifTime,
  resolveCaptureTime,
  resolvePosition,
} from "./assetMetadata";
import { inspectImage, readImageFile } from "./inspectImage";
import { saveImportedImage } from "./saveImportedImage";

function findDuplicate({ database }, importHash) {
  return database.readRow(sql`
    SELECT name AS folderName FROM photos CROSS JOIN folders ON folders.id = folderId
    WHERE importHash = ${importHash} AND deletedAt IS NULL`);
}

/** The lookup prompts for read permission, so it runs only if it is needed. */
async function findCreationTime({ photoLibrary }, { assetId, exif }) {
  if (!assetId || hasExifTime(exif)) return null;
  return photoLibrary.getCreationTime(assetId).catch(() => null);
}

/** Imports one asset, or returns `{ folderName }` of its existing copy. */
async function importAsset(library, asset, folderId) {
  const bytes = await readImageFile(library.files, asset.uri);
  const header = inspectImage(bytes);
  const importHash = await library.hashBytes(bytes);
  const duplicate = await findDuplicate(library, importHash);
  if (duplicate) return duplicate;

  const creationTime = await findCreationTime(library, asset);
  const metadata = {
    id: library.createId(),
    folderId,
    source: "import",
    importHash,
    ...resolveCaptureTime({ ...asset, creationTime }),
    ...resolvePosition(asset.exif),
  };
  try {
    await saveImportedImage(library, asset.uri, header, metadata);
    return null;
  } catch (error) {
    await abandonSave(library, metadata.id);
    throw error;
  }
}

/** The picker copies every asset to the cache, which can fill the disk. */
export function pickAssets({ files, picker }) {
  return classifyFailure(files, ERROR_CODE.READ_FAILED, picker.pickAssets);
}

/** Deletes the cache copies that the picker made of `assets`. */
export async function deleteAssetCopies({ files }, assets) {
  for (const { uri } of assets)
    await files.deleteFile(uri).catch(logDeferredFailure);
}

/**
 * Imports picker `assets` one by one until `signal` aborts, calling
 * `onProgress(processedCount)`. A failure affects only its own asset.
 */
export async function importAssets(
  library,
  assets,
  folderId,
  { signal, onProgress } = {},
) {
  const summary = {
    importedCount: 0,
    cancelledCount: 0,
    duplicates: [],
    failures: [],
  };
  for (const [index, asset] of assets.entries()) {
    if (signal?.aborted) {
      summary.cancelledCount = assets.length - index;
      await deleteAssetCopies(library, assets.slice(index));
      break;
    }
    const fileName = asset.fileName ?? `Photo ${index + 1}`;
    try {
      const duplicate = await importAsset(library, asset, folderId);
      if (duplicate) summary.duplicates.push({ fileName, ...duplicate });
      else summary.importedCount += 1;
    } catch (error) {
      summary.failures.push({ fileName, error });
    }
    await deleteAssetCopies(library, [asset]);
    onProgress?.(index + 1);
  }
  if (summary.importedCount > 0) await trackEvent(library, "import");
  return summary;
}

/**
 * Returns the assets picked while Android had destroyed the activity. If there
 * are none, deletes the copies left by an interrupted import. Call at launch.
 */
export async function recoverPickedAssets({ picker }) {
  const assets = await picker.getPendingAssets();
  if (assets.length === 0) await picker.deleteCachedAssets();
  return assets;
}
