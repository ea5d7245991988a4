import { dragFinger } from "../../dev/node/touch";
import { createPictures, interceptRecognition } from "./support/data";
import { expect, test } from "./support/fixtures";

const PICTURES = [
  {
    title: "FURNACE FILTER",
    folder: "Receipts",
    date: "2026-03-10T12:00",
    starred: true,
  },
  { title: "WATER FILTER", folder: "Receipts", date: "2026-02-10T12:00" },
  { title: "OIL FILTER", folder: "Gifts", date: "2026-01-10T12:00" },
  { title: "HALLWAY", note: "paint for furnace room" },
];

test.describe("in a small library", () => {
  test.beforeEach(({ app }) =>
    app.launchApp({
      folders: [{ name: "Gifts", hidden: true }],
      pictures: PICTURES,
    }),
  );

  test("each result names the source of its match", async ({ app }) => {
    await app.openSearch("furn");
    await expect(app.getText(/^(Note|Image text) · /)).toHaveText([
      /^Note/,
      /^Image text/,
    ]);
  });

  test("the count is announced", async ({ app, page }) => {
    await app.openSearch("furn");
    await expect(page.getByRole("status")).toHaveText("2 photos");
  });

  test("results never disappear between keystrokes", async ({ app }) => {
    await app.openSearch("f");
    await expect(app.getText("4 photos")).toBeVisible();
    await app.root.evaluate((root) => {
      const recordGap = () =>
        (window.hasFlickered ||= !root.innerText.includes("Image text"));
      new MutationObserver(recordGap).observe(root, {
        subtree: true,
        childList: true,
      });
    });
    await app.page.keyboard.type("urnace filter", { delay: 15 });
    await expect(app.getText("1 photo")).toBeVisible();
    expect(await app.page.evaluate(() => window.hasFlickered)).toBe(false);
  });

  test("a typo shows No matches with a suggestion that leads to results", async ({
    app,
  }) => {
    await app.openSearch("furnase");
    await expect(app.getText("No matches.")).toBeVisible();
    await app.pressButtons("Try furnace");
    await expect(app.photoTiles).toHaveCount(2);
  });

  test("the folder chip takes several folders, hidden ones too, without text", async ({
    app,
  }) => {
    await app.pressButtons(/^Search/, /^Folders filter/);
    await app.getFolderOption("Gifts", "checkbox").tap();
    await app.getFolderOption("Receipts", "checkbox").tap();
    await app.pressButtons("Done");
    await expect(app.getText("3 photos")).toBeVisible();
  });

  test("a date preset filters", async ({ app }) => {
    await app.pressButtons(/^Search/, /^Date filter/);
    await app.getByRole("radio", "This month").tap();
    await expect(app.photoTiles).toHaveAccessibleName(/paint for furnace room/);
  });

  test("two calendar days make an inclusive range", async ({ app }) => {
    await app.openSearch("march 2026");
    await app.pressButtons("Showing photos in March 2026", /^Date filter/);
    await app.getByRole("checkbox", "10 March 2026").tap();
    await app.pressButtons("Previous month");
    await app.getByRole("checkbox", "10 February 2026").tap();
    await app.pressButtons("Done");
    await expect(
      app.getButton("Date filter, 10 Feb – 10 Mar 2026"),
    ).toBeVisible();
    await expect(app.photoTiles).toHaveCount(2);
  });

  test("Clear filters is offered when a chip leaves no match", async ({
    app,
  }) => {
    await app.openSearch("water");
    await app.getByRole("switch", "Starred").tap();
    await app.pressButtons("Clear filters");
    await expect(app.photoTiles).toHaveCount(1);
  });

  test("a typed folder and month apply at once, and one tap makes them chips", async ({
    app,
  }) => {
    await app.openSearch("receipts march 2026 filter");
    await expect(app.photoTiles).toHaveAccessibleName(/FURNACE FILTER/);
    await app.pressButtons("Showing “filter” in Receipts, March 2026");
    await expect(app.getByRole("searchbox", "Search")).toHaveValue("filter");
    await expect(app.getButton("Folders filter, Receipts")).toBeVisible();
    await expect(app.getButton("Date filter, March 2026")).toBeVisible();
  });

  test("results can be selected and deleted", async ({ app }) => {
    await app.openSearch("filter");
    await app.pressButtons("Select", "Select all", "Delete");
    await expect(app.toast).toContainText("3 photos moved to Trash");
    await expect(app.getText("No matches.")).toBeVisible();
  });

  test("the matched word is marked in place on the photo at any zoom", async ({
    app,
    page,
  }) => {
    await app.openSearch("water");
    await app.pressButtons(/^Photo, /);
    async function measureHighlight() {
      const word = await page.getByTestId("word-highlight").boundingBox();
      const photo = await page.getByTestId("current-photo").boundingBox();
      return {
        relativeX: (word.x + word.width / 2 - photo.x) / photo.width,
        photoWidth: photo.width,
      };
    }
    const initial = await measureHighlight();
    // "WATER" is centered 3.5 characters of 25 pixels left of the 900-pixel picture's middle.
    expect(initial.relativeX).toBeCloseTo(0.4, 1);
    await app.pressButtons("Zoom in or out");
    await expect.poll(measureHighlight).toEqual({
      relativeX: expect.closeTo(initial.relativeX),
      photoWidth: expect.closeTo(initial.photoWidth * 2.5, 0),
    });
  });
});

test("going back keeps the query and the scroll position", async ({
  app,
  page,
}) => {
  await app.launchApp({ pictures: createPictures(10) });
  await app.openSearch("item");
  await app.photoTiles.first().waitFor();
  await dragFinger(page, { x: 195, y: 750 }, { x: 195, y: 150 });
  const tile = app.getButton(/ITEM 5$/);
  await tile.tap({ trial: true });
  const expectedBox = await tile.boundingBox();
  await tile.tap();
  await expect(app.getText("5 of 10")).toBeVisible();
  await app.pressButtons("Back");
  await expect(app.getByRole("searchbox", "Search")).toHaveValue("item");
  await expect.poll(() => tile.boundingBox()).toEqual(expectedBox);
});

test("unread photos are counted", async ({ app, page }) => {
  await interceptRecognition(page, "hang");
  await app.callAutomation("addPictures", createPictures(2), {
    isRecognized: false,
  });
  await app.launchApp();
  await app.openSearch("item");
  await expect(app.getText("Reading text… 2 photos left")).toBeVisible();
});

test("results arrive as photos are read", async ({ app }) => {
  await app.callAutomation("addPictures", createPictures(3), {
    isRecognized: false,
  });
  await app.launchApp();
  await app.openSearch("item");
  await expect(app.photoTiles).toHaveCount(3, { timeout: 60_000 });
  await expect(app.getText(/^Reading text/)).toBeHidden();
});
