import { listFolders } from "../../app/library/folders";
import { openLibrary } from "../../app/library/openLibrary";
import { getSettings } from "../../app/library/settings";
import { openMemoryConnection } from "../../dev/node/connection";
import {
  addRecognizedPhoto,
  createTestLibrary,
  createTestServices,
  launchLibrary,
} from "../support/testLibrary";

test("first launch creates only the Inbox", async () => {
  expect(await listFolders(await createTestLibrary())).toMatchObject([
    { name: "Inbox", isInbox: true, hidden: false, sortIndex: 0 },
  ]);
});

test("settings start at their defaults", async () => {
  expect(await getSettings(await createTestLibrary())).toEqual({
    saveToLibrary: false,
    analyticsEnabled: true,
    lastFolderId: null,
    installId: expect.stringMatching(/^[0-9a-f]{32}$/),
  });
});

test("a database from a newer version is refused and left unchanged", async () => {
  const library = await createTestLibrary();
  await addRecognizedPhoto(library);
  await library.connection.execAsync("PRAGMA user_version = 999");
  const expectedBytes = await library.connection.serializeAsync();

  await expect(launchLibrary(library)).rejects.toMatchObject({
    code: "DATABASE_TOO_NEW",
  });
  expect(
    Buffer.compare(await library.connection.serializeAsync(), expectedBytes),
  ).toBe(0);
});

test("a file that is not a database is refused", async () => {
  const openConnection = () => openMemoryConnection(Buffer.alloc(8192, "x"));
  await expect(
    openLibrary(await createTestServices({ openConnection })),
  ).rejects.toMatchObject({ code: "DATABASE_FAILED" });
});

test("a failed transaction does not roll back a concurrent write", async () => {
  const library = await createTestLibrary();
  const failing = library.database.runTransaction(async (transaction) => {
    await transaction.runScript("UPDATE settings SET saveToLibrary = 1");
    throw new Error("injected failure");
  });
  const concurrent = library.database.runTransaction((transaction) =>
    transaction.runScript("UPDATE settings SET analyticsEnabled = 0"),
  );
  await Promise.allSettled([failing, concurrent]);
  expect(await getSettings(library)).toMatchObject({
    saveToLibrary: false,
    analyticsEnabled: false,
  });
});
