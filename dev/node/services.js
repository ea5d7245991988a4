import { createHash, randomUUID } from "node:crypto";
import { constants, rmSync, statSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { createNodeFiles } from "./files";

const exportTarget = {
  async listEntries(directory) {
    return (await fs.readdir(directory)).map((name) => ({
      name,
      getByteCount: () => statSync(path.join(directory, name)).size,
      deleteEntry: () => rmSync(path.join(directory, name)),
    }));
  },
  copyIntoDirectory: (filePath, directory) =>
    fs.copyFile(
      filePath,
      path.join(directory, path.basename(filePath)),
      constants.COPYFILE_EXCL,
    ),
};

/** Returns the storage services for running the library in Node. */
export function createNodeServices(rootDirectory, connection) {
  return {
    files: createNodeFiles(rootDirectory),
    openConnection: async () => connection,
    exportTarget: { ...exportTarget },
    createId: randomUUID,
    hashBytes: async (bytes) =>
      createHash("sha256").update(bytes).digest("hex"),
    track() {},
  };
}
