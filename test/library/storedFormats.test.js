import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { listFolders } from "../../app/library/folders";
import { listPhotoPage, TRASH_QUERY } from "../../app/library/photoLists";
import { openLibrary } from "../../app/library/openLibrary";
import { MIGRATIONS } from "../../app/library/schema";
import { openMemoryConnection } from "../../dev/node/connection";
import { createTestServices } from "../support/testLibrary";

// One database per released format, each with the same folder and two photos.
const FIXTURE_DIRECTORY = path.join(__dirname, "storedFormats");
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);

test("every format version has a fixture", () => {
  expect(FIXTURE_NAMES).toHaveLength(MIGRATIONS.length);
});

test.each(FIXTURE_NAMES)("%s opens whole", async (fileName) => {
  const bytes = gunzipSync(
    readFileSync(path.join(FIXTURE_DIRECTORY, fileName)),
  );
  const library = await openLibrary(
    await createTestServices({
      openConnection: () => openMemoryConnection(bytes),
    }),
  );

  expect(await listFolders(library)).toMatchObject([
    { name: "Inbox", photoCount: 0 },
    { name: "House", photoCount: 1 },
  ]);
  expect(
    (await listPhotoPage(library, { text: "furn spare" })).photos,
  ).toMatchObject([
    {
      folderName: "House",
      capturedDay: "2021-05-03",
      note: "Spare in the shed",
      ocrText: "FURNACE FILTER",
    },
  ]);
  expect((await listPhotoPage(library, TRASH_QUERY)).totalCount).toBe(1);
});
