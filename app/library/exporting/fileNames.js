import { formatCaptureTime } from "../../utils/dates";
import { getCaselessKey, truncateText } from "../../utils/text";

// At 3 UTF-8 bytes per unit, this leaves room within a 255-byte file name.
const MAX_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&'()+,_-]|[\ufe00-\ufe0f\u20e3]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;

/** Converts a folder name to a path segment that is valid on every system. */
export function sanitizeName(folderName) {
  const cleaned = folderName
    .normalize("NFC")
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/ +/g, " ");
  const name =
    truncateText(cleaned.replace(/^[ -]+/, ""), MAX_NAME_LENGTH).trim() ||
    "Folder";
  return WINDOWS_DEVICE_NAME.test(name) ? `${name}_` : name;
}

export function getPhotoBaseName(photo) {
  return `${formatCaptureTime(photo, "YYYY-MM-DD HH-mm-ss")} ${sanitizeName(photo.folderName)}`;
}

/**
 * Returns `allocateName(baseName, extension)`, which appends " (2)", " (3)" and
 * so on until the name is unused. Names are compared regardless of case.
 */
export function createNameAllocator(existingNames = []) {
  const usedKeys = new Set(existingNames.map(getCaselessKey));
  const lastNumbers = new Map();
  return function allocateName(baseName, extension = "") {
    let name = baseName + extension;
    let number = lastNumbers.get(baseName) ?? 1;
    while (usedKeys.has(getCaselessKey(name))) {
      number += 1;
      name = `${baseName} (${number})${extension}`;
    }
    lastNumbers.set(baseName, number);
    usedKeys.add(getCaselessKey(name));
    return name;
  };
}
