import glyphs from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import { FOLDER_ICONS } from "../../app/library/folderAppearance";
import {
  deleteFolder,
  listFilingTargets,
  listFolders,
  reorderFolders,
  updateFolder,
} from "../../app/library/folders";
import { getHomeSummary } from "../../app/library/homeSummary";
import { filePhotos } from "../../app/library/photos";
import { INBOX_ID } from "../../app/library/schema";
import {
  addFolder,
  createTestLibrary,
  getIds,
  seedPhotos,
} from "../support/testLibrary";

const getNames = (folders) => folders.map(({ name }) => name);

let library;
beforeEach(async () => {
  library = await createTestLibrary();
});

describe("names", () => {
  test.each([
    ["Receipts", " receipts "],
    ["École", "éCOLE"],
    ["École", "e\u0301cole"],
    ["Straße", "STRASSE"],
    ["ΟΔΟΣ", "οδοσ"],
    ["Школа", "шКОЛА"],
    ["İzmir", "izmir"],
    ["Tax 2026", "tax\u00a0 2026"],
  ])("%j blocks %j", async (existingName, name) => {
    await addFolder(library, existingName);
    await expect(addFolder(library, name)).rejects.toMatchObject({
      code: "FOLDER_NAME_DUPLICATE",
    });
  });

  test.each([
    ["  ", "FOLDER_NAME_EMPTY"],
    ["\u200b\u200e", "FOLDER_NAME_EMPTY"],
    ["x".repeat(41), "FOLDER_NAME_TOO_LONG"],
    ["INBOX", "FOLDER_NAME_DUPLICATE"],
  ])("%j is refused with %s", async (name, code) => {
    await expect(addFolder(library, name)).rejects.toMatchObject({ code });
  });

  test.each([`${"x".repeat(39)}👨‍👩‍👧‍👦`, "'); DROP TABLE folders;--"])(
    "%j is stored whole",
    async (name) => {
      await addFolder(library, name);
      expect(getNames(await listFolders(library))).toEqual(["Inbox", name]);
    },
  );

  test("an accent distinguishes two names", async () => {
    await addFolder(library, "Résumé");
    await expect(addFolder(library, "Resume")).resolves.toMatchObject({
      name: "Resume",
    });
  });

  test("a folder can change the case of its own name", async () => {
    await updateFolder(library, {
      ...(await addFolder(library, "car")),
      name: "Car",
    });
    expect(getNames(await listFolders(library))).toEqual(["Inbox", "Car"]);
  });
});

describe("the Inbox", () => {
  test("cannot be renamed or hidden", async () => {
    const [inbox] = await listFolders(library);
    await expect(
      updateFolder(library, { ...inbox, name: "Tray", hidden: true }),
    ).rejects.toMatchObject({ code: "INBOX_IMMUTABLE" });
  });

  test("cannot be deleted", async () => {
    await expect(deleteFolder(library, INBOX_ID)).rejects.toMatchObject({
      code: "INBOX_IMMUTABLE",
    });
  });

  test("stays first after a reorder", async () => {
    const [car, house] = [
      await addFolder(library, "Car"),
      await addFolder(library, "House"),
    ];
    await reorderFolders(library, [house.id, car.id, INBOX_ID]);
    expect(getNames(await listFolders(library))).toEqual([
      "Inbox",
      "House",
      "Car",
    ]);
  });
});

describe("filing targets", () => {
  let car;
  beforeEach(async () => {
    car = await addFolder(library, "Car");
    await addFolder(library, "House");
    await filePhotos(library, getIds(await seedPhotos(library, [{}])), car.id);
  });

  test("start with the last-used folder", async () => {
    expect(getNames(await listFilingTargets(library))).toEqual([
      "Car",
      "Inbox",
      "House",
    ]);
  });

  test("start with the Inbox and end with the last-used folder if it is hidden", async () => {
    await updateFolder(library, { ...car, hidden: true });
    expect(getNames(await listFilingTargets(library))).toEqual([
      "Inbox",
      "House",
      "Car",
    ]);
  });

  test("start with the Inbox if the last-used folder is deleted", async () => {
    await deleteFolder(library, car.id);
    expect(getNames(await listFilingTargets(library))).toEqual([
      "Inbox",
      "House",
    ]);
  });
});

describe("the Home summary", () => {
  test("omits a hidden folder and its photos", async () => {
    const folder = await addFolder(library, "Gifts");
    await seedPhotos(library, [{ folderId: folder.id }]);
    await updateFolder(library, { ...folder, hidden: true });
    expect(await getHomeSummary(library)).toMatchObject({
      folders: [],
      recentPhotos: [],
      isEmpty: false,
    });
  });

  test("has the 12 newest photos and each folder's 4 newest thumbnails", async () => {
    const { id: folderId } = await addFolder(library, "Car");
    const photos = await seedPhotos(
      library,
      Array.from({ length: 14 }, (_, index) => ({
        folderId,
        capturedAt: 9000 - index,
      })),
    );
    const { recentPhotos, folders } = await getHomeSummary(library);
    expect(getIds(recentPhotos)).toEqual(getIds(photos.slice(0, 12)));
    expect(folders).toMatchObject([
      {
        photoCount: 14,
        coverPaths: photos.slice(0, 4).map(({ thumbUri }) => thumbUri),
      },
    ]);
  });
});

test("every folder icon is an Ionicons outline glyph", () => {
  expect(
    Object.keys(FOLDER_ICONS).filter((name) => glyphs[`${name}-outline`]),
  ).toHaveLength(40);
});
