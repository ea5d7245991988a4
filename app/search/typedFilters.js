import sql from "sql-template-tag";
import { parseDatePhrase } from "./datePhrases";
import { foldText } from "./folding";
import { normalizeWord } from "./segments";
import { splitQueryWords } from "./textQuery";

const MAX_PHRASE_WORD_COUNT = 8;
const MIN_FOLDER_PREFIX_LENGTH = 4;
// Dropped before a folder or date, as in "that receipt from March".
const STOP_WORDS = new Set(["from", "in", "on", "of", "my", "the", "that"]);

/** Lists the runs of consecutive `words`, longest first. */
function listPhrases(words) {
  const phrases = [];
  for (
    let count = Math.min(words.length, MAX_PHRASE_WORD_COUNT);
    count > 0;
    count--
  ) {
    for (let start = 0; start + count <= words.length; start++) {
      const end = start + count;
      phrases.push({ start, end, text: words.slice(start, end).join(" ") });
    }
  }
  return phrases;
}

/** Returns the values of the longest parsable phrase, with the other words. */
function extractPhrase(words, parsePhrase) {
  for (const { start, end, text } of listPhrases(words)) {
    const values = parsePhrase(text);
    if (values.length === 0) continue;
    const precedingWords = words.slice(0, start);
    while (STOP_WORDS.has(precedingWords.at(-1)?.toLowerCase()))
      precedingWords.pop();
    const otherWords = [...precedingWords, ...words.slice(end)];
    return values.map((value) => ({ value, otherWords }));
  }
  return [];
}

function matchFolders(folders, phrase) {
  const typedName = normalizeWord(phrase);
  if (typedName === "") return [];
  const exactMatches = folders.filter(
    ({ searchName }) => searchName === typedName,
  );
  if (exactMatches.length > 0 || typedName.length < MIN_FOLDER_PREFIX_LENGTH) {
    return exactMatches;
  }
  return folders.filter(({ searchName }) => searchName.startsWith(typedName));
}

/** Reads only the folders whose name could occur in `text`. */
export function readMentionedFolders(database, text) {
  return database.readRows(sql`
    SELECT id, name, searchName FROM folders
    WHERE instr(${normalizeWord(text)}, substr(searchName, 1, ${MIN_FOLDER_PREFIX_LENGTH}))
    ORDER BY sortIndex`);
}

/**
 * Returns the ways to read `text` as `{ folder, dateRange, text }`, where
 * `text` is the remainder. Those that have both filters come first.
 */
export function parseTypedFilters(text, folders, today) {
  const extractFolders = (words) =>
    extractPhrase(words, (phrase) => matchFolders(folders, phrase));
  const extractDates = (words) =>
    extractPhrase(words, (phrase) =>
      parseDatePhrase(foldText(phrase).folded, today),
    );

  const words = splitQueryWords(text);
  const folderMatches = extractFolders(words);
  const dateMatches = extractDates(words);
  return [
    ...dateMatches.flatMap((dateMatch) =>
      extractFolders(dateMatch.otherWords).map(({ value, otherWords }) => ({
        folder: value,
        dateRange: dateMatch.value,
        otherWords,
      })),
    ),
    ...folderMatches.map(({ value, otherWords }) => ({
      folder: value,
      otherWords,
    })),
    ...dateMatches.map(({ value, otherWords }) => ({
      dateRange: value,
      otherWords,
    })),
  ].map(({ otherWords, ...filters }) => ({
    ...filters,
    text: otherWords.join(" "),
  }));
}
