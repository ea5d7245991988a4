import { readFileSync } from "node:fs";
import piexif from "piexifjs";
import { createJpeg } from "../../support/images";

/** Returns pictures titled "ITEM 1", "ITEM 2" and so on, newest first. */
export function createPictures(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    title: `ITEM ${index + 1}`,
    daysAgo: 40 + index / 1000,
    ...fields,
  }));
}

export function createUpload(name, bytes) {
  return { name, mimeType: "image/jpeg", buffer: Buffer.from(bytes) };
}

export function insertExif(jpegBytes, exif) {
  return Buffer.from(
    piexif.insert(piexif.dump(exif), Buffer.from(jpegBytes).toString("latin1")),
    "latin1",
  );
}

export function createDatedUpload(dateTimeOriginal) {
  const exif = {
    Exif: { [piexif.ExifIFD.DateTimeOriginal]: dateTimeOriginal },
  };
  return createUpload("letter.jpg", insertExif(createJpeg(), exif));
}

/** Presses `buttonNames` and returns the `name` and `bytes` of the download. */
export async function captureDownload(app, ...buttonNames) {
  const pendingDownload = app.page.waitForEvent("download");
  await app.pressButtons(...buttonNames);
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}

/** Returns the photo records, newest first, each with its file's `bytes`. */
export async function readStoredPhotos(app) {
  const rows = await app.callAutomation(
    "runSql",
    "SELECT * FROM photos ORDER BY captureOrder DESC",
  );
  for (const row of rows) {
    const bytes = await app.page.evaluate((path) => {
      const { files } = window.automation.library;
      return files.readBytes(files.getUri(path));
    }, row.fileUri);
    row.bytes = Buffer.from(bytes);
  }
  return rows;
}

/** Makes recognition "hang" or "fail" from the next page load on. */
export function interceptRecognition(page, mode) {
  return page.addInitScript((recognitionMode) => {
    window.recognitionMode = recognitionMode;
    window.Worker = class extends Worker {
      constructor(url, options) {
        const currentMode =
          url.includes("recognition") && window.recognitionMode;
        if (currentMode === "fail") throw new Error("injected failure");
        super(currentMode === "hang" ? "data:text/javascript," : url, options);
      }
    };
  }, mode);
}
