import { findMatchRanges, splitSpans } from "./highlights";
import { SOURCE_SEPARATOR } from "./searchIndex";

const MAX_LEAD_LENGTH = 10;

function findLineEnd(text, index) {
  const lineEnd = text.indexOf("\n", index);
  return lineEnd === -1 ? text.length : lineEnd;
}

/** Stored tokens mirror the lines of the text, which locates a match. */
function locateMatchingLine({ note, ocrText, tokens }, prefixes) {
  let matchIndex = -1;
  for (const prefix of prefixes) {
    matchIndex = tokens.indexOf(` ${prefix}`);
    if (matchIndex !== -1) break;
  }
  const separatorIndex = tokens.indexOf(SOURCE_SEPARATOR);
  const isInNote = matchIndex < separatorIndex;
  const text = isInNote ? note : ocrText;

  let lineStart = 0;
  let tokenLineEnd = findLineEnd(tokens, isInNote ? 0 : separatorIndex);
  while (tokenLineEnd < matchIndex) {
    lineStart = findLineEnd(text, lineStart) + 1;
    tokenLineEnd = findLineEnd(tokens, tokenLineEnd + 1);
  }
  return { source: isInNote ? "note" : "image", text, lineStart };
}

/** Returns the earliest word start that keeps the match in view. */
function findExcerptStart(text, matchStart) {
  if (matchStart <= MAX_LEAD_LENGTH) return 0;
  const wordStart = text.indexOf(" ", matchStart - MAX_LEAD_LENGTH) + 1;
  return wordStart > 0 && wordStart <= matchStart ? wordStart : matchStart;
}

/** Returns the `source` and `spans` of an excerpt that shows a match. */
export function createSnippet(photo, prefixes) {
  const { source, text, lineStart } = locateMatchingLine(photo, prefixes);
  const lineEnd = findLineEnd(text, lineStart);
  const twoLines = text.slice(lineStart, findLineEnd(text, lineEnd + 1));

  let ranges = findMatchRanges(text.slice(lineStart, lineEnd), prefixes);
  // In unspaced scripts a token can continue on the next line.
  if (ranges.length === 0) ranges = findMatchRanges(twoLines, prefixes);

  const start = findExcerptStart(twoLines, ranges[0]?.start ?? 0);
  const spans = splitSpans(twoLines.replace("\n", " "), ranges, start);
  if (start > 0) spans.unshift({ text: "…", isMatch: false });
  return { source, spans };
}
