import { foldText } from "./folding";
import { getAmountSpellings, joinSplitAmount } from "./numbers";

export const SEGMENT_TYPE = {
  LETTERS: "letters",
  INTEGER: "integer",
  AMOUNT: "amount",
  // One character of a script that is written without spaces, or an emoji.
  UNSPACED: "unspaced",
};

const UNSPACED_SCRIPTS = "Han Hiragana Katakana Hangul Thai Lao Khmer Myanmar"
  .split(" ")
  .map((script) => `\\p{Script=${script}}`)
  .join("");
const UNSPACED = `[${UNSPACED_SCRIPTS}ー\\p{Extended_Pictographic}]`;
// Folding decomposes a Hangul syllable; its vowel and final consonant follow.
const TRAILING_MARKS = "[\\p{M}\\u1160-\\u11ff]*";
const NUMBER = "\\d+(?:[.,]\\d+)*|(?<=^|[($€£])\\.\\d+";
const LETTERS = `(?:[a-z]|(?!${UNSPACED})[\\p{L}\\p{M}])+`;
const SEGMENT = new RegExp(
  `(${NUMBER})|(${LETTERS})|${UNSPACED}${TRAILING_MARKS}`,
  "gu",
);

const LOOKAHEAD_LENGTH = 8;

/** Splits a match of NUMBER. A date such as 03.05.2021 has three parts. */
function splitNumber(text, followingText) {
  if (!/[.,]/.test(text)) {
    const dottedSpelling = joinSplitAmount(text, followingText);
    return [{ type: SEGMENT_TYPE.INTEGER, text, dottedSpelling }];
  }
  const spellings = getAmountSpellings(text);
  if (spellings) return [{ type: SEGMENT_TYPE.AMOUNT, text, spellings }];
  return [...text.matchAll(/\d+/g)].map((group) => ({
    type: SEGMENT_TYPE.INTEGER,
    text: group[0],
    offset: group.index,
    dottedSpelling: text.slice(group.index),
  }));
}

function splitMatch([text, number, letters], followingText) {
  if (number) return splitNumber(number, followingText);
  return [
    { type: letters ? SEGMENT_TYPE.LETTERS : SEGMENT_TYPE.UNSPACED, text },
  ];
}

/**
 * Splits `sourceText` into folded runs of letters, numbers and unspaced
 * characters. `start` and `end` index `sourceText`; `gap` is the folded text
 * since the previous segment; `isInCode` is true if its word has a digit.
 */
export function splitSegments(sourceText) {
  const { folded, getSourceIndex } = foldText(sourceText);
  const segments = [];
  let previousEnd = 0;
  for (const word of folded.matchAll(/\S+/g)) {
    const isInCode = /\d/.test(word[0]);
    for (const match of word[0].matchAll(SEGMENT)) {
      const matchStart = word.index + match.index;
      const matchEnd = matchStart + match[0].length;
      const followingText = folded.slice(matchEnd, matchEnd + LOOKAHEAD_LENGTH);
      for (const part of splitMatch(match, followingText)) {
        const start = matchStart + (part.offset ?? 0);
        const end = start + part.text.length;
        segments.push({
          type: part.type,
          text: part.text,
          spellings: part.spellings,
          dottedSpelling: part.dottedSpelling,
          isInCode,
          gap: folded.slice(previousEnd, start),
          start: getSourceIndex(start),
          end: getSourceIndex(end),
        });
        previousEnd = end;
      }
    }
  }
  return segments;
}

/** Concatenates `segments`, with each amount in spelling `spellingIndex`. */
export function joinSegments(segments, spellingIndex = 1) {
  let joined = "";
  for (const { text, spellings } of segments) {
    joined += spellings ? spellings[spellingIndex] : text;
  }
  return joined;
}

/** Returns `text` folded and without separators. */
export function normalizeWord(text) {
  return joinSegments(splitSegments(text));
}
