import { getCenter, holdFinger } from "../../dev/node/touch";
import { readZip } from "../support/zip";
import { captureDownload, createPictures } from "./support/data";
import { expect, test } from "./support/fixtures";

test.describe("in an Inbox of three photos", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({
      folders: [{ name: "Gifts", hidden: true }, { name: "Car" }],
      pictures: createPictures(3),
    });
    await app.openFolder("Inbox");
  });

  test("a long press starts a selection, and the back button ends it", async ({
    app,
    page,
  }) => {
    await holdFinger(page, await getCenter(app.photoTiles.first()));
    await app.getByRole("checkbox", /ITEM 3/).tap();
    await expect(app.getText("2 selected")).toBeVisible();
    await app.pressBack();
    await expect(app.getByRole("heading", "Inbox")).toBeVisible();
  });

  test("the sort toggle orders by added date", async ({ app }) => {
    await expect(app.photoTiles.first()).toHaveAccessibleName(/ITEM 1/);
    await app.getByRole("radio", "Added date").tap();
    await expect(app.photoTiles.first()).toHaveAccessibleName(/ITEM 3/);
  });

  test("a photo is filed in two taps", async ({ app }) => {
    await app.pressButtons("File");
    await app.getFolderOption("Car").tap();
    await expect(app.photoTiles).toHaveCount(2);
  });

  test("dismissing the sheet of a stored photo changes nothing", async ({
    app,
  }) => {
    await app.pressButtons("File");
    await app.fillField("Note", "Unwanted");
    await app.pressButtons("Dismiss", /^Photo, /);
    await expect(app.getButton("Add a note")).toBeVisible();
    await expect(app.getText("1 of 3")).toBeVisible();
  });

  test("Move lists hidden folders last, and has no note field for several photos", async ({
    app,
  }) => {
    await app.pressButtons("Select", "Select all", "Move");
    await expect(app.sheet.getByRole("radio")).toHaveText([
      /Inbox/,
      /Car/,
      /Gifts/,
    ]);
    await expect(app.getByRole("textbox", "Note")).toBeHidden();
  });

  test("photos moved to a hidden folder leave Home", async ({ app }) => {
    await app.pressButtons("Select", "Select all", "Move");
    await app.getFolderOption("Gifts").tap();
    await app.pressButtons("Back");
    await expect(app.getButton("Inbox, 0 photos")).toBeVisible();
    await expect(app.root.locator("img")).toHaveCount(0);
  });

  test("Star applies to the whole selection", async ({ app }) => {
    await app.pressButtons("Select", "Select all", "Star", "Back");
    await expect(app.getButton("Starred, 3 photos")).toBeVisible();
  });

  test("Export folder gives a ZIP of the folder", async ({ app }) => {
    const { bytes } = await captureDownload(
      app,
      "Folder menu",
      "Export folder",
    );
    expect(Object.keys(await readZip(bytes))).toHaveLength(6);
  });

  test.describe("after deleting them all", () => {
    test.beforeEach(({ app }) =>
      app.pressButtons(
        "Select",
        "Select all",
        "Delete",
        "Back",
        "Menu",
        "Trash",
      ),
    );

    test("Delete now removes one photo once confirmed", async ({ app }) => {
      await app.pressButtons(/^Photo, /, "Delete now");
      await expect(app.sheet).toContainText("Delete 1 photo for good?");
      await app.pressButtons("Delete now");
      await expect(app.photoTiles).toHaveCount(2);
    });

    test("Empty Trash does nothing until confirmed", async ({ app }) => {
      await app.pressButtons("Empty Trash", "Cancel", "Empty Trash");
      await expect(app.sheet).toContainText("Delete 3 photos for good?");
      await app.pressButtons("Empty Trash");
      await expect(app.getText("Trash is empty")).toBeVisible();
    });

    test("a selection is restored once confirmed", async ({ app }) => {
      await app.pressButtons("Select", "Select all", "Restore");
      await expect(app.sheet).toContainText("Restore 3 photos?");
      await app.pressButtons("Restore", "Back");
      await expect(app.getButton("Inbox, 3 photos")).toBeVisible();
    });

    test("returning to the foreground 31 days later purges them", async ({
      app,
      page,
    }) => {
      await expect(app.photoTiles).toHaveCount(3);
      await app.setForeground(false);
      await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
      await app.setForeground(true);
      await expect(app.getText("Trash is empty")).toBeVisible();
    });
  });
});

test.describe("in an Inbox of 300 photos", () => {
  test.beforeEach(async ({ app }) => {
    await app.callAutomation("addPictures", createPictures(1));
    const sharedColumns =
      "folderId, capturedAt, utcOffset, capturedDay, addedAt, source, fileUri, thumbUri, byteCount, width, height, ocrState, ocrPriority";
    await app.callAutomation(
      "runSql",
      `WITH RECURSIVE copies (number) AS (SELECT 2 UNION ALL SELECT number + 1 FROM copies WHERE number < 300)
       INSERT INTO photos (captureOrder, id, note, ${sharedColumns})
       SELECT captureOrder - number, number, 'Copy ' || number, ${sharedColumns} FROM copies, photos`,
    );
    await app.launchApp();
    await app.openFolder("Inbox");
  });

  test("scrolling reaches the last photo with few cells mounted", async ({
    app,
    page,
  }) => {
    await page.mouse.move(195, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(app.getButton(/Copy 300$/)).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [50] });
    expect(await app.photoTiles.count()).toBeLessThan(60);
  });

  test("deleting them all announces its progress and result", async ({
    app,
    page,
  }) => {
    await page.getByRole("status").evaluate((announcer) => {
      window.announcements = [];
      const recordText = () => window.announcements.push(announcer.textContent);
      new MutationObserver(recordText).observe(announcer, { childList: true });
    });
    await app.pressButtons("Select", "Select all", "Delete");
    await expect
      .poll(() => page.evaluate(() => window.announcements))
      .toEqual(
        expect.arrayContaining([
          "Deleting 300 photos…",
          "300 photos moved to Trash",
        ]),
      );
  });

  test("sharing them all offers Export instead", async ({ app }) => {
    await app.pressButtons("Select", "Select all", "Share");
    await expect(app.sheet).toContainText(
      "You can share up to 50 photos at a time.",
    );
    await expect(app.getButton("Export 300 photos")).toBeVisible();
  });
});
