const BYTE_UNITS = ["KB", "MB", "GB", "TB"];
const INTEGER_FORMAT = new Intl.NumberFormat("en");

export function formatInteger(value) {
  return INTEGER_FORMAT.format(value);
}

/** Returns "1 photo" or "1,200 photos" for the singular `noun` "photo". */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatByteCount(byteCount) {
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}
