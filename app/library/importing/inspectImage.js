import { imageDimensionsFromData } from "image-dimensions";
import { classifyFailure, ERROR_CODE, LibraryError } from "../errors";
import { isCompleteJpeg } from "../saving/jpeg";

export const MAX_MEGAPIXELS = 250;
export const MAX_FILE_MEGABYTES = 150;

const PNG_SIGNATURE_LENGTH = 8;
const PNG_END_CHUNK = 0x49454e44;
const GIF_TRAILER = 0x3b;

function isCompletePng(view) {
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + 12 <= view.byteLength) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK) return true;
    offset += 12 + view.getUint32(offset);
  }
  return false;
}

/** Checks that the "mdat" box of a HEIC or AVIF file ends inside the file. */
function isCompleteHeif(view) {
  const MEDIA_DATA_BOX = 0x6d646174;
  let offset = 0;
  while (offset + 16 <= view.byteLength) {
    const shortSize = view.getUint32(offset);
    // Size 1 announces a 64-bit size; size 0 extends to the end of the file.
    const size = shortSize === 1 ? view.getUint32(offset + 12) : shortSize;
    if (size === 0 || view.getUint32(offset + 4) === MEDIA_DATA_BOX) {
      return offset + size <= view.byteLength;
    }
    offset += size;
  }
  return false;
}

function isCompleteImage(bytes, type) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  switch (type) {
    case "jpeg":
      return isCompleteJpeg(bytes);
    case "png":
      return isCompletePng(view);
    case "webp":
      return view.getUint32(4, true) + 8 <= bytes.length;
    case "gif":
      return bytes[bytes.length - 1] === GIF_TRAILER;
    default:
      return isCompleteHeif(view);
  }
}

function hasImageSignature(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, 12));
  return /^(\xff\xd8|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif|avi))/.test(
    signature,
  );
}

/** Returns `{ type, width, height }` from the content, or throws the cause. */
export function inspectImage(bytes) {
  const header = imageDimensionsFromData(bytes);
  if (!header && !hasImageSignature(bytes)) {
    throw new LibraryError(
      ERROR_CODE.FILE_NOT_IMAGE,
      "bytes has no supported image signature",
    );
  }
  if (header && header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new LibraryError(
      ERROR_CODE.IMAGE_TOO_LARGE,
      `${header.width}x${header.height} exceeds ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  if (!header || !isCompleteImage(bytes, header.type)) {
    throw new LibraryError(
      ERROR_CODE.FILE_TRUNCATED,
      `image data ends at byte ${bytes.length}`,
    );
  }
  return header;
}

/** Reads the file at `uri`, refusing an empty or oversized one unread. */
export function readImageFile(files, uri) {
  return classifyFailure(files, ERROR_CODE.READ_FAILED, async () => {
    const byteCount = await files.getByteCount(uri);
    if (byteCount === 0)
      throw new LibraryError(ERROR_CODE.FILE_EMPTY, "byteCount is 0");
    if (byteCount > MAX_FILE_MEGABYTES * 1e6) {
      throw new LibraryError(
        ERROR_CODE.FILE_TOO_LARGE,
        `byteCount ${byteCount} exceeds ${MAX_FILE_MEGABYTES} MB`,
      );
    }
    return files.readBytes(uri);
  });
}
