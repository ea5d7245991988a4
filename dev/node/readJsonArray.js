import { readFileSync } from "node:fs";

export function readJsonArray(filePath) {
  // Unlike Buffer's decoder, TextDecoder drops a byte order mark.
  const value = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  if (!Array.isArray(value) || value.length === 0) {
    throw new Error(`${filePath} must contain a non-empty JSON array`);
  }
  return value;
}
