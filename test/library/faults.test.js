import { isCompleteJpeg } from "../../app/library/saving/jpeg";
import { rotatePhoto } from "../../app/library/saving/rotatePhoto";
import { purgeExpiredPhotos, trashPhotos } from "../../app/library/trash";
import { listFiles } from "../support/directories";
import { FAULT_TYPES, injectAtEveryStep } from "../support/faultInjection";
import { getJpegSize } from "../support/images";
import {
  addPhoto,
  addRecognizedPhoto,
  expectFilesToMatchRecords,
  launchLibrary,
  listPhotoRows,
  readStoredFile,
} from "../support/testLibrary";

async function listStoredJpegs(library) {
  const paths = listFiles(library.files.getUri(""));
  return Promise.all(
    paths.map(async (path) => ({
      path,
      isComplete: isCompleteJpeg(await readStoredFile(library, path)),
    })),
  );
}

describe.each(FAULT_TYPES)(
  "after a %s at any step and a relaunch",
  (faultType) => {
    test("a capture is in the library once if its JPEG reached storage", async () => {
      const photoCounts = new Set();
      await injectAtEveryStep(faultType, {
        operation: addPhoto,
        async verifyState(stoppedLibrary) {
          const storedPaths = (await listStoredJpegs(stoppedLibrary))
            .filter(
              ({ path, isComplete }) =>
                isComplete && path.startsWith("photos/"),
            )
            .map(({ path }) => path);
          const library = await launchLibrary(stoppedLibrary);
          const photos = await listPhotoRows(library);
          expect(photos.map(({ fileUri }) => fileUri)).toEqual(storedPaths);
          await expectFilesToMatchRecords(library);
          expect(await listStoredJpegs(library)).not.toContainEqual(
            expect.objectContaining({ isComplete: false }),
          );
          photoCounts.add(photos.length);
        },
      });
      expect(photoCounts).toEqual(new Set([0, 1]));
    });

    test("a rotated photo is wholly the old picture or the new one", async () => {
      const widths = new Set();
      await injectAtEveryStep(faultType, {
        prepareState: addRecognizedPhoto,
        operation: (library, photo) => rotatePhoto(library, photo.id, 90),
        async verifyState(stoppedLibrary) {
          const library = await launchLibrary(stoppedLibrary);
          const [{ fileUri, thumbUri, width, height }] =
            await listPhotoRows(library);
          expect(getJpegSize(await readStoredFile(library, fileUri))).toEqual({
            width,
            height,
          });
          expect(getJpegSize(await readStoredFile(library, thumbUri))).toEqual({
            width,
            height,
          });
          await expectFilesToMatchRecords(library);
          widths.add(width);
        },
      });
      expect(widths).toEqual(new Set([48, 64]));
    });

    test("a purge is completed", async () => {
      const stepCount = await injectAtEveryStep(faultType, {
        async prepareState(library) {
          await trashPhotos(library, [(await addRecognizedPhoto(library)).id]);
          await library.connection.execAsync("UPDATE photos SET deletedAt = 1");
        },
        operation: purgeExpiredPhotos,
        async verifyState(stoppedLibrary) {
          const library = await launchLibrary(stoppedLibrary);
          expect(await listPhotoRows(library)).toEqual([]);
          await expectFilesToMatchRecords(library);
        },
      });
      expect(stepCount).toBeGreaterThan(10);
    });
  },
);

test("a full disk at any step of a save is reported and leaves no partial file", async () => {
  const errorCodes = new Set();
  await injectAtEveryStep("full disk", {
    operation: addPhoto,
    async verifyState(library, { error }) {
      expect(await listStoredJpegs(library)).not.toContainEqual(
        expect.objectContaining({ isComplete: false }),
      );
      expect(await listPhotoRows(library)).toHaveLength(error ? 0 : 1);
      if (error) errorCodes.add(error.code);
    },
  });
  expect(errorCodes).toEqual(new Set(["STORAGE_FULL"]));
});
