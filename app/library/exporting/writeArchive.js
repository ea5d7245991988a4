import "./bufferPolyfill";
import JSZip from "jszip";
import { getWallClockTimestamp } from "../../utils/dates";

const MIN_ZIP_TIMESTAMP = Date.UTC(1980, 0, 1);

/**
 * Returns a stream-like input that calls `loadBytes` when jszip reaches its
 * entry. Other input types are read when added, all at the same time.
 */
function createLazyInput(loadBytes, onError) {
  const listeners = {};
  let isStarted = false;
  const input = {
    on(eventName, listener) {
      listeners[eventName] = listener;
      return input;
    },
    pause() {},
    resume() {
      if (isStarted) return;
      isStarted = true;
      loadBytes()
        .then((bytes) => {
          listeners.data(bytes);
          listeners.end();
        })
        .catch(onError);
    },
  };
  return input;
}

function streamArchive(files, photos, writer, onPhotoStart) {
  return new Promise((resolve, reject) => {
    let pendingWrites = Promise.resolve();
    const zip = new JSZip();
    for (const photo of photos) {
      // ZIP times have no zone, and jszip writes a Date's UTC fields.
      const wallClock = getWallClockTimestamp(photo);
      const options = {
        date: new Date(Math.max(wallClock, MIN_ZIP_TIMESTAMP)),
        createFolders: false,
      };
      const loadBytes = async () => {
        // Backpressure: one photo is in memory at a time.
        await pendingWrites;
        onPhotoStart();
        return files.readBytes(files.getUri(photo.fileUri));
      };
      zip.file(
        `${photo.basePath}.jpg`,
        createLazyInput(loadBytes, reject),
        options,
      );
      const loadNote = async () => new TextEncoder().encode(photo.note);
      zip.file(
        `${photo.basePath}.txt`,
        createLazyInput(loadNote, reject),
        options,
      );
    }
    zip
      .generateInternalStream({ type: "uint8array", compression: "STORE" })
      .on("data", (chunk) => {
        pendingWrites = pendingWrites.then(() => writer.appendBytes(chunk));
      })
      .on("error", reject)
      .on("end", () => resolve(pendingWrites))
      .resume();
  });
}

/**
 * Streams `photos` and their notes to a ZIP at `uri`. `onPhotoStart` runs
 * before each photo is read, and stops the archive by throwing.
 */
export async function writeArchive(files, uri, photos, onPhotoStart) {
  const writer = await files.openWriter(uri);
  try {
    await streamArchive(files, photos, writer, onPhotoStart);
  } finally {
    await writer.closeFile();
  }
}
