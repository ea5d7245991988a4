import { doubleTap, dragFinger, getCenter } from "../../dev/node/touch";
import { interceptRecognition, readStoredPhotos } from "./support/data";
import { expect, test } from "./support/fixtures";

const FOLDERS = [
  { name: "House" },
  { name: "Car" },
  { name: "Gifts", hidden: true },
];

test.beforeEach(async ({ app, page }) => {
  await interceptRecognition(page, "hang");
  await app.launchApp({ folders: FOLDERS });
  await app.openCamera();
});

test("the sheet opens over the still before the photo is written", async ({
  app,
  page,
}) => {
  await app.setDiskMode("hang");
  await app.pressButtons("Take photo");
  await expect(app.sheet.getByRole("radio")).toHaveText([
    /Inbox/,
    /House/,
    /Car/,
  ]);
  await expect(page.getByAltText("Photo just taken")).toBeVisible();
});

test("the toast waits for the write, and the camera does not", async ({
  app,
}) => {
  await app.setDiskMode("hang");
  await app.pressButtons("Take photo");
  await app.getFolderOption("Car").tap();
  await expect(app.getButton("Take photo")).toBeEnabled();
  await expect(app.toast).toBeHidden();
  await app.setDiskMode("work");
  await expect(app.toast).toContainText("Saved to Car");
});

test("making a folder files the photo there with its note", async ({ app }) => {
  await app.pressButtons("Take photo");
  await app.fillField("Note", "Boiler room");
  await app.pressButtons("New folder");
  await app.fillField("Folder name", "Plates");
  await app.pressButtons("Create and file", "Close camera");
  await expect(app.photoTiles).toHaveAccessibleName(/Plates, Boiler room$/);
});

test("cancelling New folder clears its error", async ({ app }) => {
  await app.pressButtons("Take photo", "New folder", "Create and file");
  await expect(app.getText("Give the folder a name.")).toBeVisible();
  await app.pressButtons("Cancel new folder", "New folder");
  await expect(app.getButton("Create and file")).toBeVisible();
  await expect(app.getText("Give the folder a name.")).toBeHidden();
});

const DISMISSALS = {
  "a swipe": async (app) => {
    const start = await getCenter(app.getByRole("heading", "File in…"));
    await dragFinger(app.page, start, { ...start, y: start.y + 250 });
  },
  "the backdrop": (app) => app.pressButtons("Dismiss"),
  "the back button": (app) => app.pressBack(),
};

for (const [name, dismissSheet] of Object.entries(DISMISSALS)) {
  test(`dismissing by ${name} keeps the photo and note in the Inbox`, async ({
    app,
  }) => {
    await app.pressButtons("Take photo");
    await app.fillField("Note", "Boiler room");
    await dismissSheet(app);
    await expect(app.toast).toContainText("Saved to Inbox");
    expect(await readStoredPhotos(app)).toMatchObject([
      { folderId: "inbox", note: "Boiler room" },
    ]);
  });
}

test("quick-save and dismissing leave the last-used folder alone", async ({
  app,
}) => {
  await app.pressButtons("Take photo");
  await app.getFolderOption("Car").tap();
  await app.pressButtons(
    "Quick-save to Inbox",
    "Take photo",
    "Dismiss",
    "Take photo",
  );
  await expect(app.getFolderOption("Car")).toBeChecked();
});

test("a photo survives a restart with the sheet open", async ({ app }) => {
  await app.pressButtons("Take photo");
  await app.getByRole("radio", "Inbox folder, 1 photo").waitFor();
  await app.launchApp();
  await expect(app.getButton("Inbox, 1 photo")).toBeVisible();
});

test("a double tap on a folder above the shutter files once", async ({
  app,
  page,
}) => {
  const shutterCenter = await getCenter(app.getButton("Take photo"));
  await app.pressButtons("Take photo");
  const folderCenter = await getCenter(app.getFolderOption("Car"));
  expect(Math.abs(folderCenter.y - shutterCenter.y)).toBeLessThan(40);
  await doubleTap(page, folderCenter);
  await expect(app.toast).toContainText("Saved to Car");
  await expect(app.sheet).toBeHidden();
  expect(await readStoredPhotos(app)).toHaveLength(1);
});

test("Change reopens the sheet with the photo's note", async ({ app }) => {
  await app.pressButtons("Take photo");
  await app.fillField("Note", "Tyres");
  await app.getFolderOption("House").tap();
  await app.pressButtons("Change");
  await expect(app.getByRole("textbox", "Note")).toHaveValue("Tyres");
  await app.getFolderOption("Car").tap();
  await expect(app.toast).toContainText("Saved to Car");
});

test("past a screenful of folders there is a filter", async ({ app }) => {
  await app.launchApp({
    folders: ["Bank", "Bikes", "École", "Garden"].map((name) => ({ name })),
  });
  await app.openCamera();
  await app.pressButtons("Take photo");
  await app.fillField("Find a folder", "eco");
  await expect(app.sheet.getByRole("radio")).toHaveText([/École/]);
});

test.describe("Keep filing here", () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButtons("Take photo");
    await app.getByRole("switch", "Keep filing here").tap();
    await app.getFolderOption("House").tap();
  });

  test("files each further photo with one tap", async ({ app }) => {
    await app.pressButtons("Take photo", "Take photo", "Close camera");
    await expect(app.getButton("House folder, 3 photos")).toBeVisible();
  });

  test("is turned off by its pill", async ({ app }) => {
    await app.pressButtons("Stop filing in House", "Take photo");
    await expect(app.getByRole("switch", "Keep filing here")).not.toBeChecked();
  });

  test("ends when the camera is closed", async ({ app }) => {
    await app.pressButtons("Close camera", "Open camera", "Take photo");
    await expect(app.sheet).toBeVisible();
  });
});

test("thirty rapid quick-saves give thirty photos in order", async ({
  app,
}) => {
  await app.pressButtons(
    ...Array(30).fill("Quick-save to Inbox"),
    "Close camera",
  );
  await expect(app.getButton("Inbox, 30 photos")).toBeVisible();
  const listIds = (column) =>
    app.callAutomation("runSql", `SELECT id FROM photos ORDER BY ${column}`);
  expect(await listIds("addedAt")).toEqual(await listIds("capturedAt"));
});

test("the shutter waits while three photos are unwritten", async ({ app }) => {
  await app.setDiskMode("hang");
  await app.pressButtons(...Array(3).fill("Quick-save to Inbox"));
  await expect(
    app.getButton("Take photo").tap({ trial: true, timeout: 1500 }),
  ).rejects.toThrow("not enabled");
  await app.setDiskMode("work");
  await expect(app.getButton("Take photo")).toBeEnabled();
});

test.describe("on a full disk", () => {
  test.beforeEach(async ({ app }) => {
    await app.setDiskMode("fail");
    await app.pressButtons("Take photo");
    await expect(
      app.getText("Not enough storage — photo not saved."),
    ).toBeVisible();
  });

  test("the photo stays on screen, and Retry saves it", async ({
    app,
    page,
  }) => {
    await expect(page.getByAltText("Unsaved photo")).toBeVisible();
    await app.setDiskMode("work");
    await app.pressButtons("Retry");
    await app.getFolderOption("Car").tap();
    await expect(app.toast).toContainText("Saved to Car");
  });

  test("the back button does not discard the photo", async ({ app }) => {
    await app.pressBack();
    await expect(app.getButton("Retry")).toBeVisible();
  });

  test("Discard returns to the camera with nothing stored", async ({ app }) => {
    await app.pressButtons("Discard");
    await expect(app.getButton("Take photo")).toBeEnabled();
    expect(await readStoredPhotos(app)).toEqual([]);
  });
});
