import { classifyFailure, ERROR_CODE } from "../errors";
import { scaleSize, writeWholeFile } from "../saving/photoFiles";
import { savePhoto } from "../saving/savePhoto";
import { flattenTransparency, hasTransparency } from "./transparency";

// Android cannot draw a bitmap over 100 MiB, at 4 bytes per pixel. Limiting the
// area, not the long side, keeps long receipts and screenshots legible.
const MAX_STORED_PIXELS = 25_000_000;
const MAX_JPEG_SIDE = 65_500;
const TYPES_WITH_ALPHA = new Set(["png", "webp", "gif", "avif"]);

export function getStorageScale({ width, height }) {
  return Math.min(
    1,
    Math.sqrt(MAX_STORED_PIXELS / (width * height)),
    MAX_JPEG_SIDE / Math.max(width, height),
  );
}

async function saveOpaqueImage(library, image, header, metadata, size) {
  if (
    !TYPES_WITH_ALPHA.has(header.type) ||
    !(await hasTransparency(library, image))
  ) {
    return savePhoto(library, image, metadata, size);
  }
  const flattenedUri = library.files.getStagingUri(`${metadata.id}.png`);
  try {
    await writeWholeFile(
      library,
      flattenedUri,
      await flattenTransparency(library, image, size),
    );
    await savePhoto(library, flattenedUri, metadata);
  } finally {
    await library.files.deleteFile(flattenedUri);
  }
}

/** Saves the file at `uri`, downsampling during decode if it is very large. */
export async function saveImportedImage(library, uri, header, metadata) {
  const scale = getStorageScale(header);
  if (scale === 1) return saveOpaqueImage(library, uri, header, metadata);

  const longSide = Math.floor(Math.max(header.width, header.height) * scale);
  const image = await classifyFailure(
    library.files,
    ERROR_CODE.ENCODE_FAILED,
    () => library.images.decodeDownsampled(uri, longSide),
  );
  try {
    // Decoders may downsample only approximately.
    const size = scaleSize(
      image,
      longSide / Math.max(image.width, image.height),
    );
    await saveOpaqueImage(library, image, header, metadata, size);
  } finally {
    image.release();
  }
}
