import { mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directories = [];

afterAll(() =>
  directories.forEach((directory) => rmSync(directory, { recursive: true })),
);

export function createTemporaryDirectory() {
  directories.push(mkdtempSync(path.join(tmpdir(), "tansu-test-")));
  return directories.at(-1);
}

/** Returns the sorted relative paths of all files below `directory`. */
export function listFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => statSync(path.join(directory, name)).isFile())
    .sort();
}
