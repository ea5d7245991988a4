import { formatDay } from "./dates";
import { formatCount } from "./format";
import { splitWords, truncateText } from "./text";

const MAX_SUMMARY_LENGTH = 80;
const MAX_SUMMARY_WORD_COUNT = 8;

export function getFolderLabel({ name, photoCount, hidden }) {
  return `${name} folder, ${formatCount(photoCount, "photo")}${hidden ? ", hidden" : ""}`;
}

/** Returns the first words of the photo's note, or else of its text. */
function getPhotoSummary({ note, ocrText }) {
  const words = splitWords(truncateText(note || ocrText, MAX_SUMMARY_LENGTH));
  return words.slice(0, MAX_SUMMARY_WORD_COUNT).join(" ");
}

export function getPhotoLabel(photo) {
  return [
    `Photo, ${formatDay(photo.capturedDay)}`,
    photo.folderName,
    photo.starred && "starred",
    getPhotoSummary(photo),
  ]
    .filter(Boolean)
    .join(", ");
}
