import { removeDuplicates } from "../utils/collections";
import { joinSegments, SEGMENT_TYPE, splitSegments } from "./segments";

const { AMOUNT, INTEGER, LETTERS, UNSPACED } = SEGMENT_TYPE;

const MAX_SEGMENT_COUNT = 12;
const MAX_UNSPACED_SEGMENT_COUNT = 4;
const MAX_CODE_WORD_LENGTH = 4;
// Shorter digit groups stay apart, so that "1/2" never matches "12".
const MERGED_DIGITS = /^\d{4}/;
// Excludes "x2.5", a multiplier, and "R7.50", a price.
const DOTTED_CODE = /^([a-wyz]\d+)\.(\d|\d{3,})$/;

const isNumber = ({ type }) => type === INTEGER || type === AMOUNT;

const isCodeLike = ({ isInCode, text }) =>
  isInCode || text.length <= MAX_CODE_WORD_LENGTH;

function canJoinAcrossSpace(left, right) {
  // The space in "1 299,00" groups thousands; the one in "1 7.50" does not.
  if (right.type === AMOUNT) {
    return left.type === INTEGER && /^\d{3}[.,]/.test(right.text);
  }
  if (isNumber(left)) return true;
  return (
    (left.isInCode || right.isInCode) && isCodeLike(left) && isCodeLike(right)
  );
}

function canJoinSegments(left, right) {
  if (left.type === UNSPACED || right.type === UNSPACED) {
    return left.type === right.type && right.gap.trim() === "";
  }
  if (left.type === AMOUNT && right.type !== LETTERS) return false;
  if (right.gap.includes("\n")) return false;
  return !/\s/.test(right.gap) || canJoinAcrossSpace(left, right);
}

function sliceJoinableSegments(segments, firstIndex) {
  const first = segments[firstIndex];
  const maxCount =
    first.type === UNSPACED ? MAX_UNSPACED_SEGMENT_COUNT : MAX_SEGMENT_COUNT;
  const limit = Math.min(segments.length, firstIndex + maxCount);
  let endIndex = firstIndex + 1;
  while (
    endIndex < limit &&
    canJoinSegments(segments[endIndex - 1], segments[endIndex])
  ) {
    endIndex += 1;
  }
  const run = segments.slice(firstIndex, endIndex);
  const mergesNumbers = run.length > 1 && isNumber(first) && isNumber(run[1]);
  return mergesNumbers && !MERGED_DIGITS.test(joinSegments(run))
    ? [first]
    : run;
}

/** Returns the token at `firstIndex`: its segments and its spellings. */
export function readToken(allSegments, firstIndex) {
  const segments = sliceJoinableSegments(allSegments, firstIndex);
  const spellings = segments.some(({ type }) => type === AMOUNT)
    ? removeDuplicates([0, 1, 2].map((index) => joinSegments(segments, index)))
    : [joinSegments(segments)];
  const { dottedSpelling } = segments[0];
  if (dottedSpelling) spellings.push(dottedSpelling);
  return { segments, spellings };
}

/** Lets "j459" find "J45.9". Queries skip this: a typed mark must match. */
function addUndottedSpelling(token) {
  const [letters, number] = token.segments;
  const code =
    number?.gap === "" && DOTTED_CODE.exec(letters.text + number.text);
  if (!code) return token;
  return { ...token, spellings: [...token.spellings, code[1] + code[2]] };
}

/**
 * Returns the tokens of `text`. One starts at every segment and continues
 * through separators, so "40417-K-558" yields 40417k558, k558 and 558.
 */
export function tokenizeText(text) {
  const segments = splitSegments(text);
  return segments.map((_, index) =>
    addUndottedSpelling(readToken(segments, index)),
  );
}

/** Serializes the tokens line for line with `text`, each after one space. */
export function serializeTokens(text) {
  return tokenizeText(text).reduce((serialized, { segments, spellings }) => {
    const lineBreaks = segments[0].gap.replace(/[^\n]/g, "");
    return `${serialized}${lineBreaks} ${spellings.join(" ")}`;
  }, "");
}
