import { classifyFailure, ERROR_CODE } from "../errors";
import { isCompleteJpeg, replaceMetadata } from "./jpeg";

const JPEG_QUALITY = 0.85;
// Tiles crop to fill, so the size applies to the short side.
const THUMBNAIL_SHORT_SIDE = 300;
const MAX_THUMBNAIL_LONG_SIDE = 1200;

export function getPhotoPaths(baseName) {
  return {
    fileUri: `photos/${baseName}.jpg`,
    thumbUri: `thumbnails/${baseName}.jpg`,
  };
}

/** Encodes `image`, a URI or native image, to `{ bytes, width, height }`. */
export function encodeImage({ files, images }, image, options) {
  return classifyFailure(files, ERROR_CODE.ENCODE_FAILED, async () => {
    const { uri, width, height } = await images.renderToFile(image, options);
    try {
      const bytes = await files.readBytes(uri);
      // Android does not report a failed or partial compression.
      if (options.format === "jpeg" && !isCompleteJpeg(bytes)) {
        throw new Error(
          `encoder output of ${bytes.length} bytes has no EOI marker`,
        );
      }
      return { bytes, width, height };
    } finally {
      await files.deleteFile(uri);
    }
  });
}

function encodeJpeg(library, image, transform) {
  return encodeImage(library, image, {
    format: "jpeg",
    quality: JPEG_QUALITY,
    ...transform,
  });
}

/** Encodes the full-size JPEG; `transform` may hold `size` and `rotation`. */
export async function encodePhoto(library, image, captureTime, transform) {
  const encoded = await encodeJpeg(library, image, transform);
  return { ...encoded, bytes: replaceMetadata(encoded.bytes, captureTime) };
}

/** Writes all of `bytes` to `uri`, or deletes the file and throws. */
export async function writeWholeFile({ files }, uri, bytes) {
  try {
    await classifyFailure(files, ERROR_CODE.WRITE_FAILED, async () => {
      await files.writeBytes(uri, bytes);
      // Android does not report a short write.
      const byteCount = await files.getByteCount(uri);
      if (byteCount !== bytes.length) {
        throw new Error(`wrote ${byteCount} of ${bytes.length} bytes`);
      }
    });
  } catch (error) {
    await files.deleteFile(uri);
    throw error;
  }
}

/** Writes the thumbnail of `photo` from `image` and returns its byte count. */
export async function writeThumbnail(
  library,
  image,
  { width, height, thumbUri },
) {
  const scale = Math.min(
    1,
    THUMBNAIL_SHORT_SIDE / Math.min(width, height),
    MAX_THUMBNAIL_LONG_SIDE / Math.max(width, height),
  );
  const { bytes } = await encodeJpeg(library, image, {
    size: scaleSize({ width, height }, scale),
  });
  await writeWholeFile(library, library.files.getUri(thumbUri), bytes);
  return bytes.length;
}

export function scaleSize({ width, height }, scale) {
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
