import { filterMatchingTexts } from "./photoQuery";
import { altersQuantity } from "./quantities";
import { normalizeWord } from "./segments";
import { splitQueryWords } from "./textQuery";
import { MAX_WORD_LENGTH } from "./vocabulary";
import {
  findCompletions,
  findContainingWords,
  findEditedWords,
  findHomoglyphWords,
} from "./wordCandidates";

const MAX_SUGGESTION_COUNT = 5;
const MAX_CORRECTED_WORD_COUNT = 5;

const EXTENDING_FINDERS = [findCompletions, findContainingWords];
const CORRECTING_FINDERS = [
  findHomoglyphWords,
  findEditedWords,
  findContainingWords,
];

/** Merges `lists` round-robin, so that no finder fills every slot. */
function interleaveLists(lists) {
  return lists
    .flatMap((list) => list.map((item, rank) => ({ item, rank })))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

async function listReplacements(database, words, index, findCandidates) {
  const typedWord = normalizeWord(words[index]);
  if (typedWord.length > MAX_WORD_LENGTH) return [];
  const candidates = await findCandidates(database, typedWord);
  return candidates
    .filter(
      ({ word, label }) =>
        word !== typedWord && !altersQuantity(words, index, label),
    )
    .map(({ label }) => ({
      label,
      text: [...words.slice(0, index), label, ...words.slice(index + 1)].join(
        " ",
      ),
    }));
}

/**
 * Returns `{ label, text }` suggestions. Each `text` is `query.text` with one
 * word replaced by `label`, and matches a photo under the query's filters.
 */
export async function listSuggestions(database, query, hasResults) {
  const words = splitQueryWords(query.text);
  const finders = hasResults ? EXTENDING_FINDERS : CORRECTING_FINDERS;
  const wordIndexes = [...words.keys()]
    .reverse()
    .slice(0, hasResults ? 1 : MAX_CORRECTED_WORD_COUNT);

  const lists = [];
  for (const index of wordIndexes) {
    for (const findCandidates of finders) {
      lists.push(
        await listReplacements(database, words, index, findCandidates),
      );
    }
  }
  const labels = new Map(
    interleaveLists(lists).map(({ text, label }) => [text, label]),
  );
  const texts = await filterMatchingTexts(
    database,
    query,
    [...labels.keys()],
    MAX_SUGGESTION_COUNT,
  );
  return texts.map((text) => ({ label: labels.get(text), text }));
}
