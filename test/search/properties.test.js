import * as fc from "fast-check";
import { listPhotoPage } from "../../app/library/photoLists";
import { filePhotos, setNote, toggleStarred } from "../../app/library/photos";
import { retryRecognition } from "../../app/library/recognition/queue";
import { INBOX_ID } from "../../app/library/schema";
import { listRefinements, searchPhotos } from "../../app/library/searching";
import {
  purgePhotos,
  restorePhotos,
  trashPhotos,
} from "../../app/library/trash";
import { tokenizeText } from "../../app/search/tokens";
import {
  addFolder,
  addRecognizedPhoto,
  createTestLibrary,
  getIds,
  listPhotoRows,
  searchIds,
  seedPhotos,
} from "../support/testLibrary";
import { createLines } from "../support/stubs";

const WORDS = [
  "Furnace",
  "filter",
  "CAFÉ",
  "40417-K-558",
  "7.50",
  "17.50",
  "医院",
  "\n",
];
const QUERIES = ["f", "furn", "cafe fil", "k558", "7.5", "17", "院"];
const PHOTO_COUNT = 3;

const OPERATIONS = {
  editNote: ({ library, id, text }) => setNote(library, id, text),
  movePhoto: ({ library, id, text, folder }) =>
    filePhotos(library, [id], text.length % 2 ? folder.id : INBOX_ID),
  starPhoto: ({ library, id }) => toggleStarred(library, [id]),
  trashPhoto: ({ library, id }) => trashPhotos(library, [id]),
  restorePhoto: ({ library, id }) => restorePhotos(library, [id]),
  purgePhoto: ({ library, id }) => purgePhotos(library, [id]),
  recognizeText({ library, id, text }) {
    library.recognize.mockResolvedValue(createLines(text));
    return retryRecognition(library, id);
  },
};

function scanPhotos(rows, { text, folderIds, starred }) {
  const hasEveryWord = ({ note, ocrText }) => {
    const tokens = [note, ocrText]
      .flatMap(tokenizeText)
      .flatMap(({ spellings }) => spellings);
    return text
      .split(" ")
      .every((word) => tokens.some((token) => token.startsWith(word)));
  };
  return rows
    .filter((row) => row.deletedAt === null && hasEveryWord(row))
    .filter(
      (row) =>
        (!folderIds || folderIds.includes(row.folderId)) &&
        (!starred || row.starred),
    )
    .sort((left, right) => right.capturedAt - left.capturedAt);
}

test("the index agrees with a plain scan after any sequence of changes", async () => {
  const step = fc.record({
    operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
    photoIndex: fc.nat(PHOTO_COUNT - 1),
    words: fc.array(fc.constantFrom(...WORDS), { maxLength: 4 }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 12 }),
    async (steps) => {
      const library = await createTestLibrary();
      const folder = await addFolder(library, "House");
      const photos = [];
      for (const capturedAt of [2000, 3000, 1000])
        photos.push(await addRecognizedPhoto(library, { capturedAt }));
      const queries = QUERIES.flatMap((text) => [
        { text },
        { text, folderIds: [folder.id] },
        { text, starred: true },
      ]);

      for (const { operationName, photoIndex, words } of steps) {
        await OPERATIONS[operationName]({
          library,
          folder,
          id: photos[photoIndex].id,
          text: words.join(" "),
        });
        await library.recognitionQueue.processPending();
        const rows = await listPhotoRows(library);
        for (const query of queries) {
          expect(getIds((await listPhotoPage(library, query)).photos)).toEqual(
            getIds(scanPhotos(rows, query)),
          );
        }
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

describe("with one photo", () => {
  let library;
  let photoId;
  beforeAll(async () => {
    library = await createTestLibrary();
    [photoId] = getIds(await seedPhotos(library, [{}]));
  });

  const printedText = fc.string({
    unit: fc.constantFrom(..."aé1250.,-/' $医院서x\n"),
    minLength: 1,
    maxLength: 30,
    size: "max",
  });

  test("any text is found by typing it, or one of its words, as printed", async () => {
    const property = fc.asyncProperty(printedText, async (text) => {
      await setNote(library, photoId, text);
      for (const query of [text, ...text.split(/\s/)].filter((part) =>
        /[\p{L}\d]/u.test(part),
      )) {
        expect([query, await searchIds(library, query)]).toEqual([
          query,
          [photoId],
        ]);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test("every result's snippet marks a match", async () => {
    const property = fc.asyncProperty(printedText, async (text) => {
      await setNote(library, photoId, text);
      const { photos } = await searchPhotos(library, {
        text: text.split(/\s/).at(-1),
      });
      fc.pre(photos.length > 0);
      expect(photos[0].snippet.spans).toContainEqual(
        expect.objectContaining({ isMatch: true }),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test.each([
    "1,299.00",
    "(555) 010-4477",
    "555.010.4477",
    "03.05.2021",
    "12-345",
    "S/N:ZX81TQM",
    "2.5 mg",
    "Marlowe's",
    "上海市浦东新区",
  ])("%s stays in the results at every keystroke", async (text) => {
    await setNote(library, photoId, text);
    for (let length = 2; length <= text.length; length++) {
      expect(await searchIds(library, text.slice(0, length))).toEqual([
        photoId,
      ]);
    }
  });

  test("no typed text causes an error", async () => {
    const syntax = fc.constantFrom(
      '"',
      "'",
      "*",
      "(",
      ")",
      "-",
      "^",
      ":",
      "%",
      "\0",
      " ",
      " AND ",
      " NEAR(",
      "abc",
      "1",
    );
    const texts = fc.oneof(
      fc.string({ unit: syntax, maxLength: 150, size: "max" }),
      fc.string({ unit: "binary" }),
    );
    const property = fc.asyncProperty(texts, async (text) => {
      await setNote(library, photoId, text.slice(1));
      const { suggestions } = await listRefinements(
        library,
        { text },
        await searchPhotos(library, { text }),
      );
      expect(suggestions.length).toBeLessThanOrEqual(5);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test("a query is cut at 200 characters", async () => {
    await setNote(library, photoId, "furnace");
    expect(await searchIds(library, `${"furnace".padEnd(200)}absent`)).toEqual([
      photoId,
    ]);
  });
});
