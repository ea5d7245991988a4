import { openLibrary, runLaunchTasks } from "../../app/library/openLibrary";
import { getPhotoInList } from "../../app/library/photoLists";
import { getPhoto, setNote } from "../../app/library/photos";
import {
  getRecognitionProgress,
  RECOGNITION_TIMEOUT_MS,
  rerunRecognition,
  retryRecognition,
} from "../../app/library/recognition/queue";
import { getRecognitionScript } from "../../app/library/recognition/scripts";
import { rotatePhoto } from "../../app/library/saving/rotatePhoto";
import {
  purgePhotos,
  restorePhotos,
  trashPhotos,
} from "../../app/library/trash";
import { createDeferred, createLines } from "../support/stubs";
import {
  addPhoto,
  addRecognizedPhoto,
  createTestLibrary,
  launchLibrary,
  searchIds,
} from "../support/testLibrary";

let library;
beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ["Date", "nextTick", "queueMicrotask", "setImmediate"],
  });
  library = await createTestLibrary();
});

const getOcrState = async ({ id }) => (await getPhoto(library, id)).ocrState;

/** Blocks the next `recognize` call until `resolveText(text)`. */
function blockNextRecognition() {
  const [start, result] = [createDeferred(), createDeferred()];
  library.recognize.mockImplementationOnce(() => {
    start.resolve();
    return result.promise;
  });
  function resolveText(text) {
    result.resolve(createLines(text));
    return library.recognitionQueue.processPending();
  }
  return { started: start.promise, resolveText };
}

test("a saved photo gets its text and word boxes", async () => {
  const { id } = await addRecognizedPhoto(library);
  expect((await getPhotoInList(library, {}, id)).photo).toMatchObject({
    ocrState: "done",
    ocrText: "FURNACE FILTER",
    wordBoxes: [
      {
        start: 0,
        end: 7,
        centerX: 35,
        centerY: 10,
        width: 70,
        height: 20,
        degrees: 0,
      },
      { start: 8, end: 14 },
    ],
  });
});

describe("while a photo is being recognized", () => {
  let recognition;
  let photo;
  beforeEach(async () => {
    recognition = blockNextRecognition();
    photo = await addPhoto(library);
    await recognition.started;
  });

  test("the next photo waits", async () => {
    const nextPhoto = await addPhoto(library);
    expect([await getOcrState(photo), await getOcrState(nextPhoto)]).toEqual([
      "processing",
      "pending",
    ]);
    expect(await getRecognitionProgress(library)).toEqual({
      remainingCount: 2,
      totalCount: 2,
    });
  });

  test("a capture goes ahead of waiting imports", async () => {
    const imported = await addPhoto(library, { source: "import" });
    const captured = await addPhoto(library, { capturedAt: 1000 });
    await recognition.resolveText("first");
    const expectedUris = [photo, captured, imported].map(({ fileUri }) =>
      library.files.getUri(fileUri),
    );
    expect(library.recognize.mock.calls.flat()).toEqual(expectedUris);
  });

  test("an edited note is kept", async () => {
    await setNote(library, photo.id, "basement");
    await recognition.resolveText("boiler");
    expect(await searchIds(library, "basement boiler")).toEqual([photo.id]);
  });

  test("deleting it keeps its text out of results until it is restored", async () => {
    await trashPhotos(library, [photo.id]);
    await recognition.resolveText("boiler");
    expect(await searchIds(library, "boiler")).toEqual([]);
    await restorePhotos(library, [photo.id]);
    expect(await searchIds(library, "boiler")).toEqual([photo.id]);
  });

  test("purging it leaves no words behind", async () => {
    await trashPhotos(library, [photo.id]);
    await purgePhotos(library, [photo.id]);
    await recognition.resolveText("boiler");
    expect(
      await library.connection.getAllAsync("SELECT word FROM vocabulary"),
    ).toEqual([]);
  });

  test("rotating it discards the outdated result", async () => {
    await rotatePhoto(library, photo.id, 90);
    await recognition.resolveText("sideways");
    expect((await getPhoto(library, photo.id)).ocrText).toBe("FURNACE FILTER");
  });

  test("a timeout fails it and unblocks the queue", async () => {
    const nextPhoto = await addPhoto(library);
    jest.advanceTimersByTime(RECOGNITION_TIMEOUT_MS);
    await library.recognitionQueue.processPending();
    expect([await getOcrState(photo), await getOcrState(nextPhoto)]).toEqual([
      "failed",
      "done",
    ]);
  });

  test("a restart resumes it", async () => {
    await launchLibrary(library);
    expect(await getOcrState(photo)).toBe("done");
  });

  test("a second crash fails it without a third attempt", async () => {
    const secondAttempt = blockNextRecognition();
    await runLaunchTasks(await openLibrary(library));
    await secondAttempt.started;
    await launchLibrary(library);
    expect(await getOcrState(photo)).toBe("failed");
    expect(library.recognize).toHaveBeenCalledTimes(2);
  });
});

describe("a failed photo", () => {
  let photo;
  beforeEach(async () => {
    library.recognize.mockRejectedValue(new Error("injected failure"));
    photo = await addRecognizedPhoto(library);
  });

  test("is retried at the next launch only", async () => {
    expect(library.recognize).toHaveBeenCalledTimes(1);
    await launchLibrary(await launchLibrary(library));
    expect(library.recognize).toHaveBeenCalledTimes(2);
    expect(await getOcrState(photo)).toBe("failed");
  });

  test("can be retried on request", async () => {
    library.recognize.mockResolvedValue(createLines("boiler"));
    await retryRecognition(library, photo.id);
    await library.recognitionQueue.processPending();
    expect(await searchIds(library, "boiler")).toEqual([photo.id]);
  });
});

test("a re-run keeps the old text searchable until the new text is stored", async () => {
  const { id } = await addRecognizedPhoto(library);
  const recognition = blockNextRecognition();
  await rerunRecognition(library);
  await recognition.started;
  expect(await searchIds(library, "furnace")).toEqual([id]);
  await recognition.resolveText("boiler");
  expect([
    await searchIds(library, "furnace"),
    await searchIds(library, "boiler"),
  ]).toEqual([[], [id]]);
});

test.each([
  ["en", "Latin"],
  ["zh", "Chinese"],
  ["ja", "Japanese"],
  ["ko", "Korean"],
  ["mr", "Devanagari"],
  [null, "Latin"],
])("language %s uses the %s script", (languageCode, expected) => {
  expect(getRecognitionScript(languageCode)).toBe(expected);
});
