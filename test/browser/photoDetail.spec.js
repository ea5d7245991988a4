import { doubleTap, dragFinger, pinchFingers } from "../../dev/node/touch";
import {
  captureDownload,
  createPictures,
  interceptRecognition,
  readStoredPhotos,
} from "./support/data";
import { expect, test } from "./support/fixtures";

const LEFT = { x: 40, y: 300 };
const RIGHT = { x: 350, y: 300 };
const FOCUS = { x: 150, y: 220 };

const measurePhoto = (page) => page.getByTestId("current-photo").boundingBox();

function getRelativePoint(box, point) {
  return [(point.x - box.x) / box.width, (point.y - box.y) / box.height];
}

test.describe("on the first of three photos", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({
      pictures: createPictures(3, {
        text: "BOLTS|2.10\nNUTS|0.80\nTOTAL|2.90",
      }),
    });
    await app.pressButtons(/^Photo, /);
    await app.getButton("Zoom in or out").waitFor();
  });

  test("swipes go through the list and stop at its start", async ({
    app,
    page,
  }) => {
    await dragFinger(page, LEFT, RIGHT);
    await dragFinger(page, RIGHT, LEFT);
    await expect(app.getText("2 of 3")).toBeVisible();
    await expect(page.getByTestId("current-photo")).toBeInViewport({
      ratio: 0.99,
    });
  });

  const ZOOM_GESTURES = {
    pinch: (page) => pinchFingers(page, FOCUS, 25, 120),
    "double tap": (page) => doubleTap(page, FOCUS),
  };
  for (const [name, performGesture] of Object.entries(ZOOM_GESTURES)) {
    test(`a ${name} zooms about the fingers`, async ({ page }) => {
      const initial = await measurePhoto(page);
      await performGesture(page);
      await expect
        .poll(async () => (await measurePhoto(page)).width)
        .toBeGreaterThan(2 * initial.width);
      const expectedPoint = getRelativePoint(initial, FOCUS).map((value) =>
        expect.closeTo(value, 1),
      );
      expect(getRelativePoint(await measurePhoto(page), FOCUS)).toEqual(
        expectedPoint,
      );
    });
  }

  test("a zoomed photo pans up to its edge and does not swipe", async ({
    app,
    page,
  }) => {
    await pinchFingers(page, FOCUS, 25, 120);
    for (let count = 0; count < 5; count++) await dragFinger(page, RIGHT, LEFT);
    const { x, width } = await measurePhoto(page);
    expect(x + width).toBeCloseTo(390, 0);
    await expect(app.getText("1 of 3")).toBeVisible();
  });

  test("a note is kept when its sheet is dismissed", async ({ app }) => {
    await app.pressButtons("Add a note");
    await app.fillField("Note", "For the shed");
    await app.pressBack();
    await app.pressButtons("Next photo");
    await app.pressButtons("Previous photo");
    await expect(app.getButton("Edit note: For the shed")).toBeVisible();
  });

  test("inserting text into a nearly full note keeps the note's end", async ({
    app,
    page,
  }) => {
    const note = "end".padStart(1998, "x");
    await app.pressButtons("Add a note");
    await app.fillField("Note", note);
    const field = app.getByRole("textbox", "Note");
    await field.evaluate((input) => input.setSelectionRange(0, 0));
    await page.keyboard.insertText("abcde");
    await expect(field).toHaveValue(`ab${note}`);
  });

  test("a starred photo appears in Starred", async ({ app }) => {
    await app.getByRole("switch", "Star").tap();
    await app.pressButtons("Back", "Starred, 1 photo");
    await expect(app.photoTiles).toHaveAccessibleName(/starred, ITEM 1/);
  });

  test("Copy takes the whole text, with prices beside their items", async ({
    app,
    context,
    page,
  }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await app.pressButtons("Copy text");
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe("ITEM 1\nBOLTS 2.10\nNUTS 0.80\nTOTAL 2.90");
  });

  test("Delete moves on to the next photo, and Undo brings it back", async ({
    app,
  }) => {
    await app.pressButtons("Delete");
    await expect(app.getText("1 of 2")).toBeVisible();
    await app.pressButtons("Undo");
    await expect(app.getText("2 of 3")).toBeVisible();
  });

  test("Rotate replaces the picture", async ({ app }) => {
    await app.pressButtons("More", "Rotate", "Save");
    await expect(app.toast).toContainText("Photo rotated");
    expect((await readStoredPhotos(app))[0]).toMatchObject({
      width: 1200,
      height: 900,
    });
  });

  for (const buttonNames of [
    ["Share"],
    ["Export"],
    ["More", "Save to photo library"],
  ]) {
    test(`${buttonNames.at(-1)} hands over the stored JPEG`, async ({
      app,
    }) => {
      const { name, bytes } = await captureDownload(app, ...buttonNames);
      const [photo] = await readStoredPhotos(app);
      expect(name).toMatch(
        new RegExp(`^${photo.capturedDay} [\\d-]+ Inbox\\.jpg$`),
      );
      expect(bytes.equals(photo.bytes)).toBe(true);
    });
  }
});

test("a photo without text says so", async ({ app }) => {
  await app.launchApp({ pictures: [{ title: "" }] });
  await app.pressButtons(/^Photo, /);
  await expect(app.getText("No text found.")).toBeVisible();
});

test("failed recognition can be tried again", async ({ app, page }) => {
  await interceptRecognition(page, "fail");
  await app.callAutomation("addPictures", [{ title: "WARRANTY" }], {
    isRecognized: false,
  });
  await app.launchApp();
  await app.pressButtons(/^Photo, /);
  await expect(app.getText("The text couldn’t be read.")).toBeVisible();
  await page.evaluate(() => (window.recognitionMode = null));
  await app.pressButtons("Try again");
  await expect(app.getText("WARRANTY")).toBeVisible({ timeout: 60_000 });
});
