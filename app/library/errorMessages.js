import { formatInteger } from "../utils/format";
import { ERROR_CODE } from "./errors";
import { MAX_SHARE_COUNT } from "./exporting/sharePhotos";
import { MAX_FOLDER_NAME_LENGTH } from "./folders";
import { MAX_FILE_MEGABYTES, MAX_MEGAPIXELS } from "./importing/inspectImage";
import { MAX_NOTE_LENGTH } from "./photos";

const MESSAGES = {
  DATABASE_FAILED: "The library couldn’t be updated. Try again.",
  ENCODE_FAILED:
    "This picture is damaged, or its format can’t be opened on this device.",
  EXPORT_FAILED:
    "The export couldn’t be written there. Check that it has room, or choose another place.",
  FILE_EMPTY: "The file is empty.",
  FILE_NOT_IMAGE: "This isn’t a JPEG, PNG, WebP or HEIC picture.",
  FILE_TOO_LARGE: `The file is larger than ${MAX_FILE_MEGABYTES} MB.`,
  FILE_TRUNCATED: "The file is cut off. It may not have finished downloading.",
  FOLDER_NAME_DUPLICATE: "A folder with this name exists.",
  FOLDER_NAME_EMPTY: "Give the folder a name.",
  FOLDER_NAME_TOO_LONG: `Use ${MAX_FOLDER_NAME_LENGTH} characters or fewer.`,
  IMAGE_TOO_LARGE: `The picture is larger than ${MAX_MEGAPIXELS} megapixels.`,
  NOTE_TOO_LONG: `A note holds up to ${formatInteger(MAX_NOTE_LENGTH)} characters.`,
  PHOTO_LIBRARY_DENIED: "Tansu isn’t allowed to add to your photo library.",
  PHOTO_LIBRARY_FAILED: "The copy couldn’t be added to your photo library.",
  READ_FAILED: "The file couldn’t be read.",
  SHARE_LIMIT_EXCEEDED: `You can share up to ${MAX_SHARE_COUNT} photos at a time.`,
  STORAGE_FULL: "Not enough storage. Free up some space and try again.",
  WRITE_FAILED: "The file couldn’t be written to this phone’s storage.",
};

/** Returns the text that a user sees for `error`. */
export function describeError(error) {
  return MESSAGES[error?.code] ?? "That didn’t work. Try again.";
}

/** As `describeError`, for a capture or import that was not stored. */
export function describeSaveError(error) {
  return error.code === ERROR_CODE.STORAGE_FULL
    ? "Not enough storage — photo not saved."
    : describeError(error);
}
