import { buffer as readStream } from "node:stream/consumers";
import { promisify } from "node:util";
import { crc32 } from "node:zlib";
import { fromBuffer } from "yauzl";

/** Reads a ZIP with yauzl, not jszip, into `{ [path]: Buffer }`. Checks each CRC. */
export async function readZip(bytes) {
  const archive = await promisify(fromBuffer)(Buffer.from(bytes), {
    lazyEntries: true,
  });
  const contents = {};
  for (let index = 0; index < archive.entryCount; index++) {
    const entry = await new Promise((resolve) =>
      archive.once("entry", resolve).readEntry(),
    );
    const content = await readStream(
      await promisify(archive.openReadStream).call(archive, entry),
    );
    if (crc32(content) !== entry.crc32)
      throw new Error(`CRC mismatch in ${entry.fileName}`);
    contents[entry.fileName] = content;
  }
  return contents;
}
