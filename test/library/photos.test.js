import {
  getPhotoInList,
  listPhotoIds,
  listPhotoPage,
  RECENT_QUERY,
  STARRED_QUERY,
} from "../../app/library/photoLists";
import { getPhoto, setNote, toggleStarred } from "../../app/library/photos";
import { INBOX_ID } from "../../app/library/schema";
import { createTestLibrary, getIds, seedPhotos } from "../support/testLibrary";

const PHOTO_COUNT = 130;

let library;
let newestFirstIds;
let lastAddedFirstIds;
beforeEach(async () => {
  library = await createTestLibrary();
  let now = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => now++);
  const photos = await seedPhotos(
    library,
    Array.from({ length: PHOTO_COUNT }, (_, index) => ({
      capturedAt: ((index * 37) % PHOTO_COUNT) - 50,
      ocrText: "total",
    })),
  );
  lastAddedFirstIds = getIds(photos).reverse();
  newestFirstIds = getIds(
    photos.sort((left, right) => right.capturedAt - left.capturedAt),
  );
});

async function readAllPages(query) {
  const photos = [];
  for (;;) {
    const page = await listPhotoPage(library, query, photos.at(-1));
    if (page.photos.length === 0) return getIds(photos);
    photos.push(...page.photos);
  }
}

describe.each([
  { folderIds: [INBOX_ID] },
  { text: "tot" },
  { text: "tot", folderIds: [INBOX_ID] },
])("the list %j", (query) => {
  test("is paged newest first, also across 1970", async () => {
    expect(await readAllPages(query)).toEqual(newestFirstIds);
  });

  test("counts and selects beyond its first page", async () => {
    expect((await listPhotoPage(library, query)).totalCount).toBe(PHOTO_COUNT);
    expect(await listPhotoIds(library, query)).toEqual(newestFirstIds);
  });

  test("gives a photo its neighbors and position", async () => {
    expect(
      await getPhotoInList(library, query, newestFirstIds[70]),
    ).toMatchObject({
      previous: { id: newestFirstIds[69] },
      next: { id: newestFirstIds[71] },
      position: 71,
      totalCount: PHOTO_COUNT,
    });
  });
});

test("a list can be paged by added date", async () => {
  expect(
    await readAllPages({ folderIds: [INBOX_ID], sortBy: "addedAt" }),
  ).toEqual(lastAddedFirstIds);
});

test("the Recent list ends at its twelfth photo", async () => {
  expect(
    await getPhotoInList(library, RECENT_QUERY, newestFirstIds[11]),
  ).toMatchObject({ next: null, position: 12, totalCount: 12 });
});

test("a photo that left a list keeps its neighbors", async () => {
  const [first, second, third] = newestFirstIds;
  await toggleStarred(library, [first, third]);
  expect(await getPhotoInList(library, STARRED_QUERY, second)).toMatchObject({
    previous: { id: first },
    next: { id: third },
    position: null,
  });
});

test("photos captured in the same millisecond are all kept, in order", async () => {
  const photos = await seedPhotos(library, Array(3).fill({ capturedAt: 5000 }));
  expect(await listPhotoIds(library, { maxCount: 3 })).toEqual(
    getIds(photos).reverse(),
  );
});

test("Star stars a mixed selection and unstars a fully starred one", async () => {
  const photoIds = newestFirstIds.slice(0, 2);
  await toggleStarred(library, [photoIds[0]]);
  await toggleStarred(library, photoIds);
  expect(await listPhotoIds(library, STARRED_QUERY)).toEqual(photoIds);
  await toggleStarred(library, photoIds);
  expect(await listPhotoIds(library, STARRED_QUERY)).toEqual([]);
});

test("a note over 2,000 characters is refused and the old one kept", async () => {
  const [photoId] = newestFirstIds;
  await setNote(library, photoId, "x".repeat(2000));
  await expect(
    setNote(library, photoId, "y".repeat(2001)),
  ).rejects.toMatchObject({ code: "NOTE_TOO_LONG" });
  expect((await getPhoto(library, photoId)).note).toBe("x".repeat(2000));
});
