import { DAY_MS } from "../../app/utils/dates";
import { readZip } from "../support/zip";
import {
  captureDownload,
  createDatedUpload,
  createPictures,
  readStoredPhotos,
} from "./support/data";
import { expect, test } from "./support/fixtures";

const RECEIPTS = [{ name: "Receipts" }];

async function captureIntoReceipts(app) {
  await app.launchApp({ pictures: createPictures(1, { folder: "Receipts" }) });
  await app.openCamera();
  await app.pressButtons("Take photo");
  await app.getFolderOption("Receipts").tap();
  await expect(app.toast).toContainText("Saved to Receipts");
}

test("acceptance 1: first launch shows the empty Home and only the Inbox", async ({
  app,
}) => {
  await app.launchApp();
  await expect(app.getText("No photos yet")).toBeVisible();
  await expect(app.getButton("Inbox, 0 photos")).toBeVisible();
  expect(
    await app.callAutomation("runSql", "SELECT name FROM folders"),
  ).toEqual([{ name: "Inbox" }]);
});

test("acceptance 2: a filed photo is first in Recent and in its folder", async ({
  app,
}) => {
  await captureIntoReceipts(app);
  await expect(app.getButton("Take photo")).toBeEnabled();
  await app.pressButtons("Close camera");
  await expect(app.photoTiles.nth(1)).toHaveAccessibleName(/ITEM 1/);
  await app.pressButtons("Receipts folder, 2 photos");
  await expect(app.getText("Today")).toBeVisible();
  await expect(app.photoTiles.nth(1)).toHaveAccessibleName(/ITEM 1/);
});

test("acceptance 3: the last-used folder is preselected at the top", async ({
  app,
}) => {
  await captureIntoReceipts(app);
  await app.pressButtons("Take photo");
  const firstOption = app.sheet.getByRole("radio").first();
  await expect(firstOption).toHaveAccessibleName(/^Receipts folder/);
  await expect(firstOption).toBeChecked();
});

test("acceptance 4: quick-save adds to the Inbox and stays on the camera", async ({
  app,
}) => {
  await app.launchApp();
  await app.openCamera();
  await app.pressButtons("Quick-save to Inbox");
  await expect(app.toast).toContainText("Saved to Inbox");
  await expect(app.getButton("Take photo")).toBeEnabled();
  await app.pressButtons("Close camera");
  await expect(app.getButton("Inbox, 1 photo")).toBeVisible();
});

test("acceptance 5: a captured receipt is found by a word printed on it", async ({
  app,
}) => {
  await captureIntoReceipts(app);
  await app.pressButtons("Close camera");
  await app.openSearch("furn");
  await expect(app.photoTiles).toHaveCount(1, { timeout: 60_000 });
  await expect(app.getText(/^FURNACE FILTER/)).toBeVisible();
  await expect(app.getText(/^Image text/)).toBeVisible();
});

test("acceptance 6: an import keeps its original date", async ({ app }) => {
  await app.launchApp();
  await app.pickFiles([createDatedUpload("2021:05:03 23:30:00")]);
  await expect(app.getFolderOption("Inbox")).toBeChecked();
  await app.pressButtons("Import 1 photo", "Open Inbox", /^Photo, /);
  await expect(app.getByRole("heading", "3 May 2021")).toBeVisible();
});

test("acceptance 7: a deleted photo shows 30 days left and restores to its folder", async ({
  app,
}) => {
  await app.launchApp({ pictures: createPictures(1, { folder: "Home" }) });
  await app.pressButtons("Home folder, 1 photo", /^Photo, /, "Delete");
  await expect(app.getText("No photos in this folder.")).toBeVisible();
  await app.pressButtons("Back", "Menu", "Trash");
  await expect(app.getText("30 days left")).toBeVisible();
  await app.pressButtons(/^Photo, /, "Restore to Home", "Back");
  await expect(app.getButton("Home folder, 1 photo")).toBeVisible();
});

test("acceptance 8: a launch purges a photo deleted 31 days ago", async ({
  app,
  page,
}) => {
  await app.callAutomation("addPictures", createPictures(1));
  const [paths] = await app.callAutomation(
    "runSql",
    `UPDATE photos SET deletedAt = ${Date.now() - 31 * DAY_MS} RETURNING fileUri, thumbUri`,
  );
  const countStoredFiles = () =>
    page.evaluate(async (filePaths) => {
      const root = await navigator.storage.getDirectory();
      const library = await (
        await root.getDirectoryHandle("storage")
      ).getDirectoryHandle("library");
      const directories = await Promise.all(
        filePaths.map((path) => library.getDirectoryHandle(path.split("/")[0])),
      );
      return (
        await Promise.all(
          directories.map((directory) => Array.fromAsync(directory.keys())),
        )
      ).flat().length;
    }, Object.values(paths));
  expect(await countStoredFiles()).toBe(2);

  await app.launchApp();
  await expect.poll(countStoredFiles).toBe(0);
  expect(await readStoredPhotos(app)).toEqual([]);
});

test("acceptance 9: deleting a folder moves its photos to the Inbox", async ({
  app,
}) => {
  await app.launchApp({ pictures: createPictures(3, { folder: "Car" }) });
  await app.pressButtons(
    "Menu",
    "Manage Folders",
    "Options for Car",
    "Delete folder",
  );
  await expect(app.sheet).toContainText("Its 3 photos will move to the Inbox.");
  await app.pressButtons("Delete folder", "Back");
  await expect(app.getButton("Inbox, 3 photos")).toBeVisible();
});

test("acceptance 10: a duplicate folder name is refused", async ({ app }) => {
  await app.launchApp({ folders: RECEIPTS });
  await app.pressButtons("Menu", "Manage Folders", "Add folder");
  await app.fillField("Folder name", "receipts");
  await app.pressButtons("Create folder");
  await expect(app.getText("A folder with this name exists.")).toBeVisible();
  expect(
    await app.callAutomation(
      "runSql",
      "SELECT name FROM folders WHERE NOT isInbox",
    ),
  ).toEqual(RECEIPTS);
});

test("acceptance 11: three selected photos export as a ZIP with their notes", async ({
  app,
}) => {
  const pictures = createPictures(3).map((picture) => ({
    ...picture,
    note: `Café ${picture.title}`,
  }));
  await app.launchApp({ pictures });
  await app.pressButtons(/^Inbox/, "Select", "Select all");
  const { name, bytes } = await captureDownload(app, "Export");

  expect(name).toMatch(/^Inbox \d{4}-\d\d-\d\d\.zip$/);
  const entries = await readZip(bytes);
  const storedPhotos = (await readStoredPhotos(app)).reverse();
  expect(Object.keys(entries).map((path) => path.slice(-3))).toEqual([
    "jpg",
    "txt",
    "jpg",
    "txt",
    "jpg",
    "txt",
  ]);
  expect(Object.values(entries)).toEqual(
    storedPhotos.flatMap((photo) => [photo.bytes, Buffer.from(photo.note)]),
  );
});

test("acceptance 12: denied camera permission shows the explanation panel", async ({
  app,
}) => {
  await app.denyCamera();
  await app.launchApp();
  await app.pressButtons("Open camera");
  await expect(app.getText("Camera access is off")).toBeVisible();
  await expect(app.getButton("Open Settings")).toBeVisible();
  await expect(app.getButton("Import photos")).toBeVisible();
});
