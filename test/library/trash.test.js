import { deleteFolder, listFolders } from "../../app/library/folders";
import { getPhoto } from "../../app/library/photos";
import {
  getDaysLeft,
  purgePhotos,
  restorePhotos,
  trashPhotos,
} from "../../app/library/trash";
import { DAY_MS } from "../../app/utils/dates";
import {
  addFolder,
  addRecognizedPhoto,
  createTestLibrary,
  expectFilesToMatchRecords,
  launchLibrary,
  listPhotoRows,
} from "../support/testLibrary";

let library;
let folder;
let photo;
beforeEach(async () => {
  library = await createTestLibrary();
  folder = await addFolder(library, "House");
  photo = await addRecognizedPhoto(library, { folderId: folder.id });
  await trashPhotos(library, [photo.id]);
});

test.each([
  [0, 30],
  [0.9, 30],
  [1, 29],
  [29.9, 1],
  [-5, 30],
])("%d days after deletion, %d are left", (elapsedDays, expected) => {
  expect(getDaysLeft(0, elapsedDays * DAY_MS)).toBe(expected);
});

test("restore returns a photo to its folder", async () => {
  await restorePhotos(library, [photo.id]);
  expect(await getPhoto(library, photo.id)).toEqual(photo);
});

test("restore uses the Inbox if the folder was deleted afterwards", async () => {
  await deleteFolder(library, folder.id);
  await restorePhotos(library, [photo.id]);
  expect(await listFolders(library)).toMatchObject([
    { name: "Inbox", photoCount: 1 },
  ]);
});

test.each([
  [29, 1],
  [31, 0],
])(
  "a launch %d days later leaves %d photos",
  async (elapsedDays, expectedCount) => {
    jest
      .spyOn(Date, "now")
      .mockReturnValue(new Date().getTime() + elapsedDays * DAY_MS);
    expect(await listPhotoRows(await launchLibrary(library))).toHaveLength(
      expectedCount,
    );
    await expectFilesToMatchRecords(library);
  },
);

test.each([
  "photos",
  "wordBoxes",
  "searchIndex",
  "searchTerms('furn*')",
  "vocabulary",
  "vocabularyTrigrams('nace')",
  "pendingDeletions",
])("a purge leaves no row in %s", async (table) => {
  await purgePhotos(library, [photo.id]);
  expect(
    await library.connection.getAllAsync(`SELECT 1 FROM ${table}`),
  ).toEqual([]);
});

test("a purge spares a photo that was restored meanwhile", async () => {
  await restorePhotos(library, [photo.id]);
  await purgePhotos(library, [photo.id]);
  expect(await listPhotoRows(library)).toEqual([photo]);
  await expectFilesToMatchRecords(library);
});
