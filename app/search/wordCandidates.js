import sql, { raw } from "sql-template-tag";
import { removeDuplicates } from "../utils/collections";
import { selectValues } from "../utils/sqlValues";
import { getSkeleton, MIN_WORD_LENGTH } from "./vocabulary";

// Both limits keep a lookup's cost independent of the vocabulary's size.
const MAX_SCANNED_COUNT = 500;
const MAX_CANDIDATE_COUNT = 40;

const MIN_COMPLETION_LENGTH = 2;
const MIN_EDIT_LENGTH = 4;
const MIN_EDITED_PREFIX_LENGTH = 5;
const UNICODE_PAGE_SIZE = 128;

function hasPrefix(column, prefix) {
  return sql`${raw(column)} >= ${prefix} AND ${raw(column)} < ${prefix} || char(0x10ffff)`;
}

function readCandidates(database, condition) {
  return database.readRows(sql`
    SELECT word, label FROM (
      SELECT word, label, photoCount FROM vocabulary
      WHERE ${condition} LIMIT ${MAX_SCANNED_COUNT})
    ORDER BY photoCount DESC, length(word), word LIMIT ${MAX_CANDIDATE_COUNT}`);
}

/** Returns the letters and digits of the Unicode pages of `characters`. */
function listAlphabet(characters) {
  const pages = characters.map((character) =>
    Math.floor(character.codePointAt(0) / UNICODE_PAGE_SIZE),
  );
  return removeDuplicates(pages)
    .flatMap((page) =>
      Array.from({ length: UNICODE_PAGE_SIZE }, (_, index) =>
        String.fromCodePoint(page * UNICODE_PAGE_SIZE + index),
      ),
    )
    .filter((character) => /[\p{Ll}\p{Lo}\p{M}\d]/u.test(character));
}

/** Returns the strings at Damerau-Levenshtein distance 1 from `word`. */
function listEdits(word) {
  const characters = [...word];
  const alphabet = listAlphabet(characters);
  const edits = new Set();
  characters.forEach((current, index) => {
    const head = characters.slice(0, index).join("");
    const next = characters[index + 1] ?? "";
    const tail = characters.slice(index + 2).join("");
    edits.add(head + next + tail);
    edits.add(head + next + current + tail);
    for (const character of alphabet) {
      edits.add(head + character + next + tail);
      edits.add(head + character + current + next + tail);
    }
  });
  edits.delete(word);
  return [...edits];
}

export async function findCompletions(database, word) {
  if (word.length < MIN_COMPLETION_LENGTH) return [];
  return readCandidates(database, hasPrefix("word", word));
}

export async function findContainingWords(database, word) {
  if (word.length < MIN_WORD_LENGTH) return [];
  return readCandidates(
    database,
    sql`instr(word, ${word}) > 1 AND id IN (
      SELECT rowid FROM vocabularyTrigrams(${`"${word}"`})
      ORDER BY rowid DESC LIMIT ${MAX_SCANNED_COUNT})`,
  );
}

export async function findHomoglyphWords(database, word) {
  if (word.length < MIN_WORD_LENGTH) return [];
  return readCandidates(database, hasPrefix("skeleton", getSkeleton(word)));
}

/** Finds words one edit from `word`, then words that start with such an edit. */
export async function findEditedWords(database, word) {
  if (word.length < MIN_EDIT_LENGTH) return [];
  const edits = listEdits(word);
  const prefixes = edits.filter(
    (edit) => edit.length >= MIN_EDITED_PREFIX_LENGTH,
  );
  const wholeWords = await readCandidates(
    database,
    sql`word IN ${selectValues(edits)}`,
  );
  const longerWords = await readCandidates(
    database,
    sql`id IN (
      SELECT (SELECT id FROM vocabulary WHERE ${hasPrefix("word", raw("value"))})
      FROM ${selectValues(prefixes)})`,
  );
  return [...wholeWords, ...longerWords];
}
