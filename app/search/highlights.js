import { joinSegments } from "./segments";
import { tokenizeText } from "./tokens";

/** Returns the end of the segment in which a prefix of that length ends. */
function findMatchEnd(segments, prefixLength) {
  let coveredLength = 0;
  const lastSegment = segments.find((segment) => {
    coveredLength += Math.max(
      segment.text.length,
      joinSegments([segment]).length,
    );
    return coveredLength >= prefixLength;
  });
  return (lastSegment ?? segments.at(-1)).end;
}

/** Returns the sorted, disjoint ranges of `text` that `prefixes` match. */
export function findMatchRanges(text, prefixes) {
  const ranges = [];
  if (prefixes.length === 0) return ranges;
  for (const { segments, spellings } of tokenizeText(text)) {
    const prefix = prefixes.find((candidate) =>
      spellings.some((spelling) => spelling.startsWith(candidate)),
    );
    if (!prefix) continue;
    const { start } = segments[0];
    const end = findMatchEnd(segments, prefix.length);
    const previous = ranges.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      ranges.push({ start, end });
    }
  }
  return ranges;
}

/** Splits `text` from index `start` into `{ text, isMatch }` spans. */
export function splitSpans(text, ranges, start = 0) {
  const spans = [];
  let index = start;
  for (const range of ranges) {
    spans.push({ text: text.slice(index, range.start), isMatch: false });
    spans.push({ text: text.slice(range.start, range.end), isMatch: true });
    index = range.end;
  }
  spans.push({ text: text.slice(index), isMatch: false });
  return spans.filter((span) => span.text !== "");
}
