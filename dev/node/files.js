import fs from "node:fs/promises";
import path from "node:path";

async function prepareDirectory(filePath) {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** Returns the `files` service below `rootDirectory`. Its URIs are paths. */
export function createNodeFiles(rootDirectory) {
  const getUri = (relativePath) =>
    path.join(rootDirectory, "library", relativePath);
  const getStagingUri = (relativePath) =>
    path.join(rootDirectory, "staging", relativePath);
  return {
    getUri,
    getStagingUri,
    createDirectories: () => fs.mkdir(getUri(""), { recursive: true }),
    getFreeByteCount: () =>
      fs.statfs(rootDirectory).then(({ bavail, bsize }) => bavail * bsize),
    getByteCount: (uri) =>
      fs.stat(uri).then(
        ({ size }) => size,
        () => null,
      ),
    readBytes: (uri) => fs.readFile(uri),
    writeBytes: async (uri, bytes) =>
      fs.writeFile(await prepareDirectory(uri), bytes),
    copyFile: async (source, destination) =>
      fs.copyFile(source, await prepareDirectory(destination)),
    deleteFile: (uri) => fs.rm(uri, { force: true }),
    deleteTemporaryFiles: () =>
      fs.rm(getStagingUri(""), { recursive: true, force: true }),
    async openWriter(uri) {
      const handle = await fs.open(await prepareDirectory(uri), "wx");
      return {
        appendBytes: (bytes) => handle.appendFile(bytes),
        closeFile: () => handle.close(),
      };
    },
  };
}
