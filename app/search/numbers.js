const DECIMAL = /^\d*[.,]\d+$/;
const DOTTED_PHONE_NUMBER = /^\d{3,}\.\d{4,}$/;
// Recognizers read the wide decimal mark of a receipt font as ". " or " .".
const SPLIT_FRACTION = /^(?:[.,] | [.,] ?)(\d\d)(?![.,:]?\d)/;
// Matches 1,299 and 1.299,00, and Indian grouping such as 1,29,999.00.
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

/**
 * Returns the spellings of an amount as [as printed, decimal, ungrouped], or
 * null if `text` (digits with "." or ",") is a date or code, not an amount.
 * "1,299" is ambiguous, so it yields ["1,299", "1.299", "1299"].
 */
export function getAmountSpellings(text) {
  const isDecimal = DECIMAL.test(text) && !DOTTED_PHONE_NUMBER.test(text);
  const grouped = GROUPED.exec(text);
  if (!isDecimal && !grouped) return null;

  const decimal = text.replace(",", ".").replace(/^\./, "0.");
  if (!grouped) return [text, decimal, decimal];

  const [, integerPart, , fraction] = grouped;
  const digits = integerPart.replace(/[.,]/g, "");
  const ungrouped = fraction ? `${digits}.${fraction}` : digits;
  return [text, isDecimal ? decimal : ungrouped, ungrouped];
}

/** Returns "73.00" for the `integer` "73" followed by ". 00", or undefined. */
export function joinSplitAmount(integer, followingText) {
  const fraction = SPLIT_FRACTION.exec(followingText)?.[1];
  return fraction && `${integer}.${fraction}`;
}
