export const ERROR_CODE = {
  DATABASE_FAILED: "DATABASE_FAILED",
  DATABASE_TOO_NEW: "DATABASE_TOO_NEW",
  ENCODE_FAILED: "ENCODE_FAILED",
  EXPORT_FAILED: "EXPORT_FAILED",
  FILE_EMPTY: "FILE_EMPTY",
  FILE_NOT_IMAGE: "FILE_NOT_IMAGE",
  FILE_TOO_LARGE: "FILE_TOO_LARGE",
  FILE_TRUNCATED: "FILE_TRUNCATED",
  FOLDER_NAME_DUPLICATE: "FOLDER_NAME_DUPLICATE",
  FOLDER_NAME_EMPTY: "FOLDER_NAME_EMPTY",
  FOLDER_NAME_TOO_LONG: "FOLDER_NAME_TOO_LONG",
  IMAGE_TOO_LARGE: "IMAGE_TOO_LARGE",
  INBOX_IMMUTABLE: "INBOX_IMMUTABLE",
  NOTE_TOO_LONG: "NOTE_TOO_LONG",
  PHOTO_LIBRARY_DENIED: "PHOTO_LIBRARY_DENIED",
  PHOTO_LIBRARY_FAILED: "PHOTO_LIBRARY_FAILED",
  READ_FAILED: "READ_FAILED",
  SHARE_LIMIT_EXCEEDED: "SHARE_LIMIT_EXCEEDED",
  STORAGE_FULL: "STORAGE_FULL",
  WRITE_FAILED: "WRITE_FAILED",
};

// The operating system refuses writes before free space reaches zero.
const MIN_FREE_BYTES = 50_000_000;
const STORAGE_FULL_MESSAGE = /ENOSPC|no space left|disk is full/i;

export class LibraryError extends Error {
  constructor(code, message, cause) {
    super(message);
    this.name = "LibraryError";
    this.code = code;
    this.cause = cause;
  }
}

/**
 * Runs `task` and rethrows its failure as a LibraryError: STORAGE_FULL if the
 * disk has no room for `requiredBytes`, otherwise `code`. Free space is
 * queried because iOS reports a full disk as a generic, localized error.
 */
export async function classifyFailure(files, code, task, requiredBytes = 0) {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof LibraryError) throw cause;
    const isStorageFull =
      STORAGE_FULL_MESSAGE.test(cause?.message) ||
      (await files.getFreeByteCount()) < MIN_FREE_BYTES + requiredBytes;
    const errorCode = isStorageFull ? ERROR_CODE.STORAGE_FULL : code;
    throw new LibraryError(errorCode, `${errorCode}: ${cause?.message}`, cause);
  }
}

/** Logs the failure of background work that a later launch repeats. */
export function logDeferredFailure(error) {
  console.warn("Background task failed and will be retried.", error);
}
