// Letters that NFKD does not decompose.
const LETTER_REPLACEMENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  ı: "i",
  ə: "e",
  ς: "σ",
  "×": "x",
};

// Applied before NFKD, which would turn these into spaces or letters.
const PUNCTUATION_REPLACEMENTS = { "´": "'", ʼ: "'", ʻ: "'", "٫": "." };

// Accents, Hebrew and Arabic vowel points, and invisible format characters.
// Other combining marks (Indic vowels, kana voicing) distinguish words.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f\u0640\p{Cf}]/gu;

// Code points of zero in Arabic, Persian, Devanagari, Bengali and Thai.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;
const NON_ASCII = /[\u0080-\uffff]/;

const foldedCharacters = new Map();

function foldCharacter(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
  );
  if (zero) return String(codePoint - zero);

  const decomposed = (PUNCTUATION_REPLACEMENTS[character] ?? character)
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "");
  // Without the space, "1½" would decompose to "11⁄2".
  if (VULGAR_FRACTION.test(character)) return ` ${decomposed}`;
  return LETTER_REPLACEMENTS[decomposed] ?? decomposed;
}

/**
 * Removes differences of case, accent and width from `text`.
 * `getSourceIndex` maps an index in `folded` back to an index in `text`.
 */
export function foldText(text) {
  if (!NON_ASCII.test(text)) {
    return { folded: text.toLowerCase(), getSourceIndex: (index) => index };
  }
  const sourceIndexes = [];
  let folded = "";
  let sourceIndex = 0;
  for (const character of text) {
    if (!foldedCharacters.has(character)) {
      foldedCharacters.set(character, foldCharacter(character));
    }
    folded += foldedCharacters.get(character);
    while (sourceIndexes.length < folded.length)
      sourceIndexes.push(sourceIndex);
    sourceIndex += character.length;
  }
  return {
    folded,
    getSourceIndex: (index) => sourceIndexes[index] ?? text.length,
  };
}
