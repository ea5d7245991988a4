import { openDatabaseAsync } from "expo-sqlite";
import { LIBRARY_URI } from "./files";

// FTS5 finalizes its own statements; finalizing them again on close crashes.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

export function openConnection() {
  return openDatabaseAsync("tansu.db", OPEN_OPTIONS, LIBRARY_URI);
}
