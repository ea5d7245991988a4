import { readFileSync } from "node:fs";
import { importAssets } from "../../app/library/importing/importAssets";
import { getStorageScale } from "../../app/library/importing/saveImportedImage";
import { INBOX_ID } from "../../app/library/schema";
import { trashPhotos } from "../../app/library/trash";
import { createJpeg } from "../support/images";
import {
  addFolder,
  createTestLibrary,
  expectFilesToMatchRecords,
  getIds,
  listPhotoRows,
} from "../support/testLibrary";

const PNG_BYTES = readFileSync(require.resolve("../../assets/icon.png"));

let library;
beforeEach(async () => {
  library = await createTestLibrary();
});

async function importFiles(files, folderId = INBOX_ID, options) {
  const assets = [];
  for (const { bytes = createJpeg(), ...fields } of files) {
    const uri = library.files.getStagingUri(library.createId());
    await library.files.writeBytes(uri, bytes);
    assets.push({ uri, fileName: "scan.jpg", ...fields });
  }
  return importAssets(library, assets, folderId, options);
}

const createDistinctFiles = (count) =>
  Array.from({ length: count }, (_, index) => ({
    bytes: createJpeg(undefined, index * 40),
  }));

function createOversizedPng() {
  const bytes = Buffer.from(PNG_BYTES);
  bytes.writeUInt32BE(20_000, 16);
  bytes.writeUInt32BE(13_000, 20);
  return bytes;
}

test("an import records its date and position, and deletes the picker's copy", async () => {
  await importFiles([
    {
      exif: {
        DateTimeOriginal: "2021:05:03 23:30:00",
        GPSLatitude: 1.5,
        GPSLongitude: 2.5,
      },
    },
  ]);
  expect(await listPhotoRows(library)).toMatchObject([
    {
      source: "import",
      capturedDay: "2021-05-03",
      latitude: 1.5,
      longitude: 2.5,
    },
  ]);
  await expectFilesToMatchRecords(library);
});

test("an import is tracked once, by name only", async () => {
  await importFiles(createDistinctFiles(2));
  expect(library.events).toEqual(["import"]);
});

test.each([
  ["an empty file", new Uint8Array(), "FILE_EMPTY"],
  ["a PDF", Buffer.from("%PDF-1.7 and more"), "FILE_NOT_IMAGE"],
  ["a JPEG cut in its header", createJpeg().subarray(0, 40), "FILE_TRUNCATED"],
  ["a JPEG cut in its data", createJpeg().subarray(0, -10), "FILE_TRUNCATED"],
  ["a cut PNG", PNG_BYTES.subarray(0, -30), "FILE_TRUNCATED"],
  ["a 260-megapixel PNG", createOversizedPng(), "IMAGE_TOO_LARGE"],
])(
  "%s is named with its cause and does not stop the rest",
  async (_, bytes, code) => {
    expect(
      await importFiles([{ fileName: "bad.jpg", bytes }, {}]),
    ).toMatchObject({
      importedCount: 1,
      failures: [{ fileName: "bad.jpg", error: { code } }],
    });
    await expectFilesToMatchRecords(library);
  },
);

test.each([
  ["a wrong extension", { fileName: "photo.png" }],
  [
    "an appended video",
    { bytes: Buffer.concat([createJpeg(), Buffer.from("ftypmp42")]) },
  ],
])("a JPEG with %s is imported", async (_, file) => {
  expect((await importFiles([file])).importedCount).toBe(1);
});

test("the same content is skipped, naming its folder", async () => {
  await importFiles([{}], (await addFolder(library, "School")).id);
  expect(await importFiles([{ fileName: "copy.jpg" }])).toMatchObject({
    importedCount: 0,
    duplicates: [{ fileName: "copy.jpg", folderName: "School" }],
  });
});

test("a copy in the Trash is not a duplicate", async () => {
  await importFiles([{}]);
  await trashPhotos(library, getIds(await listPhotoRows(library)));
  expect((await importFiles([{}])).importedCount).toBe(1);
});

test("the same name with other content gives two photos", async () => {
  expect((await importFiles(createDistinctFiles(2))).importedCount).toBe(2);
});

test("cancelling keeps what was imported", async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  expect(
    await importFiles(createDistinctFiles(3), INBOX_ID, options),
  ).toMatchObject({ importedCount: 1, cancelledCount: 2 });
  await expectFilesToMatchRecords(library);
});

test("the photo library is not consulted if EXIF has a date", async () => {
  library.photoLibrary = { getCreationTime: jest.fn() };
  await importFiles([
    { assetId: "A1", exif: { DateTimeOriginal: "2021:05:03 10:00:00" } },
  ]);
  expect(library.photoLibrary.getCreationTime).not.toHaveBeenCalled();
});

test.each([
  [4032, 3024, 1],
  [1080, 20_000, 1],
  [10_000, 10_000, 0.5],
])("%d × %d pixels are stored at scale %d", (width, height, expected) => {
  expect(getStorageScale({ width, height })).toBe(expected);
});
