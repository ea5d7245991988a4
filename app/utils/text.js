import { splitGraphemes } from "unicode-segmenter/grapheme";

export function splitWords(text) {
  return text.match(/\S+/g) ?? [];
}

/** Truncates to `maxLength` UTF-16 units without splitting a grapheme. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  let truncated = "";
  for (const grapheme of splitGraphemes(text)) {
    if (truncated.length + grapheme.length > maxLength) break;
    truncated += grapheme;
  }
  return truncated;
}

/** Returns a key that is equal for texts differing in case or composition. */
export function getCaselessKey(text) {
  // The round trip through upper case unifies ß/ẞ/ss and σ/ς.
  return text
    .normalize("NFKD")
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll("i\u0307", "i")
    .normalize("NFC");
}
