import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import {
  EXPORT_SCOPE,
  exportPhotos,
} from "../../app/library/exporting/exportPhotos";
import { sharePhotos } from "../../app/library/exporting/sharePhotos";
import { setNote } from "../../app/library/photos";
import { getDeviceDay } from "../../app/utils/dates";
import { createTemporaryDirectory, listFiles } from "../support/directories";
import { createDeferred } from "../support/stubs";
import {
  addFolder,
  addRecognizedPhoto,
  createTestLibrary,
  expectFilesToMatchRecords,
  getIds,
  launchLibrary,
  readStoredFile,
} from "../support/testLibrary";
import { readZip } from "../support/zip";

const CAPTURED_AT = Date.UTC(2021, 4, 3, 9, 30);
const BASE_NAME = "2021-05-03 09-30-00 École";
const ARCHIVE_NAME = `École ${getDeviceDay()}.zip`;

let library;
let photos;
let outputDirectory;
beforeEach(async () => {
  library = await createTestLibrary({ shareFiles: jest.fn() });
  outputDirectory = createTemporaryDirectory();
  const fields = {
    folderId: (await addFolder(library, "École")).id,
    capturedAt: CAPTURED_AT,
  };
  photos = [
    await addRecognizedPhoto(library, fields),
    await addRecognizedPhoto(library, fields),
  ];
});

const runExport = (selection, options) =>
  exportPhotos(library, getIds(selection), outputDirectory, options);
const readOutput = (fileName) =>
  readFileSync(path.join(outputDirectory, fileName));

async function expectNoOrphanFiles() {
  expect(listFiles(outputDirectory)).toEqual([]);
  await expectFilesToMatchRecords(library);
}

function interruptCopy(interruption) {
  jest
    .spyOn(library.exportTarget, "copyIntoDirectory")
    .mockImplementation(() => {
      writeFileSync(path.join(outputDirectory, ARCHIVE_NAME), "PK");
      return interruption();
    });
}

test("one photo is exported as its JPEG", async () => {
  await runExport(photos.slice(0, 1));
  expect(readOutput(`${BASE_NAME}.jpg`)).toEqual(
    await readStoredFile(library, photos[0].fileUri),
  );
});

test("several photos are exported as a ZIP with a UTF-8 note each", async () => {
  await setNote(library, photos[0].id, "Réunion 19 h 🎒");
  await runExport(photos);
  expect(await readZip(readOutput(ARCHIVE_NAME))).toEqual({
    [`${BASE_NAME}.jpg`]: await readStoredFile(library, photos[0].fileUri),
    [`${BASE_NAME}.txt`]: Buffer.from("Réunion 19 h 🎒"),
    [`${BASE_NAME} (2).jpg`]: await readStoredFile(library, photos[1].fileUri),
    [`${BASE_NAME} (2).txt`]: Buffer.from(""),
  });
});

test("an export is tracked by name only", async () => {
  await runExport(photos);
  expect(library.events).toEqual(["export"]);
});

test("a folder of one photo is still a ZIP", async () => {
  expect(
    await runExport(photos.slice(0, 1), { scope: EXPORT_SCOPE.FOLDER }),
  ).toEqual([ARCHIVE_NAME]);
});

test("the whole library gets a distinct directory for each folder", async () => {
  const other = await addRecognizedPhoto(library, {
    folderId: (await addFolder(library, "école?")).id,
  });
  const [fileName] = await runExport([...photos, other], {
    scope: EXPORT_SCOPE.LIBRARY,
  });
  const directories = Object.keys(await readZip(readOutput(fileName))).map(
    (name) => path.dirname(name),
  );
  expect(new Set(directories)).toEqual(new Set(["École", "école (2)"]));
});

test("an existing file is not overwritten", async () => {
  writeFileSync(path.join(outputDirectory, ARCHIVE_NAME), "existing");
  expect(await runExport(photos)).toEqual([
    ARCHIVE_NAME.replace(".zip", " (2).zip"),
  ]);
  expect(readOutput(ARCHIVE_NAME).toString()).toBe("existing");
});

test("a file that takes the name during the export is not deleted", async () => {
  const onProgress = () =>
    writeFileSync(path.join(outputDirectory, ARCHIVE_NAME), "existing");
  await expect(runExport(photos, { onProgress })).rejects.toMatchObject({
    code: "EXPORT_FAILED",
  });
  expect(readOutput(ARCHIVE_NAME).toString()).toBe("existing");
});

test("more than 2 GB continues in numbered parts", async () => {
  await library.connection.execAsync(
    "UPDATE photos SET byteCount = 1200000000",
  );
  expect(await runExport(photos)).toEqual(
    [1, 2].map((number) =>
      ARCHIVE_NAME.replace(".zip", ` part ${number} of 2.zip`),
    ),
  );
});

test("cancelling is no error and leaves no file", async () => {
  const controller = new AbortController();
  expect(
    await runExport(photos, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).toEqual([]);
  await expectNoOrphanFiles();
});

test("a full disk during archiving is reported and leaves no file", async () => {
  const { openWriter } = library.files;
  library.files.openWriter = async (uri) => ({
    ...(await openWriter(uri)),
    appendBytes: () => Promise.reject(new Error("ENOSPC")),
  });
  await expect(runExport(photos)).rejects.toMatchObject({
    code: "STORAGE_FULL",
  });
  await expectNoOrphanFiles();
});

test("a failed copy to the destination is reported and leaves no file", async () => {
  interruptCopy(() => Promise.reject(new Error("EIO")));
  await expect(runExport(photos)).rejects.toMatchObject({
    code: "EXPORT_FAILED",
  });
  await expectNoOrphanFiles();
});

test("the next launch deletes what a crash during the copy left", async () => {
  await new Promise((resolve) => {
    interruptCopy(() => {
      resolve();
      return createDeferred().promise;
    });
    runExport(photos);
  });
  await launchLibrary(library);
  await expectNoOrphanFiles();
});

describe("sharing", () => {
  test("hands over uniquely named copies", async () => {
    await sharePhotos(library, getIds(photos));
    const [uris] = library.shareFiles.mock.lastCall;
    expect(uris.map((uri) => path.basename(uri))).toEqual([
      `${BASE_NAME}.jpg`,
      `${BASE_NAME} (2).jpg`,
    ]);
    expect(readFileSync(uris[0])).toEqual(
      await readStoredFile(library, photos[0].fileUri),
    );
  });

  test("leaves no copy after the next launch", async () => {
    await sharePhotos(library, getIds(photos));
    await expectFilesToMatchRecords(await launchLibrary(library));
  });

  test("refuses more than 50 photos", async () => {
    await expect(
      sharePhotos(library, Array(51).fill(photos[0].id)),
    ).rejects.toMatchObject({ code: "SHARE_LIMIT_EXCEEDED" });
  });
});
