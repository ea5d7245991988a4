import { groupConsecutive, removeDuplicates } from "../utils/collections";
import { splitWords, truncateText } from "../utils/text";
import { SEGMENT_TYPE, splitSegments } from "./segments";
import { readToken } from "./tokens";

export const MAX_QUERY_LENGTH = 200;

const hasDigit = (word) => /\p{Nd}/u.test(word);

function combineExpressions(expressions, operator) {
  const operands = removeDuplicates(expressions.filter(Boolean));
  const combined = operands.join(` ${operator} `);
  return operands.length > 1 ? `(${combined})` : combined;
}

/** Cuts `text` into the fewest tokens that cover it. */
function cutTokens(text) {
  const segments = splitSegments(text);
  const tokens = [];
  let index = 0;
  while (index < segments.length) {
    const token = readToken(segments, index);
    tokens.push(token);
    const nextIndex = index + token.segments.length;
    // Unspaced tokens overlap, so that a long phrase must occur in one piece.
    const overlaps = [index, nextIndex].every(
      (position) => segments[position]?.type === SEGMENT_TYPE.UNSPACED,
    );
    index = overlaps ? index + 1 : nextIndex;
  }
  return tokens;
}

/** Reads "coca-cola" or "iphone15" as separate words, but not "c%n". */
function cutTokensAsSpaced(word) {
  const segmentTexts = splitSegments(word).map(({ text }) => text);
  const tokens = cutTokens(segmentTexts.join(" "));
  const hasSingleLetter = tokens.some(({ spellings }) =>
    /^\D$/.test(spellings[0]),
  );
  return hasSingleLetter ? [] : tokens;
}

export function splitQueryWords(text = "") {
  return splitWords(truncateText(text, MAX_QUERY_LENGTH));
}

/**
 * Compiles typed text to an FTS5 `expression` ("" if it has no tokens) and
 * lists its `prefixes`, longest first. A spelling contains no quote character,
 * so typed text cannot become FTS5 syntax.
 */
export function parseTextQuery(text) {
  const prefixes = new Set();
  const compileToken = ({ spellings }) => {
    spellings.forEach((spelling) => prefixes.add(spelling));
    return combineExpressions(
      spellings.map((spelling) => `"${spelling}"*`),
      "OR",
    );
  };
  const compileTokens = (tokens) =>
    combineExpressions(tokens.map(compileToken), "AND");
  const compileWord = (word) =>
    combineExpressions(
      [cutTokens(word), cutTokensAsSpaced(word)].map(compileTokens),
      "OR",
    );
  // "555 010 4477" matches as three words or as one code.
  const compileGroup = (words) => {
    const asWords = combineExpressions(words.map(compileWord), "AND");
    if (words.length === 1) return asWords;
    const asCode = compileTokens(cutTokens(words.join(" ")));
    return combineExpressions([asWords, asCode], "OR");
  };

  const groups = groupConsecutive(
    splitQueryWords(text),
    (previous, next) => hasDigit(previous) && hasDigit(next),
  );
  return {
    expression: combineExpressions(groups.map(compileGroup), "AND"),
    prefixes: [...prefixes].sort((left, right) => right.length - left.length),
  };
}
