import {
  createNameAllocator,
  getPhotoBaseName,
  sanitizeName,
} from "./fileNames";

// jszip has no Zip64, so an archive has at most 65,535 entries.
const MAX_PHOTOS_PER_PART = 30_000;
const MAX_PART_BYTES = 2_000_000_000;
// Upper bound for the headers of one photo's two entries.
const HEADER_BYTES = 4000;
const MAX_UTF8_BYTES_PER_UNIT = 3;

function assignBasePaths(photos, hasDirectories) {
  const allocateDirectoryName = createNameAllocator();
  const allocatePath = createNameAllocator();
  const directoryNames = new Map();
  return photos.map((photo) => {
    if (!directoryNames.has(photo.folderId)) {
      directoryNames.set(
        photo.folderId,
        allocateDirectoryName(sanitizeName(photo.folderName)),
      );
    }
    const directory = hasDirectories
      ? `${directoryNames.get(photo.folderId)}/`
      : "";
    return {
      ...photo,
      basePath: allocatePath(directory + getPhotoBaseName(photo)),
    };
  });
}

/** Splits `photos` into one array per ZIP, giving each a unique `basePath`. */
export function planArchiveParts(photos, hasDirectories) {
  const parts = [];
  let partBytes = Infinity;
  for (const photo of assignBasePaths(photos, hasDirectories)) {
    const photoBytes =
      photo.byteCount +
      photo.note.length * MAX_UTF8_BYTES_PER_UNIT +
      HEADER_BYTES;
    if (
      partBytes + photoBytes > MAX_PART_BYTES ||
      parts.at(-1).length === MAX_PHOTOS_PER_PART
    ) {
      parts.push([]);
      partBytes = 0;
    }
    parts.at(-1).push(photo);
    partBytes += photoBytes;
  }
  return parts;
}
