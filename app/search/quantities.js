import { foldText } from "./folding";

const UNITS =
  "mg|mcg|ug|μg|g|gr|kg|ml|cl|dl|l|cc|iu|ie|meq|mmol|oz|lbs?|tsp|tbsp|" +
  "units?|tabs?|tablets?|caps?|capsules?|pills?|drops?|puffs?|мг|мл|г";
const CURRENCIES = "usd|eur|gbp|chf|cad|aud|rm|rp|rs|kr|zl|kc";

const DECIMAL_NUMBER = /\d[.,]\d/;
const NUMBER_WITH_UNIT = new RegExp(
  `\\d ?(?:(?:${UNITS}|${CURRENCIES})(?![\\p{L}\\d])|[%\\p{Sc}])`,
  "u",
);
const CURRENCY_WITH_NUMBER = new RegExp(
  `(?:\\b(?:${CURRENCIES})|\\p{Sc}) ?\\d`,
  "u",
);
// A longer integer is treated as a serial number.
const SHORT_INTEGER = /^\d{1,6}$/;

const listNumbers = (text) =>
  String(text.match(/\d+(?:[.,]\d+)*/g)).replaceAll(",", ".");

function isQuantity(word, previousWord, nextWord) {
  const omitIfNumeric = (neighbor) => (/\d/.test(neighbor) ? "" : neighbor);
  return (
    DECIMAL_NUMBER.test(word) ||
    NUMBER_WITH_UNIT.test(`${word} ${omitIfNumeric(nextWord)}`) ||
    CURRENCY_WITH_NUMBER.test(`${omitIfNumeric(previousWord)} ${word}`)
  );
}

/** Tells if replacing `words[index]` would alter an amount's or dose's digits. */
export function altersQuantity(words, index, replacement) {
  const [previousWord, typed, nextWord, suggested] = [
    words[index - 1] ?? "",
    words[index],
    words[index + 1] ?? "",
    replacement,
  ].map((word) => foldText(word).folded);
  if (listNumbers(typed) === listNumbers(suggested)) return false;
  return (
    SHORT_INTEGER.test(suggested) ||
    isQuantity(typed, previousWord, nextWord) ||
    isQuantity(suggested, previousWord, nextWord)
  );
}
