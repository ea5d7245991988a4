import sql from "sql-template-tag";
import { groupConsecutive } from "../utils/collections";
import { joinSegments, SEGMENT_TYPE, splitSegments } from "./segments";

export const MIN_WORD_LENGTH = 3;
export const MAX_WORD_LENGTH = 40;

const HOMOGLYPH_DIGITS = { o: "0", i: "1", l: "1", s: "5", b: "8" };

/** Returns a key that is equal for words differing only in homoglyphs. */
export function getSkeleton(word) {
  return word.replace(/[oilsb]/g, (letter) => HOMOGLYPH_DIGITS[letter]);
}

/** Maps each word of `text` to its label: "Wi-Fi" adds wifi → "wi-fi". */
function extractWords(text) {
  const segments = splitSegments(text);
  const groupByGap = (gapPattern) =>
    groupConsecutive(
      segments,
      (previous, next) =>
        previous.type !== SEGMENT_TYPE.UNSPACED &&
        next.type !== SEGMENT_TYPE.UNSPACED &&
        gapPattern.test(next.gap),
    );
  const labels = new Map();
  for (const group of [...groupByGap(/^[-/.'’]?$/), ...groupByGap(/^$/)]) {
    const word = joinSegments(group);
    const isSuggestible =
      group[0].type !== SEGMENT_TYPE.UNSPACED &&
      word.length >= MIN_WORD_LENGTH &&
      word.length <= MAX_WORD_LENGTH;
    if (isSuggestible) {
      labels.set(
        word,
        text.slice(group[0].start, group.at(-1).end).toLowerCase(),
      );
    }
  }
  return labels;
}

/** Returns a subquery of the words in `photos`, with their photo counts. */
function selectWords(photos) {
  const entries = new Map();
  for (const { note, ocrText } of photos) {
    for (const [word, label] of extractWords(`${note}\n${ocrText}`)) {
      const photoCount = (entries.get(word)?.photoCount ?? 0) + 1;
      entries.set(word, {
        word,
        label,
        skeleton: getSkeleton(word),
        photoCount,
      });
    }
  }
  return sql`(
    SELECT value ->> 'word' AS word, value ->> 'label' AS label,
      value ->> 'skeleton' AS skeleton, value ->> 'photoCount' AS photoCount
    FROM json_each(${JSON.stringify([...entries.values()])}))`;
}

export function addToVocabulary(transaction, photos) {
  // SQLite needs "WHERE true" to parse an upsert after a SELECT.
  return transaction.runStatement(sql`
    INSERT INTO vocabulary (word, label, skeleton, photoCount)
    SELECT word, label, skeleton, photoCount FROM ${selectWords(photos)} WHERE true
    ON CONFLICT (word) DO UPDATE SET photoCount = photoCount + excluded.photoCount`);
}

/** A trigger deletes each word whose `photoCount` reaches zero. */
export function removeFromVocabulary(transaction, photos) {
  return transaction.runStatement(sql`
    UPDATE vocabulary SET photoCount = vocabulary.photoCount - removed.photoCount
    FROM ${selectWords(photos)} AS removed WHERE vocabulary.word = removed.word`);
}
