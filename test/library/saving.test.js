import { load as loadTags } from "exifreader";
import { getPhoto } from "../../app/library/photos";
import { rotatePhoto } from "../../app/library/saving/rotatePhoto";
import { INBOX_ID } from "../../app/library/schema";
import { getSettings, updateSettings } from "../../app/library/settings";
import { createJpeg, getJpegSize, PICTURE } from "../support/images";
import {
  addPhoto,
  addRecognizedPhoto,
  createTestLibrary,
  expectFilesToMatchRecords,
  getIds,
  launchLibrary,
  listPhotoRows,
  readStoredFile,
} from "../support/testLibrary";

const CAPTURE_TIME = {
  capturedAt: Date.parse("2021-05-03T23:30:00-03:30"),
  utcOffset: -210,
};

let library;
beforeEach(async () => {
  library = await createTestLibrary();
});

const enqueueCaptures = (count) =>
  Array.from({ length: count }, () =>
    library.captureQueue.enqueueCapture(PICTURE, INBOX_ID),
  );
const waitForSaves = (captures) =>
  Promise.all(captures.map(({ saved }) => saved));
const waitForError = () =>
  new Promise((resolve) =>
    library.captureQueue.store.subscribe(
      ({ error }) => error && resolve(error),
    ),
  );

test("a photo is encoded as a JPEG at quality 0.85", async () => {
  const renderToFile = jest.spyOn(library.images, "renderToFile");
  await addPhoto(library);
  expect(renderToFile).toHaveBeenNthCalledWith(1, PICTURE, {
    format: "jpeg",
    quality: 0.85,
  });
});

test.each([
  [
    { width: 600, height: 800 },
    { width: 300, height: 400 },
  ],
  [
    { width: 100, height: 2400 },
    { width: 50, height: 1200 },
  ],
  [PICTURE, PICTURE],
])("a picture of %j gets a thumbnail of %j", async (picture, expectedSize) => {
  const { thumbUri } = await addPhoto(library, {}, picture);
  expect(getJpegSize(await readStoredFile(library, thumbUri))).toEqual(
    expectedSize,
  );
});

test("the stored JPEG has its capture date in EXIF and no GPS", async () => {
  const { fileUri } = await addPhoto(library, {
    ...CAPTURE_TIME,
    latitude: 47.5,
    longitude: -52.7,
  });
  const tags = loadTags(await readStoredFile(library, fileUri));
  expect(tags).toMatchObject({
    DateTimeOriginal: { description: "2021:05:03 23:30:00" },
    OffsetTimeOriginal: { description: "-03:30" },
  });
  expect(Object.keys(tags).filter((name) => name.startsWith("GPS"))).toEqual(
    [],
  );
});

test("truncated encoder output is not recorded", async () => {
  jest
    .spyOn(library.files, "readBytes")
    .mockResolvedValueOnce(createJpeg().subarray(0, -20));
  await expect(addPhoto(library)).rejects.toMatchObject({
    code: "ENCODE_FAILED",
  });
  await expectFilesToMatchRecords(library);
});

test("an unreported short write fails with its own cause", async () => {
  jest.spyOn(library.files, "getByteCount").mockResolvedValue(10);
  await expect(addPhoto(library)).rejects.toMatchObject({
    code: "WRITE_FAILED",
  });
});

test("rotation keeps the capture date and has the photo read again", async () => {
  const { id } = await addRecognizedPhoto(library, CAPTURE_TIME);
  await rotatePhoto(library, id, 270);
  await library.recognitionQueue.processPending();
  const photo = await getPhoto(library, id);
  expect(photo).toMatchObject({
    ...CAPTURE_TIME,
    width: 64,
    height: 48,
    ocrState: "done",
  });
  expect(
    loadTags(await readStoredFile(library, photo.fileUri)).DateTimeOriginal
      .description,
  ).toBe("2021:05:03 23:30:00");
  expect(library.recognize).toHaveBeenLastCalledWith(
    library.files.getUri(photo.fileUri),
  );
});

describe("the capture queue", () => {
  test("saves thirty captures in order", async () => {
    const captures = enqueueCaptures(30);
    await waitForSaves(captures);
    expect(getIds(await listPhotoRows(library))).toEqual(getIds(captures));
  });

  test.each([
    [true, ["capture"]],
    [false, []],
  ])(
    "with analyticsEnabled %s tracks %j",
    async (analyticsEnabled, expectedEvents) => {
      await updateSettings(library, { analyticsEnabled });
      await waitForSaves(enqueueCaptures(1));
      await getSettings(library);
      expect(library.events).toEqual(expectedEvents);
    },
  );

  describe("when the disk fills after the first JPEG is written", () => {
    let captures;
    let writeSpy;
    beforeEach(async () => {
      const { writeBytes } = library.files;
      writeSpy = jest
        .spyOn(library.files, "writeBytes")
        .mockImplementation((uri, bytes) =>
          uri.includes("thumbnails")
            ? Promise.reject(new Error("ENOSPC"))
            : writeBytes(uri, bytes),
        );
      captures = enqueueCaptures(3);
      await waitForError();
    });

    test("keeps every capture", () => {
      expect(library.captureQueue.store.getState()).toMatchObject({
        captures,
        error: { code: "STORAGE_FULL" },
      });
    });

    test("a retry saves each capture once", async () => {
      writeSpy.mockRestore();
      await library.captureQueue.retryCaptures();
      expect(getIds(await listPhotoRows(await launchLibrary(library)))).toEqual(
        getIds(captures),
      );
    });

    test("discarded captures do not return at the next launch", async () => {
      await library.captureQueue.discardCaptures();
      writeSpy.mockRestore();
      expect(await waitForSaves(captures)).toEqual([false, false, false]);
      expect(await listPhotoRows(await launchLibrary(library))).toEqual([]);
      await expectFilesToMatchRecords(library);
    });
  });
});
